import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";
import type { ColorRole } from "../styles/palette";
import { useTheme } from "../styles/theme";

/** A Lucide icon, imported by its path: `lucide-react-native/icons/send`. */
export type IconComponent = ComponentType<{ size?: number; color?: string }>;

/** A color role that has a soft background. */
export type Tone = "accent" | "gem" | "warning" | "danger";

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorRole;
}

export function Icon({ icon: Glyph, size = 20, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  /** "large" is the round illustration of an empty or locked state. */
  size?: "small" | "large";
}

export function IconTile({ icon, tone = "accent", size = "small" }: IconTileProps): ReactElement {
  const { tw } = useTheme();
  const shape = size === "small" ? "w-8 h-8 rounded-tile" : "w-16 h-16 rounded-full";
  return (
    <View style={tw`${shape} items-center justify-center bg-${tone}Soft`}>
      <Icon icon={icon} size={size === "small" ? 18 : 28} color={tone} />
    </View>
  );
}
