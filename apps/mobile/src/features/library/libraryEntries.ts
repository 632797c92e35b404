import type { CharacterListItem, ChatActivity, ChatListItem } from "@inkfern/core/storage";

export interface LibraryEntry {
  character: CharacterListItem;
  lastChatAt: number | undefined;
}

/** The most recently added or chatted with come first. */
export function createLibraryEntries(
  characters: readonly CharacterListItem[],
  chats: readonly ChatListItem[],
  activity: readonly ChatActivity[]
): LibraryEntry[] {
  const lastMessageTimes = new Map(activity.map(item => [item.chatId, item.lastMessageAt]));
  const lastChatTimes = new Map<string, number>();
  for (const { id, characterId, createdAt } of chats) {
    const time = lastMessageTimes.get(id) ?? createdAt;
    lastChatTimes.set(characterId, Math.max(time, lastChatTimes.get(characterId) ?? 0));
  }
  const getSortTime = ({ character, lastChatAt = 0 }: LibraryEntry): number =>
    Math.max(character.createdAt, lastChatAt);
  return characters
    .map(character => ({
      character,
      lastChatAt: lastChatTimes.get(character.id)
    }))
    .sort((first, second) => getSortTime(second) - getSortTime(first));
}
