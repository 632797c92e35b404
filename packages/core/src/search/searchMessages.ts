import { getMessageText, type Message, type Role } from "@inkfern/formats";
import { createYieldPoint } from "../scheduling";
import { getMessagePrefix, type Library } from "../storage";
import { createWordMatcher, parseJson, splitQueryWords } from "../text";

export const MAX_HIT_COUNT = 100;
const PAGE_SIZE = 400;
/** Each report renders the results, which takes longer than searching a page. */
const PROGRESS_INTERVAL_MS = 250;

export interface MessageHit {
  chatId: string;
  messageKey: string;
  role: Role;
  text: string;
  createdAt: number;
}

interface SearchOptions {
  signal?: AbortSignal;
  /** Receives the result so far when the first hit is found, then at intervals. */
  onProgress?: (hits: MessageHit[]) => void;
}

/** Tests a record's JSON first, so that only likely hits are parsed. */
function createRecordMatcher(words: string[]): (json: string) => Message | undefined {
  const matchesText = createWordMatcher(words);
  const matchesJson = createWordMatcher(words.map(word => JSON.stringify(word).slice(1, -1)));
  return json => {
    const message = matchesJson(json) ? (parseJson(json) as Message | undefined) : undefined;
    return message && matchesText(getMessageText(message)) ? message : undefined;
  };
}

/**
 * The newest `MAX_HIT_COUNT` messages whose shown text contains every word of `query`, ignoring
 * case, newest first. Rejects with `CancelledError` once `signal` is aborted.
 */
export async function searchMessages(
  library: Library,
  query: string,
  { signal, onProgress }: SearchOptions = {}
): Promise<MessageHit[]> {
  const words = splitQueryWords(query);
  if (words.length === 0) return [];
  const matchRecord = createRecordMatcher(words);
  const yieldToUi = createYieldPoint(signal);
  let hits: MessageHit[] = [];
  let lastReport = { hits, time: -Infinity };
  const isOutranked = (time: number): boolean =>
    time <= (hits[MAX_HIT_COUNT - 1]?.createdAt ?? -Infinity);

  function reportProgress(): void {
    if (hits === lastReport.hits || Date.now() - lastReport.time < PROGRESS_INTERVAL_MS) return;
    lastReport = { hits, time: Date.now() };
    onProgress?.(hits);
  }

  async function searchChat(chatId: string, before?: string): Promise<void> {
    const prefix = getMessagePrefix(chatId);
    const page = await library.store.scan({ prefix, before, limit: PAGE_SIZE, reverse: true });
    await yieldToUi();
    const pageHits: MessageHit[] = [];
    for (const { key: messageKey, value } of page) {
      const message = matchRecord(value);
      if (!message) continue;
      const { role, createdAt } = message;
      pageHits.push({ chatId, messageKey, role, createdAt, text: getMessageText(message) });
    }
    if (pageHits.length > 0) {
      hits = [...hits, ...pageHits].sort((a, b) => b.createdAt - a.createdAt);
      hits = hits.slice(0, MAX_HIT_COUNT);
    }
    reportProgress();
    const oldestHitTime = pageHits.at(-1)?.createdAt ?? Infinity;
    if (page.length === PAGE_SIZE && !isOutranked(oldestHitTime)) {
      await searchChat(chatId, page.at(-1)?.key);
    }
  }

  // An unfinished import or deletion leaves messages without a chat.
  const chatIds = new Set((await library.chats.list.getAll()).map(({ id }) => id));
  const activities = (await library.chatActivity.getAll())
    .filter(({ chatId }) => chatIds.has(chatId))
    .sort((a, b) => b.lastMessageAt - a.lastMessageAt);
  for (const { chatId, lastMessageAt } of activities) {
    if (isOutranked(lastMessageAt)) break;
    await searchChat(chatId);
  }
  return hits;
}
