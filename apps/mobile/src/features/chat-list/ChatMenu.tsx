import { deleteChat } from "@inkfern/core/storage";
import { MAX_NAME_LENGTH } from "@inkfern/formats";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, MenuSheet, requestConfirmation, Sheet } from "../../components";
import { showToast, TextField } from "../../components";
import { useAction } from "../../hooks";
import { useLibrary } from "../../session";
import { useExport } from "../import";
import type { ChatEntry } from "./useChatEntries";

interface ChatMenuProps {
  entry: ChatEntry;
  isOpen: boolean;
  onClose: () => void;
}

export function ChatMenu({ entry, ...sheetProps }: ChatMenuProps): ReactElement {
  const { chatId, title } = entry;
  const { t } = useTranslation(["chatList", "common"]);
  const library = useLibrary();
  const exportChat = useExport();
  const [isRenaming, setIsRenaming] = useState(false);
  const stopRenaming = (): void => setIsRenaming(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("deletion.title", { title }),
      message: t("deletion.message"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await deleteChat(library, chatId);
    showToast(t("deletion.done", { title }));
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={title}
        actions={[
          {
            icon: Share,
            title: t("menu.export"),
            onPress: () => exportChat.run({ kind: "chat", id: chatId })
          },
          { icon: Pencil, title: t("menu.rename"), onPress: () => setIsRenaming(true) },
          {
            icon: Trash,
            title: t("common:actions.delete"),
            isDestructive: true,
            onPress: confirmAndDelete
          }
        ]}
      />
      <Sheet title={t("rename.title")} isOpen={isRenaming} onClose={stopRenaming}>
        <RenameForm entry={entry} onSaved={stopRenaming} />
      </Sheet>
    </>
  );
}

function RenameForm({ entry, onSaved }: { entry: ChatEntry; onSaved: () => void }): ReactElement {
  const { t } = useTranslation(["chatList", "common"]);
  const { chats } = useLibrary();
  const [title, setTitle] = useState(entry.customTitle);
  const save = useAction(async () => {
    await chats.update(entry.chatId, { title: title.trim() });
    onSaved();
  });
  return (
    <>
      <TextField
        label={t("rename.label")}
        hint={t("rename.hint")}
        placeholder={entry.characterName}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={() => save.run()}
      />
      <Button label={t("common:actions.save")} isLoading={save.isPending} onPress={save.run} />
    </>
  );
}
