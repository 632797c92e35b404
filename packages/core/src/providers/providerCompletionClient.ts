import { PRESET_RANGES } from "@inkfern/formats";
import { CompletionError, type CompletionClient, type ReplyRequest } from "../completion";
import type { ProviderCredentials } from "./providerKeySchema";
import { streamProviderReply } from "./providerReply";
import { buildSummaryPrompt, SUMMARY_PROMPT_TOKENS } from "./summaryPrompt";

/** Far above a summary's length, because reasoning counts toward the limit. */
const MAX_SUMMARY_TOKENS = 4_096;

const TEST_REQUEST: ReplyRequest = {
  messages: [{ role: "user", content: "Say hello." }],
  temperature: 1,
  topP: 1,
  // The lowest limit that every OpenRouter route accepts.
  maxTokens: 16
};

/** A client that calls the user's provider directly and costs no gems. */
export function createProviderCompletionClient(credentials: ProviderCredentials): CompletionClient {
  const { contextSize } = credentials;
  const maxOutputTokens = Math.min(PRESET_RANGES.maxTokens.max, Math.floor(contextSize / 2));
  const summaryTokens = Math.min(MAX_SUMMARY_TOKENS, Math.floor(contextSize / 4));
  return {
    limits: {
      contextTokens: contextSize,
      maxOutputTokens,
      summaryInputTokens: contextSize - summaryTokens - SUMMARY_PROMPT_TOKENS
    },
    gemCosts: { reply: 0, summary: 0 },

    streamReply(request, options) {
      const maxTokens = Math.min(request.maxTokens, maxOutputTokens);
      return streamProviderReply(credentials, { ...request, maxTokens }, options);
    },

    async summarize(request, signal) {
      let summary = "";
      const prompt = buildSummaryPrompt(request, summaryTokens);
      const onText = (delta: string): void => void (summary += delta);
      const finishReason = await streamProviderReply(credentials, prompt, { signal, onText });
      // A partial summary would replace messages that it does not cover.
      if (finishReason === "truncated") throw new CompletionError("output_limit_reached");
      if (finishReason === "filtered") throw new CompletionError("filtered");
      return summary.trim();
    }
  };
}

/**
 * Sends a short chat request, because a model list proves neither the key nor its credit.
 * Rejects with `CompletionError` or `CancelledError`.
 */
export async function testProviderKey(
  credentials: ProviderCredentials,
  signal?: AbortSignal
): Promise<void> {
  try {
    await streamProviderReply(credentials, TEST_REQUEST, { signal, onText: () => undefined });
  } catch (error) {
    // A reasoning model uses up the small limit before any text; the key still works.
    if (!(error instanceof CompletionError && error.code === "output_limit_reached")) throw error;
  }
}
