import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../styles/theme";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { tw } = useTheme();
  const percentage = Math.round(Math.min(1, fraction || 0) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw`h-2 self-stretch overflow-hidden rounded-full bg-surfaceRaised`}
    >
      <View style={[tw`h-full rounded-full bg-accent`, { width: `${percentage}%` }]} />
    </View>
  );
}
