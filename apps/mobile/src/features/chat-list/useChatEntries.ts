import type { ChatListItem } from "@inkfern/core/storage";
import { truncateText } from "@inkfern/formats";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useListItems } from "../../hooks";
import { useLibrary } from "../../session";

const DRAFT_EXCERPT_LENGTH = 160;

/** Holds only primitive values, so that an unchanged row does not re-render. */
export interface ChatEntry {
  chatId: string;
  /** The chat's own title, which can be empty. */
  customTitle: string;
  title: string;
  characterName: string;
  avatarId: string | null;
  time: number;
  /** Markdown. */
  excerpt: string;
  excerptPrefix: "draft" | "you" | undefined;
}

/** The chats with what their rows show, most recently active first. */
export function useChatEntries(chats: readonly ChatListItem[]): ChatEntry[] {
  const { t } = useTranslation("chatList");
  const library = useLibrary();
  const characters = useListItems(library.characters.list);
  const activities = useListItems(library.chatActivity);
  const drafts = useListItems(library.drafts.list);
  const charactersById = useMemo(
    () => new Map(characters.map(character => [character.id, character])),
    [characters]
  );

  return useMemo(() => {
    const activitiesByChat = new Map(activities.map(activity => [activity.chatId, activity]));
    const draftsByChat = new Map(drafts.map(({ chatId, text }) => [chatId, text]));
    const entries = chats.map(({ id, title, characterId, createdAt }): ChatEntry => {
      const character = charactersById.get(characterId);
      const characterName = character?.name ?? t("deletedCharacter");
      const activity = activitiesByChat.get(id);
      const draft = truncateText(draftsByChat.get(id)?.trim() ?? "", DRAFT_EXCERPT_LENGTH);
      const speakerPrefix = activity?.role === "user" ? "you" : undefined;
      return {
        chatId: id,
        customTitle: title,
        title: title.trim() || characterName,
        characterName,
        avatarId: character?.avatarId ?? null,
        time: activity?.lastMessageAt ?? createdAt,
        excerpt: draft || (activity?.excerpt ?? ""),
        excerptPrefix: draft ? "draft" : speakerPrefix
      };
    });
    return entries.sort((a, b) => b.time - a.time);
  }, [chats, charactersById, activities, drafts, t]);
}
