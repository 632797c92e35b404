import { isObject, type JsonObject } from "../fields/json";
import { parseJson } from "../library/parseJson";
import { FormatError } from "../library/problems";
import { completeSteps } from "../library/steps";

const FIRST_LINES = /^([^\r\n]*)\s*([^\r\n]*)\s*([^\r\n]*)/;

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
    const value = completeSteps(parseJson(line));
    return isObject(value) ? value : undefined;
  } catch (error) {
    if (error instanceof FormatError) return undefined;
    throw error;
  }
}

/**
 * Whether a file that begins with `head` is a JSONL chat, for choosing `createChatParser`. Up to
 * three lines decide, because the first may be damaged. A file of one line gives false.
 */
export function startsLikeChat(head: string): boolean {
  const lines = (FIRST_LINES.exec(head.trimStart()) ?? []).slice(1).map(line => line.trim());
  const opensJsonDocument = /^(\[|\{$)/.test(lines[0] ?? "");
  if (opensJsonDocument || !lines[1]) return false;
  return lines.some(line => {
    const source = parseChatLine(line);
    return source !== undefined && (isChatHeader(source) || isChatMessage(source));
  });
}
