import type { ImportError } from "./problems";

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_CHAT_BYTES = 200 * MEGABYTE;
export const MAX_NESTING_DEPTH = 64;

/** Lets the caller refuse a file before reading it. Only a `.jsonl` file has the chat limit. */
export function checkFileSize(file: { name: string; size: number }): ImportError | null {
  const maxBytes = /\.jsonl$/i.test(file.name) ? MAX_CHAT_BYTES : MAX_FILE_BYTES;
  return file.size > maxBytes ? { cause: "tooLarge", maxBytes } : null;
}
