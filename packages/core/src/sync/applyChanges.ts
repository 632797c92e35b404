import { deleteAvatarIfUnused, type Change } from "../storage";
import { isParentTombstone, overrideRemoteDeletions, type RemoteChange } from "./deletionConflicts";
import { readEntry, toEntryChange } from "./journal";
import { findEntity, getRecordKind } from "./records";
import { writeSyncChanges, type SyncContext } from "./syncContext";

/** Keeps each write, and the rendering that it causes, short. */
const WRITE_BATCH_SIZE = 100;

function hasAvatarField(key: string): boolean {
  return ["character", "persona"].includes(getRecordKind(key));
}

/** Stores each of `changes` unless this device has a later unsent change to the same record. */
export async function applyRemoteChanges(
  context: SyncContext,
  changes: RemoteChange[]
): Promise<void> {
  const { library, keys } = context;
  const replacedAvatarIds = new Set<string>();

  async function prepareWrites(change: RemoteChange): Promise<Change[]> {
    const { key, value } = change;
    const entry = await readEntry(context, key);
    if (entry && entry.updatedAt >= change.updatedAt) return [];

    const writes: Change[] = [];
    if (isParentTombstone(change)) writes.push({ key: keys.cleanupPrefix + key, value: true });
    if (hasAvatarField(key)) {
      const avatarId = value?.avatarId;
      const storedAvatarId = (await findEntity(library, key))?.avatarId;
      if (avatarId) writes.push({ key: keys.avatarDownloadPrefix + avatarId, value: true });
      if (storedAvatarId && storedAvatarId !== avatarId) replacedAvatarIds.add(storedAvatarId);
    }
    writes.push({ key, value });
    if (entry) writes.push(toEntryChange(context, key, null));
    return writes;
  }

  await overrideRemoteDeletions(context, changes);
  for (let start = 0; start < changes.length; start += WRITE_BATCH_SIZE) {
    const batch = changes.slice(start, start + WRITE_BATCH_SIZE);
    await writeSyncChanges(context, async () =>
      (await Promise.all(batch.map(prepareWrites))).flat()
    );
    await context.yieldToUi();
  }
  for (const avatarId of replacedAvatarIds) await deleteAvatarIfUnused(library, avatarId);
}
