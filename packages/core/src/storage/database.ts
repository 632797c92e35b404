import type { KeyRange, KeyValueStore } from "../platform";

/** A null `value` is a deletion. */
export interface Change<T = unknown> {
  key: string;
  value: T | null;
}

export type ChangeOrigin = "local" | "sync" | "otherTab";

/**
 * Adds entries to a write. Because a write can be interrupted, `before` holds what must exist
 * once a change does, and `after` holds what may lag behind it.
 */
export type WriteHook = (
  changes: Change[],
  origin: ChangeOrigin
) => Promise<{ before?: Change[]; after?: Change[] }>;

export class UnreadableRecordError extends Error {
  override name = "UnreadableRecordError";

  constructor(readonly key: string) {
    super(`The value of key "${key}" is not valid JSON`);
  }
}

export class StorageWriteError extends Error {
  override name = "StorageWriteError";

  constructor(cause: unknown) {
    super("The key-value store rejected a write", { cause });
  }
}

const WRITE_LOCK = "database-write";

export function filterChanges<T>(changes: Change[], prefix: string): Change<T>[] {
  return changes.filter(({ key }) => key.startsWith(prefix)) as Change<T>[];
}

export function toDeletions(keys: readonly string[]): Change[] {
  return keys.map(key => ({ key, value: null }));
}

/** JSON values over a `KeyValueStore`: the single path of every observable write. */
export class Database {
  private readonly hooks = new Set<WriteHook>();
  private readonly listeners = new Set<(changes: Change[], origin: ChangeOrigin) => void>();
  private readonly unreadableListeners = new Set<(key: string) => void>();
  private readonly stopObservingOtherTabs: () => void;

  constructor(readonly store: KeyValueStore) {
    let pendingRelay = Promise.resolve();
    this.stopObservingOtherTabs = store.subscribeToExternalWrites(keys => {
      pendingRelay = pendingRelay.then(() => this.relayExternalWrite(keys));
    });
  }

  /** Rejects with `UnreadableRecordError` when the stored value is corrupt. */
  async read<T>(key: string): Promise<T | undefined> {
    const json = await this.store.get(key);
    if (json === undefined) return undefined;
    const value = this.parseValue<T>(key, json);
    if (value === undefined) throw new UnreadableRecordError(key);
    return value;
  }

  /** Corrupt values are reported and skipped; they do not count toward `range.limit`. */
  async scan<T>(range: KeyRange): Promise<{ key: string; value: T }[]> {
    const entries = await this.store.scan(range);
    const parsed = entries.flatMap(({ key, value: json }) => {
      const value = this.parseValue<T>(key, json);
      return value === undefined ? [] : [{ key, value }];
    });
    const lastKey = entries.at(-1)?.key;
    if (parsed.length === entries.length || entries.length !== range.limit) return parsed;
    const remainder = await this.scan<T>({
      ...range,
      [range.reverse ? "before" : "after"]: lastKey,
      limit: entries.length - parsed.length
    });
    return [...parsed, ...remainder];
  }

  /**
   * Writes the changes that `prepare` returns. No other write, in any tab, runs between the
   * reads of `prepare` and this write, so `prepare` must not call `write` itself.
   */
  write(
    prepare: () => Change[] | Promise<Change[]>,
    origin: "local" | "sync" = "local"
  ): Promise<void> {
    return this.store.runExclusive(WRITE_LOCK, async () => {
      const requested = await prepare();
      if (requested.length === 0) return;
      const additions = await Promise.all([...this.hooks].map(hook => hook(requested, origin)));
      const changes = [
        ...additions.flatMap(({ before = [] }) => before),
        ...requested,
        ...additions.flatMap(({ after = [] }) => after)
      ];
      const operations = changes.map(({ key, value }) => ({
        key,
        value: value === null ? null : JSON.stringify(value)
      }));
      await this.store.write(operations).catch((cause: unknown) => {
        throw new StorageWriteError(cause);
      });
      this.notifyListeners(changes, origin);
    });
  }

  /** Returns the function that removes `hook`. */
  addWriteHook(hook: WriteHook): () => void {
    this.hooks.add(hook);
    return () => this.hooks.delete(hook);
  }

  /** Reports completed changes to keys with `prefix`. Returns the unsubscribe function. */
  subscribe<T>(
    prefix: string,
    listener: (changes: Change<T>[], origin: ChangeOrigin) => void
  ): () => void {
    const filteredListener = (changes: Change[], origin: ChangeOrigin): void => {
      const matches = filterChanges<T>(changes, prefix);
      if (matches.length > 0) listener(matches, origin);
    };
    this.listeners.add(filteredListener);
    return () => this.listeners.delete(filteredListener);
  }

  subscribeToUnreadableRecords(listener: (key: string) => void): () => void {
    this.unreadableListeners.add(listener);
    return () => this.unreadableListeners.delete(listener);
  }

  close(): void {
    this.stopObservingOtherTabs();
    this.listeners.clear();
  }

  private parseValue<T>(key: string, json: string): T | undefined {
    try {
      return JSON.parse(json) as T;
    } catch {
      for (const listener of this.unreadableListeners) listener(key);
      return undefined;
    }
  }

  private notifyListeners(changes: Change[], origin: ChangeOrigin): void {
    for (const listener of [...this.listeners]) listener(changes, origin);
  }

  private async relayExternalWrite(keys: string[]): Promise<void> {
    const results = await Promise.allSettled(
      keys.map(async key => ({ key, value: (await this.read(key)) ?? null }))
    );
    const changes = results.flatMap(result => (result.status === "fulfilled" ? result.value : []));
    this.notifyListeners(changes, "otherTab");
  }
}
