import type { AxiosInstance } from "axios";
import { createParser } from "eventsource-parser";
import { CancelledError } from "../scheduling";
import { CompletionError } from "./completionError";

/** How long a response may stay open after its last event. A clean end keeps the connection. */
const CLOSE_TIMEOUT_MS = 250;

interface EventStreamRequest {
  url: string;
  body: object;
  idleTimeoutMs: number;
  signal?: AbortSignal;
  /** Called at the first event or comment, which shows that the body is an event stream. */
  onOpen?: () => void;
  /** Returns whether `data` was the last event. An exception aborts and rejects the request. */
  onEvent: (data: string) => boolean;
}

type EventStreamResult = { isEventStream: true } | { isEventStream: false; body: string };

/**
 * Posts `body` and reports the response's server-sent events as they arrive. Rejects with
 * `CancelledError`, `CompletionError` ("timeout", "interrupted"), an exception of `onEvent`, or
 * the error of `http` for a request that failed before the stream opened.
 */
export async function postEventStream(
  http: AxiosInstance,
  { url, body, idleTimeoutMs, signal, onOpen, onEvent }: EventStreamRequest
): Promise<EventStreamResult> {
  if (signal?.aborted) throw new CancelledError();
  const controller = new AbortController();
  let failure: { error: unknown } | undefined;
  let isOpen = false;
  let hasEnded = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const abortRequest = (error: unknown): void => {
    if (!hasEnded) failure ??= { error };
    controller.abort();
  };
  const cancelRequest = (): void => abortRequest(new CancelledError());
  const restartTimer = (timeoutMs: number): void => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => abortRequest(new CompletionError("timeout")), timeoutMs);
  };
  const handleMessage = (data?: string): void => {
    if (hasEnded || failure) return;
    try {
      if (!isOpen) onOpen?.();
      isOpen = true;
      if (data && !failure) hasEnded = onEvent(data);
    } catch (error) {
      abortRequest(error);
    }
  };
  const parser = createParser({
    onEvent: ({ data }) => handleMessage(data),
    onComment: () => handleMessage()
  });

  let offset = 0;
  const parseNewText = (responseText: string): void => {
    // Only whole lines are consumed: an incomplete one can end in a partly decoded character.
    const text = responseText.slice(offset);
    const length = Math.max(text.lastIndexOf("\n"), text.lastIndexOf("\r")) + 1;
    offset += length;
    parser.feed(text.slice(0, length));
  };
  const handleProgress = (request: XMLHttpRequest): void => {
    if (hasEnded || failure) return;
    if (request.status >= 200 && request.status < 300) parseNewText(request.responseText);
    restartTimer(hasEnded ? CLOSE_TIMEOUT_MS : idleTimeoutMs);
  };

  signal?.addEventListener("abort", cancelRequest);
  restartTimer(idleTimeoutMs);
  let responseText = "";
  try {
    const response = await http.post<string>(url, body, {
      adapter: "xhr",
      responseType: "text",
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: createUnthrottledListener(handleProgress)
    });
    responseText = response.data;
    parseNewText(responseText);
  } catch (error) {
    abortRequest(isOpen ? new CompletionError("interrupted") : error);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener("abort", cancelRequest);
  }
  if (failure) throw failure.error;
  return isOpen ? { isEventStream: true } : { isEventStream: false, body: responseText };
}

/**
 * axios throttles `onDownloadProgress` to three calls a second, so its first call attaches
 * `listener` to the XMLHttpRequest itself. React Native's `fetch` has no response stream.
 */
function createUnthrottledListener(
  listener: (request: XMLHttpRequest) => void
): (progress: { event?: ProgressEvent }) => void {
  let isAttached = false;
  return ({ event }) => {
    if (isAttached) return;
    isAttached = true;
    const request = event?.target as XMLHttpRequest;
    request.addEventListener("progress", () => listener(request));
    listener(request);
  };
}
