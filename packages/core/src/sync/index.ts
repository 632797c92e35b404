export type { Rejection, RejectionReason } from "./journal";
export { createSyncApi, type CloudCopy } from "./syncApi";
export type { SyncProgress } from "./syncContext";
export { SyncEngine } from "./syncEngine";
export { SyncScheduler, type SyncActivity } from "./syncScheduler";
export { isSyncEnabled, type SyncState } from "./syncState";
