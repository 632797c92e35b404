import { startChat } from "@inkfern/core/chat";
import type { Chat } from "@inkfern/formats";
import { StackActions, useNavigation } from "@react-navigation/native";
import Brain from "lucide-react-native/icons/brain";
import MessageCirclePlus from "lucide-react-native/icons/message-circle-plus";
import ScanEye from "lucide-react-native/icons/scan-eye";
import Share from "lucide-react-native/icons/share";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet, showErrorToast } from "../../components";
import { useLibrary } from "../../session";
import { ChatSettingsSheet, PromptSheet } from "../chat-settings";
import { useExport } from "../import";
import { MemorySheet } from "../memory";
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
  const { session, setup, scriptContext, openSheet } = useChatView();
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
          { title: t("menu.memory"), icon: Brain, onPress: () => openSheet("memory") },
          {
            title: t("menu.settings"),
            icon: SlidersHorizontal,
            onPress: () => openSheet("settings")
          },
          { title: t("menu.prompt", { name }), icon: ScanEye, onPress: () => openSheet("prompt") },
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
      <MemorySheet chatId={chat.id} isOpen={openName === "memory"} onClose={onClose} />
      <ChatSettingsSheet chatId={chat.id} isOpen={openName === "settings"} onClose={onClose} />
      <PromptSheet chatId={chat.id} isOpen={openName === "prompt"} onClose={onClose} />
    </>
  );
}
