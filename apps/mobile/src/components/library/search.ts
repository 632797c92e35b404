import type { Named } from "@inkfern/formats";

/** A list with fewer items than this has no search field. */
export const MIN_SEARCHABLE_COUNT = 8;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

export function sortByName<T extends Named>(items: readonly T[]): T[] {
  return [...items].sort((a, b) => collator.compare(a.name, b.name));
}

/** The items whose text contains every word of `query`, ignoring case. */
export function filterByQuery<T>(
  items: readonly T[],
  query: string,
  getText: (item: T) => string
): readonly T[] {
  const words = query.toLowerCase().match(/\S+/g);
  if (!words) return items;
  return items.filter(item => {
    const text = getText(item).toLowerCase();
    return words.every(word => text.includes(word));
  });
}

/** The start of `text` on one line, for a row's subtitle. */
export function toExcerpt(text: string): string {
  return text.slice(0, 200).replace(/\s+/g, " ").trim();
}
