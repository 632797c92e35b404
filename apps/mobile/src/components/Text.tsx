import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorRole } from "../styles/palette";
import { useTheme } from "../styles/theme";
import { getFontScale, MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from "../styles/typography";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  maxFontSizeMultiplier?: number;
}

/** `numberOfLines` grows with the font scale, so that large text is not truncated earlier. */
export function Text({
  variant = "body",
  color = "text",
  style,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const lineFactor = Math.max(1, Math.min(getFontScale(), maxFontSizeMultiplier));
  return (
    <NativeText
      numberOfLines={numberOfLines && Math.round(numberOfLines * lineFactor)}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
