import { estimateTokenCount } from "@inkfern/core/tokens";
import { truncateText } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../styles/theme";
import { Section } from "../layout/SettingsGroup";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { TextEditor } from "./TextEditor";
import type { FieldProps } from "./TextField";

const PREVIEW_LENGTH = 600;

export interface LongTextFieldProps extends FieldProps {
  value: string;
  placeholder: string;
  onChange: (value: string) => void;
  previewLineCount?: number;
}

/** A preview with a token count that opens the full-screen editor. */
export function LongTextField(props: LongTextFieldProps): ReactElement {
  const { label, hint, error, value, placeholder, onChange, previewLineCount = 4 } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const tokenLabel = t("tokens", { count: estimateTokenCount(value) });
  const preview = truncateText(value, PREVIEW_LENGTH)
    .trim()
    .replace(/\s*\n\s*/g, "\n");
  return (
    <Section label={value ? `${label} · ${tokenLabel}` : label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        accessibilityHint={preview}
        onPress={() => setIsEditing(true)}
        style={tw`min-h-13 justify-center rounded-field bg-surface px-3.5 py-3`}
      >
        <Text color={preview ? "text" : "textMuted"} numberOfLines={previewLineCount}>
          {preview || placeholder}
        </Text>
      </Touchable>
      {isEditing && (
        <TextEditor
          title={label}
          value={value}
          placeholder={placeholder}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
