import type { Message, ModelRef, Swipe } from "@inkfern/formats";
import type { CompletionClient, CompletionError } from "../completion";
import type { PromptTooLarge, MessageChunk } from "../prompt";
import type { RegexGuard } from "../regex";
import type { Library } from "../storage";

type ModelProblem = "pro_lapsed" | "key_missing" | "model_retired";

type ModelResolution =
  | { status: "ready"; client: CompletionClient; name: string }
  | { status: "unavailable"; problem: ModelProblem | "server_unreachable" };

/** What the engine needs from the signed-in account. */
export interface ChatEnvironment {
  library: Library;
  /** Aborted at sign-out, which stops every reply. */
  signal: AbortSignal;
  isOnline(): boolean;
  loadRegexGuard(): Promise<RegexGuard>;
  resolveModel(modelRef: ModelRef | null): Promise<ModelResolution>;
  /** The last known gem balance; undefined when there is none. */
  getBalance(): Promise<number | undefined>;
  /** Never rejects: without a response, it resolves to the last known balance. */
  refreshBalance(): Promise<number | undefined>;
  recall(
    chatId: string,
    query: { messages: readonly Message[]; firstHistoryIndex: number; signal: AbortSignal }
  ): Promise<readonly MessageChunk[]>;
  onReplyComplete(chatId: string): void;
}

export type GenerationRequest =
  /** Without `text`, the draft is sent. `consumesDraft` is whether `text` includes the draft. */
  | { type: "send"; text?: string; consumesDraft?: boolean }
  /** "normal" adds a reply. The others act on the last reply, and add one when there is none. */
  | { type: "normal" | "regenerate" | "swipe" | "continue"; instruction?: string };

export type ChatProblem =
  | { type: "offline" }
  | { type: "insufficientGems"; requiredGems: number }
  | { type: "modelUnavailable"; reason: ModelProblem }
  | { type: "promptTooLarge"; overflow: PromptTooLarge }
  | { type: "generatingElsewhere" }
  | { type: "truncated" | "filtered" }
  | { type: "completionFailed"; error: CompletionError }
  | { type: "replyNotSaved"; text: string }
  | { type: "unexpected"; error: unknown };

export class ChatProblemError extends Error {
  override name = "ChatProblemError";

  constructor(readonly problem: ChatProblem) {
    super(`The chat operation failed with problem type "${problem.type}"`);
  }
}

export interface ChatNotice {
  problem: ChatProblem;
  /** The request that recovers from `problem` without repeating a stored message. */
  retryRequest?: GenerationRequest;
}

export interface ChatSessionState {
  draft: string;
  /** Whether a generation or a quick reply runs. */
  isBusy: boolean;
  /** The sent message and its reply. They replace stored messages with the same `id`. */
  pendingMessages: readonly Message[];
  /** The reply in progress; it changes about 10 times a second. */
  liveReply: (Swipe & { messageId: string }) | null;
  notice: ChatNotice | null;
}
