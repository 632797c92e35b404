import type { Role } from "@inkfern/formats";

export interface CompletionMessage {
  role: Role;
  content: string;
}

export interface ReplyRequest {
  /** In prompt order, with any roles. The client normalizes them. */
  messages: readonly CompletionMessage[];
  temperature: number;
  topP: number;
  maxTokens: number;
}

export interface ReplyOptions {
  signal?: AbortSignal;
  /** Called once, before any output. A rejection without this call means "not sent". */
  onAccepted?: () => void;
  /** Receives each new part of the text. The first part is never only whitespace. */
  onText: (delta: string) => void;
  onReasoning?: (delta: string) => void;
}

export type FinishReason = "complete" | "truncated" | "filtered";

export interface SummaryRequest {
  previousSummary: string;
  messages: readonly { name: string; text: string }[];
}

export interface CompletionLimits {
  /** The limit for the prompt and the reply together. */
  contextTokens: number;
  maxOutputTokens: number;
  /** The limit for the previous summary, names and texts of one `SummaryRequest`. */
  summaryInputTokens: number;
}

/** An official or BYOK model. Methods reject with `CompletionError` or `CancelledError`. */
export interface CompletionClient {
  limits: CompletionLimits;
  gemCosts: { reply: number; summary: number };
  /** Resolves only if the reply has text. Text reported before a rejection remains valid. */
  streamReply(request: ReplyRequest, options: ReplyOptions): Promise<FinishReason>;
  summarize(request: SummaryRequest, signal?: AbortSignal): Promise<string>;
}
