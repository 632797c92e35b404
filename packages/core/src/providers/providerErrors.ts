import { truncateText } from "@inkfern/formats";
import axios, { type AxiosResponse } from "axios";
import { CompletionError, type CompletionErrorDetails } from "../completion";
import { CancelledError } from "../scheduling";
import { parseJson } from "../text";

const MAX_MESSAGE_LENGTH = 4_000;
/** Local servers take placeholders such as "x", whose redaction would garble the message. */
const MIN_SECRET_LENGTH = 4;

interface ErrorBody {
  error?: { message?: unknown } | null;
  message?: unknown;
  detail?: { msg?: unknown } | null;
}

function unwrapErrorBody(payload: unknown): ErrorBody {
  return ((Array.isArray(payload) ? payload[0] : payload) as ErrorBody | null | undefined) ?? {};
}

export function hasError(payload: unknown): boolean {
  return Boolean(unwrapErrorBody(payload).error);
}

/** `body` is the provider's response body or event data. */
export function createProviderError(
  body: string,
  secret: string,
  details: CompletionErrorDetails = {}
): CompletionError {
  const { error, message, detail } = unwrapErrorBody(parseJson(body));
  const candidates = [error?.message, error, message, detail?.msg, detail];
  const text = candidates.find(candidate => typeof candidate === "string") ?? body;
  const redacted = secret.length < MIN_SECRET_LENGTH ? text : text.replaceAll(secret, "[redacted]");
  const providerMessage = truncateText(redacted, MAX_MESSAGE_LENGTH);
  return new CompletionError("provider_error", { ...details, providerMessage });
}

/** Replaces an axios error, whose request configuration holds the secret. */
export function convertRequestError(error: unknown, secret: string): unknown {
  if (axios.isCancel(error)) return new CancelledError();
  if (!axios.isAxiosError(error)) return error;
  const { response } = error;
  if (!response) {
    // A browser reports a CORS rejection as a network error without a status.
    const mayBeCors = error.code === axios.AxiosError.ERR_NETWORK && "document" in globalThis;
    return new CompletionError("provider_unreachable", { mayBeCors });
  }
  const body = typeof response.data === "string" ? response.data : JSON.stringify(response.data);
  const retryAfterSeconds = parseRetryAfter(response.headers);
  return createProviderError(body, secret, { status: response.status, retryAfterSeconds });
}

function parseRetryAfter(headers: AxiosResponse["headers"]): number | undefined {
  const retryAfter = String(headers["retry-after"]);
  const delaySeconds = [
    Number(headers["retry-after-ms"]) / 1000,
    Number(retryAfter),
    (Date.parse(retryAfter) - Date.now()) / 1000
  ].find(Number.isFinite);
  return delaySeconds !== undefined && delaySeconds > 0 ? Math.ceil(delaySeconds) : undefined;
}
