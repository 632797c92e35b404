import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { useTheme } from "../../styles/theme";
import { getFontScale } from "../../styles/typography";
import { SettingsItem } from "../layout/SettingsItem";
import { TextInput } from "./TextInput";

const INPUT_WIDTH = 96;
/** Leaves room for the row's title. */
const MAX_INPUT_WIDTH = 152;

export interface NumberItemProps {
  title: string;
  subtitle?: string;
  error?: string;
  /** Null is an empty input; NaN is text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  placeholder?: string;
  allowsNegative?: boolean;
}

function parseNumber(text: string): number | null {
  return text.trim() === "" ? null : Number(text);
}

/** A row of a `SettingsGroup` with an input for a whole number. */
export function NumberItem(props: NumberItemProps): ReactElement {
  const { title, subtitle, error, value, onChange, placeholder, allowsNegative } = props;
  const { tw } = useTheme();
  const [typedText, setTypedText] = useState("");
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? "");
  const signedKeyboard = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  const width = Math.min(INPUT_WIDTH * getFontScale(), MAX_INPUT_WIDTH);
  return (
    <SettingsItem
      title={title}
      subtitle={error ?? subtitle}
      subtitleColor={error ? "danger" : undefined}
      accessory={
        <TextInput
          aria-label={title}
          aria-invalid={error !== undefined}
          keyboardType={allowsNegative ? signedKeyboard : "number-pad"}
          // The iOS number pad has no return key; this adds a bar with one.
          enterKeyHint="done"
          selectTextOnFocus
          placeholder={placeholder}
          value={text}
          onChangeText={nextText => {
            setTypedText(nextText);
            onChange(parseNumber(nextText));
          }}
          style={[tw`min-h-11 rounded-tile bg-canvas px-3 py-0 text-right`, { width }]}
        />
      }
    />
  );
}
