import {
  createProcessLocks,
  SortedKeyIndex,
  type KeyRange,
  type KeyValueStore
} from "@inkfern/core/platform";
import { createMMKV } from "react-native-mmkv";

export function createMmkvStore(namespace: string): KeyValueStore {
  // By default MMKV discards the whole file after a checksum error.
  const storage = createMMKV({ id: namespace, recoveryStrategy: "recover-on-error" });
  // MMKV's keys are unordered. The first range query builds the index.
  let keyIndex: SortedKeyIndex | undefined;

  function selectKeys(range: KeyRange): string[] {
    keyIndex ??= new SortedKeyIndex(storage.getAllKeys());
    return keyIndex.select(range);
  }

  return {
    ...createProcessLocks(),
    get: async key => storage.getString(key),
    scan: async range =>
      selectKeys(range).map(key => ({ key, value: storage.getString(key) ?? "" })),
    scanKeys: async range => selectKeys(range),

    async write(operations) {
      for (const { key, value } of operations) {
        if (value !== null) {
          storage.set(key, value);
          keyIndex?.add(key);
        } else if (storage.contains(key)) {
          // A removal appends to the file, so it can fail on a full disk.
          if (!storage.remove(key)) throw new Error(`MMKV failed to remove the key "${key}"`);
          keyIndex?.remove(key);
        }
      }
    },

    async clear() {
      storage.clearAll();
      keyIndex = undefined;
    },

    // One JavaScript runtime opens the file, so there are no external writes.
    subscribeToExternalWrites: () => () => undefined
  };
}
