import Gem from "lucide-react-native/icons/gem";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text } from "../../components";
import { formatNumber } from "../../i18n/formatting";
import { useTheme } from "../../styles/theme";

/** A gem amount inside a pressable row. Screen readers announce `label` instead of the number. */
export function GemBadge({ gemCount, label }: { gemCount: number; label: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      role="img"
      aria-label={label}
      style={tw`min-h-7 flex-row items-center gap-1.5 rounded-full bg-gemSoft px-3`}
    >
      <Icon icon={Gem} size={14} color="gem" />
      <Text variant="label" color="gem">
        {formatNumber(gemCount)}
      </Text>
    </View>
  );
}
