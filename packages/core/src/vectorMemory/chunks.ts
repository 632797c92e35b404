import { getMessageText, type Message } from "@inkfern/formats";
import type { RecalledChunk } from "../prompt";
import { getMessageIndexBound, getMessagePrefix, type Database } from "../storage";

const CHUNK_SIZE = 4;

/** A message's `index` never changes, so an edit or a deletion affects only its own chunk. */
export function getChunkIndex(messageIndex: number): number {
  return Math.floor(messageIndex / CHUNK_SIZE);
}

/** Reads the current messages. Resolves to undefined when none of them belongs in a prompt. */
export async function readChunk(
  database: Database,
  chatId: string,
  chunkIndex: number
): Promise<RecalledChunk | undefined> {
  const records = await database.scan<Message>({
    prefix: getMessagePrefix(chatId),
    after: getMessageIndexBound(chatId, chunkIndex * CHUNK_SIZE),
    before: getMessageIndexBound(chatId, (chunkIndex + 1) * CHUNK_SIZE)
  });
  const messages = records
    .map(({ value }) => value)
    .filter(message => !message.hidden && getMessageText(message).trim() !== "");
  const [first, last] = [messages[0], messages.at(-1)];
  if (!first || !last) return undefined;
  const lines = messages.map(
    message => `${message.name || message.role}: ${getMessageText(message)}`
  );
  return { text: lines.join("\n"), messageRange: [first.index, last.index] };
}
