import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsItem } from "../../components";
import { useListItems } from "../../hooks";
import { formatDate, formatTimeOrDay } from "../../i18n/formatting";
import { useLibrary } from "../../session";
import { toPlainText } from "../chat";

const COLLAPSED_CHAT_COUNT = 2;

/** The character's chats, the most recent first. */
export function CharacterChats({ characterId }: { characterId: string }): ReactElement | null {
  const { t } = useTranslation("character", { keyPrefix: "chats" });
  const navigation = useNavigation();
  const library = useLibrary();
  const activity = useListItems(library.chatActivity);
  const [isExpanded, setIsExpanded] = useState(false);
  const chats = useListItems(library.chats.list)
    .filter(chat => chat.characterId === characterId)
    .map(chat => {
      const lastMessage = activity.find(({ chatId }) => chatId === chat.id);
      return {
        ...chat,
        excerpt: lastMessage?.excerpt ?? "",
        time: lastMessage?.lastMessageAt ?? chat.createdAt
      };
    })
    .sort((first, second) => second.time - first.time);
  if (chats.length === 0) return null;

  const visibleChats = isExpanded ? chats : chats.slice(0, COLLAPSED_CHAT_COUNT);
  return (
    <SettingsGroup label={t("title")}>
      {visibleChats.map(chat => (
        <SettingsItem
          key={chat.id}
          icon={MessageCircle}
          title={chat.title || t("untitled", { date: formatDate(chat.createdAt) })}
          subtitle={toPlainText(chat.excerpt)}
          subtitleLineCount={1}
          value={formatTimeOrDay(chat.time)}
          onPress={() => navigation.navigate("Chat", { chatId: chat.id }, { pop: true })}
        />
      ))}
      {visibleChats.length < chats.length && (
        <SettingsItem
          title={t("showAll", { count: chats.length })}
          titleColor="accent"
          indicator={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SettingsGroup>
  );
}
