import { createProcessLocks, SortedKeyIndex } from "../src/platform";
import type { KeyRange, KeyValueStore, WriteOperation } from "../src/platform";

function createSharedState() {
  return {
    values: new Map<string, string>(),
    keyIndex: new SortedKeyIndex(),
    locks: createProcessLocks(),
    listeners: new Map<(keys: string[]) => void, MemoryKeyValueStore>()
  };
}

export class MemoryKeyValueStore implements KeyValueStore {
  /** The number of operations that succeed before each later one fails, as on a full disk. */
  remainingWriteCount = Infinity;

  constructor(private readonly state = createSharedState()) {}

  /** Another view of the same data, as a second browser tab has. */
  openTab() {
    return new MemoryKeyValueStore(this.state);
  }

  async get(key: string) {
    return this.state.values.get(key);
  }

  async scan(range: KeyRange) {
    const keys = this.state.keyIndex.select(range);
    return keys.map(key => ({ key, value: this.state.values.get(key) ?? "" }));
  }

  async scanKeys(range: KeyRange) {
    return this.state.keyIndex.select(range);
  }

  async write(operations: WriteOperation[]) {
    for (const { key, value } of operations) {
      if (this.remainingWriteCount <= 0) throw new Error("No space left on device");
      this.remainingWriteCount -= 1;
      if (value === null) {
        this.state.values.delete(key);
        this.state.keyIndex.remove(key);
      } else {
        this.state.values.set(key, value);
        this.state.keyIndex.add(key);
      }
    }
    for (const [listener, tab] of this.state.listeners) {
      if (tab !== this) listener(operations.map(({ key }) => key));
    }
  }

  async clear() {
    this.state.values.clear();
    this.state.keyIndex = new SortedKeyIndex();
  }

  runExclusive<T>(lockName: string, task: () => Promise<T>) {
    return this.state.locks.runExclusive(lockName, task);
  }

  isLocked(lockName: string) {
    return this.state.locks.isLocked(lockName);
  }

  subscribeToExternalWrites(listener: (keys: string[]) => void) {
    this.state.listeners.set(listener, this);
    return () => void this.state.listeners.delete(listener);
  }
}
