export type { Rejection } from "./journal";
export { createSyncApi, type CloudCopy } from "./syncApi";
export type { SyncProgress } from "./syncContext";
export { SyncEngine } from "./syncEngine";
export { SyncScheduler } from "./syncScheduler";
export { isSyncEnabled, type SyncState } from "./syncState";
