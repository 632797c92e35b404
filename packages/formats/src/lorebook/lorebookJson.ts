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
import { mapInSteps, type Steps } from "../library/steps";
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

function* computeChecksum(entries: LoreEntry[]): Steps<number> {
  const rows = yield* mapInSteps(entries, entry =>
    Object.entries({ ...entry, extensions: null }).sort()
  );
  return crc32.str(JSON.stringify(rows));
}

function* readLorebook(
  source: JsonObject,
  entries: LoreEntry[],
  fallbackName: string,
  warnings: ImportWarning[]
): Steps<Draft<Lorebook>> {
  const { values, remainder } = readFields(BOOK_TABLE, omitKeys(source, ["entries"]));
  const checksum = "originalData" in source && { entriesChecksum: yield* computeChecksum(entries) };
  const draft = { ...values, entries, extensions: { remainder, ...checksum } };
  return normalizeName(draft, fallbackName, warnings);
}

export function* readLorebookFile(
  file: JsonObject,
  fileStem: string,
  dialect: ForeignDialect | undefined
): Steps<LorebookItem> {
  const warnings: ImportWarning[] = [];
  const isWrapped = file.spec === "lorebook_v3";
  const book = isWrapped ? { ...omitKeys(file, ["spec", "data"]), ...toObject(file.data) } : file;
  const entries = yield* readEntries(
    dialect === "risu" ? book.data : book.entries,
    dialect,
    warnings
  );
  const source = dialect ? omitKeys(book, FOREIGN_MARKERS[dialect]) : book;
  const lorebook = yield* readLorebook(source, entries, fileStem, warnings);
  return { kind: "lorebook", lorebook, warnings };
}

/** Returns null when `book` has no entries. */
export function* readEmbeddedLorebook(
  book: unknown,
  fallbackName: string,
  warnings: ImportWarning[]
): Steps<Draft<Lorebook> | null> {
  if (!isObject(book)) return null;
  const entries = yield* readEntries(book.entries, undefined, warnings);
  return entries.length === 0 ? null : yield* readLorebook(book, entries, fallbackName, warnings);
}

function* writeBookFields(lorebook: Draft<Lorebook>): Steps<JsonObject> {
  const values = { ...lorebook, name: getSourceName(lorebook) };
  const output = writeFields(BOOK_TABLE, values, getRemainder(lorebook) ?? {});
  // SillyTavern exports `originalData` in place of the entries, which would undo their edits.
  const isStale =
    "originalData" in output &&
    lorebook.extensions.entriesChecksum !== (yield* computeChecksum(lorebook.entries));
  return isStale ? omitKeys(output, ["originalData"]) : output;
}

/** Takes the book-level fields from the first lorebook and the entries from all. */
export function* writeEmbeddedLorebook(lorebooks: Draft<Lorebook>[]): Steps<JsonObject> {
  const [first = createLorebookDraft()] = lorebooks;
  const entries = yield* writeEmbeddedEntries(lorebooks.flatMap(lorebook => lorebook.entries));
  return { extensions: {}, ...(yield* writeBookFields(first)), entries };
}

/** Writes the standalone dialect. SillyTavern names the book after the file. */
export function* exportLorebook(lorebook: Draft<Lorebook>): Steps<string> {
  const entries = yield* writeStandaloneEntries(lorebook.entries);
  const fields = yield* writeBookFields(lorebook);
  yield;
  return formatJsonFile({ ...fields, entries });
}
