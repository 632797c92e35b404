import { NameSet } from "@inkfern/formats";
import type { CharacterListItem, Library } from "../storage";
import type { ItemKind } from "./importTypes";

export type NamedKind = Exclude<ItemKind, "chat">;

/** The stored entities whose names an import must not reuse. */
export interface LibraryNames extends Record<NamedKind, readonly { name: string }[]> {
  character: readonly CharacterListItem[];
}

export async function readLibraryNames(library: Library): Promise<LibraryNames> {
  const [character, lorebook, persona, preset, regex, quickReply] = await Promise.all([
    library.characters.list.getAll(),
    library.lorebooks.list.getAll(),
    library.personas.list.getAll(),
    library.presets.list.getAll(),
    library.regexScripts.list.getAll(),
    library.quickReplySets.list.getAll()
  ]);
  return { character, lorebook, persona, preset, regex, quickReply };
}

export function createNameSets(names: LibraryNames): Record<NamedKind, NameSet> {
  const entries = Object.entries<readonly { name: string }[]>({ ...names }).map(
    ([kind, entities]) => [kind, new NameSet(entities.map(({ name }) => name))]
  );
  return Object.fromEntries(entries) as Record<NamedKind, NameSet>;
}

/** The key under which names match in links. */
export function toNameKey(name: string): string {
  return name.trim().toLowerCase();
}
