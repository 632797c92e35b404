import { createYieldPoint } from "../scheduling";
import type { Change, Database } from "../storage";
import { decodeEmbedding, type Embedding } from "./embedding";
import { getEmbeddingPrefix, parseKeyIndex } from "./indexKeys";

const PAGE_SIZE = 100;

/** One chat's embeddings in memory, kept in step with the stored ones until `close`. */
export class EmbeddingCache {
  readonly close: () => void;
  private readonly embeddings = new Map<number, Embedding>();
  /** Keys whose latest value came from a change, which a page read earlier must not replace. */
  private readonly changedKeys = new Set<string>();
  private loading: Promise<void> | undefined;

  constructor(
    private readonly database: Database,
    readonly chatId: string
  ) {
    this.close = database.subscribe<string>(getEmbeddingPrefix(chatId), changes => {
      for (const change of changes) {
        this.changedKeys.add(change.key);
        this.applyChange(change);
      }
    });
  }

  /** The embeddings by chunk index. */
  async getAll(): Promise<ReadonlyMap<number, Embedding>> {
    await (this.loading ??= this.loadPages().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    }));
    return this.embeddings;
  }

  private async loadPages(): Promise<void> {
    const prefix = getEmbeddingPrefix(this.chatId);
    const yieldToUi = createYieldPoint();
    let after: string | undefined;
    do {
      await yieldToUi();
      const page = await this.database.scan<string>({ prefix, after, limit: PAGE_SIZE });
      for (const record of page) if (!this.changedKeys.has(record.key)) this.applyChange(record);
      after = page[PAGE_SIZE - 1]?.key;
    } while (after !== undefined);
  }

  private applyChange({ key, value }: Change<string>): void {
    if (value === null) this.embeddings.delete(parseKeyIndex(key));
    else this.embeddings.set(parseKeyIndex(key), decodeEmbedding(value));
  }
}
