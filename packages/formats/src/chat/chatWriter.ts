import { setPath } from "../fields/json";
import type { ChatDetails, ImportedMessage } from "../library/items";
import { writeChatHeader, type ChatHeaderExport } from "./chatHeader";
import { getMemory } from "./messageFields";
import { writeMessage } from "./writeMessage";

export interface ChatExport extends ChatHeaderExport {
  summary: ChatDetails["summary"];
}

/** The file is `header`, then the result of every `write`, then the result of `finish`. */
interface ChatWriter {
  header: string;
  /** Takes the next messages in order. Returns whole lines, possibly none. */
  write(messages: ImportedMessage[]): string;
  finish(): string;
}

/** The summary's message is known only once the two messages after it are. */
const LOOKAHEAD_COUNT = 2;
const MEMORY_PATH = ["extra", "memory"];

/** Writes a JSONL chat in steps, so that a long chat is never in memory as a whole. */
export function createChatWriter(content: ChatExport): ChatWriter {
  const summary = content.summary?.text ? content.summary : null;
  const speakerNames = {
    user: content.userName,
    assistant: content.characterName,
    system: "System"
  };
  let pending: ImportedMessage[] = [];
  let isSummaryPending = summary !== null;
  let isSummaryChanged = false;

  // The summary goes on the last message that it covers, but never on the chat's last message,
  // which SillyTavern ignores. A later memory would supersede it and is removed.
  function formatLine(message: ImportedMessage, index: number): string {
    const output = writeMessage(message, speakerNames[message.role]);
    const next = pending[index + 1];
    const isNextLast = index + LOOKAHEAD_COUNT >= pending.length;
    const memory = getMemory(output);
    if (summary && isSummaryPending) {
      if (next && (isNextLast || next.index >= summary.summaryUpToIndex)) {
        isSummaryPending = false;
        isSummaryChanged = memory !== summary.text;
        setPath(output, MEMORY_PATH, summary.text);
      }
    } else if (memory !== "" && (next || isSummaryChanged)) {
      setPath(output, MEMORY_PATH, undefined);
    }
    return `${JSON.stringify(output)}\n`;
  }

  function flushLines(retainedCount: number): string {
    const count = Math.max(0, pending.length - retainedCount);
    const text = pending.slice(0, count).map(formatLine).join("");
    pending = pending.slice(count);
    return text;
  }

  return {
    header: `${JSON.stringify(writeChatHeader(content))}\n`,
    write(messages) {
      pending = pending.concat(messages);
      return flushLines(LOOKAHEAD_COUNT);
    },
    finish: () => flushLines(0)
  };
}
