import type { RegexScript } from "@inkfern/formats";
import type { Library } from "./library";
import type { ChatListItem } from "./listItems";

export async function listCharacterChats(
  library: Library,
  characterId: string
): Promise<ChatListItem[]> {
  return (await library.chats.list.getAll()).filter(chat => chat.characterId === characterId);
}

/** The scripts of a character or a preset, in ascending `order`. */
export async function listScopedScripts(library: Library, ownerId: string): Promise<RegexScript[]> {
  return (await library.regexScripts.list.getAll())
    .filter(({ scope }) => scope.type !== "global" && scope.ownerId === ownerId)
    .sort((left, right) => left.order - right.order);
}

/** The `avatarId` of every character and persona. */
export async function listUsedAvatarIds(library: Library): Promise<Set<string | null>> {
  const characters = await library.characters.list.getAll();
  const personas = await library.personas.list.getAll();
  return new Set([...characters, ...personas].map(({ avatarId }) => avatarId));
}
