import { isObject, type JsonObject } from "../fields/json";
import { parseJson } from "../library/parseJson";
import { FormatError } from "../library/problems";

export function isChatMessage(source: JsonObject): boolean {
  return "mes" in source || Array.isArray(source.swipes);
}

export function isChatHeader(source: JsonObject): boolean {
  return !isChatMessage(source) && ("chat_metadata" in source || "user_name" in source);
}

/** Returns undefined unless the trimmed `line` is a JSON object within the nesting limit. */
export function parseChatLine(line: string): JsonObject | undefined {
  if (!line.startsWith("{") || !line.endsWith("}")) return undefined;
  try {
    const value = parseJson(line);
    return isObject(value) ? value : undefined;
  } catch (error) {
    if (error instanceof FormatError) return undefined;
    throw error;
  }
}

/**
 * Whether a file that begins with `head` is a JSONL chat, for choosing `createChatParser`. The
 * second line decides when the first is damaged. Only lines that end within `head` count, except
 * the second.
 */
export function startsLikeChat(head: string): boolean {
  const [, first = "", second = ""] = /^([^\r\n]*)[\r\n]\s*([^\r\n]*)/.exec(head.trimStart()) ?? [];
  if (!first.includes('"') || second === "") return false;
  return [first, second].some(line => {
    const source = parseChatLine(line.trim());
    return source !== undefined && (isChatHeader(source) || isChatMessage(source));
  });
}
