import type { ApiSchemas } from "../api";
import type { Change } from "../storage";
import { transferAvatars, uploadAvatar, type AvatarUploadResult } from "./avatars";
import { readEntry, toEntryChange, type RejectionReason } from "./journal";
import { readStoredChange, toOutgoingRecord, type OutgoingRecord } from "./outgoingRecords";
import { readState, writeSyncChanges, type SyncContext } from "./syncContext";
import { measureClock, type SyncState } from "./syncState";

const MAX_BATCH_RECORDS = 500;
/** In UTF-16 code units. A larger record is sent alone. */
const MAX_BATCH_LENGTH = 1024 * 1024;
const CONCURRENT_READ_COUNT = 25;

type Outcome = ApiSchemas["PushOutcome"];

const REJECTION_BY_OUTCOME: Partial<Record<Outcome, RejectionReason>> = {
  record_too_large: "recordTooLarge",
  quota_exceeded: "quotaExceeded"
};

/** Removes or marks each record's journal entry, unless the record was edited meanwhile. */
function settleEntries(
  context: SyncContext,
  records: OutgoingRecord[],
  statePatch: Partial<SyncState>
): Promise<void> {
  async function prepareChanges(record: OutgoingRecord): Promise<Change[]> {
    const { entry, description, rejectionReason: reason } = record;
    if ((await readEntry(context, entry.key))?.updatedAt !== entry.updatedAt) return [];
    const value = reason ? { ...entry, rejection: { ...description, reason } } : null;
    return [toEntryChange(context, entry.key, value)];
  }
  return writeSyncChanges(context, async state => [
    { key: context.keys.state, value: { ...state, ...statePatch } },
    ...(await Promise.all(records.map(prepareChanges))).flat()
  ]);
}

/** A record whose avatar cannot be uploaded is sent without it. */
function applyUploadResult(record: OutgoingRecord, result?: AvatarUploadResult): OutgoingRecord {
  if (result === "uploaded" || !record.version) return record;
  const rejectionReason = result === "notOnDevice" ? undefined : result;
  return { ...record, rejectionReason, version: { ...record.version, avatarId: null } };
}

class Uploader {
  /** Whether the server has revisions that the device has not pulled. */
  isBehind = false;
  private completedCount = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly totalCount: number
  ) {}

  async pushBatch(batch: OutgoingRecord[]): Promise<void> {
    const incomplete = await this.sendRecords(batch);
    if (incomplete.length === 0) return;

    const results = new Map<string, AvatarUploadResult>();
    const avatarIds = new Set(incomplete.flatMap(({ version }) => version?.avatarId ?? []));
    await transferAvatars([...avatarIds], async avatarId => {
      results.set(avatarId, await uploadAvatar(this.context, avatarId));
      this.reportProgress(results.size);
    });
    await this.sendRecords(
      incomplete.map(each => applyUploadResult(each, results.get(each.version?.avatarId ?? "")))
    );
  }

  /** Resolves to the records that the server did not store because it lacks their avatar. */
  private async sendRecords(batch: OutgoingRecord[]): Promise<OutgoingRecord[]> {
    const { context } = this;
    const { generation, cursor } = await readState(context);
    const records = batch.flatMap(({ version }) => version ?? []);
    const request = { generation: generation ?? 0, since: cursor, records };
    const response = await context.api.pushRecords(request, context.signal);
    const outcomes = new Map(records.map(({ key }, index) => [key, response.outcomes[index]]));

    const incomplete: OutgoingRecord[] = [];
    const settled: OutgoingRecord[] = [];
    for (const record of batch) {
      const outcome = outcomes.get(record.entry.key);
      const rejectionReason = (outcome && REJECTION_BY_OUTCOME[outcome]) ?? record.rejectionReason;
      if (outcome === "avatar_missing") incomplete.push(record);
      else settled.push({ ...record, rejectionReason });
    }
    await settleEntries(context, settled, {
      ...measureClock(response.serverTime, context.getTime()),
      cursor: response.cursor
    });
    this.isBehind = response.cursor < response.revision;
    this.completedCount += settled.length;
    this.reportProgress();
    return incomplete;
  }

  private reportProgress(uploadedAvatarCount = 0): void {
    const fraction = (this.completedCount + uploadedAvatarCount) / this.totalCount;
    if (fraction < 1) this.context.reportProgress({ phase: "uploading", fraction });
  }
}

/**
 * Sends the journal in key order, so a character precedes its chats and a chat its messages.
 * Resolves to whether another pull is needed.
 */
export async function pushChanges(context: SyncContext): Promise<boolean> {
  const prefix = context.keys.journalPrefix;
  const entryKeys = await context.library.store.scanKeys({ prefix });
  const uploader = new Uploader(context, entryKeys.length);
  let batch: OutgoingRecord[] = [];
  let batchLength = 0;

  for (let start = 0; start < entryKeys.length; start += CONCURRENT_READ_COUNT) {
    const changes = await Promise.all(
      entryKeys
        .slice(start, start + CONCURRENT_READ_COUNT)
        .map(entryKey => readStoredChange(context, entryKey.slice(prefix.length)))
    );
    for (const change of changes) {
      // A record can be a lorebook of several megabytes, so each is parsed in its own step.
      await context.yieldToUi();
      const record = change && toOutgoingRecord(context, change);
      if (!record) continue;
      const length = record.version?.data?.length ?? 0;
      const isFull = batch.length === MAX_BATCH_RECORDS || batchLength + length > MAX_BATCH_LENGTH;
      if (isFull && batch.length > 0) {
        await uploader.pushBatch(batch);
        batch = [];
        batchLength = 0;
      }
      batch.push(record);
      batchLength += length;
    }
  }
  if (batch.length > 0) await uploader.pushBatch(batch);
  return uploader.isBehind;
}
