import fc from "fast-check";
import type { KeyValueStore } from "../src/platform";

const toOperations = (keys: string[]) => keys.map(key => ({ key, value: `value of ${key}` }));

/** Declares the tests that every `KeyValueStore` passes. `createStore` returns an empty store. */
export function describeKeyValueStoreContract(createStore: () => KeyValueStore) {
  describe("KeyValueStore contract", () => {
    let store: KeyValueStore;

    beforeEach(async () => {
      store = createStore();
      await store.write(toOperations(["b/3", "a/1", "b/1", "b/2", "b/4", "c/1", "b"]));
    });

    test("returns undefined for a missing key", async () => {
      expect(await store.get("missing")).toBeUndefined();
    });

    test.each(["", "日本語 🌿\0\n"])("returns the value %j unchanged", async value => {
      await store.write([{ key: "key", value }]);
      expect(await store.get("key")).toBe(value);
    });

    test("applies the operations of one write in order", async () => {
      await store.scanKeys({ prefix: "" });
      await store.write([
        { key: "d/1", value: "first" },
        { key: "d/1", value: null },
        { key: "d/2", value: null },
        { key: "d/2", value: "second" }
      ]);
      expect(await store.scan({ prefix: "d/" })).toEqual([{ key: "d/2", value: "second" }]);
    });

    test.each([
      [{}, ["b/1", "b/2", "b/3", "b/4"]],
      [{ limit: 2 }, ["b/1", "b/2"]],
      [{ limit: 0 }, []],
      [{ after: "b/1", before: "b/4" }, ["b/2", "b/3"]],
      [{ after: "b/3", before: "b/3" }, []],
      [{ reverse: true, limit: 1 }, ["b/4"]],
      [{ reverse: true, limit: 2, before: "b/4" }, ["b/3", "b/2"]],
      [{ reverse: true, limit: Infinity }, ["b/4", "b/3", "b/2", "b/1"]]
    ])("scans the prefix b/ with %j", async (options, expectedKeys) => {
      expect(await store.scan({ prefix: "b/", ...options })).toEqual(toOperations(expectedKeys));
    });

    test("selects the same keys as a filter over the sorted keys", async () => {
      const key = fc.stringMatching(/^[aB/~]{1,3}$/);
      const range = fc.record(
        {
          prefix: fc.stringMatching(/^[aB/~]?$/),
          after: key,
          before: key,
          limit: fc.nat(6),
          reverse: fc.boolean()
        },
        { requiredKeys: ["prefix"] }
      );
      await fc.assert(
        fc.asyncProperty(fc.uniqueArray(key, { size: "medium" }), range, async (keys, range) => {
          await store.clear();
          await store.write(toOperations(keys));
          const { prefix, after = "", before = "\x7f", limit, reverse } = range;
          const matches = keys.filter(key => key.startsWith(prefix) && key > after && key < before);
          matches.sort();
          if (reverse) matches.reverse();
          expect(await store.scanKeys(range)).toEqual(matches.slice(0, limit));
        })
      );
    });

    test("clear removes every key", async () => {
      await store.scanKeys({ prefix: "" });
      await store.clear();
      expect(await store.scanKeys({ prefix: "" })).toEqual([]);
    });

    test("runs tasks with one lock name one at a time", async () => {
      const appendMark = async () => {
        const marks = (await store.get("marks")) ?? "";
        await store.write([{ key: "marks", value: `${marks}x` }]);
      };
      await Promise.all([1, 2, 3].map(() => store.runExclusive("marks", appendMark)));
      expect(await store.get("marks")).toBe("xxx");
    });

    test("reports only the held lock as locked", async () => {
      const states = await store.runExclusive("held", () =>
        Promise.all([store.isLocked("held"), store.isLocked("other")])
      );
      expect(states).toEqual([true, false]);
    });

    test("releases the lock of a task that rejects", async () => {
      const task = store.runExclusive("lock", () => Promise.reject(new Error("task failed")));
      await expect(task).rejects.toThrow("task failed");
      expect(await store.isLocked("lock")).toBe(false);
    });
  });
}
