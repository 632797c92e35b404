import type { AxiosInstance } from "axios";
import {
  CompletionError,
  normalizeRoles,
  postEventStream,
  ReplyWriter,
  type CompletionClient,
  type CompletionErrorCode,
  type FinishReason,
  type ReplyOptions
} from "../completion";
import { parseJson } from "../text";
import type { BackendClient } from "./backendClient";
import { BackendError, type BackendErrorCode } from "./backendError";
import { GENERATION_TIMEOUT_MS, sendBilledRequest } from "./billedRequest";
import { postJson } from "./http";
import type { ApiSchemas, ModelCatalog, OfficialModel } from "./types";

/** The backend sends keep-alive comments while the model is silent. */
const IDLE_TIMEOUT_MS = 45_000;

const COMPLETION_CODES: Partial<Record<BackendErrorCode, CompletionErrorCode>> = {
  unreachable: "unreachable",
  unauthorized: "unauthorized",
  deletion_pending: "unauthorized",
  insufficient_gems: "insufficient_gems",
  context_too_large: "context_too_large",
  request_too_large: "context_too_large",
  rate_limited: "rate_limited"
};

export function createOfficialCompletionClient(
  { http }: BackendClient,
  model: OfficialModel,
  catalog: ModelCatalog
): CompletionClient {
  return {
    limits: {
      contextTokens: model.contextTokens,
      maxOutputTokens: model.maxOutputTokens,
      summaryInputTokens: catalog.summaryInputTokens
    },
    gemCosts: { reply: model.gemCost, summary: catalog.summaryGemCost },

    streamReply({ messages, temperature, topP, maxTokens }, options) {
      const writer = new ReplyWriter(options);
      const body = {
        modelId: model.id,
        messages: normalizeRoles(messages),
        temperature,
        topP,
        maxTokens: Math.min(maxTokens, model.maxOutputTokens)
      };
      return sendBilledRequest(
        http,
        requestId => readReply(http, { ...body, requestId }, writer, options),
        () => writer.hasText
      ).catch(throwCompletionError);
    },

    async summarize({ previousSummary, messages }, signal) {
      const transcript = messages.map(({ name, text }) => ({ name, text }));
      const { summary } = await sendBilledRequest(http, requestId =>
        postJson(
          http,
          "/chat/summarize",
          { requestId, previousSummary, messages: transcript },
          { signal, timeout: GENERATION_TIMEOUT_MS }
        )
      ).catch(throwCompletionError);
      return summary;
    }
  };
}

async function readReply(
  http: AxiosInstance,
  body: ApiSchemas["CompletionRequest"],
  writer: ReplyWriter,
  { signal, onAccepted }: ReplyOptions
): Promise<FinishReason> {
  let finishReason: FinishReason | undefined;
  const { isEventStream } = await postEventStream(http, {
    url: "/chat/complete",
    body,
    signal,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    onOpen: onAccepted,
    onEvent(data) {
      const event = parseJson(data) as ApiSchemas["StreamEvent"] | undefined;
      if (event?.type === "text") writer.writeContent(event.text);
      if (event?.type === "reasoning") writer.writeReasoning(event.text);
      if (event?.type === "done") finishReason = event.finishReason;
      if (event?.type === "error") {
        throw new CompletionError(toCompletionCode(event.code), { isRefunded: event.refunded });
      }
      return finishReason !== undefined;
    }
  });
  if (!isEventStream) throw new BackendError("unreachable");
  if (!finishReason) throw new CompletionError("interrupted");
  return writer.finish(finishReason);
}

function toCompletionCode(code: BackendErrorCode): CompletionErrorCode {
  return COMPLETION_CODES[code] ?? "model_failed";
}

function throwCompletionError(error: unknown): never {
  if (!(error instanceof BackendError)) throw error;
  throw new CompletionError(toCompletionCode(error.code), {
    missingGems: error.details.missingGems ?? undefined,
    retryAfterSeconds: error.details.retryAfterSeconds ?? undefined
  });
}
