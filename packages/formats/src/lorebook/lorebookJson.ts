import crc32 from "crc-32";
import { createLorebookDraft, type Draft, type LoreEntry, type Lorebook } from "../entities";
import { boolean, count, text } from "../fields/codecs";
import {
  createFieldTable,
  getRemainder,
  optional,
  readFields,
  writeFields
} from "../fields/fieldTable";
import { formatJsonFile, isObject, omitKeys, toObject, type JsonObject } from "../fields/json";
import type { LorebookItem } from "../library/items";
import { getSourceName, normalizeName } from "../library/names";
import type { ImportWarning } from "../library/problems";
import type { ForeignDialect } from "./entryFields";
import { readEntries, writeEmbeddedEntries, writeStandaloneEntries } from "./loreEntries";

const BOOK_TABLE = createFieldTable(createLorebookDraft(), {
  name: optional("name", text),
  scanDepth: optional("scan_depth", count),
  tokenBudget: optional("token_budget", count),
  recursiveScanning: optional("recursive_scanning", boolean)
});

/** Left in an export, these keys would make SillyTavern read it as the foreign format again. */
const FOREIGN_MARKERS: Record<ForeignDialect, string[]> = {
  novelAi: ["lorebookVersion"],
  agnai: ["kind"],
  risu: ["type", "data"]
};

function computeChecksum(entries: LoreEntry[]): number {
  const rows = entries.map(entry => Object.entries({ ...entry, extensions: null }).sort());
  return crc32.str(JSON.stringify(rows));
}

function readLorebook(
  source: JsonObject,
  entries: LoreEntry[],
  fallbackName: string,
  warnings: ImportWarning[]
): Draft<Lorebook> {
  const { values, remainder } = readFields(BOOK_TABLE, omitKeys(source, ["entries"]));
  const checksum = "originalData" in source && { entriesChecksum: computeChecksum(entries) };
  const draft = { ...values, entries, extensions: { remainder, ...checksum } };
  return normalizeName(draft, fallbackName, warnings);
}

export function readLorebookFile(
  file: JsonObject,
  fileStem: string,
  dialect: ForeignDialect | undefined
): LorebookItem {
  const warnings: ImportWarning[] = [];
  const isWrapped = file.spec === "lorebook_v3";
  const book = isWrapped ? { ...omitKeys(file, ["spec", "data"]), ...toObject(file.data) } : file;
  const entries = readEntries(dialect === "risu" ? book.data : book.entries, dialect, warnings);
  const source = dialect ? omitKeys(book, FOREIGN_MARKERS[dialect]) : book;
  const lorebook = readLorebook(source, entries, fileStem, warnings);
  return { kind: "lorebook", lorebook, warnings };
}

/** Returns null when `book` has no entries. */
export function readEmbeddedLorebook(
  book: unknown,
  fallbackName: string,
  warnings: ImportWarning[]
): Draft<Lorebook> | null {
  if (!isObject(book)) return null;
  const entries = readEntries(book.entries, undefined, warnings);
  return entries.length === 0 ? null : readLorebook(book, entries, fallbackName, warnings);
}

function writeBookFields(lorebook: Draft<Lorebook>): JsonObject {
  const values = { ...lorebook, name: getSourceName(lorebook) };
  const output = writeFields(BOOK_TABLE, values, getRemainder(lorebook) ?? {});
  // SillyTavern exports `originalData` in place of the entries, which would undo their edits.
  const isStale =
    "originalData" in output &&
    lorebook.extensions.entriesChecksum !== computeChecksum(lorebook.entries);
  return isStale ? omitKeys(output, ["originalData"]) : output;
}

/** Takes the book-level fields from the first lorebook and the entries from all. */
export function writeEmbeddedLorebook(lorebooks: Draft<Lorebook>[]): JsonObject {
  const [first = createLorebookDraft()] = lorebooks;
  const entries = writeEmbeddedEntries(lorebooks.flatMap(lorebook => lorebook.entries));
  return { extensions: {}, ...writeBookFields(first), entries };
}

/** Writes the standalone dialect. SillyTavern names the book after the file. */
export function exportLorebook(lorebook: Draft<Lorebook>): string {
  const entries = writeStandaloneEntries(lorebook.entries);
  return formatJsonFile({ ...writeBookFields(lorebook), entries });
}
