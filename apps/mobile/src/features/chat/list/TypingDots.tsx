import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { usePulseAnimation } from "../../../hooks";
import { useTheme } from "../../../styles/theme";

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const { tw } = useTheme();
  const pulseStyle = usePulseAnimation({ minOpacity: 0.3, durationMs: 480, delayMs });
  return <Animated.View style={[tw`h-2 w-2 rounded-full bg-textMuted`, pulseStyle]} />;
}

export function TypingDots({ label }: { label: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={tw`h-6 flex-row items-center gap-1.5 px-0.5`}
    >
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}
