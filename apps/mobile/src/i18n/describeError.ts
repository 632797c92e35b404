import { BackendError } from "@inkfern/core/api";
import { NewerSchemaError, StorageWriteError, UnreadableRecordError } from "@inkfern/core/storage";
import { i18next } from ".";

export function isUnreachableError(error: unknown): boolean {
  return error instanceof BackendError && error.code === "unreachable";
}

/** The user's wording of a failure that any feature can meet. */
export function describeError(error: unknown): string {
  if (error instanceof StorageWriteError) return i18next.t("errors.writeFailed");
  if (error instanceof UnreadableRecordError) return i18next.t("errors.unreadable");
  if (error instanceof NewerSchemaError) return i18next.t("errors.newerSchema");
  if (isUnreachableError(error)) return i18next.t("errors.unreachable");
  if (error instanceof BackendError) {
    return i18next.t(error.code === "rate_limited" ? "errors.rateLimited" : "errors.server");
  }
  return i18next.t("errors.unknown");
}
