import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import type { JsonObject } from "../fields/json";
import type { ChatDetails, ChatItem, ImportedMessage, ParseResult } from "../library/items";
import { MAX_CHAT_BYTES } from "../library/limits";
import { getFileTitle } from "../library/names";
import { FormatError, type ImportError, type ImportWarning } from "../library/problems";
import { readChatHeader } from "./chatHeader";
import { isChatHeader, isChatMessage, parseChatLine } from "./chatLines";
import { getMemory } from "./messageFields";
import { readMessage } from "./readMessage";

export interface ChatParser {
  /** Takes the next part of the file, cut anywhere. Returns the messages that it completes. */
  push(chunk: string | Uint8Array): ImportedMessage[];
  /** The result's `messages` are only those that `push` has not returned. */
  finish(): ParseResult<ChatItem>;
}

/** Parses a JSONL chat in steps, holding one line in memory. The caller yields between steps. */
export function createChatParser(fileName: string): ChatParser {
  let header: JsonObject | undefined;
  let pendingText = "";
  let endsWithCarriageReturn = false;
  let inputLength = 0;
  let lineNumber = 0;
  let messageCount = 0;
  let lastMemory = "";
  let summary: ChatDetails["summary"] = null;
  const firstNames: Partial<Record<ImportedMessage["role"], string>> = {};
  const skipped = { count: 0, firstLineNumber: 0 };
  const decoder = new TextDecoder();

  function readLine(rawLine: string): ImportedMessage[] {
    lineNumber++;
    const line = rawLine.trim();
    if (line === "") return [];
    const source = parseChatLine(line);
    if (source && isChatMessage(source)) return [addMessage(source)];
    if (source && !header && messageCount === 0 && isChatHeader(source)) header = source;
    else if (skipped.count++ === 0) skipped.firstLineNumber = lineNumber;
    return [];
  }

  function addMessage(source: JsonObject): ImportedMessage {
    // SillyTavern ignores the last message's memory, so one counts only once a message follows.
    if (lastMemory !== "") summary = { text: lastMemory, summaryUpToIndex: messageCount };
    lastMemory = getMemory(source);
    const message = readMessage(source, messageCount++);
    firstNames[message.role] ||= message.name;
    return message;
  }

  function findError(): ImportError | undefined {
    if (inputLength > MAX_CHAT_BYTES) return { cause: "tooLarge", maxBytes: MAX_CHAT_BYTES };
    if (header || messageCount > 0) return undefined;
    return { cause: skipped.count === 0 ? "emptyFile" : "invalidJson" };
  }

  return {
    push(chunk) {
      inputLength += chunk.length;
      if (inputLength > MAX_CHAT_BYTES) return [];
      const decodedText =
        typeof chunk === "string" ? chunk : decoder.decode(chunk, { stream: true });
      const text = endsWithCarriageReturn ? decodedText.replace(/^\n/, "") : decodedText;
      if (decodedText !== "") endsWithCarriageReturn = decodedText.endsWith("\r");
      const lines = text.split(text.includes("\r") ? /\r\n?|\n/ : "\n");
      lines[0] = pendingText + lines[0];
      pendingText = lines.pop() ?? "";
      return lines.flatMap(readLine);
    },

    finish() {
      const messages = readLine(pendingText);
      const error = findError();
      if (error) return { ok: false, error };
      const details = readChatHeader(header, getFileTitle(fileName));
      const warnings: ImportWarning[] =
        skipped.count > 0 ? [{ code: "linesSkipped", ...skipped }] : [];
      const item: ChatItem = {
        ...details,
        kind: "chat",
        suggestedCharacterName: details.suggestedCharacterName ?? (firstNames.assistant || null),
        userName: firstNames.user || null,
        summary,
        messageCount,
        messages,
        warnings
      };
      return { ok: true, item };
    }
  };
}

export function parseChat(fileName: string, text: string): ChatItem {
  const parser = createChatParser(fileName);
  const messages = parser.push(text);
  const result = parser.finish();
  if (!result.ok) throw new FormatError(result.error);
  return { ...result.item, messages: messages.concat(result.item.messages) };
}
