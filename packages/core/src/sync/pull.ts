import { BackendError, type ApiSchemas } from "../api";
import { NewerSchemaError, RECORD_PREFIX, SCHEMA_VERSION, toDeletions } from "../storage";
import { applyRemoteChanges } from "./applyChanges";
import {
  deleteOrphanedRecords,
  withdrawLocalDeletions,
  type RemoteChange
} from "./deletionConflicts";
import { findEntity, isRecordKey, parseEntity } from "./records";
import type { RecordVersion } from "./syncApi";
import { readState, updateState, writeSyncChanges, type SyncContext } from "./syncContext";
import { measureClock, RESTARTED_PULL, type SyncState } from "./syncState";

type Page = ApiSchemas["PullResponse"];

/** Skips a record that is not an entity under the record prefix. */
function parseRecords(records: RecordVersion[]): RemoteChange[] {
  return records.flatMap(({ key, data, updatedAt, schemaVersion }) => {
    if (schemaVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(String(schemaVersion), SCHEMA_VERSION);
    }
    const value = data === null ? null : parseEntity(key, data);
    return isRecordKey(key) && value !== undefined ? { key, value, updatedAt } : [];
  });
}

function hasMissedTombstones({ cursor, baselineRevision }: SyncState, page: Page): boolean {
  return baselineRevision !== null && page.purgedRevision > Math.max(cursor, baselineRevision);
}

async function clearDeliveredKeys(context: SyncContext): Promise<void> {
  const prefix = context.keys.deliveredPrefix;
  await writeSyncChanges(context, async () =>
    toDeletions(await context.library.store.scanKeys({ prefix }))
  );
}

/**
 * A synced record that a complete pull did not deliver was deleted, and its tombstone has expired.
 * The deletion's time is unknown, so time 0 lets every unsent change outrank it.
 */
async function deleteUndeliveredRecords(context: SyncContext): Promise<void> {
  const { library, keys } = context;
  const deliveredKeys = new Set(await library.store.scanKeys({ prefix: keys.deliveredPrefix }));
  const tombstones: RemoteChange[] = [];
  for (const key of await library.store.scanKeys({ prefix: RECORD_PREFIX })) {
    // An unreadable record was never uploaded, so its absence from the server means nothing.
    if (!deliveredKeys.has(keys.deliveredPrefix + key) && (await findEntity(library, key))) {
      tombstones.push({ key, value: null, updatedAt: 0 });
    }
    await context.yieldToUi();
  }
  await applyRemoteChanges(context, tombstones);
  await updateState(context, { isReconciling: false });
  await clearDeliveredKeys(context);
}

/** Resolves to whether the page was applied; otherwise the pull restarts from revision 0. */
async function applyPage(context: SyncContext, state: SyncState, page: Page): Promise<boolean> {
  if (page.generation !== state.generation) throw new BackendError("cloud_copy_deleted");
  if (hasMissedTombstones(state, page)) {
    await updateState(context, RESTARTED_PULL);
    return false;
  }
  await context.yieldToUi();
  const changes = parseRecords(page.records);
  await context.yieldToUi();
  await updateState(context, {
    ...measureClock(page.serverTime, context.getTime()),
    baselineRevision: state.baselineRevision ?? page.revision
  });
  if (await withdrawLocalDeletions(context, changes)) return false;

  if (state.isReconciling) {
    if (state.cursor === 0) await clearDeliveredKeys(context);
    await writeSyncChanges(context, () =>
      page.records.map(({ key }) => ({ key: context.keys.deliveredPrefix + key, value: true }))
    );
  }
  await applyRemoteChanges(context, changes);
  await updateState(context, { cursor: page.cursor });
  return true;
}

/** Applies every revision after the stored cursor, which advances page by page. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    const state = await readState(context);
    const page = await context.api.pullRecords(state.cursor, context.signal);
    isComplete = (await applyPage(context, state, page)) && page.cursor === page.revision;
    if (!isComplete) {
      context.reportProgress({ phase: "downloading", fraction: page.cursor / page.revision });
    }
  }
  if ((await readState(context)).isReconciling) await deleteUndeliveredRecords(context);
  await deleteOrphanedRecords(context);
}
