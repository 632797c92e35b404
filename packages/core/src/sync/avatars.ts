import pLimit from "p-limit";
import { BackendError, type BackendErrorCode } from "../api";
import { listUsedAvatarIds, toDeletions } from "../storage";
import type { RejectionReason } from "./journal";
import { readState, writeSyncChanges, type SyncContext } from "./syncContext";

/** The server's limit; a larger image is rejected without being sent. */
const MAX_AVATAR_BYTES = 16 * 1024 * 1024;
const CONCURRENT_TRANSFER_COUNT = 4;

const REJECTION_BY_CODE: Partial<Record<BackendErrorCode, RejectionReason>> = {
  invalid_image: "avatarInvalid",
  request_too_large: "avatarTooLarge",
  quota_exceeded: "quotaExceeded"
};

export type AvatarUploadResult = "uploaded" | "notOnDevice" | RejectionReason;

/** After a failure it starts no further transfer, and rejects once the running ones have ended. */
export async function transferAvatars(
  avatarIds: string[],
  transferAvatar: (avatarId: string) => Promise<void>
): Promise<void> {
  const errors: unknown[] = [];
  const limitTransfers = pLimit(CONCURRENT_TRANSFER_COUNT);
  const runTransfer = async (avatarId: string): Promise<void> => {
    if (errors.length === 0) await transferAvatar(avatarId).catch(error => errors.push(error));
  };
  await Promise.all(avatarIds.map(avatarId => limitTransfers(runTransfer, avatarId)));
  if (errors.length > 0) throw errors[0];
}

export async function uploadAvatar(context: SyncContext, id: string): Promise<AvatarUploadResult> {
  const bytes = await context.library.images.files.read(id);
  if (!bytes) return "notOnDevice";
  if (bytes.length > MAX_AVATAR_BYTES) return "avatarTooLarge";
  await context.yieldToUi();
  const generation = (await readState(context)).generation ?? 0;
  try {
    await context.api.uploadAvatar({ generation, id, bytes }, context.signal);
    return "uploaded";
  } catch (error) {
    const reason = error instanceof BackendError && REJECTION_BY_CODE[error.code];
    if (reason) return reason;
    throw error;
  }
}

/** The server lacks an avatar that it rejected, or whose record has changed since the pull. */
async function downloadAvatar(context: SyncContext, id: string): Promise<void> {
  try {
    await context.library.images.add(await context.api.downloadAvatar(id, context.signal));
  } catch (error) {
    if (!(error instanceof BackendError && error.code === "not_found")) throw error;
  }
}

/** Fetches the avatars that pulled records refer to and that the device still uses and lacks. */
export async function downloadQueuedAvatars(context: SyncContext): Promise<void> {
  const { library, keys } = context;
  const prefix = keys.avatarDownloadPrefix;
  const avatarIds = (await library.store.scanKeys({ prefix })).map(key => key.slice(prefix.length));
  if (avatarIds.length === 0) return;
  const usedIds = await listUsedAvatarIds(library);
  let completedCount = 0;
  await transferAvatars(avatarIds, async id => {
    if (usedIds.has(id) && !(await library.images.files.getUri(id))) {
      const fraction = completedCount / avatarIds.length;
      context.reportProgress({ phase: "downloadingAvatars", fraction });
      await downloadAvatar(context, id);
    }
    await writeSyncChanges(context, () => toDeletions([prefix + id]));
    completedCount += 1;
    await context.yieldToUi();
  });
}
