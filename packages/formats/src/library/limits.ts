import type { ImportError } from "./problems";

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_CHAT_BYTES = 200 * MEGABYTE;
export const MAX_NESTING_DEPTH = 64;
/** Of one list: lore entries, personas, prompts, regex scripts or quick replies. */
export const MAX_ITEM_COUNT = 20_000;

/**
 * Lets the caller refuse a file before reading it. Until its content shows whether it is a chat,
 * the extension `.jsonl` gives it the chat limit.
 */
export function checkFileSize(
  file: { name: string; size: number },
  isChat = /\.jsonl$/i.test(file.name)
): ImportError | null {
  const maxBytes = isChat ? MAX_CHAT_BYTES : MAX_FILE_BYTES;
  return file.size > maxBytes ? { cause: "tooLarge", maxBytes } : null;
}
