import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { ColorRole } from "../styles/palette";
import { useTheme } from "../styles/theme";
import { MAX_HEADER_FONT_SCALE } from "../styles/typography";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", foreground: "onAccent" },
  soft: { background: "accentSoft", foreground: "accent" },
  surface: { background: "surface", foreground: "text" },
  raised: { background: "surfaceRaised", foreground: "text" },
  gem: { background: "gemSoft", foreground: "gem" },
  danger: { background: "dangerSoft", foreground: "danger" },
  plain: { background: "transparent", foreground: "accent" },
  muted: { background: "transparent", foreground: "textMuted" },
  ghost: { background: "transparent", foreground: "text" },
  overlay: { background: "scrim/55", foreground: "onImage" }
} as const satisfies Record<string, { background: string; foreground: ColorRole }>;

/** `target` pads a small shape to 44 points and takes the padding back out of the layout. */
const SIZES = {
  regular: {
    target: "rounded-card",
    shape: "min-h-13 px-5 py-2 gap-2 rounded-card",
    text: "strong",
    icon: 18
  },
  compact: {
    target: "min-w-11 py-1 -my-1 rounded-full",
    shape: "min-h-9 px-3.5 py-1 gap-1.5 rounded-full",
    text: "control",
    icon: 16
  },
  chip: {
    target: "min-w-11 py-2 -my-2 rounded-full",
    shape: "min-h-7 px-3 py-1 gap-1.5 rounded-full",
    text: "label",
    icon: 14
  }
} as const;

interface BaseButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

interface ButtonProps extends BaseButtonProps {
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isLoading = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const { target, shape, text, icon: iconSize } = SIZES[size];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[tw.style(target), style]}
      {...props}
    >
      <View style={tw`${shape} grow flex-row items-center justify-center bg-${background}`}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />
        ) : (
          icon && <Icon icon={icon} size={iconSize} color={foreground} />
        )}
        <Text
          variant={text}
          color={foreground}
          numberOfLines={size === "regular" ? undefined : 1}
          maxFontSizeMultiplier={size === "chip" ? MAX_HEADER_FONT_SCALE : undefined}
          style={tw`shrink text-center`}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={foreground} />}
      </View>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconComponent;
  iconSize?: number;
}

export function IconButton({
  label,
  onPress,
  icon,
  iconSize = 22,
  variant = "ghost",
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[tw`w-11 h-11 rounded-full items-center justify-center bg-${background}`, style]}
      {...props}
    >
      <Icon icon={icon} size={iconSize} color={foreground} />
    </Touchable>
  );
}
