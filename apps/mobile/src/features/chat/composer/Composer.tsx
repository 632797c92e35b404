import ArrowUp from "lucide-react-native/icons/arrow-up";
import Square from "lucide-react-native/icons/square";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View, type TextInputKeyPressEvent, type TextStyle } from "react-native";
import { useStore } from "zustand";
import { IconButton, TextInput } from "../../../components";
import { useServices } from "../../../session";
import { useTheme } from "../../../styles/theme";
import { useChatView } from "../chatView";

/** Send and Stop are one button, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 500;
/** Safari reports the Enter that ends an IME composition only through this key code. */
const IME_KEY_CODE = 229;

/** A longer name would wrap the placeholder. */
const MAX_PLACEHOLDER_NAME_LENGTH = 16;

const IS_BROWSER = Platform.OS === "web";
/** A phone's multiline input grows by itself; a textarea needs this CSS property. */
const BROWSER_INPUT_STYLE = { fieldSizing: "content" } as TextStyle;

interface BrowserKey {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
  keyCode?: number;
}

function isSendKey({ key, shiftKey, isComposing, keyCode }: BrowserKey): boolean {
  return key === "Enter" && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}

function StopIcon(props: { size?: number; color?: string }): ReactElement {
  return <Square {...props} fill={props.color} />;
}

export function Composer(): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { haptics } = useServices();
  const { session, setup } = useChatView();
  const draft = useStore(session.store, state => state.draft);
  const isBusy = useStore(session.store, state => state.isBusy);
  const lastPress = useRef({ time: 0, wasBusy: false });
  const { name } = setup.character;
  const label = t("composer.label", { name });

  function sendDraft(): void {
    void session.generateReply({ type: "send" });
  }

  function handleButtonPress(): void {
    const { time, wasBusy } = lastPress.current;
    if (wasBusy !== isBusy && Date.now() - time < DOUBLE_TAP_INTERVAL_MS) return;
    lastPress.current = { time: Date.now(), wasBusy: isBusy };
    haptics.trigger("selection");
    if (isBusy) session.stopGeneration();
    else sendDraft();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <View style={tw`flex-row items-end gap-2 px-3`}>
      <TextInput
        aria-label={label}
        placeholder={name.length <= MAX_PLACEHOLDER_NAME_LENGTH ? label : t("composer.placeholder")}
        multiline
        value={draft}
        onChangeText={text => session.draft.setText(text)}
        onKeyPress={IS_BROWSER ? handleKeyPress : undefined}
        style={[
          tw`max-h-36 min-h-11.5 flex-1 rounded-[23px] bg-surface px-4.5 py-2.75`,
          IS_BROWSER && BROWSER_INPUT_STYLE
        ]}
      />
      <IconButton
        variant="primary"
        icon={isBusy ? StopIcon : ArrowUp}
        iconSize={isBusy ? 16 : 22}
        label={t(isBusy ? "composer.stop" : "composer.send")}
        disabled={!isBusy && draft.trim() === ""}
        onPress={handleButtonPress}
        style={tw`h-11.5 w-11.5`}
      />
    </View>
  );
}
