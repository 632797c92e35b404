import { formatChunk } from "../prompt";
import { createYieldPoint } from "../scheduling";
import { toDeletions, type Change, type Library } from "../storage";
import { getChunkIndex, readChunk } from "./chunks";
import { encodeEmbedding } from "./embedding";
import {
  getCreationCursorKey,
  getEmbeddingPrefix,
  getStalePrefix,
  getVersionKey,
  parseKeyIndex
} from "./indexKeys";
import { createStaleMarker, listIndexRemovals } from "./invalidation";

/** Increment it when chunks, terms or embeddings change; stored indexes are then rebuilt. */
const INDEX_VERSION = 1;
/** Small, because a batch holds the write lock and runs without yielding. */
const BATCH_CHUNK_COUNT = 8;
const BATCH_MARKER_COUNT = 100;

interface IndexingOptions {
  signal?: AbortSignal;
  /** Called with the number of stale chunks before each batch but the last. */
  onProgress?: (staleCount: number) => void;
}

/** Embeds the chat's stale chunks. It is safe to interrupt, and to run twice at the same time. */
export async function updateIndex(
  library: Library,
  chatId: string,
  { signal, onProgress }: IndexingOptions
): Promise<void> {
  const { database, store } = library;
  const prefix = getStalePrefix(chatId);
  const yieldToUi = createYieldPoint(signal);
  await createIndex(library, chatId, yieldToUi);
  let staleCount = (await store.scanKeys({ prefix })).length;
  while (staleCount > 0) {
    if (staleCount > BATCH_CHUNK_COUNT) onProgress?.(staleCount);
    await yieldToUi();
    // Under the write lock, no edit can fall between reading a chunk and clearing its marker.
    await database.write(async () => {
      const staleKeys = await store.scanKeys({ prefix, limit: BATCH_CHUNK_COUNT });
      staleCount =
        staleKeys.length < BATCH_CHUNK_COUNT ? 0 : Math.max(staleCount - staleKeys.length, 1);
      return (await Promise.all(staleKeys.map(key => embedChunk(library, chatId, key)))).flat();
    });
  }
}

/** An upper bound, because chunks whose messages are all deleted or hidden are not stored. */
export async function countChunks({ messages }: Library, chatId: string): Promise<number> {
  const lastMessage = await messages.getLast(chatId);
  return lastMessage ? getChunkIndex(lastMessage.index) + 1 : 0;
}

/** A new index is one in which every chunk is stale. Returns no changes once it exists. */
async function prepareCreationBatch(library: Library, chatId: string): Promise<Change[]> {
  const versionKey = getVersionKey(chatId);
  const cursorKey = getCreationCursorKey(chatId);
  if ((await library.store.get(versionKey)) === String(INDEX_VERSION)) return [];
  if (!(await library.chats.read(chatId))?.vectorMemory) return [];
  const start = await library.database.read<number>(cursorKey);
  if (start === undefined) {
    return [...(await listIndexRemovals(library.store, chatId)), { key: cursorKey, value: 0 }];
  }
  const length = Math.min((await countChunks(library, chatId)) - start, BATCH_MARKER_COUNT);
  if (length <= 0) return [...toDeletions([cursorKey]), { key: versionKey, value: INDEX_VERSION }];
  return [
    ...Array.from({ length }, (_, offset) => createStaleMarker(chatId, start + offset)),
    { key: cursorKey, value: start + length }
  ];
}

async function createIndex(
  library: Library,
  chatId: string,
  yieldToUi: () => Promise<void>
): Promise<void> {
  let changes: Change[] = [];
  do {
    await library.database.write(
      async () => (changes = await prepareCreationBatch(library, chatId))
    );
    await yieldToUi();
  } while (changes.length > 0);
}

async function embedChunk(library: Library, chatId: string, staleKey: string): Promise<Change[]> {
  const chunkIndex = parseKeyIndex(staleKey);
  const chunk = await readChunk(library.database, chatId, chunkIndex);
  return [
    {
      key: getEmbeddingPrefix(chatId) + chunkIndex,
      value: chunk.length > 0 ? encodeEmbedding(formatChunk(chunk)) : null
    },
    { key: staleKey, value: null }
  ];
}
