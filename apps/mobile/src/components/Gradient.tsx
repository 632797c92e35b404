import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";

interface GradientProps {
  /** `offset` runs from 0 to 1; stops without one are spread evenly. */
  stops: readonly { color: string; opacity?: number; offset?: number }[];
  direction?: "vertical" | "diagonal" | "radial";
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ stops, direction = "vertical" }: GradientProps): ReactElement {
  const gradientId = useId().replace(/\W/g, "");
  const stopElements = stops.map(({ color, opacity = 1, offset }, index) => (
    <Stop
      key={index}
      offset={offset ?? index / (stops.length - 1)}
      stopColor={color}
      stopOpacity={opacity}
    />
  ));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      {/* Android caches a shape's path, so one in percentages would not follow a resize. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {direction === "radial" ? (
            <RadialGradient id={gradientId}>{stopElements}</RadialGradient>
          ) : (
            <LinearGradient
              id={gradientId}
              x1="0"
              y1="0"
              x2={direction === "diagonal" ? "1" : "0"}
              y2="1"
            >
              {stopElements}
            </LinearGradient>
          )}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
