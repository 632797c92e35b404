import {
  getKeyBounds,
  type KeyRange,
  type KeyValueEntry,
  type KeyValueStore
} from "@inkfern/core/platform";
import { unwrap, type DBSchema, type IDBPObjectStore } from "idb";
import { createDatabaseConnector } from "./database";

interface EntrySchema extends DBSchema {
  entries: { key: string; value: KeyValueEntry };
}

type EntryStore = IDBPObjectStore<EntrySchema, ["entries"], "entries">;

/** Returns undefined for an empty range, which `IDBKeyRange.bound` rejects. */
function createKeyRange(range: KeyRange): IDBKeyRange | undefined {
  const { lower, upper } = getKeyBounds(range);
  return lower < upper && range.limit !== 0
    ? IDBKeyRange.bound(lower, upper, false, true)
    : undefined;
}

/** Narrows `keyRange` to its last `count` keys in two requests, instead of one request per row. */
async function narrowToLastKeys(
  store: EntryStore,
  keyRange: IDBKeyRange,
  count: number
): Promise<IDBKeyRange> {
  let cursor = await store.openKeyCursor(keyRange, "prev");
  if (cursor && count > 1) cursor = await cursor.advance(count - 1);
  return cursor ? IDBKeyRange.bound(cursor.key, keyRange.upper, false, true) : keyRange;
}

export function createIndexedDbStore(namespace: string): KeyValueStore {
  const name = `inkfern/${namespace}/records`;
  const getDatabase = createDatabaseConnector<EntrySchema>(name, database =>
    database.createObjectStore("entries", { keyPath: "key" })
  );
  const channel = new BroadcastChannel(name);

  async function readRange<Row>(
    range: KeyRange,
    readRows: (store: EntryStore, keyRange: IDBKeyRange, count?: number) => Promise<Row[]>
  ): Promise<Row[]> {
    let keyRange = createKeyRange(range);
    if (!keyRange) return [];
    const count = range.limit === Infinity ? undefined : range.limit;
    const { store } = (await getDatabase()).transaction("entries");
    if (range.reverse && count) keyRange = await narrowToLastKeys(store, keyRange, count);
    const rows = await readRows(store, keyRange, count);
    return range.reverse ? rows.reverse() : rows;
  }

  return {
    get: async key => (await (await getDatabase()).get("entries", key))?.value,
    scan: range => readRange(range, (store, keyRange, count) => store.getAll(keyRange, count)),
    scanKeys: range =>
      readRange(range, (store, keyRange, count) => store.getAllKeys(keyRange, count)),

    async write(operations) {
      const transaction = (await getDatabase()).transaction("entries", "readwrite");
      // The unwrapped store creates no promise per request; a failed request rejects `done`.
      const store = unwrap(transaction).objectStore("entries");
      for (const { key, value } of operations) {
        if (value === null) store.delete(key);
        else store.put({ key, value });
      }
      transaction.commit();
      await transaction.done;
      channel.postMessage(operations.map(({ key }) => key));
    },

    clear: async () => (await getDatabase()).clear("entries"),
    runExclusive: async (lockName, task) => navigator.locks.request(`${name}/${lockName}`, task),

    async isLocked(lockName) {
      const { held = [] } = await navigator.locks.query();
      return held.some(lock => lock.name === `${name}/${lockName}`);
    },

    subscribeToExternalWrites(listener) {
      const handleMessage = (event: MessageEvent<string[]>): void => listener(event.data);
      channel.addEventListener("message", handleMessage);
      return () => channel.removeEventListener("message", handleMessage);
    }
  };
}
