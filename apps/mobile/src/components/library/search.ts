import { createWordMatcher, splitQueryWords } from "@inkfern/core/text";
import { truncateText, type Named } from "@inkfern/formats";

/** A list with fewer items than this has no search field. */
export const MIN_SEARCHABLE_COUNT = 8;
const EXCERPT_LENGTH = 200;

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
  const words = splitQueryWords(query);
  const matchesQuery = createWordMatcher(words);
  return words.length === 0 ? items : items.filter(item => matchesQuery(getText(item)));
}

/** The start of `text` on one line, for a row's subtitle. */
export function toExcerpt(text: string): string {
  return truncateText(text, EXCERPT_LENGTH).replace(/\s+/g, " ").trim();
}
