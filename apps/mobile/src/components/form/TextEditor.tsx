import { estimateTokenCount } from "@inkfern/core/tokens";
import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View, type TextInput as NativeTextInput } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../styles/theme";
import { Button } from "../Button";
import { FullScreenModal } from "../overlay/FullScreenModal";
import { ErrorText } from "../feedback/ErrorText";
import { Text } from "../Text";
import { TextInput } from "./TextInput";

interface TextEditorProps {
  title: string;
  value: string;
  placeholder?: string;
  /** Shown below the text. */
  error?: string;
  /** Called on every keystroke, so closing the editor loses nothing. */
  onChange: (value: string) => void;
  onClose: () => void;
  /** Header actions before Done. */
  children?: ReactNode;
}

/** A full-screen editor for long text, open while it is mounted. */
export function TextEditor(props: TextEditorProps): ReactElement {
  const { title, value, placeholder, error, onChange, onClose, children } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const inputRef = useRef<NativeTextInput>(null);
  return (
    <FullScreenModal
      title={title}
      onClose={onClose}
      // In a browser, the focus trap of a closing menu stays active until the next render.
      onShow={() => requestAnimationFrame(() => inputRef.current?.focus())}
      headerActions={
        <>
          {children}
          <Button size="compact" variant="plain" label={t("actions.done")} onPress={onClose} />
        </>
      }
    >
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <View
          style={[
            tw`flex-1 w-full max-w-content self-center gap-2 px-4`,
            { paddingBottom: Math.max(bottom, 12) }
          ]}
        >
          <TextInput
            ref={inputRef}
            aria-label={title}
            multiline
            // Android opens no keyboard for an input that is focused before its window shows.
            autoFocus={Platform.OS !== "android"}
            value={value}
            placeholder={placeholder}
            onChangeText={onChange}
            style={tw`flex-1 rounded-group bg-surface p-4`}
          />
          {error !== undefined && <ErrorText message={error} />}
          <Text variant="caption" color="textMuted" style={tw`px-1 text-right`}>
            {t("tokens", { count: estimateTokenCount(value) })}
          </Text>
        </View>
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}
