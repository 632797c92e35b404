import type { ApiSchemas } from "./types";

/** "unreachable" stands for no response, a timeout, or a body that the backend did not write. */
export type BackendErrorCode = ApiSchemas["ErrorCode"] | "unreachable";

export class BackendError extends Error {
  override name = "BackendError";

  constructor(
    readonly code: BackendErrorCode,
    readonly status?: number,
    readonly details: ApiSchemas["ErrorDetails"] = {}
  ) {
    super(`The backend request failed with code "${code}" and status ${status ?? "none"}`);
  }
}
