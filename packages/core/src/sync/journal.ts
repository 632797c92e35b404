import { filterChanges, RECORD_PREFIX, type Change, type WriteHook } from "../storage";
import { parseEntity, type RecordDescription } from "./records";
import { readState, writeSyncChanges, type SyncContext } from "./syncContext";
import type { SyncState } from "./syncState";

const ENQUEUE_PAGE_SIZE = 200;

export type RejectionReason =
  "recordTooLarge" | "quotaExceeded" | "unreadable" | "avatarTooLarge" | "avatarInvalid";

export interface Rejection extends RecordDescription {
  reason: RejectionReason;
}

/** An unsent change. The record's value is read when it is pushed. */
export interface JournalEntry {
  key: string;
  /** The time of the change on the server's clock. */
  updatedAt: number;
  /** A missing record alone is never a deletion, because the device may have been erased. */
  isDeleted: boolean;
  /** A rejected entry is pushed again after an edit or a manual retry. */
  rejection?: Rejection;
}

type JournalContext = Pick<SyncContext, "library" | "keys" | "getTime">;

export function readEntry(
  { library, keys }: JournalContext,
  key: string
): Promise<JournalEntry | undefined> {
  return library.database.read<JournalEntry>(keys.journalPrefix + key);
}

export function toEntryChange(
  { keys }: JournalContext,
  key: string,
  value: JournalEntry | null
): Change {
  return { key: keys.journalPrefix + key, value };
}

/** Whatever the device's clock shows, a change outranks every version that the device has seen. */
export async function createEntryChange(
  context: JournalContext,
  state: SyncState,
  { key, isDeleted }: Pick<JournalEntry, "key" | "isDeleted">
): Promise<Change> {
  const previousTime = (await readEntry(context, key))?.updatedAt ?? 0;
  const now = context.getTime() + state.clockOffset;
  const updatedAt = Math.max(now, state.serverTime + 1, previousTime + 1);
  return toEntryChange(context, key, { key, updatedAt, isDeleted });
}

/** Also journals while sync is off again, so that deletions made then do not come back. */
export function createJournalHook(context: JournalContext): WriteHook {
  return async (changes, origin) => {
    const recordChanges = origin === "local" ? filterChanges(changes, RECORD_PREFIX) : [];
    if (recordChanges.length === 0) return {};
    const state = await context.library.database.read<SyncState>(context.keys.state);
    if (!state) return {};
    const before = await Promise.all(
      recordChanges.map(({ key, value }) =>
        createEntryChange(context, state, { key, isDeleted: value === null })
      )
    );
    return { before };
  };
}

/** Adds the records that predate the journal, so that the first sync merges both sides. */
export async function enqueueExistingRecords(context: SyncContext): Promise<void> {
  const { library, keys } = context;
  while ((await readState(context)).enqueueCursor !== null) {
    context.reportProgress({ phase: "preparing", fraction: 0 });
    await writeSyncChanges(context, async state => {
      const after = state.enqueueCursor ?? "";
      const range = { prefix: RECORD_PREFIX, after, limit: ENQUEUE_PAGE_SIZE };
      const records = await library.store.scan(range);
      const entries = await Promise.all(records.map(({ key }) => readEntry(context, key)));
      const changes: Change[] = [];
      for (const [index, { key, value }] of records.entries()) {
        // An unreadable record gets time 0, and the push reports it.
        const changeTime = Math.round(parseEntity(key, value)?.updatedAt ?? 0);
        const updatedAt = Math.max(0, Math.min(changeTime, state.serverTime));
        if (!entries[index]) {
          changes.push(toEntryChange(context, key, { key, updatedAt, isDeleted: false }));
        }
        await context.yieldToUi();
      }
      const enqueueCursor = records.at(-1)?.key ?? null;
      return [...changes, { key: keys.state, value: { ...state, enqueueCursor } }];
    });
    await context.yieldToUi();
  }
}
