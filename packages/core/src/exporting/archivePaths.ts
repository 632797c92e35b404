import { getFileStem, NameSet, toSafeFileName } from "@inkfern/formats";
import { cacheByKey } from "../platform";

/** Assigns each entity a safe path that differs from all others, also without case. */
export class ArchivePaths {
  private readonly pathsById = new Map<string, string>();
  private readonly getStems = cacheByKey(() => new NameSet());

  assignPath(id: string, directory: string, name: string, extension: string): string {
    // Apple's file systems treat composed and decomposed letters as the same name.
    const stem = toSafeFileName(name.normalize("NFC"), extension).slice(0, -extension.length - 1);
    const path = `${directory}/${this.getStems(directory).addUnique(stem)}.${extension}`;
    this.pathsById.set(id, path);
    return path;
  }

  /** Null for an entity that is not in the archive. */
  getPath(id: string | null): string | null {
    return this.pathsById.get(id ?? "") ?? null;
  }

  getPaths(ids: readonly string[]): string[] {
    return ids.flatMap(id => this.getPath(id) ?? []);
  }

  /** The name under which SillyTavern knows the entity. */
  getStem(id: string | null): string | undefined {
    const path = this.getPath(id);
    return path === null ? undefined : getFileStem(path);
  }
}
