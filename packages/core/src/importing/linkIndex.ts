import { getPersonaAvatarFileName, getPromptName, type Persona } from "@inkfern/formats";
import type { Library } from "../storage";
import type { ArchiveRoot } from "./importTypes";
import { toNameKey } from "./libraryNames";

/** Resolves the names and paths in files to stored entities. Later additions take precedence. */
export class LinkIndex {
  private readonly importedIds = new Set<string>();
  private readonly lorebookIds = new Map<string, string>();
  private readonly personaIdsByFileName = new Map<string, string>();
  private readonly personaIdsByName = new Map<string, string>();

  static async load(library: Library): Promise<LinkIndex> {
    const index = new LinkIndex();
    for (const { id, name } of await library.lorebooks.list.getAll()) index.addLorebook(id, [name]);
    for (const persona of await library.personas.list.getAll()) index.addPersona(persona);
    return index;
  }

  addImportedId(id: string): void {
    this.importedIds.add(id);
  }

  addLorebook(id: string, names: string[]): void {
    for (const name of names) this.lorebookIds.set(toNameKey(name), id);
  }

  addPersona(persona: Persona): void {
    this.personaIdsByFileName.set(getPersonaAvatarFileName(persona), persona.id);
    this.personaIdsByName.set(toNameKey(getPromptName(persona)), persona.id);
  }

  /** Null when the file at `path` was deselected, failed or does not exist. */
  findByPath(root: ArchiveRoot | undefined, path: string | null): string | null {
    const id = path === null ? undefined : root?.getId(path);
    return id !== undefined && this.importedIds.has(id) ? id : null;
  }

  findAllByPath(root: ArchiveRoot | undefined, paths: string[]): string[] {
    return paths.flatMap(path => this.findByPath(root, path) ?? []);
  }

  /** Returns the matching lorebook's id, or no id. */
  findLorebooks(name: string | null): string[] {
    const id = name && this.lorebookIds.get(toNameKey(name));
    return id ? [id] : [];
  }

  findPersona(avatarFileName: string | null, name: string | null): string | null {
    return (
      this.personaIdsByFileName.get(avatarFileName ?? "") ??
      this.personaIdsByName.get(toNameKey(name ?? "")) ??
      null
    );
  }
}
