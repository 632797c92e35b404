import { editMessage } from "@inkfern/core/chat";
import { getMessageText, type Message } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, TextEditor } from "../../../components";
import { useAction } from "../../../hooks";
import { describeError } from "../../../i18n/describeError";
import { useLibrary } from "../../../session";
import { useChatView } from "../chatView";

interface MessageEditorProps {
  message: Message;
  onClose: () => void;
}

/** Done and Back save the text; only Cancel discards it. A failed save keeps the editor open. */
export function MessageEditor({ message, onClose }: MessageEditorProps): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const library = useLibrary();
  const { scriptContext } = useChatView();
  const [text, setText] = useState(getMessageText(message));
  const [errorMessage, setErrorMessage] = useState<string>();

  const saveText = useAction(
    async () => {
      if (text === getMessageText(message)) return onClose();
      if (text.trim() === "") return setErrorMessage(t("actions.emptyEdit"));
      await editMessage(library, message, text, { ...scriptContext, now: Date.now() });
      onClose();
    },
    error => setErrorMessage(describeError(error))
  );

  return (
    <TextEditor
      title={t("actions.editTitle")}
      value={text}
      error={errorMessage}
      onChange={setText}
      onClose={saveText.run}
    >
      <Button size="compact" variant="muted" label={t("common:actions.cancel")} onPress={onClose} />
    </TextEditor>
  );
}
