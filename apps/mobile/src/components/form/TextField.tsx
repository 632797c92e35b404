import { useState, type ReactElement } from "react";
import { useTheme } from "../../styles/theme";
import { Section } from "../layout/SettingsGroup";
import { TextInput, type TextInputProps } from "./TextInput";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export type TextFieldProps = FieldProps & Omit<TextInputProps, "aria-label">;

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, style, onFocus, onBlur, ...inputProps } = props;
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? "border-accent" : "border-surface";
  return (
    <Section label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          tw`rounded-field border bg-surface px-3.5 py-3 ${error ? "border-danger" : restingBorder}`,
          inputProps.multiline ? tw`min-h-28` : tw`min-h-13`,
          style
        ]}
        {...inputProps}
      />
    </Section>
  );
}
