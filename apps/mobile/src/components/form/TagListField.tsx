import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../styles/theme";
import { Button } from "../Button";
import { Section } from "../layout/SettingsGroup";
import type { FieldProps } from "./TextField";
import { TextInput } from "./TextInput";

export interface TagListFieldProps extends FieldProps {
  value: string[];
  placeholder: string;
  onChange: (value: string[]) => void;
}

/** Splits on commas, except in a `/pattern/`, which can contain them. */
function splitTags(text: string): string[] {
  const parts = text.trimStart().startsWith("/") ? [text] : text.split(/[,，]/);
  return parts.map(part => part.trim()).filter(Boolean);
}

/** Short strings as removable chips. Text that is still being typed is already in `value`. */
export function TagListField(props: TagListFieldProps): ReactElement {
  const { label, hint, error, value, placeholder, onChange } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [input, setInput] = useState({ text: "", tagCount: 0 });
  const chips = value.slice(0, value.length - input.tagCount);
  const commitInput = (): void => setInput({ text: "", tagCount: 0 });

  function changeText(text: string): void {
    const typedTags = [...new Set(splitTags(text))].filter(tag => !chips.includes(tag));
    const endsTag = /[,，]$/.test(text) && !text.trimStart().startsWith("/");
    onChange([...chips, ...typedTags]);
    if (endsTag) commitInput();
    else setInput({ text, tagCount: typedTags.length });
  }

  return (
    <Section label={label} hint={hint} error={error}>
      <View style={tw`min-h-13 flex-row flex-wrap items-center gap-2 rounded-field bg-surface p-2`}>
        {chips.map((tag, index) => (
          <Button
            key={index}
            size="compact"
            variant="raised"
            label={tag}
            aria-label={t("actions.remove", { name: tag })}
            trailingIcon={X}
            onPress={() => onChange(value.filter((_, valueIndex) => valueIndex !== index))}
            style={tw`max-w-full`}
          />
        ))}
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          value={input.text}
          onChangeText={changeText}
          onSubmitEditing={commitInput}
          onBlur={commitInput}
          submitBehavior="submit"
          autoCapitalize="none"
          autoCorrect={false}
          style={tw`-my-1 min-h-11 w-32 grow rounded-tile px-1.5 py-0`}
        />
      </View>
    </Section>
  );
}
