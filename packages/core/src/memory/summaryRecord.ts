import type { ChatSummary, Draft } from "@inkfern/formats";
import type { Library } from "../storage";

const EMPTY_SUMMARY: Draft<ChatSummary> = { text: "", summaryUpToIndex: 0 };

type SummaryErrorCode =
  /** Another summary of the chat is running, possibly in another tab. */
  | "already_running"
  /** The stored summary changed while the request ran, so the result was discarded. */
  | "superseded"
  /** The stored summary leaves no room for messages in a request. */
  | "summary_too_long"
  | "model_unavailable";

export class SummaryError extends Error {
  override name = "SummaryError";

  constructor(readonly code: SummaryErrorCode) {
    super(`The summary failed with code "${code}"`);
  }
}

export async function readSummary(library: Library, chatId: string): Promise<Draft<ChatSummary>> {
  return (await library.chatSummaries.read(chatId)) ?? EMPTY_SUMMARY;
}

/**
 * Does nothing when the chat is deleted. With `expected`, it rejects with "superseded" unless the
 * stored summary equals it.
 */
export async function saveSummary(
  library: Library,
  chatId: string,
  fields: Partial<Draft<ChatSummary>>,
  expected?: Draft<ChatSummary>
): Promise<void> {
  if (!(await library.chats.get(chatId))) return;
  await library.chatSummaries.update(
    chatId,
    ({ text, summaryUpToIndex }) => {
      if (expected && (text !== expected.text || summaryUpToIndex !== expected.summaryUpToIndex)) {
        throw new SummaryError("superseded");
      }
      return fields;
    },
    EMPTY_SUMMARY
  );
}
