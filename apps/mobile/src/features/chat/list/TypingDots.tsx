import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { useTheme } from "../../../styles/theme";

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const { tw } = useTheme();
  const opacity = useSharedValue(0.3);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: 480 }), -1, true)));
  }, [opacity, delayMs]);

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
