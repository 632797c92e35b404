import type { Character, Chat, Entity, Lorebook, Preset } from "@inkfern/formats";

type ListItem<T extends Entity, Field extends keyof T> = Pick<T, keyof Entity | Field>;

export type CharacterListItem = ListItem<Character, "name" | "promptName" | "avatarId" | "tags">;
export type ChatListItem = ListItem<Chat, "characterId" | "title">;
export type LorebookListItem = ListItem<Lorebook, "name" | "isGlobal"> & { entryCount: number };
export type PresetListItem = ListItem<Preset, "name" | "temperature" | "contextSize"> & {
  blockCount: number;
};

function pickMetadata({ id, createdAt, updatedAt }: Entity): Entity {
  return { id, createdAt, updatedAt };
}

export function toCharacterListItem(character: Character): CharacterListItem {
  const { name, promptName, avatarId, tags } = character;
  return { ...pickMetadata(character), name, promptName, avatarId, tags };
}

export function toChatListItem(chat: Chat): ChatListItem {
  return { ...pickMetadata(chat), characterId: chat.characterId, title: chat.title };
}

export function toLorebookListItem(lorebook: Lorebook): LorebookListItem {
  const { name, isGlobal, entries } = lorebook;
  return { ...pickMetadata(lorebook), name, isGlobal, entryCount: entries.length };
}

export function toPresetListItem(preset: Preset): PresetListItem {
  const { name, temperature, contextSize, blocks } = preset;
  const blockCount = blocks.filter(block => !block.isMarker).length;
  return { ...pickMetadata(preset), name, temperature, contextSize, blockCount };
}
