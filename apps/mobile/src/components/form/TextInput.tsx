import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, type ReactElement, type Ref } from "react";
import { Platform, TextInput as NativeTextInput } from "react-native";
import type { TextInputProps as NativeTextInputProps } from "react-native";
import { useTheme } from "../../styles/theme";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../../styles/typography";
import { IsInSheetContext } from "../overlay/Sheet";

export interface TextInputProps extends NativeTextInputProps {
  "aria-label": string;
  variant?: "message" | "code";
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. Inside a sheet, it moves the sheet above the keyboard. */
export function TextInput({ variant = "message", style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // BottomSheetTextInput throws on blur in a browser, where no keyboard overlaps the page.
  const usesSheetInput = useContext(IsInSheetContext) && Platform.OS !== "web";
  const Input = usesSheetInput
    ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
    : NativeTextInput;
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={Platform.OS === "ios" ? colors.accent : undefined}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...(variant === "code" && { autoCapitalize: "none", autoCorrect: false, spellCheck: false })}
      style={[font, { color: colors.text }, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}
