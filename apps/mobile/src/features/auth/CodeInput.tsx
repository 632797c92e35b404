import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Text, TextInput } from "../../components";
import { useTheme } from "../../styles/theme";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over the digit cells, so that paste and autofill work as usual. */
export function CodeInput({ label, code, hasError, onChange }: CodeInputProps): ReactElement {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = hasError ? "border-danger" : "border-separator";
  return (
    <View>
      <View aria-hidden style={tw`flex-row gap-2`}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={tw`min-h-14 flex-1 items-center justify-center rounded-field border bg-surface ${isFocused && index === code.length ? "border-accent" : restingBorder}`}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.6}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={text =>
          onChange(text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // iOS delivers no touches to a view with an opacity of 0.01 or less.
        style={tw`absolute inset-0 text-onImage/0 opacity-2`}
      />
    </View>
  );
}
