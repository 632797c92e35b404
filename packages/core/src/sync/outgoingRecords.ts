import { SCHEMA_VERSION } from "../storage";
import { readEntry, type JournalEntry, type RejectionReason } from "./journal";
import { describeRecord, isRecordKey, parseEntity, type RecordDescription } from "./records";
import type { RecordVersion } from "./syncApi";
import type { SyncContext } from "./syncContext";

/** The server's limit in UTF-8 bytes, which a text of more code units always exceeds. */
const MAX_RECORD_BYTES = 10 * 1024 * 1024;
/** A message that has not changed for this long is no longer being written, whatever its status. */
const STREAMING_TIMEOUT_MS = 5 * 60_000;
const AVATAR_ID_PATTERN = /^[0-9a-f]{64}$/;

export interface OutgoingRecord {
  entry: JournalEntry;
  description: RecordDescription;
  /** Absent when the entry is settled without a request. */
  version?: RecordVersion;
  rejectionReason?: RejectionReason;
}

interface StoredChange {
  entry: JournalEntry;
  /** The record's JSON. */
  data: string | undefined;
}

/** Resolves to undefined when the entry is gone or rejected. */
export async function readStoredChange(
  context: SyncContext,
  key: string
): Promise<StoredChange | undefined> {
  // The entry is read first: an edit after this read changes it, so the edit stays pending.
  const entry = await readEntry(context, key);
  if (!entry || entry.rejection) return undefined;
  return { entry, data: await context.library.store.get(key) };
}

/** Returns undefined when the entry must stay in the journal for now. */
export function toOutgoingRecord(
  context: SyncContext,
  { entry, data }: StoredChange
): OutgoingRecord | undefined {
  const { key } = entry;
  const entity = data === undefined ? undefined : parseEntity(key, data);
  const outgoing = { entry, description: describeRecord(key, entity) };
  const version = { key, updatedAt: entry.updatedAt, schemaVersion: SCHEMA_VERSION };

  if (data === undefined) {
    const tombstone = { ...version, data: null, avatarId: null };
    return entry.isDeleted && isRecordKey(key) ? { ...outgoing, version: tombstone } : outgoing;
  }
  if (!entity || !isRecordKey(key)) return { ...outgoing, rejectionReason: "unreadable" };
  if (data.length > MAX_RECORD_BYTES) return { ...outgoing, rejectionReason: "recordTooLarge" };
  const idleTime = context.getTime() - entity.updatedAt;
  if (entity.status === "streaming" && idleTime < STREAMING_TIMEOUT_MS) return undefined;
  const avatarId = entity.avatarId?.match(AVATAR_ID_PATTERN)?.[0] ?? null;
  return { ...outgoing, version: { ...version, data, avatarId } };
}
