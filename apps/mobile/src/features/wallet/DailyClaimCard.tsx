import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, SettingsGroup, SettingsItem } from "../../components";
import { getLoadedValue } from "../../hooks";
import { useTheme } from "../../styles/theme";
import { useDailyClaim } from "./useDailyClaim";
import { useWallet } from "./walletStore";

/** Renders nothing once today's gems are claimed. It has its own side margins and bottom gap. */
export function DailyClaimCard(): ReactElement | null {
  const { t } = useTranslation("wallet");
  const { tw } = useTheme();
  const wallet = getLoadedValue(useWallet());
  const claim = useDailyClaim();
  if (!wallet?.canClaim) return null;
  const { dailyGrant: count, dailyGems: leftoverCount } = wallet;
  return (
    <View style={tw`mx-4 mb-3`}>
      <SettingsGroup>
        <SettingsItem
          icon={Gift}
          title={t("claim.cardTitle")}
          subtitle={
            leftoverCount > 0
              ? t("claim.cardReplaces", { count, leftoverCount })
              : t("claim.cardMessage", { count })
          }
          accessory={
            <Button
              size="compact"
              label={t("claim.action")}
              isLoading={claim.isPending}
              onPress={claim.run}
              style={tw`mr-1.5`}
            />
          }
        />
      </SettingsGroup>
    </View>
  );
}
