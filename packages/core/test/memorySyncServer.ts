import { BackendError, type ApiSchemas } from "../src/api";
import type { AvatarUpload, RecordVersion, SyncApi } from "../src/sync/syncApi";

const TOMBSTONE_RETENTION_MS = 30 * 86_400_000;

type StoredRecord = RecordVersion & { revision: number; storedAt: number };

/** Orders by `updatedAt` and breaks a tie by content. */
function getRank({ updatedAt, data, avatarId }: RecordVersion) {
  return `${String(updatedAt).padStart(16, "0")} ${data ?? ""} ${avatarId ?? ""}`;
}

/** One account's cloud copy, with the merge rules of `server/inkfern/sync`. */
export class MemorySyncServer implements SyncApi {
  pageSize = 500;
  quotaBytes = 2 * 1024 ** 3;
  readonly records = new Map<string, StoredRecord>();
  readonly avatars = new Map<string, Uint8Array>();
  private generation = 1;
  private revision = 0;
  private purgedRevision = 0;
  private lastPushTime = 0;

  constructor(private readonly getTime = () => Date.now()) {}

  async getCloudCopy() {
    const { generation, quotaBytes } = this;
    return { generation, quotaBytes, usedBytes: this.countBytes(), serverTime: this.serverTime };
  }

  async deleteCloudCopy() {
    this.records.clear();
    this.avatars.clear();
    this.generation += 1;
    this.revision = this.purgedRevision = 0;
    return this.getCloudCopy();
  }

  async pullRecords(since: number) {
    const { revision, purgedRevision, generation, serverTime } = this;
    const records = [...this.records.values()]
      .filter(record => record.revision > since)
      .sort((first, second) => first.revision - second.revision)
      .slice(0, this.pageSize);
    const cursor = records[this.pageSize - 1]?.revision ?? revision;
    return { records, cursor, revision, purgedRevision, generation, serverTime };
  }

  async pushRecords({ generation, since, records }: ApiSchemas["PushRequest"]) {
    this.checkGeneration(generation);
    const wasCurrent = since === this.revision;
    const previousAvatarIds = this.getReferencedAvatarIds();
    this.lastPushTime = Math.max(this.getTime(), this.lastPushTime + 1);
    const outcomes = records.map(record => this.mergeRecord(record));
    const avatarIds = this.getReferencedAvatarIds();
    for (const id of previousAvatarIds) if (id && !avatarIds.has(id)) this.avatars.delete(id);
    const cursor = wasCurrent && !outcomes.includes("superseded") ? this.revision : since;
    return { outcomes, cursor, revision: this.revision, serverTime: this.serverTime };
  }

  async uploadAvatar({ generation, id, bytes }: AvatarUpload) {
    this.checkGeneration(generation);
    if (bytes.length === 0) throw new BackendError("invalid_image");
    this.avatars.set(id, bytes);
  }

  async downloadAvatar(id: string) {
    const bytes = this.avatars.get(id);
    if (!bytes) throw new BackendError("not_found");
    return bytes;
  }

  purgeExpiredTombstones() {
    for (const { key, data, revision, storedAt } of [...this.records.values()]) {
      if (data !== null || this.getTime() - storedAt < TOMBSTONE_RETENTION_MS) continue;
      this.records.delete(key);
      this.purgedRevision = Math.max(this.purgedRevision, revision);
    }
  }

  /** Stores `record` without any check, as another device or app version might have. */
  storeRecord(record: RecordVersion) {
    const stored = { ...record, revision: ++this.revision, storedAt: this.getTime() };
    this.records.set(record.key, stored);
  }

  private get serverTime() {
    return Math.max(this.getTime(), this.lastPushTime);
  }

  private mergeRecord(record: RecordVersion): ApiSchemas["PushOutcome"] {
    const pushed = { ...record, updatedAt: Math.min(record.updatedAt, this.lastPushTime) };
    const stored = this.records.get(record.key);
    if (stored && getRank(pushed) <= getRank(stored)) {
      if (pushed.data === stored.data) return "accepted";
      this.records.set(record.key, { ...stored, revision: ++this.revision });
      return "superseded";
    }
    const addedBytes = (pushed.data?.length ?? 0) - (stored?.data?.length ?? 0);
    if (addedBytes > 0 && this.countBytes() + addedBytes > this.quotaBytes) return "quota_exceeded";
    if (pushed.avatarId && !this.avatars.has(pushed.avatarId)) return "avatar_missing";
    this.storeRecord(pushed);
    return "accepted";
  }

  private checkGeneration(generation: number) {
    if (generation !== this.generation) throw new BackendError("cloud_copy_deleted");
  }

  private getReferencedAvatarIds() {
    return new Set([...this.records.values()].map(({ avatarId }) => avatarId));
  }

  private countBytes() {
    return [...this.records.values()].reduce((sum, { data }) => sum + (data?.length ?? 0), 0);
  }
}
