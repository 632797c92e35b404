import { getMessageText, truncateText, type Message } from "@inkfern/formats";
import type { CompletionLimits, SummaryRequest } from "../completion";
import { getMessageIndexBound, getMessageKey, type Library } from "../storage";
import { estimateMessageTokenCount, estimateTokenCount } from "../tokens";
import { SummaryError } from "./summaryRecord";

const PAGE_SIZE = 50;
/** Of a request's input. It keeps the batches the same size while the summary grows. */
const SUMMARY_RESERVE_SHARE = 0.15;
const MIN_TRANSCRIPT_SHARE = 0.2;

/** The messages of one summary request. */
interface SummaryBatch {
  messages: Message[];
  transcript: SummaryRequest["messages"];
  /** The `summaryUpToIndex` once the batch is summarized. */
  endIndex: number;
}

interface BatchRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  tokenBudget: number;
}

/** The tokens that one request has for messages beside `summaryText`. */
export function getTranscriptBudget(
  { summaryInputTokens }: CompletionLimits,
  summaryText: string
): number {
  const reserve = Math.ceil(summaryInputTokens * SUMMARY_RESERVE_SHARE);
  const tokenBudget = summaryInputTokens - Math.max(reserve, estimateTokenCount(summaryText));
  if (tokenBudget < summaryInputTokens * MIN_TRANSCRIPT_SHARE) {
    throw new SummaryError("summary_too_long");
  }
  return tokenBudget;
}

function truncateToTokens(text: string, tokenLimit: number): string {
  const tokenCount = estimateTokenCount(text);
  if (tokenCount <= tokenLimit) return text;
  const length = Math.floor((text.length * tokenLimit) / tokenCount);
  return truncateToTokens(truncateText(text, length), tokenLimit);
}

/**
 * The oldest visible messages of the range that fit `tokenBudget`; undefined when it has none. A
 * message that is larger than the budget is truncated.
 */
export async function readBatch(
  library: Library,
  chatId: string,
  { startIndex, endIndex, tokenBudget }: BatchRange
): Promise<SummaryBatch | undefined> {
  const messages: Message[] = [];
  const transcript: { name: string; text: string }[] = [];
  let remainingTokens = tokenBudget;
  let cursor = getMessageIndexBound(chatId, startIndex);

  for (;;) {
    const page = await library.messages.getPageAfter(chatId, { limit: PAGE_SIZE, cursor });
    const pageInRange = page.filter(({ index }) => index < endIndex);
    for (const message of pageInRange) {
      cursor = getMessageKey(message);
      const text = getMessageText(message).trim();
      if (message.hidden || text === "") continue;
      const name = message.name || message.role;
      const nameTokens = estimateMessageTokenCount(name);
      remainingTokens -= nameTokens + estimateTokenCount(text);
      if (remainingTokens < 0 && messages[0]) {
        // Two devices can store messages at one index, and each batch must advance.
        return { messages, transcript, endIndex: Math.max(message.index, messages[0].index + 1) };
      }
      messages.push(message);
      transcript.push({
        name,
        text: truncateToTokens(text, Math.max(tokenBudget - nameTokens, 0))
      });
    }
    if (pageInRange.length < PAGE_SIZE) {
      return messages.length > 0 ? { messages, transcript, endIndex } : undefined;
    }
  }
}

/** Messages can be deleted while a request runs, and new ones then reuse their indexes. */
export async function findCoveredIndex(
  library: Library,
  batch: SummaryBatch
): Promise<number | undefined> {
  for (const message of [...batch.messages].reverse()) {
    if ((await library.store.get(getMessageKey(message))) === undefined) continue;
    return message === batch.messages.at(-1) ? batch.endIndex : message.index + 1;
  }
  return undefined;
}
