import type { AxiosInstance } from "axios";
import { v4 as createUuid } from "uuid";
import { CompletionError } from "../completion";
import { CancelledError } from "../scheduling";
import { BackendError } from "./backendError";

/** Longer than the backend's upstream timeout, so that its own error and refund come first. */
export const GENERATION_TIMEOUT_MS = 150_000;

const CANCEL_TIMEOUT_MS = 3_000;

/**
 * Runs `send` with a new request id. If the request is aborted or its connection is lost, it is
 * also cancelled by id, because a proxy can hide the disconnect from the backend. Unless
 * `isSettled`, the rejection waits for that call, so a wallet read after it includes the refund.
 */
export async function sendBilledRequest<T>(
  http: AxiosInstance,
  send: (requestId: string) => Promise<T>,
  isSettled: () => boolean = () => false
): Promise<T> {
  const requestId = createUuid();
  try {
    return await send(requestId);
  } catch (error) {
    if (mayStillRun(error)) {
      const cancellation = http
        .post(`/requests/${requestId}/cancel`, undefined, { timeout: CANCEL_TIMEOUT_MS })
        // The backend also refunds on a disconnect and after a deadline.
        .catch(() => undefined);
      if (!isSettled()) await cancellation;
    }
    throw error;
  }
}

function mayStillRun(error: unknown): boolean {
  if (error instanceof BackendError) return error.code === "unreachable";
  if (error instanceof CompletionError) return error.isConnectionLost;
  return error instanceof CancelledError;
}
