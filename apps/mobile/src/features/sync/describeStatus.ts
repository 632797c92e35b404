import dayjs from "dayjs";
import { i18next } from "../../i18n";
import { formatRelativeTime } from "../../i18n/formatting";
import type { SyncStatus } from "./useSyncStatus";

const BYTES_PER_KILOBYTE = 1024;

function describeSyncing({ progress, pendingCount, isRunning }: SyncStatus): string {
  if (progress) {
    const percentage = Math.floor(progress.fraction * 100);
    return i18next.t(`sync:status.${progress.phase}`, { percentage });
  }
  return isRunning || pendingCount === 0
    ? i18next.t("sync:status.syncing")
    : i18next.t("sync:status.pending", { count: pendingCount });
}

/** One line for the Settings row and the heading of the Cloud sync screen. */
export function describeStatus(status: SyncStatus): string {
  const { condition, pendingCount, lastSyncedAt = 0 } = status;
  switch (condition) {
    case "syncing":
      return describeSyncing(status);
    case "offline":
      return pendingCount > 0
        ? i18next.t("sync:status.offlinePending", { count: pendingCount })
        : i18next.t("sync:status.offline");
    case "rejected":
      return i18next.t("sync:status.rejected", { count: status.rejections.length });
    case "synced":
      return dayjs().diff(lastSyncedAt, "minute") === 0
        ? i18next.t("sync:status.syncedJustNow")
        : i18next.t("sync:status.synced", { time: formatRelativeTime(lastSyncedAt) });
    default:
      return i18next.t(`sync:status.${condition}`);
  }
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  const megabytes = kilobytes / BYTES_PER_KILOBYTE;
  const gigabytes = megabytes / BYTES_PER_KILOBYTE;
  if (megabytes < 1) return i18next.t("sync:sizes.kilobytes", { value: kilobytes });
  return gigabytes < 1
    ? i18next.t("sync:sizes.megabytes", { value: Number(megabytes.toFixed(1)) })
    : i18next.t("sync:sizes.gigabytes", { value: Number(gigabytes.toFixed(2)) });
}
