import fc from "fast-check";
import { SortedKeyIndex } from "./sortedKeyIndex";

const KEY_COUNT = 2000;

const formatKey = number => String(number).padStart(4, "0");
const keyArbitrary = fc.nat(KEY_COUNT).map(formatKey);
/** Consecutive keys, so that whole pages fill up and become empty. */
const keyRunArbitrary = fc
  .tuple(fc.nat(KEY_COUNT), fc.constantFrom(0, 1, 256, 700, KEY_COUNT))
  .map(([start, length]) => Array.from({ length }, (_, offset) => formatKey(start + offset)));
const rangeArbitrary = fc.record({
  prefix: fc.constantFrom("", "0", "1", "15", "9"),
  after: fc.option(keyArbitrary, { nil: undefined, freq: 2 }),
  before: fc.option(keyArbitrary, { nil: undefined, freq: 2 }),
  limit: fc.option(fc.nat(1000), { nil: undefined }),
  reverse: fc.boolean()
});

function selectByFiltering(keys, { prefix, after = "", before = "~", limit, reverse }) {
  const matches = [...keys].filter(key => key.startsWith(prefix) && key > after && key < before);
  return (reverse ? matches.sort().reverse() : matches.sort()).slice(0, limit);
}

test("a range holds the same keys as a filtered set, after any additions and removals", () => {
  const changesArbitrary = fc.array(fc.tuple(fc.boolean(), keyRunArbitrary), { maxLength: 6 });
  fc.assert(
    fc.property(keyRunArbitrary, changesArbitrary, rangeArbitrary, (initial, changes, range) => {
      const index = new SortedKeyIndex(initial);
      const expectedKeys = new Set(initial);
      for (const [isAddition, keys] of changes) {
        for (const key of keys) {
          index[isAddition ? "add" : "remove"](key);
          expectedKeys[isAddition ? "add" : "delete"](key);
        }
      }

      expect(index.select(range)).toEqual(selectByFiltering(expectedKeys, range));
    }),
    { seed: 1, numRuns: 300 }
  );
});
