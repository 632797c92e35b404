import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorRole } from "../styles/palette";
import { useTheme } from "../styles/theme";
import { TYPOGRAPHY, type TextVariant } from "../styles/typography";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({
  variant = "body",
  color = "text",
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return <NativeText style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...props} />;
}
