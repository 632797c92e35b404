import type { Message } from "@inkfern/formats";

export type RecordKind =
  | "character"
  | "lorebook"
  | "persona"
  | "preset"
  | "regexScript"
  | "quickReplySet"
  | "chat"
  | "chatState"
  | "chatSummary"
  | "message"
  | "preference";

/** Every entity is stored under this prefix. All other keys are derived or device-local. */
export const RECORD_PREFIX = "record/";

export function getRecordPrefix(kind: RecordKind): string {
  return `${RECORD_PREFIX}${kind}/`;
}

export type MessagePosition = Pick<Message, "chatId" | "index" | "createdAt" | "id">;

export function getMessagePrefix(chatId: string): string {
  return `${getRecordPrefix("message")}${chatId}/`;
}

/** Sorts before the key of every message with `index` and after those with a lower one. */
export function getMessageIndexBound(chatId: string, index: number): string {
  return getMessagePrefix(chatId) + String(index).padStart(8, "0");
}

/** Key order is message order: `(index, createdAt, id)`. */
export function getMessageKey({ chatId, index, createdAt, id }: MessagePosition): string {
  return `${getMessageIndexBound(chatId, index)}-${String(createdAt).padStart(14, "0")}-${id}`;
}

export function getChatIdOfMessageKey(key: string): string {
  return key.slice(getRecordPrefix("message").length, key.lastIndexOf("/"));
}
