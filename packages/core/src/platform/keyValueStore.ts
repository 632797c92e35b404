/** Keys are ASCII and ordered by code unit. `after` and `before` are exclusive full keys. */
export interface KeyRange {
  prefix: string;
  after?: string;
  before?: string;
  limit?: number;
  /** Starts at the end of the range and returns descending keys. */
  reverse?: boolean;
}

/** Sorts after every ASCII character. */
const PREFIX_END = "\u007f";

/** The keys of `range` are at least `lower` and below `upper`. */
export function getKeyBounds({ prefix, after, before }: KeyRange): {
  lower: string;
  upper: string;
} {
  const prefixEnd = prefix + PREFIX_END;
  return {
    lower: after !== undefined && after >= prefix ? `${after}\0` : prefix,
    upper: before !== undefined && before < prefixEnd ? before : prefixEnd
  };
}

export interface KeyValueEntry {
  key: string;
  value: string;
}

/** A null `value` deletes the key. */
export interface WriteOperation {
  key: string;
  value: string | null;
}

export interface KeyValueStore {
  get(key: string): Promise<string | undefined>;
  scan(range: KeyRange): Promise<KeyValueEntry[]>;
  scanKeys(range: KeyRange): Promise<string[]>;
  /** Applies `operations` in order. Termination can leave any prefix of them applied. */
  write(operations: WriteOperation[]): Promise<void>;
  clear(): Promise<void>;
  /** Runs `task` while no other task with this `lockName` runs, in any tab. Not reentrant. */
  runExclusive<T>(lockName: string, task: () => Promise<T>): Promise<T>;
  /** Whether a task with this `lockName` is running, in any tab. */
  isLocked(lockName: string): Promise<boolean>;
  /** Reports the keys that another browser tab wrote. Returns the unsubscribe function. */
  subscribeToExternalWrites(listener: (keys: string[]) => void): () => void;
}
