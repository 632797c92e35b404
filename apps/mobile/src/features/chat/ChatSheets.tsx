import { startChat } from "@inkfern/core/chat";
import type { Chat } from "@inkfern/formats";
import { StackActions, useNavigation } from "@react-navigation/native";
import MessageCirclePlus from "lucide-react-native/icons/message-circle-plus";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet, showErrorToast } from "../../components";
import { useLibrary } from "../../session";
import { useExport } from "../import";
import { ModelSheet } from "../models";
import { PersonaSheet } from "../personas";
import { useChatView, type ChatSheetName } from "./chatView";

interface ChatSheetsProps {
  openName: ChatSheetName | undefined;
  onClose: () => void;
}

export function ChatSheets({ openName, onClose }: ChatSheetsProps): ReactElement {
  const { t } = useTranslation("chat");
  const library = useLibrary();
  const navigation = useNavigation();
  const exportItem = useExport();
  const { session, setup, scriptContext } = useChatView();
  const { chat, character } = setup;
  const { name } = character;

  function updateChat(patch: Partial<Chat>): void {
    library.chats.update(chat.id, patch).catch(showErrorToast);
  }

  async function openNewChat(): Promise<void> {
    const { id } = await startChat(library, character.id, scriptContext.regexGuard);
    navigation.dispatch(StackActions.replace("Chat", { chatId: id }));
  }

  return (
    <>
      <MenuSheet
        title={chat.title || name}
        isOpen={openName === "menu"}
        onClose={onClose}
        actions={[
          { title: t("menu.newChat", { name }), icon: MessageCirclePlus, onPress: openNewChat },
          {
            title: t("menu.export"),
            icon: Share,
            onPress: () => exportItem.run({ kind: "chat", id: chat.id })
          }
        ]}
      />
      <PersonaSheet
        isOpen={openName === "persona"}
        onClose={onClose}
        value={chat.personaId}
        onChange={personaId => updateChat({ personaId })}
      />
      <ModelSheet
        isOpen={openName === "model"}
        onClose={onClose}
        value={chat.modelRef}
        onChange={modelRef => {
          session.dismissNotice();
          updateChat({ modelRef });
        }}
      />
    </>
  );
}
