import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Gradient } from "../../components";
import { ILLUSTRATION_COLORS } from "../../styles/palette";
import { useTheme } from "../../styles/theme";

const RIDGE = "M0 600V420l80-70 90 80 120-90 110 80v180z";
const SHOULDERS = "M38 600C38 500 70 452 168 436V388H232V436C330 452 362 500 362 600Z";

/** Back to front. */
const CARDS = [
  {
    colors: ILLUSTRATION_COLORS.sea,
    hat: "M96 282c20-8 30-56 104-66 74 10 84 58 104 66-30 14-178 14-208 0z",
    transform: [{ translateX: -68 }, { translateY: 14 }, { rotate: "-14deg" }, { scale: 0.9 }]
  },
  {
    colors: ILLUSTRATION_COLORS.desert,
    hat: "M60 262c30 22 60 22 84 18l12-66c16 6 28 10 44 2 16 8 28 4 44-2l12 66c24 4 54 4 84-18-10 50-80 50-140 50S70 312 60 262z",
    transform: [{ translateX: 68 }, { translateY: 14 }, { rotate: "14deg" }, { scale: 0.9 }]
  },
  {
    colors: ILLUSTRATION_COLORS.dusk,
    hat: "M200 92c10 50 30 110 54 166l82 30c-60 18-212 18-272 0l82-30c14-50 30-110 54-166z",
    transform: []
  }
];

export function CardFanIllustration(): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`mb-3 h-42 w-28`}>
      {CARDS.map(({ colors: { sky, moon, figure }, hat, transform }) => (
        <View
          key={hat}
          style={[
            tw`absolute h-38 w-28 overflow-hidden rounded-group border-2 border-canvas`,
            { transform }
          ]}
        >
          <Gradient stops={sky.map(color => ({ color }))} />
          <View style={tw`flex-1`}>
            <Svg
              width="100%"
              height="100%"
              viewBox="0 40 400 550"
              preserveAspectRatio="xMidYMax slice"
            >
              <Circle cx={200} cy={262} r={126} fill={moon} opacity={0.88} />
              <Path d={RIDGE} fill={figure} opacity={0.3} />
              <Path d={SHOULDERS} fill={figure} />
              <Circle cx={200} cy={328} r={74} fill={figure} />
              <Path d={hat} fill={figure} />
            </Svg>
          </View>
        </View>
      ))}
    </View>
  );
}
