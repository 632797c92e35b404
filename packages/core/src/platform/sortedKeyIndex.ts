import type { KeyRange } from "./keyValueStore";

/** Sorts after every ASCII character, so `prefix + PREFIX_END` bounds the keys with `prefix`. */
export const PREFIX_END = "\u007f";

/** Range queries for a `KeyValueStore` whose backing storage is unordered. */
export class SortedKeyIndex {
  private readonly keys: string[];

  constructor(keys: string[] = []) {
    this.keys = [...keys].sort();
  }

  add(key: string): void {
    const index = this.findLowerBound(key);
    if (this.keys[index] !== key) this.keys.splice(index, 0, key);
  }

  remove(key: string): void {
    const index = this.findLowerBound(key);
    if (this.keys[index] === key) this.keys.splice(index, 1);
  }

  select({ prefix, after, before, limit = Infinity, reverse = false }: KeyRange): string[] {
    let start = this.findLowerBound(prefix);
    let end = this.findLowerBound(prefix + PREFIX_END);
    if (after !== undefined) start = Math.max(start, this.findLowerBound(`${after}\0`));
    if (before !== undefined) end = Math.min(end, this.findLowerBound(before));
    return reverse
      ? this.keys.slice(Math.max(start, end - limit), end).reverse()
      : this.keys.slice(start, Math.min(end, start + limit));
  }

  private findLowerBound(key: string): number {
    let low = 0;
    let high = this.keys.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.keys[middle] ?? "") < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
