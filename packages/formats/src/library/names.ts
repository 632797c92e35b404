import { MAX_NAME_LENGTH, type Extensions, type Named } from "../entities";
import { toObject } from "../fields/json";
import type { ImportWarning } from "./problems";

type NamedEntity = Named & { extensions: Extensions; promptName?: string | null };

/** 60 UTF-16 code units are at most 180 UTF-8 bytes; file systems allow 255. */
const MAX_FILE_NAME_LENGTH = 60;
const FALLBACK_NAME = "Untitled";

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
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
  return assignName(entity, truncateText(name, MAX_NAME_LENGTH));
}

/** Names compared without case. Keep one across many calls, so that each takes constant time. */
export class NameSet {
  private readonly keys: Set<string>;

  constructor(names: Iterable<string> = []) {
    this.keys = new Set(Array.from(names, name => name.toLowerCase()));
  }

  has(name: string): boolean {
    return this.keys.has(name.toLowerCase());
  }

  /** Adds `name`, suffixed as by `createUniqueName` when it is taken, and returns what it added. */
  addUnique(name: string): string {
    const uniqueName = createUniqueName(name, this);
    this.keys.add(uniqueName.toLowerCase());
    return uniqueName;
  }
}

type ExistingNames = Iterable<string> | NameSet;

/** Appends " (2)", " (3)", ... until the name differs from `existingNames`, ignoring case. */
export function createUniqueName(name: string, existingNames: ExistingNames): string {
  const usedNames = existingNames instanceof NameSet ? existingNames : new NameSet(existingNames);
  let candidate = truncateText(name, MAX_NAME_LENGTH);
  for (let number = 2; usedNames.has(candidate); number++) {
    const suffix = ` (${number})`;
    candidate = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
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
  const stem = truncateText(cleaned, MAX_FILE_NAME_LENGTH).replace(/[. ]+$/, "") || FALLBACK_NAME;
  const isReserved = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem);
  return `${isReserved ? "_" : ""}${stem}.${extension}`;
}

export function getFileTitle(fileName: string): string {
  return truncateText(getFileStem(fileName).trim(), MAX_NAME_LENGTH);
}
