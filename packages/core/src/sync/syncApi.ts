import type { AxiosInstance } from "axios";
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { getJson, postJson, type ApiSchemas } from "../api";

/** Long enough for the largest record or avatar on a slow connection. */
const TRANSFER_TIMEOUT_MS = 180_000;

export type CloudCopy = ApiSchemas["CloudCopy"];
export type RecordVersion = ApiSchemas["RecordVersion"];

export interface AvatarUpload {
  generation: number;
  id: string;
  bytes: Uint8Array;
}

/** Every method rejects with `BackendError`, or with `CancelledError` after an abort. */
export interface SyncApi {
  getCloudCopy(signal?: AbortSignal): Promise<CloudCopy>;
  deleteCloudCopy(): Promise<CloudCopy>;
  pullRecords(since: number, signal: AbortSignal): Promise<ApiSchemas["PullResponse"]>;
  pushRecords(
    request: ApiSchemas["PushRequest"],
    signal: AbortSignal
  ): Promise<ApiSchemas["PushResponse"]>;
  uploadAvatar(upload: AvatarUpload, signal: AbortSignal): Promise<void>;
  downloadAvatar(id: string, signal: AbortSignal): Promise<Uint8Array>;
}

/** Avatars travel as Base64, which React Native's XMLHttpRequest also uses for binary bodies. */
export function createSyncApi(http: AxiosInstance): SyncApi {
  const timeout = TRANSFER_TIMEOUT_MS;
  return {
    getCloudCopy: signal => getJson(http, "/sync", { signal }),
    deleteCloudCopy: () => postJson(http, "/sync/delete", undefined, { timeout }),
    pullRecords: (since, signal) =>
      getJson(http, "/sync/pull", { params: { since }, signal, timeout }),
    pushRecords: (request, signal) => postJson(http, "/sync/push", request, { signal, timeout }),
    async uploadAvatar({ generation, id, bytes }, signal) {
      const body = { generation, id, content: toBase64(bytes) };
      await postJson(http, "/sync/avatar", body, { signal, timeout });
    },
    async downloadAvatar(id, signal) {
      const { content } = await getJson(http, "/sync/avatar", { params: { id }, signal, timeout });
      return fromBase64(content);
    }
  };
}
