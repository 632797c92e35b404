import { createLoreEntry, createUniqueName, type LoreEntry } from "@inkfern/formats";
import { compileKeyPattern, type RegexGuard, type Suspension } from "../regex";
import type { Library } from "../storage";
import { getNextNumber, insertItem } from "./lists";

// Each function changes the stored entries, so concurrent edits to other entries survive.

type EntryFields = Partial<Omit<LoreEntry, "uid">>;

function getNextUid(entries: readonly LoreEntry[]): number {
  return getNextNumber(entries.map(({ uid }) => uid));
}

export async function addLoreEntry(
  library: Library,
  lorebookId: string,
  fields: EntryFields
): Promise<void> {
  await library.lorebooks.update(lorebookId, ({ entries }) => ({
    entries: [...entries, createLoreEntry({ ...fields, uid: getNextUid(entries) })]
  }));
}

export async function updateLoreEntry(
  library: Library,
  lorebookId: string,
  uid: number,
  changes: EntryFields
): Promise<void> {
  await library.lorebooks.update(lorebookId, ({ entries }) => ({
    entries: entries.map(entry => (entry.uid === uid ? { ...entry, ...changes } : entry))
  }));
}

export async function deleteLoreEntry(
  library: Library,
  lorebookId: string,
  uid: number
): Promise<void> {
  await library.lorebooks.update(lorebookId, ({ entries }) => ({
    entries: entries.filter(entry => entry.uid !== uid)
  }));
}

/** Inserts the copy after its original. Resolves to undefined when the original was deleted. */
export async function duplicateLoreEntry(
  library: Library,
  lorebookId: string,
  uid: number
): Promise<LoreEntry | undefined> {
  let copy: LoreEntry | undefined;
  await library.lorebooks.update(lorebookId, ({ entries }) => {
    const index = entries.findIndex(entry => entry.uid === uid);
    const original = entries[index];
    if (!original) return {};
    const titles = entries.map(({ title }) => title);
    const title = original.title && createUniqueName(original.title, titles);
    copy = { ...original, title, uid: getNextUid(entries) };
    return { entries: insertItem(entries, index + 1, copy) };
  });
  return copy;
}

/** The `/pattern/` keys that `guard` does not run. */
export function findSuspendedKeys(
  keys: readonly string[],
  lorebookName: string,
  guard: RegexGuard
): Suspension[] {
  return [...new Set(keys.map(key => key.trim()))].flatMap(source => {
    const pattern = compileKeyPattern(source);
    const reason = pattern && guard.getSuspensionReason(source, pattern);
    return reason ? [{ type: "loreKey" as const, name: lorebookName, source, reason }] : [];
  });
}
