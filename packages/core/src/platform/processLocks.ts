import pLimit, { type LimitFunction } from "p-limit";
import type { KeyValueStore } from "./keyValueStore";

/** The locks of a `KeyValueStore` that only one JavaScript runtime opens. */
export function createProcessLocks(): Pick<KeyValueStore, "runExclusive" | "isLocked"> {
  const locks = new Map<string, { limit: LimitFunction; taskCount: number }>();
  return {
    async runExclusive(lockName, task) {
      const lock = locks.get(lockName) ?? { limit: pLimit(1), taskCount: 0 };
      locks.set(lockName, lock);
      lock.taskCount += 1;
      try {
        return await lock.limit(task);
      } finally {
        lock.taskCount -= 1;
        if (lock.taskCount === 0) locks.delete(lockName);
      }
    },
    isLocked: lockName => Promise.resolve(locks.has(lockName))
  };
}
