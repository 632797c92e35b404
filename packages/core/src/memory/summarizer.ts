import type { Chat, ModelRef } from "@inkfern/formats";
import { createStore } from "zustand/vanilla";
import { CompletionError, type CompletionClient } from "../completion";
import { CancelledError } from "../scheduling";
import type { Library } from "../storage";
import { findCoveredIndex, getTranscriptBudget, readBatch } from "./summaryBatch";
import { findVerbatimIndex, getAutoSummaryState, VERBATIM_COUNTS } from "./summaryPlan";
import { readSummary, saveSummary, SummaryError } from "./summaryRecord";

/** A device-local record: the message `index` from which an unfinished auto-summary is retried. */
const RETRY_INDEX_PREFIX = "autoSummaryRetry/";

interface SummarizerEnvironment {
  library: Library;
  /** Aborted at sign-out, which cancels every summary. */
  signal: AbortSignal;
  /** Undefined when the model is unavailable. */
  resolveClient(modelRef: ModelRef | null): Promise<CompletionClient | undefined>;
  /** Never rejects: without a response, it resolves to the last known balance, if any. */
  refreshBalance(): Promise<number | undefined>;
}

export type SummaryJob =
  | { status: "running"; completedCount: number; requestCount: number }
  | { status: "failed"; error: unknown };

interface JobOptions {
  client: CompletionClient;
  requestCount: number;
  verbatimCount: number;
}

/** A low balance is no failure of the job: it would still be reported after a purchase. */
function isJobFailure(error: unknown): boolean {
  if (error instanceof CompletionError) return error.code !== "insufficient_gems";
  return !(error instanceof CancelledError);
}

/** Runs the summaries of one account, at most one at a time for each chat, across tabs. */
export class Summarizer {
  /** By chat id. A failure stays until it is dismissed or the chat's next summary starts. */
  readonly jobs = createStore<Record<string, SummaryJob | undefined>>()(() => ({}));
  private readonly controllers = new Map<string, AbortController>();

  constructor(private readonly environment: SummarizerEnvironment) {}

  /** Call it after a reply. It makes at most one request, and reports a failure only in `jobs`. */
  async summarizeIfDue(chatId: string): Promise<void> {
    await this.runExclusive(chatId, async (chat, signal) => {
      if (!chat.autoSummarize) return;
      const { library } = this.environment;
      const retryKey = RETRY_INDEX_PREFIX + chatId;
      const lastIndex = await findVerbatimIndex(library, chatId, 1);
      const retryIndex = (await library.database.read<number>(retryKey)) ?? 0;
      if (lastIndex < retryIndex && retryIndex - lastIndex <= chat.autoSummaryEvery) return;

      const client = await this.environment.resolveClient(chat.modelRef);
      if (!client || (await getAutoSummaryState(library, chat, client.limits)) !== "due") return;
      if (!(await this.canAfford(client.gemCosts.summary))) return;

      // Stored first: a request can be charged although its result is never saved.
      const nextRetryIndex = lastIndex + Math.ceil(chat.autoSummaryEvery / 2);
      await library.store.write([{ key: retryKey, value: JSON.stringify(nextRetryIndex) }]);
      const options = { client, requestCount: 1, verbatimCount: VERBATIM_COUNTS.automatic };
      await this.runRequests(chatId, options, signal);
    }).catch(() => undefined);
  }

  /**
   * Makes at most `requestCount` requests, the number whose price the user saw, and saves the
   * result of each. A failure rejects, and `jobs` reports it too.
   */
  summarize(chatId: string, requestCount: number): Promise<void> {
    return this.runExclusive(chatId, async (chat, signal) => {
      this.setJob(chatId, { status: "running", completedCount: 0, requestCount });
      const client = await this.environment.resolveClient(chat.modelRef);
      if (!client) throw new SummaryError("model_unavailable");
      if (!(await this.canAfford(client.gemCosts.summary * requestCount))) {
        throw new CompletionError("insufficient_gems");
      }
      const options = { client, requestCount, verbatimCount: VERBATIM_COUNTS.manual };
      await this.runRequests(chatId, options, signal);
    });
  }

  cancel(chatId: string): void {
    this.controllers.get(chatId)?.abort();
  }

  dismissFailure(chatId: string): void {
    if (this.jobs.getState()[chatId]?.status === "failed") this.setJob(chatId, undefined);
  }

  private async runExclusive(
    chatId: string,
    task: (chat: Chat, signal: AbortSignal) => Promise<void>
  ): Promise<void> {
    const { store, chats } = this.environment.library;
    const lockName = `summary/${chatId}`;
    if ((await store.isLocked(lockName)) || this.controllers.has(chatId)) {
      throw new SummaryError("already_running");
    }
    if (this.environment.signal.aborted) throw new CancelledError();
    const controller = new AbortController();
    this.controllers.set(chatId, controller);
    const cancelJob = (): void => controller.abort();
    const unsubscribe = chats.subscribe(chatId, chat => !chat && cancelJob());
    this.environment.signal.addEventListener("abort", cancelJob);
    try {
      await store.runExclusive(lockName, async () => {
        const chat = await chats.get(chatId);
        if (chat) await task(chat, controller.signal);
      });
    } catch (error) {
      this.setJob(chatId, isJobFailure(error) ? { status: "failed", error } : undefined);
      throw error;
    } finally {
      unsubscribe();
      this.environment.signal.removeEventListener("abort", cancelJob);
      this.controllers.delete(chatId);
    }
  }

  private async runRequests(
    chatId: string,
    { client, requestCount, verbatimCount }: JobOptions,
    signal: AbortSignal
  ): Promise<void> {
    const { library } = this.environment;
    for (let completedCount = 0; completedCount < requestCount; completedCount += 1) {
      this.setJob(chatId, { status: "running", completedCount, requestCount });
      const previous = await readSummary(library, chatId);
      const batch = await readBatch(library, chatId, {
        startIndex: previous.summaryUpToIndex,
        endIndex: await findVerbatimIndex(library, chatId, verbatimCount),
        tokenBudget: getTranscriptBudget(client.limits, previous.text)
      });
      if (!batch) break;
      if (signal.aborted) throw new CancelledError();
      const text = await client
        .summarize({ previousSummary: previous.text, messages: batch.transcript }, signal)
        .finally(() => {
          if (client.gemCosts.summary > 0) void this.environment.refreshBalance();
        });
      const summaryUpToIndex = await findCoveredIndex(library, batch);
      if (summaryUpToIndex === undefined) break;
      await saveSummary(library, chatId, { text, summaryUpToIndex }, previous);
    }
    await library.store.write([{ key: RETRY_INDEX_PREFIX + chatId, value: null }]);
    this.setJob(chatId, undefined);
  }

  /** An unknown balance is left to the server's check. */
  private async canAfford(gemCost: number): Promise<boolean> {
    return gemCost === 0 || ((await this.environment.refreshBalance()) ?? Infinity) >= gemCost;
  }

  private setJob(chatId: string, job: SummaryJob | undefined): void {
    this.jobs.setState({ [chatId]: job });
  }
}
