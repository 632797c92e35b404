import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";
import { BRAND_COLORS } from "../styles/palette";

const LEAFLET_PAIRS = [0, 1, 2, 3, 4].map(index => ({
  offset: 5 + index * 1.7,
  radius: 5 + index * 1.9,
  y: 22 + index * 9
}));

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={BRAND_COLORS.tile} />
        <G transform="rotate(28 48 48)" fill={BRAND_COLORS.frond}>
          {LEAFLET_PAIRS.flatMap(({ offset, radius, y }) =>
            [-1, 1].map(side => (
              <Ellipse
                key={`${y}:${side}`}
                cx={48 + side * offset}
                cy={y}
                rx={radius}
                ry={3.1}
                transform={`rotate(${-28 * side} 48 ${y + 2})`}
              />
            ))
          )}
          <Rect x={46.8} y={12} width={2.4} height={56} rx={1.2} />
          <Path d="M48 86l-6-13 3-6h6l3 6z" fill={BRAND_COLORS.nib} />
        </G>
      </Svg>
    </View>
  );
}
