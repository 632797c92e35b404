import type { LoreEntry } from "../entities";
import { number } from "../fields/codecs";
import { getRemainder, readFields, writeFields } from "../fields/fieldTable";
import { isObject, omitKeys, toArray, type JsonObject } from "../fields/json";
import { assignUniqueIds } from "../fields/uniqueIds";
import { selectObjects, type ImportWarning } from "../library/problems";
import { mapInSteps, type Steps } from "../library/steps";
import {
  ENTRY_TABLES,
  fromEntryValues,
  toEntryValues,
  type Dialect,
  type ForeignDialect
} from "./entryFields";

const STANDALONE_KEYS = [
  "uid",
  ...ENTRY_TABLES.standalone.fields.flatMap(({ locations }) => locations[0]?.path ?? [])
];

function decodeNumber(raw: unknown): number | undefined {
  return raw === undefined || raw === null ? undefined : number.decode(raw);
}

/** An object's integer keys enumerate in ascending order, so `displayIndex` carries the order. */
function sortByDisplayIndex(sources: JsonObject[]): JsonObject[] {
  return sources
    .map((source, index) => ({ source, rank: decodeNumber(source.displayIndex) ?? index }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ source }) => source);
}

function detectDialect(source: JsonObject): Dialect {
  const isEmbedded = !("key" in source) && ("keys" in source || "insertion_order" in source);
  return isEmbedded ? "embedded" : "standalone";
}

/** `container` is an array of entries, or an object that maps each uid to its entry. */
export function* readEntries(
  container: unknown,
  foreignDialect: ForeignDialect | undefined,
  warnings: ImportWarning[]
): Steps<LoreEntry[]> {
  const objects = selectObjects(
    isObject(container) ? Object.values(container) : toArray(container),
    warnings
  );
  const pairs = isObject(container) ? Object.entries(container) : [...toArray(container).entries()];
  const containerKeys = new Map(pairs.map(([key, source]) => [source, Number(key)]));
  const sources = isObject(container) ? sortByDisplayIndex(objects) : objects;
  const uids = assignUniqueIds(
    sources.map(source => decodeNumber(source.uid ?? source.id) ?? containerKeys.get(source))
  );
  return yield* mapInSteps(sources, (source, index) => {
    const dialect = foreignDialect ?? detectDialect(source);
    const { values, remainder } = readFields(ENTRY_TABLES[dialect], source);
    values.uid = uids[index] ?? index;
    values.extensions = { remainder, dialect };
    return fromEntryValues(values);
  });
}

function getDialect({ extensions: { dialect } }: LoreEntry): Dialect {
  return typeof dialect === "string" && dialect in ENTRY_TABLES
    ? (dialect as Dialect)
    : "standalone";
}

/** An entry of another dialect keeps its own keys beside the standalone ones. */
function writeStandaloneEntry(entry: LoreEntry): JsonObject {
  const values = toEntryValues(entry);
  const dialect = getDialect(entry);
  const own = writeFields(ENTRY_TABLES[dialect], values, getRemainder(entry));
  if (dialect === "standalone") return own;
  // These two keys have another type in the standalone dialect.
  return writeFields(ENTRY_TABLES.standalone, values, omitKeys(own, ["key", "position"]), true);
}

function writeEmbeddedEntry(entry: LoreEntry): JsonObject {
  const values = toEntryValues(entry);
  const dialect = getDialect(entry);
  const remainder = getRemainder(entry);
  if (dialect === "embedded") return writeFields(ENTRY_TABLES.embedded, values, remainder);
  if (dialect === "standalone" && remainder && "keys" in remainder) {
    const embedded = writeFields(ENTRY_TABLES.embedded, values, remainder);
    return writeFields(ENTRY_TABLES.standalone, values, embedded);
  }
  const own = omitKeys(writeFields(ENTRY_TABLES[dialect], values, remainder), STANDALONE_KEYS);
  return writeFields(ENTRY_TABLES.embedded, values, { ...own, position: "after_char" }, true);
}

export function* writeStandaloneEntries(entries: LoreEntry[]): Steps<JsonObject> {
  const uids = assignUniqueIds(entries.map(({ uid }) => uid));
  const outputs = yield* mapInSteps(entries, writeStandaloneEntry);
  const container: Record<string, JsonObject> = {};
  outputs.forEach((output, index) => {
    const uid = uids[index] ?? index;
    if (decodeNumber(output.uid) !== uid) output.uid = uid;
    container[uid] = output;
  });
  const keepsOrder = sortByDisplayIndex(Object.values(container)).every(
    (output, index) => output === outputs[index]
  );
  if (!keepsOrder) outputs.forEach((output, index) => (output.displayIndex = index));
  return container;
}

/** Keeps each entry's original `id`, which may be a string, unless an earlier entry has it. */
export function* writeEmbeddedEntries(entries: LoreEntry[]): Steps<JsonObject[]> {
  const outputs = yield* mapInSteps(entries, writeEmbeddedEntry);
  const ids = assignUniqueIds(
    outputs.map((output, index) => decodeNumber(output.id) ?? entries[index]?.uid)
  );
  const textIds = new Set<unknown>();
  return outputs.map((output, index) => {
    const numericId = decodeNumber(output.id);
    const isUniqueText =
      numericId === undefined && typeof output.id === "string" && !textIds.has(output.id);
    textIds.add(output.id);
    return isUniqueText || numericId === ids[index] ? output : { ...output, id: ids[index] };
  });
}
