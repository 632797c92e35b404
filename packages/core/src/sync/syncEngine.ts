import { BackendError } from "../api";
import { createYieldPoint } from "../scheduling";
import { LiveList, type Clock, type Library } from "../storage";
import { downloadQueuedAvatars } from "./avatars";
import { createJournalHook, enqueueExistingRecords, type JournalEntry } from "./journal";
import { pullChanges } from "./pull";
import { pushChanges } from "./push";
import type { CloudCopy, SyncApi } from "./syncApi";
import { readState, updateState, type SyncContext } from "./syncContext";
import {
  adoptGeneration,
  CLOUD_COPY_DELETED,
  getSyncKeys,
  INITIAL_STATE,
  measureClock,
  type SyncState
} from "./syncState";

const CYCLE_LOCK = "sync-cycle";

interface SyncEngineOptions {
  library: Library;
  api: SyncApi;
  accountId: string;
  getTime?: Clock;
}

async function runCycleSteps(context: SyncContext): Promise<void> {
  const state = await readState(context);
  if (state.mode === "starting") {
    const cloudCopy = await context.api.getCloudCopy(context.signal);
    const clock = measureClock(cloudCopy.serverTime, context.getTime());
    await updateState(context, { ...adoptGeneration(state, cloudCopy), ...clock });
  }
  await enqueueExistingRecords(context);
  await pullChanges(context);
  if (await pushChanges(context)) await pullChanges(context);
  await downloadQueuedAvatars(context);
  await updateState(context, { lastSyncedAt: context.getTime() });
}

/** Create one per `Library`, before its first write: the constructor installs the journal. */
export class SyncEngine {
  /** Holds the one `SyncState`, or nothing until sync is first turned on. */
  readonly states: LiveList<SyncState>;
  readonly journal: LiveList<JournalEntry>;
  private readonly context: Pick<SyncContext, "library" | "api" | "keys" | "getTime">;

  constructor({ library, api, accountId, getTime = () => Date.now() }: SyncEngineOptions) {
    const keys = getSyncKeys(accountId);
    this.context = { library, api, keys, getTime };
    this.states = new LiveList(library.database, keys.state);
    this.journal = new LiveList(library.database, keys.journalPrefix);
    library.database.addWriteHook(createJournalHook(this.context));
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    return this.writeState({ mode: isEnabled ? "starting" : "off" });
  }

  getCloudCopy(): Promise<CloudCopy> {
    return this.context.api.getCloudCopy();
  }

  /** Turns sync off on every device and removes nothing from them. */
  async deleteCloudCopy(): Promise<CloudCopy> {
    const cloudCopy = await this.context.api.deleteCloudCopy();
    await this.writeState(CLOUD_COPY_DELETED);
    return cloudCopy;
  }

  /** Makes the next cycle push the rejected records again. */
  clearRejections(): Promise<void> {
    const { library, keys } = this.context;
    return library.database.write(async () => {
      const entries = await library.database.scan<JournalEntry>({ prefix: keys.journalPrefix });
      return entries
        .filter(({ value }) => value.rejection)
        .map(({ key, value }) => ({ key, value: { ...value, rejection: undefined } }));
    }, "sync");
  }

  /**
   * Pulls, pushes and fetches avatars, in one tab at a time. An interrupted cycle resumes in the
   * next one. Rejects with `CancelledError` when sync is off or `signal` is aborted.
   */
  runCycle(signal: AbortSignal, reportProgress: SyncContext["reportProgress"]): Promise<void> {
    return this.context.library.store.runExclusive(CYCLE_LOCK, async () => {
      const yieldToUi = createYieldPoint(signal);
      const context = { ...this.context, signal, reportProgress, yieldToUi };
      try {
        await runCycleSteps(context);
      } catch (error) {
        if (!(error instanceof BackendError && error.code === "cloud_copy_deleted")) throw error;
        await updateState(context, CLOUD_COPY_DELETED);
      }
    });
  }

  private writeState(patch: Partial<SyncState>): Promise<void> {
    const { library, keys } = this.context;
    return library.database.write(async () => {
      const state = (await library.database.read<SyncState>(keys.state)) ?? INITIAL_STATE;
      return [{ key: keys.state, value: { ...state, ...patch } }];
    }, "sync");
  }
}
