import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../styles/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** "scale" suits buttons and cards; "tint" suits full-width rows. */
  feedback?: "scale" | "tint";
}

const PRESSED_SCALE_STYLE = { opacity: 0.85, transform: [{ scale: 0.98 }] };
const DISABLED_STYLE = { opacity: 0.5 };

/** The base of everything tappable. Without text inside, it needs an `aria-label`. */
export function Touchable({ style, feedback = "scale", ...props }: TouchableProps): ReactElement {
  const { tw } = useTheme();
  const pressedStyle = feedback === "scale" ? PRESSED_SCALE_STYLE : tw`bg-surfaceRaised`;
  return (
    <Pressable
      role="button"
      delayLongPress={300}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && DISABLED_STYLE]}
      {...props}
    />
  );
}
