import type { Chat } from "@inkfern/formats";
import type { KeyValueStore } from "../platform";
import {
  filterChanges,
  getChatIdOfMessageKey,
  getRecordPrefix,
  toDeletions,
  type Change,
  type WriteHook
} from "../storage";
import { getChunkIndex } from "./chunks";
import { getIndexPrefix, getStalePrefix, getVersionKey, parseKeyIndex } from "./indexKeys";

/**
 * Marks a chunk as stale before one of its messages changes, whatever the origin, and removes the
 * index of a chat that is deleted or has vector memory switched off.
 */
export function createInvalidationHook(store: KeyValueStore): WriteHook {
  return async changes => {
    const chatPrefix = getRecordPrefix("chat");
    const removals = filterChanges<Chat>(changes, chatPrefix)
      .filter(({ value }) => !value?.vectorMemory)
      .map(({ key }) => listIndexRemovals(store, key.slice(chatPrefix.length)));
    const additions = await Promise.all([listStaleMarkers(store, changes), ...removals]);
    return { before: additions.flat() };
  };
}

/** The version key sorts last and is removed first, so a partly removed index is never used. */
export async function listIndexRemovals(store: KeyValueStore, chatId: string): Promise<Change[]> {
  return toDeletions(await store.scanKeys({ prefix: getIndexPrefix(chatId), reverse: true }));
}

async function listStaleMarkers(store: KeyValueStore, changes: Change[]): Promise<Change[]> {
  const chunkIndexesByChat = new Map<string, Set<number>>();
  for (const { key } of filterChanges(changes, getRecordPrefix("message"))) {
    const chatId = getChatIdOfMessageKey(key);
    const chunkIndexes = chunkIndexesByChat.get(chatId) ?? new Set();
    chunkIndexesByChat.set(chatId, chunkIndexes.add(getChunkIndex(parseKeyIndex(key))));
  }
  const markers: Change[] = [];
  for (const [chatId, chunkIndexes] of chunkIndexesByChat) {
    if ((await store.get(getVersionKey(chatId))) === undefined) continue;
    for (const chunkIndex of chunkIndexes) markers.push(createStaleMarker(chatId, chunkIndex));
  }
  return markers;
}

export function createStaleMarker(chatId: string, chunkIndex: number): Change {
  return { key: getStalePrefix(chatId) + chunkIndex, value: true };
}
