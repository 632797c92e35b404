import {
  getModelIds,
  parseContentParts,
  type ModelPage,
  type Protocol,
  type ReplyUpdate
} from "./protocol";

const API_VERSION = "2026-10-21";
const MODEL_PAGE_SIZE = 100;
const MAX_MODEL_PAGE_COUNT = 20;

/** A stream event, or a whole message. */
interface Payload {
  type?: string;
  delta?: { stop_reason?: string | null };
  content?: unknown;
  stop_reason?: string | null;
}

interface PagedModels extends ModelPage {
  has_more?: boolean;
  last_id?: string;
}

const FINISH_REASONS = new Map<string, ReplyUpdate["finishReason"]>([
  ["max_tokens", "truncated"],
  ["model_context_window_exceeded", "truncated"],
  ["refusal", "filtered"],
  ["schema_enforcement_failed", "failed"]
]);

export const anthropicProtocol: Protocol = {
  chatPath: "/messages",

  createHeaders: secret => ({
    "x-api-key": secret,
    "anthropic-version": API_VERSION,
    "anthropic-dangerous-direct-browser-access": "true"
  }),

  formatMessages: messages => ({
    system: messages.find(({ role }) => role === "system")?.content,
    messages: messages.filter(({ role }) => role !== "system")
  }),

  parsePayload({ type, delta, content, stop_reason: stopReason }: Payload) {
    const reason = delta?.stop_reason ?? stopReason;
    return {
      ...parseContentParts(content ?? [delta]),
      finishReason: reason ? (FINISH_REASONS.get(reason) ?? "complete") : undefined,
      isLastEvent: type === "message_stop"
    };
  },

  async listModels(http, signal) {
    const modelIds: string[] = [];
    let afterId: string | undefined;
    for (let pageCount = 0; pageCount < MAX_MODEL_PAGE_COUNT; pageCount++) {
      const params = { limit: MODEL_PAGE_SIZE, after_id: afterId };
      const { data } = await http.get<PagedModels | null>("/models", { params, signal });
      modelIds.push(...getModelIds(data));
      if (!data?.has_more) break;
      afterId = data.last_id;
    }
    return modelIds;
  }
};
