import { createUniqueName, getPromptName } from "@inkfern/formats";
import type { Draft, Entity, Named, Persona, Preset } from "@inkfern/formats";
import { listScopedScripts, type Library, type Repository } from "../storage";

async function createCopy<T extends Entity & Named, ListItem extends Named>(
  repository: Repository<T, ListItem>,
  draft: Draft<T> & Named
): Promise<T> {
  const names = (await repository.list.getAll()).map(({ name }) => name);
  return repository.create({ ...draft, name: createUniqueName(draft.name, names) });
}

/** Stores a copy under a unique name. Resolves to undefined when the entity was deleted. */
export async function duplicateEntity<T extends Entity & Named, ListItem extends Named>(
  repository: Repository<T, ListItem>,
  id: string,
  getOverrides?: (original: T) => Partial<Draft<T>>
): Promise<T | undefined> {
  const original = await repository.read(id);
  return original && createCopy(repository, { ...original, ...getOverrides?.(original) });
}

/** The copy's suffix never reaches `{{user}}`. */
export function duplicatePersona(library: Library, id: string): Promise<Persona | undefined> {
  return duplicateEntity(library.personas, id, original => ({
    promptName: getPromptName(original)
  }));
}

/** Stores a preset that is not in the library, such as the built-in one, under a unique name. */
export function copyPreset(library: Library, draft: Draft<Preset>): Promise<Preset> {
  return createCopy(library.presets, draft);
}

/** Also copies the regex scripts that are scoped to the preset. */
export async function duplicatePreset(library: Library, id: string): Promise<Preset | undefined> {
  const copy = await duplicateEntity(library.presets, id);
  if (!copy) return undefined;
  for (const script of await listScopedScripts(library, id)) {
    await createCopy(library.regexScripts, {
      ...script,
      scope: { type: "preset", ownerId: copy.id }
    });
  }
  return copy;
}
