import { completeSteps, mapInSteps } from "@inkfern/formats";
import type { Lorebook, LoreEntry, Steps } from "@inkfern/formats";
import { containsMacro, hashText } from "../macros";
import { compileKeyPattern, type Pattern } from "../regex";
import type { LorebooksBySource } from "./loreTypes";
import type { PlainKey } from "./scanText";

const DECORATOR_BLOCK_PATTERN = /^(?:@@.*(?:\r?\n|$))+/;

export interface PreparedKey extends PlainKey {
  pattern: Pattern | null;
  /** Whether `text` must be expanded and prepared again for each prompt. */
  hasMacro: boolean;
}

export interface PreparedEntry {
  entry: LoreEntry;
  lorebook: Lorebook;
  keys: PreparedKey[];
  /** Empty unless the entry is selective. */
  secondaryKeys: PreparedKey[];
  /** Without decorators. */
  content: string;
  decorator: "@@activate" | "@@dont_activate" | null;
  groups: string[];
  /** Null for an entry without a sticky or cooldown period. */
  timerKey: string | null;
}

const preparedLorebooks = new WeakMap<Lorebook, PreparedEntry[]>();

export function prepareKey(sourceText: string): PreparedKey {
  const text = sourceText.trim();
  const isSingleWord = /^\w+$/.test(text);
  const hasMacro = !isSingleWord && containsMacro(text);
  return {
    text,
    lowerCaseText: text.toLowerCase(),
    isSingleWord,
    hasWhitespace: !isSingleWord && /\s/.test(text),
    pattern: isSingleWord ? null : compileKeyPattern(text),
    hasMacro
  };
}

function prepareKeys(keys: string[]): PreparedKey[] {
  return keys.map(prepareKey).filter(key => key.text !== "");
}

/** A `@@@name` line is the fallback for an unsupported decorator on the line before it. */
function findActivationDecorator(decoratorBlock: string): PreparedEntry["decorator"] {
  let decorator: PreparedEntry["decorator"] = null;
  let isPreviousSupported = false;
  for (const line of decoratorBlock.split("\n")) {
    const isFallback = line.startsWith("@@@");
    if (isFallback && isPreviousSupported) continue;
    const [name] = line.slice(isFallback ? 1 : 0).split(/\s/, 1);
    if (name === "@@activate") return name;
    isPreviousSupported = name === "@@dont_activate";
    if (name === "@@dont_activate") decorator = name;
  }
  return decorator;
}

/** Holds no lorebook id, which a restored backup replaces. */
function createTimerKey(entry: LoreEntry): string | null {
  const { uid, keys, secondaryKeys, content, sticky, cooldown } = entry;
  if (sticky <= 0 && cooldown <= 0) return null;
  const hash = hashText(JSON.stringify([keys, secondaryKeys, content, sticky, cooldown]));
  return `${uid}:${hash}`;
}

function prepareEntry(lorebook: Lorebook, entry: LoreEntry): PreparedEntry {
  const decoratorBlock = DECORATOR_BLOCK_PATTERN.exec(entry.content)?.[0] ?? "";
  return {
    entry,
    lorebook,
    keys: prepareKeys(entry.keys),
    secondaryKeys: entry.selective ? prepareKeys(entry.secondaryKeys) : [],
    content: entry.content.slice(decoratorBlock.length),
    decorator: decoratorBlock === "" ? null : findActivationDecorator(decoratorBlock),
    groups: entry.group
      .split(",")
      .map(group => group.trim())
      .filter(group => group !== ""),
    timerKey: createTimerKey(entry)
  };
}

/** The result is cached, so a caller that can yield prepares each lorebook before the prompt. */
export function* prepareLorebook(lorebook: Lorebook): Steps<PreparedEntry[]> {
  const cachedEntries = preparedLorebooks.get(lorebook);
  if (cachedEntries) return cachedEntries;
  const enabledEntries = lorebook.entries
    .filter(entry => entry.enabled)
    .sort((a, b) => b.order - a.order || a.uid - b.uid);
  const entries = yield* mapInSteps(enabledEntries, entry => prepareEntry(lorebook, entry));
  preparedLorebooks.set(lorebook, entries);
  return entries;
}

/** The enabled entries by rank: by source, then by descending `order`. */
export function prepareEntries({ chat, character, global }: LorebooksBySource): PreparedEntry[] {
  const visitedIds = new Set<string>();
  return [chat, character, global].flatMap(lorebooks => {
    const newLorebooks = lorebooks.filter(({ id }) => !visitedIds.has(id) && visitedIds.add(id));
    const entries = newLorebooks.flatMap(lorebook => completeSteps(prepareLorebook(lorebook)));
    return newLorebooks.length > 1
      ? entries.sort((a, b) => b.entry.order - a.entry.order)
      : entries;
  });
}
