import "fake-indexeddb/auto";
import { createProcessLocks } from "@inkfern/core/platform";
import { describeKeyValueStoreContract } from "@inkfern/core/test/keyValueStoreContract";
import { createIndexedDbStore } from "./indexedDbStore";

const channels: BroadcastChannel[] = [];

// An open channel keeps Node running.
globalThis.BroadcastChannel = class extends BroadcastChannel {
  constructor(name: string) {
    super(name);
    channels.push(this);
  }
};

// Node 20 has no Web Locks.
const locks = createProcessLocks();
const heldLocks = new Set<{ name: string }>();
Object.defineProperty(globalThis, "navigator", {
  value: {
    locks: {
      query: async () => ({ held: [...heldLocks] }),
      request: (name, task) =>
        locks.runExclusive(name, () => {
          const lock = { name };
          heldLocks.add(lock);
          return task().finally(() => heldLocks.delete(lock));
        })
    }
  }
});

afterAll(() => channels.forEach(channel => channel.close()));

describeKeyValueStoreContract(() => createIndexedDbStore(crypto.randomUUID()));

test("keeps namespaces apart", async () => {
  await createIndexedDbStore("first").write([{ key: "key", value: "value" }]);
  expect(await createIndexedDbStore("second").get("key")).toBeUndefined();
});

test("reports written keys to another tab", async () => {
  const reportedKeys = new Promise(resolve =>
    createIndexedDbStore("shared").subscribeToExternalWrites(resolve)
  );
  await createIndexedDbStore("shared").write([{ key: "key", value: null }]);
  expect(await reportedKeys).toEqual(["key"]);
});

test("reopens the database after another tab deletes it", async () => {
  const store = createIndexedDbStore("deleted");
  await store.write([{ key: "key", value: "value" }]);
  await new Promise(
    resolve => (indexedDB.deleteDatabase("inkfern/deleted/records").onsuccess = resolve)
  );
  expect(await store.get("key")).toBeUndefined();
});
