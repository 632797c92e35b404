import { getKeyBounds, type KeyRange } from "./keyValueStore";

const PAGE_LENGTH = 256;

/** The first index whose item is not below the searched one, or `items.length`. */
function findLowerBound<Item>(items: readonly Item[], isBelow: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBelow(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface Position {
  pageIndex: number;
  page: string[];
  offset: number;
}

/**
 * Range queries for a `KeyValueStore` whose backing storage is unordered. The keys are held in
 * short pages, because each change to a single array would move all later keys.
 */
export class SortedKeyIndex {
  /** Only the last page can be empty. */
  private readonly pages: string[][];

  constructor(keys: string[] = []) {
    const sortedKeys = [...keys].sort();
    this.pages = Array.from({ length: Math.floor(keys.length / PAGE_LENGTH) + 1 }, (_, index) =>
      sortedKeys.slice(index * PAGE_LENGTH, (index + 1) * PAGE_LENGTH)
    );
  }

  add(key: string): void {
    const { pageIndex, page, offset } = this.findPosition(key);
    if (page[offset] === key) return;
    page.splice(offset, 0, key);
    if (page.length > 2 * PAGE_LENGTH)
      this.pages.splice(pageIndex + 1, 0, page.splice(PAGE_LENGTH));
  }

  remove(key: string): void {
    const { pageIndex, page, offset } = this.findPosition(key);
    if (page[offset] !== key) return;
    page.splice(offset, 1);
    if (page.length === 0 && this.pages.length > 1) this.pages.splice(pageIndex, 1);
  }

  select(range: KeyRange): string[] {
    const { limit = Infinity, reverse = false } = range;
    const { lower, upper } = getKeyBounds(range);
    const start = this.findPosition(lower);
    const end = this.findPosition(upper);
    const keys: string[] = [];
    for (let step = 0; step <= end.pageIndex - start.pageIndex && keys.length < limit; step++) {
      const page = this.pages[reverse ? end.pageIndex - step : start.pageIndex + step] ?? [];
      const pageKeys = page.slice(
        page === start.page ? start.offset : 0,
        page === end.page ? end.offset : page.length
      );
      keys.push(...(reverse ? pageKeys.reverse() : pageKeys));
    }
    return keys.slice(0, limit);
  }

  /** Where `key` is, or would be inserted. */
  private findPosition(key: string): Position {
    const pageIndex = Math.min(
      findLowerBound(this.pages, page => (page[page.length - 1] ?? key) < key),
      this.pages.length - 1
    );
    const page = this.pages[pageIndex] ?? [];
    return { pageIndex, page, offset: findLowerBound(page, pageKey => pageKey < key) };
  }
}
