import Gem from "lucide-react-native/icons/gem";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text } from "../../components";
import { formatNumber } from "../../i18n/formatting";
import { useTheme } from "../../styles/theme";

/** The price inside a control, whose own label states it for screen readers. */
export function GemPrice({ gemCount }: { gemCount: number }): ReactElement | null {
  const { tw } = useTheme();
  if (gemCount === 0) return null;
  return (
    <View aria-hidden style={tw`flex-row items-center gap-0.5`}>
      <Icon icon={Gem} size={11} color="gem" />
      <Text variant="badge" color="gem">
        {formatNumber(gemCount)}
      </Text>
    </View>
  );
}
