import type { Library } from "@inkfern/core/storage";
import { withUniqueName, type Character } from "@inkfern/formats";

/** Copies the character and its regex scripts, but not its chats. */
export async function duplicateCharacter(
  library: Library,
  characterId: string
): Promise<Character | undefined> {
  const original = await library.characters.get(characterId);
  if (!original) return undefined;
  const names = (await library.characters.list.getAll()).map(({ name }) => name);
  const copy = library.characters.prepareCreate(withUniqueName(original, names));
  const scriptChanges = (await library.regexScripts.list.getAll())
    .filter(({ scope }) => scope.type === "character" && scope.ownerId === characterId)
    .map(script => {
      const scope = { type: "character", ownerId: copy.entity.id } as const;
      return library.regexScripts.prepareCreate({ ...script, scope }).change;
    });
  await library.database.write(() => [...scriptChanges, copy.change]);
  return copy.entity;
}
