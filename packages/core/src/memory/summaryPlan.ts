import type { Chat } from "@inkfern/formats";
import type { CompletionLimits } from "../completion";
import { createYieldPoint } from "../scheduling";
import { getMessageIndexBound, type Library } from "../storage";
import { getTranscriptBudget, readBatch } from "./summaryBatch";
import { readSummary, saveSummary } from "./summaryRecord";

/** The newest messages that a summary leaves out. The last one can still be swiped or continued. */
export const VERBATIM_COUNTS = { automatic: 4, manual: 1 };

export interface SummaryPlan {
  /** The requests that bring the summary up to date; 0 when it is. */
  requestCount: number;
  /** The visible messages that those requests cover. */
  messageCount: number;
  /** Whether auto-summarize skips the chat until the user catches up or starts from here. */
  hasBacklog: boolean;
}

/** The `index` of the oldest of the chat's last `verbatimCount` messages. */
export async function findVerbatimIndex(
  library: Library,
  chatId: string,
  verbatimCount: number
): Promise<number> {
  const [oldest] = await library.messages.getPageBefore(chatId, { limit: verbatimCount });
  return oldest?.index ?? 0;
}

/**
 * A chat of long messages can need a second request at the moment it becomes due. That is no
 * backlog: one request covers the oldest messages and the rest count toward the next summary.
 */
export async function getAutoSummaryState(
  library: Library,
  { id, autoSummaryEvery }: Pick<Chat, "id" | "autoSummaryEvery">,
  limits: CompletionLimits
): Promise<"notDue" | "due" | "backlog"> {
  const { text, summaryUpToIndex: startIndex } = await readSummary(library, id);
  const overdueCount = autoSummaryEvery + VERBATIM_COUNTS.automatic;
  const cursor = getMessageIndexBound(id, startIndex);
  const pending = await library.messages.getPageAfter(id, { limit: overdueCount, cursor });
  if (pending.length < autoSummaryEvery) return "notDue";

  const endIndex = await findVerbatimIndex(library, id, VERBATIM_COUNTS.automatic);
  const tokenBudget = getTranscriptBudget(limits, text);
  const batch = await readBatch(library, id, { startIndex, endIndex, tokenBudget });
  if (!batch) return "notDue";
  return batch.endIndex < endIndex && pending.length === overdueCount ? "backlog" : "due";
}

/** What a manual summary would take. Reads every message that the summary does not cover. */
export async function planSummary(
  library: Library,
  chat: Pick<Chat, "id" | "autoSummaryEvery">,
  limits: CompletionLimits,
  signal?: AbortSignal
): Promise<SummaryPlan> {
  const yieldToUi = createYieldPoint(signal);
  const { text, summaryUpToIndex } = await readSummary(library, chat.id);
  const range = {
    startIndex: summaryUpToIndex,
    endIndex: await findVerbatimIndex(library, chat.id, VERBATIM_COUNTS.manual),
    tokenBudget: getTranscriptBudget(limits, text)
  };
  const hasBacklog = (await getAutoSummaryState(library, chat, limits)) === "backlog";
  const plan = { requestCount: 0, messageCount: 0, hasBacklog };
  for (;;) {
    const batch = await readBatch(library, chat.id, range);
    if (!batch) return plan;
    plan.requestCount += 1;
    plan.messageCount += batch.messages.length;
    range.startIndex = batch.endIndex;
    await yieldToUi();
  }
}

/** Marks the backlog as covered without a request, and keeps the summary's text. */
export async function skipBacklog(library: Library, chatId: string): Promise<void> {
  const summaryUpToIndex = await findVerbatimIndex(library, chatId, VERBATIM_COUNTS.automatic);
  await saveSummary(library, chatId, { summaryUpToIndex });
}
