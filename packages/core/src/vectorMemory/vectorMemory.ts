import type { MessageChunk } from "../prompt";
import type { Library } from "../storage";
import { getChunkIndex, readChunk } from "./chunks";
import type { Embedding } from "./embedding";
import { EmbeddingCache } from "./embeddingCache";
import { countChunks, updateIndex } from "./indexing";
import { createInvalidationHook } from "./invalidation";
import { buildQuery, rankChunks, type QueryMessage } from "./ranking";

const RECALLED_CHUNK_COUNT = 4;
/** Collects the writes of an import, a sync or a streaming reply into one update. */
const UPDATE_DELAY_MS = 1_000;

export interface RecallRequest {
  /** The newest messages, oldest first, as `assemblePrompt` gets them. */
  messages: readonly QueryMessage[];
  /** The `index` of the oldest message in the prompt's history. */
  firstHistoryIndex: number;
  signal?: AbortSignal;
}

export type IndexStatus =
  /** `progress` is between 0 and 1. */
  | { state: "indexing"; chunkCount: number; progress: number }
  | { state: "ready"; chunkCount: number }
  | { state: "error"; error: unknown };

/**
 * Recalls old messages of the chats whose `vectorMemory` is on. Callers check the plan. Create one
 * per `Library` before its first write and whatever the plan, because it tracks message changes.
 */
export class VectorMemory {
  /** Only the chat used last is in memory. */
  private cache: EmbeddingCache | undefined;

  constructor(private readonly library: Library) {
    library.database.addWriteHook(createInvalidationHook(library.store));
  }

  /** Completes the index, then resolves to the best chunks before the history, best first. */
  async recall(
    chatId: string,
    { messages, firstHistoryIndex, signal }: RecallRequest
  ): Promise<MessageChunk[]> {
    await updateIndex(this.library, chatId, { signal });
    const chunks: MessageChunk[] = [];
    const ranking = await rankChunks(await this.getEmbeddings(chatId), buildQuery(messages));
    for (const chunkIndex of ranking) {
      if (chunkIndex > getChunkIndex(firstHistoryIndex)) continue;
      const chunk = await readChunk(this.library.database, chatId, chunkIndex);
      if ((chunk.at(-1)?.index ?? Infinity) < firstHistoryIndex) chunks.push(chunk);
      if (chunks.length === RECALLED_CHUNK_COUNT) break;
    }
    return chunks;
  }

  /** Keeps the chat's index current in the background. Returns the function that stops it. */
  watchIndex(
    chatId: string,
    onStatus: (status: IndexStatus) => void = () => undefined
  ): () => void {
    const controller = new AbortController();
    const { signal } = controller;
    const reportStatus = (status: IndexStatus): void => {
      if (!signal.aborted) onStatus(status);
    };
    let timer: ReturnType<typeof setTimeout> | undefined;
    let pendingUpdate = Promise.resolve();
    const scheduleUpdate = (delayMs: number): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        pendingUpdate = pendingUpdate
          .then(() => this.updateWithStatus(chatId, signal, reportStatus))
          .catch((error: unknown) => reportStatus({ state: "error", error }));
      }, delayMs);
    };

    const unsubscribeFromChat = this.library.chats.subscribe(chatId, () => scheduleUpdate(0));
    const unsubscribeFromMessages = this.library.messages.subscribe(chatId, () =>
      scheduleUpdate(UPDATE_DELAY_MS)
    );
    scheduleUpdate(0);
    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribeFromChat();
      unsubscribeFromMessages();
    };
  }

  private async updateWithStatus(
    chatId: string,
    signal: AbortSignal,
    reportStatus: (status: IndexStatus) => void
  ): Promise<void> {
    if (signal.aborted) return;
    const totalCount = await countChunks(this.library, chatId);
    const onProgress = (staleCount: number): void => {
      const chunkCount = Math.max(totalCount - staleCount, 0);
      reportStatus({
        state: "indexing",
        chunkCount,
        progress: chunkCount / Math.max(totalCount, 1)
      });
    };
    await updateIndex(this.library, chatId, { signal, onProgress });
    reportStatus({ state: "ready", chunkCount: (await this.getEmbeddings(chatId)).size });
  }

  private getEmbeddings(chatId: string): Promise<ReadonlyMap<number, Embedding>> {
    if (this.cache?.chatId !== chatId) {
      this.cache?.close();
      this.cache = new EmbeddingCache(this.library.database, chatId);
    }
    return this.cache.getAll();
  }
}
