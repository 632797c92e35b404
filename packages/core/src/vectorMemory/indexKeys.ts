/** Outside the record prefix, so sync and export never see the index. */
export function getIndexPrefix(chatId: string): string {
  return `vector-memory/${chatId}/`;
}

/** Exists exactly while the chat has an index. */
export function getVersionKey(chatId: string): string {
  return `${getIndexPrefix(chatId)}version`;
}

/**
 * Holds the first chunk index without a stale marker while the index is being created. It sorts
 * after the markers, so a removal of the index deletes it before them.
 */
export function getCreationCursorKey(chatId: string): string {
  return `${getIndexPrefix(chatId)}unmarked`;
}

/** Followed by a chunk index. */
export function getEmbeddingPrefix(chatId: string): string {
  return `${getIndexPrefix(chatId)}embedding/`;
}

/** Followed by the index of a chunk whose embedding is missing or out of date. */
export function getStalePrefix(chatId: string): string {
  return `${getIndexPrefix(chatId)}stale/`;
}

/** The number that starts the last segment of a chunk's or a message's key. */
export function parseKeyIndex(key: string): number {
  return parseInt(key.slice(key.lastIndexOf("/") + 1), 10);
}
