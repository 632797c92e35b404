import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { usePulseAnimation } from "../../hooks/usePulseAnimation";
import { useTheme } from "../../styles/theme";

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  /** Shapes in the `surfaceRaised` color, laid out like the content that is loading. */
  children: ReactNode;
}

export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const pulseStyle = usePulseAnimation({ minOpacity: 0.6, durationMs: 900 });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`w-full max-w-content self-center gap-5 p-4`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={tw`flex-row items-center gap-3`}>
          <View style={tw`h-11 w-11 rounded-full bg-surfaceRaised`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-3.5 w-2/5 rounded-full bg-surfaceRaised`} />
            <View style={tw`h-3 w-3/4 rounded-full bg-surfaceRaised`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
