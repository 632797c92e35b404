import Gem from "lucide-react-native/icons/gem";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Icon, Section, Skeleton, Text, Touchable } from "../../components";
import { formatNumber } from "../../i18n/formatting";
import { useTheme } from "../../styles/theme";
import type { Offer } from "./useOffers";

const ROW_STYLE = "flex-row flex-wrap gap-2.5";
const TILE_STYLE = "min-h-22 min-w-22 grow rounded-group";

interface GemPacksProps {
  /** Undefined while they load. */
  packs: Offer[] | undefined;
  activeProductId: string | undefined;
  isDisabled: boolean;
  onPurchase: (pack: Offer) => void;
}

export function GemPacks(props: GemPacksProps): ReactElement {
  const { packs, activeProductId, isDisabled, onPurchase } = props;
  const { t } = useTranslation("wallet");
  const { tw, colors } = useTheme();
  return (
    <Section label={t("packs.title")}>
      {packs ? (
        <View style={tw.style(ROW_STYLE)}>
          {packs.map(pack => (
            <Touchable
              key={pack.id}
              aria-label={t("packs.buy", { count: pack.gems ?? 0, price: pack.displayPrice })}
              aria-busy={pack.id === activeProductId}
              disabled={isDisabled && pack.id !== activeProductId}
              onPress={() => onPurchase(pack)}
              style={tw.style(TILE_STYLE, "items-center justify-center bg-surface px-2 py-3")}
            >
              <View style={tw`h-6 justify-center`}>
                {pack.id === activeProductId ? (
                  <ActivityIndicator aria-hidden size="small" color={colors.gem} />
                ) : (
                  <Icon icon={Gem} size={22} color="gem" />
                )}
              </View>
              <Text variant="header">{formatNumber(pack.gems ?? 0)}</Text>
              <Text variant="caption" color="textMuted">
                {pack.displayPrice}
              </Text>
            </Touchable>
          ))}
        </View>
      ) : (
        <Skeleton style={tw.style(ROW_STYLE)}>
          {[0, 1, 2].map(index => (
            <View key={index} style={tw.style(TILE_STYLE, "bg-surfaceRaised")} />
          ))}
        </Skeleton>
      )}
    </Section>
  );
}
