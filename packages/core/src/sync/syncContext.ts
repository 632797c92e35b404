import { CancelledError } from "../scheduling";
import type { Change, Clock, Library } from "../storage";
import type { SyncApi } from "./syncApi";
import { isSyncEnabled, type SyncKeys, type SyncState } from "./syncState";

export interface SyncProgress {
  phase: "preparing" | "downloading" | "uploading" | "downloadingAvatars";
  /** From 0 to 1. */
  fraction: number;
}

/** What the steps of one sync cycle share. */
export interface SyncContext {
  library: Library;
  api: SyncApi;
  keys: SyncKeys;
  getTime: Clock;
  signal: AbortSignal;
  yieldToUi: () => Promise<void>;
  reportProgress: (progress: SyncProgress) => void;
}

/** Rejects with `CancelledError` once any tab has turned sync off or erased the device. */
export async function readState({ library, keys, signal }: SyncContext): Promise<SyncState> {
  const state = await library.database.read<SyncState>(keys.state);
  if (signal.aborted || !state || !isSyncEnabled(state)) throw new CancelledError();
  return state;
}

/** Writes the changes that `prepare` returns, without journaling them, if sync is still on. */
export function writeSyncChanges(
  context: SyncContext,
  prepare: (state: SyncState) => Change[] | Promise<Change[]>
): Promise<void> {
  return context.library.database.write(async () => prepare(await readState(context)), "sync");
}

export function updateState(context: SyncContext, patch: Partial<SyncState>): Promise<void> {
  const key = context.keys.state;
  return writeSyncChanges(context, state => [{ key, value: { ...state, ...patch } }]);
}
