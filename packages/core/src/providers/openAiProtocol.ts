import {
  getModelIds,
  parseContentParts,
  type ModelPage,
  type Protocol,
  type ReplyUpdate
} from "./protocol";

interface Delta {
  content?: unknown;
  reasoning?: unknown;
  reasoning_content?: unknown;
  refusal?: unknown;
}

interface Chunk {
  choices?: { delta?: Delta; message?: Delta; finish_reason?: string | null }[];
}

const FINISH_REASONS = new Map<string, ReplyUpdate["finishReason"]>([
  ["length", "truncated"],
  ["model_length", "truncated"],
  ["content_filter", "filtered"],
  ["error", "failed"],
  ["insufficient_system_resource", "failed"]
]);

export const openAiProtocol: Protocol = {
  chatPath: "/chat/completions",

  createHeaders: (secret): Record<string, string> =>
    secret ? { Authorization: `Bearer ${secret}` } : {},

  formatMessages: messages => ({ messages }),

  parsePayload({ choices }: Chunk) {
    const choice = choices?.[0];
    const delta = choice?.delta ?? choice?.message ?? {};
    const { text, reasoning } = parseContentParts(delta.content);
    const reason = delta.refusal ? "content_filter" : choice?.finish_reason;
    return {
      text,
      reasoning: reasoning + parseContentParts(delta.reasoning_content || delta.reasoning).text,
      finishReason: reason ? (FINISH_REASONS.get(reason) ?? "complete") : undefined
    };
  },

  async listModels(http, signal) {
    const { data } = await http.get<ModelPage>("/models", { signal });
    // Gemini lists ids with this prefix and accepts them without it.
    return getModelIds(data).map(id => id.replace(/^models\/(?=gem)/, ""));
  }
};
