import { getMessageText, type Message } from "@inkfern/formats";
import { getMessageIndexBound, getMessagePrefix, type Database } from "../storage";

const CHUNK_SIZE = 4;

/** A message's `index` never changes, so an edit or a deletion affects only its own chunk. */
export function getChunkIndex(messageIndex: number): number {
  return Math.floor(messageIndex / CHUNK_SIZE);
}

/** The chunk's current messages, without hidden and blank ones. */
export async function readChunk(
  database: Database,
  chatId: string,
  chunkIndex: number
): Promise<Message[]> {
  const records = await database.scan<Message>({
    prefix: getMessagePrefix(chatId),
    after: getMessageIndexBound(chatId, chunkIndex * CHUNK_SIZE),
    before: getMessageIndexBound(chatId, (chunkIndex + 1) * CHUNK_SIZE)
  });
  return records
    .map(({ value }) => value)
    .filter(message => !message.hidden && getMessageText(message).trim() !== "");
}
