import type { CloudCopy } from "./syncApi";

/** What a device knows about one generation of the cloud copy. */
interface ReplicaState {
  /** Null until the first contact with the server. */
  generation: number | null;
  /** The last existing record that was added to the journal; null once all of them are. */
  enqueueCursor: string | null;
  /** The device has applied every revision up to this one. */
  cursor: number;
  /** The server's revision when the pull from 0 began; earlier tombstones cannot matter. */
  baselineRevision: number | null;
  /** Whether the pull from 0 ends by deleting the synced records that it did not deliver. */
  isReconciling: boolean;
  lastSyncedAt: number | null;
}

/** Stored from the first time that sync is turned on. */
export interface SyncState extends ReplicaState {
  mode: "starting" | "on" | "off" | "cloudCopyDeleted";
  /** Server time minus device time, in milliseconds. */
  clockOffset: number;
  /** An upper bound of the `updatedAt` of every version that this device has seen. */
  serverTime: number;
}

const EMPTY_REPLICA: ReplicaState = {
  generation: null,
  enqueueCursor: "",
  cursor: 0,
  baselineRevision: null,
  isReconciling: false,
  lastSyncedAt: null
};

export const INITIAL_STATE: SyncState = {
  ...EMPTY_REPLICA,
  mode: "off",
  clockOffset: 0,
  serverTime: 0
};

export const CLOUD_COPY_DELETED: Partial<SyncState> = {
  ...EMPTY_REPLICA,
  mode: "cloudCopyDeleted"
};

export const RESTARTED_PULL: Partial<SyncState> = {
  cursor: 0,
  baselineRevision: null,
  isReconciling: true
};

export function isSyncEnabled(state: SyncState | undefined): boolean {
  return state?.mode === "starting" || state?.mode === "on";
}

export function measureClock(serverTime: number, deviceTime: number): Partial<SyncState> {
  return { serverTime, clockOffset: serverTime - deviceTime };
}

/** Turning sync on accepts the current generation, and starts over if it is a new one. */
export function adoptGeneration(state: SyncState, { generation }: CloudCopy): Partial<SyncState> {
  return { ...(generation !== state.generation && EMPTY_REPLICA), generation, mode: "on" };
}

/** The keys contain the account's id, because a namespace can pass to a later account. */
export function getSyncKeys(accountId: string): SyncKeys {
  const prefix = `sync/${accountId}/`;
  return {
    state: `${prefix}state`,
    journalPrefix: `${prefix}journal/`,
    deliveredPrefix: `${prefix}delivered/`,
    avatarDownloadPrefix: `${prefix}avatarDownload/`,
    cleanupPrefix: `${prefix}cleanup/`
  };
}

export interface SyncKeys {
  state: string;
  /** Followed by the key of a record with an unsent change. */
  journalPrefix: string;
  /** Followed by the key of a record that the reconciling pull has delivered. */
  deliveredPrefix: string;
  /** Followed by the id of an avatar that a pulled record refers to. */
  avatarDownloadPrefix: string;
  /** Followed by the key of a remotely deleted chat or character, whose dependents may remain. */
  cleanupPrefix: string;
}
