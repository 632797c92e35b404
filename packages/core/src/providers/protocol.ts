import type { AxiosInstance } from "axios";
import type { CompletionMessage, FinishReason } from "../completion";

/** What one stream event, or one whole response that was not streamed, adds to a reply. */
export interface ReplyUpdate {
  text?: string;
  reasoning?: string;
  finishReason?: FinishReason | "failed";
  isLastEvent?: boolean;
}

export interface Protocol {
  chatPath: string;
  createHeaders(secret: string): Record<string, string>;
  /** The body fields for `messages`, whose roles are normalized. */
  formatMessages(messages: CompletionMessage[]): object;
  /** `payload` is a provider's JSON object that holds no error. */
  parsePayload(payload: object): ReplyUpdate;
  listModels(http: AxiosInstance, signal?: AbortSignal): Promise<string[]>;
}

export interface ModelPage {
  data?: { id?: unknown }[];
}

export function getModelIds(page: ModelPage | null): string[] {
  const models = Array.isArray(page?.data) ? page.data : [];
  return models.map(({ id }) => id).filter(id => typeof id === "string");
}

/** The text and the reasoning in typed content parts, which Anthropic and Mistral send. */
export function parseContentParts(
  content: unknown
): Required<Pick<ReplyUpdate, "text" | "reasoning">> {
  if (typeof content === "string") return { text: content, reasoning: "" };
  const parts: ({ text?: unknown; thinking?: unknown } | null)[] = Array.isArray(content)
    ? content
    : [];
  return {
    text: parts.map(part => parseContentParts(part?.text).text).join(""),
    reasoning: parts.map(part => parseContentParts(part?.thinking).text).join("")
  };
}
