import { MAX_NAME_LENGTH, type Extensions, type Named } from "../entities";
import { toObject } from "../fields/json";
import type { ImportWarning } from "./problems";
import { truncateText } from "./truncateText";

type NamedEntity = Named & { extensions: Extensions; promptName?: string | null };

/** 60 UTF-16 code units are at most 180 UTF-8 bytes; file systems allow 255. */
const MAX_FILE_NAME_LENGTH = 60;
const FALLBACK_NAME = "Untitled";

function truncateName(name: string, maxLength: number): string {
  return name.length <= maxLength ? name : truncateText(name, maxLength).trimEnd();
}

/** The name in the imported file, possibly empty, until the user renames the entity. */
export function getSourceName(entity: NamedEntity): string {
  const { original, assigned } = toObject(entity.extensions.importedName);
  if (assigned === entity.name && typeof original === "string") return original;
  return entity.promptName ?? entity.name;
}

/** The name without an import suffix or truncation, for formats that need a non-empty one. */
export function getExportName(entity: NamedEntity): string {
  const name = getSourceName(entity);
  return name.trim() === "" ? (entity.promptName ?? entity.name) : name;
}

function assignName<T extends NamedEntity>(entity: T, name: string): T {
  if (name === entity.name) return entity;
  const importedName = { original: getSourceName(entity), assigned: name };
  const renamed = { ...entity, name, extensions: { ...entity.extensions, importedName } };
  if (entity.promptName !== null) return renamed;
  const promptName = entity.name.trim();
  return promptName === "" || promptName === name ? renamed : { ...renamed, promptName };
}

/** Gives a parsed entity a name of 1 to `MAX_NAME_LENGTH` characters. */
export function normalizeName<T extends NamedEntity>(
  entity: T,
  fallbackName: string,
  warnings: ImportWarning[]
): T {
  const name = entity.name.trim() || fallbackName.trim() || FALLBACK_NAME;
  if (name.length > MAX_NAME_LENGTH) {
    warnings.push({ code: "nameTruncated", maxLength: MAX_NAME_LENGTH });
  }
  return assignName(entity, truncateName(name, MAX_NAME_LENGTH));
}

/** Names compared without case. Keep one across many calls, so that each takes constant time. */
export class NameSet {
  private readonly keys: Set<string>;
  /** For each requested name, the number below which every suffix is taken. */
  private readonly firstFreeNumbers = new Map<string, number>();

  constructor(names: Iterable<string> = []) {
    this.keys = new Set(Array.from(names, name => name.toLowerCase()));
  }

  /** Appends " (2)", " (3)", ... until `name` differs from every name in the set. */
  findUnique(name: string): string {
    for (let number = this.firstFreeNumbers.get(name.toLowerCase()) ?? 1; ; number++) {
      const suffix = number === 1 ? "" : ` (${number})`;
      const candidate = truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
      if (this.keys.has(candidate.toLowerCase())) continue;
      this.firstFreeNumbers.set(name.toLowerCase(), number);
      return candidate;
    }
  }

  /** Adds the result of `findUnique` and returns it. */
  addUnique(name: string): string {
    const uniqueName = this.findUnique(name);
    this.keys.add(uniqueName.toLowerCase());
    return uniqueName;
  }
}

type ExistingNames = Iterable<string> | NameSet;

/** `name`, with a suffix if one of `existingNames` equals it without case. */
export function createUniqueName(name: string, existingNames: ExistingNames): string {
  const usedNames = existingNames instanceof NameSet ? existingNames : new NameSet(existingNames);
  return usedNames.findUnique(name);
}

/** Makes an imported entity's name unique. Prompts and exports keep the original name. */
export function withUniqueName<T extends NamedEntity>(entity: T, existingNames: ExistingNames): T {
  return assignName(entity, createUniqueName(entity.name, existingNames));
}

export function getFileStem(fileName: string): string {
  return fileName.replace(/^.*[/\\]/s, "").replace(/\.[a-z0-9]{1,8}$/i, "");
}

/** Returns one path segment that is valid on Android, iOS and Windows. `extension` has no dot. */
export function toSafeFileName(name: string, extension: string): string {
  const cleaned = name
    .replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\?<>:*|"%#]/gu, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  const stem = truncateName(cleaned, MAX_FILE_NAME_LENGTH).replace(/[. ]+$/, "") || FALLBACK_NAME;
  const isReserved = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem);
  return `${isReserved ? "_" : ""}${stem}.${extension}`;
}

export function getFileTitle(fileName: string): string {
  return truncateName(getFileStem(fileName).trim(), MAX_NAME_LENGTH);
}
