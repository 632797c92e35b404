import type { Draft, Persona } from "@inkfern/formats";
import type { Library } from "../storage";

/** The first persona becomes the default. */
export async function createPersona(library: Library, draft: Draft<Persona>): Promise<Persona> {
  const isFirst = (await library.personas.list.getAll()).length === 0;
  const persona = await library.personas.create(draft);
  if (isFirst) await library.preferences.set("defaultPersonaId", persona.id);
  return persona;
}

/** A new name also replaces the name in prompts. */
export async function updatePersona(
  library: Library,
  personaId: string,
  changes: Partial<Draft<Persona>>
): Promise<void> {
  const isRenamed = changes.name !== undefined;
  await library.personas.update(personaId, isRenamed ? { ...changes, promptName: null } : changes);
}
