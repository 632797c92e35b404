import type { Library } from "./library";
import { listCharacterChats, listScopedScripts, listUsedAvatarIds } from "./relations";

// An interrupted deletion leaves either a complete entity or records that nothing refers to.

export async function deleteChat(library: Library, chatId: string): Promise<void> {
  await library.chats.remove(chatId);
  await library.chatStates.remove(chatId);
  await library.chatSummaries.remove(chatId);
  await library.drafts.save(chatId, "");
  await library.messages.removeAll(chatId);
}

/** Also deletes the character's chats and scoped regex scripts. Linked lorebooks stay. */
export async function deleteCharacter(library: Library, characterId: string): Promise<void> {
  const listItems = await library.characters.list.getAll();
  for (const chat of await listCharacterChats(library, characterId)) {
    await deleteChat(library, chat.id);
  }
  await library.characters.remove(characterId);
  await deleteScopedScripts(library, characterId);
  await deleteAvatarIfUnused(library, listItems.find(({ id }) => id === characterId)?.avatarId);
}

export async function deletePersona(library: Library, personaId: string): Promise<void> {
  const persona = await library.personas.get(personaId);
  await library.personas.remove(personaId);
  await deleteAvatarIfUnused(library, persona?.avatarId);
}

export async function deletePreset(library: Library, presetId: string): Promise<void> {
  await library.presets.remove(presetId);
  await deleteScopedScripts(library, presetId);
}

export async function deleteAvatarIfUnused(
  library: Library,
  avatarId: string | null | undefined
): Promise<void> {
  if (!avatarId || (await listUsedAvatarIds(library)).has(avatarId)) return;
  await library.images.remove(avatarId);
}

async function deleteScopedScripts(library: Library, ownerId: string): Promise<void> {
  for (const { id } of await listScopedScripts(library, ownerId)) {
    await library.regexScripts.remove(id);
  }
}
