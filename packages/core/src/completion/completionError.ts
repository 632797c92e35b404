export type CompletionErrorCode =
  /** Inkfern's backend gave no response. */
  | "unreachable"
  /** No byte arrived within the idle timeout. */
  | "timeout"
  /** The stream ended before the reply did. */
  | "interrupted"
  | "empty_reply"
  /** The output limit was reached before any text, usually by reasoning, or within a summary. */
  | "output_limit_reached"
  /** The model's content filter withheld all text. */
  | "filtered"
  | "unauthorized"
  | "insufficient_gems"
  | "context_too_large"
  | "rate_limited"
  /** The backend or the official model failed. */
  | "model_failed"
  /** The user's provider gave no response. */
  | "provider_unreachable"
  /** The user's provider reported an error, at any HTTP status. */
  | "provider_error";

export interface CompletionErrorDetails {
  /** The provider's HTTP status; absent for an error inside a successful response. */
  status?: number;
  /** The provider's own error text, with the secret redacted. Show it as plain text. */
  providerMessage?: string;
  retryAfterSeconds?: number;
  /** Whether a browser's CORS check could be the cause of `provider_unreachable`. */
  mayBeCors?: boolean;
  missingGems?: number;
  /** Present when the backend stated whether it returned the gems. */
  isRefunded?: boolean;
}

/** Holds no request, response or `cause`, because those contain credentials and chat text. */
export class CompletionError extends Error {
  override name = "CompletionError";

  constructor(
    readonly code: CompletionErrorCode,
    readonly details: CompletionErrorDetails = {}
  ) {
    super(`The completion failed with code "${code}"`);
  }

  get isConnectionLost(): boolean {
    return this.code === "timeout" || this.code === "interrupted";
  }
}
