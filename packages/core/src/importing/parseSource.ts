import {
  checkFileSize,
  createChatParser,
  parseLibraryFile,
  startsLikeChat,
  type ChatParser,
  type ImportedMessage,
  type LibraryItem,
  type ParseResult
} from "@inkfern/formats";
import { strFromU8 } from "fflate";
import { runSteps } from "../scheduling";
import { CHUNK_LENGTH, collectBytes, joinBytes, sliceBytes } from "./importSource";
import type { ImportSource } from "./importSource";
import { ImportProblemError } from "./problems";

const HEAD_LENGTH = 64 * 1024;
/** The bytes of a chat that are parsed and stored between two yield points. */
const STEP_LENGTH = 128 * 1024;
/** A header with many variables can be longer than `HEAD_LENGTH`, so its first key also decides. */
const CHAT_HEADER_START = /^[^{[]{0,3}\{"(chat_metadata|user_name)":/;

export interface ParseOptions {
  /** Awaited after each step, with the fraction of the file that has been read. */
  finishStep: (fraction: number) => Promise<void>;
  /** Receives all of a chat's messages, in order and in batches. */
  visitMessages?: (messages: ImportedMessage[]) => Promise<void>;
}

interface ParsedSource {
  item: LibraryItem;
  /** Empty for a chat that was read in chunks. */
  bytes: Uint8Array;
}

function assertSizeWithinLimit(source: ImportSource, isChat?: boolean): void {
  const sizeError = checkFileSize(source, isChat);
  if (sizeError) throw new ImportProblemError(sizeError);
}

export async function readSourceBytes(source: ImportSource): Promise<Uint8Array> {
  assertSizeWithinLimit(source, false);
  return collectBytes(source.readChunks());
}

function isLongChat(source: ImportSource, firstChunk: Uint8Array): boolean {
  if (source.size <= CHUNK_LENGTH) return false;
  const head = strFromU8(firstChunk.subarray(0, HEAD_LENGTH), true);
  return CHAT_HEADER_START.test(head) || startsLikeChat(head);
}

/** Parses one file of any kind. A long chat is never in memory as a whole. */
export async function parseSource(
  source: ImportSource,
  { finishStep, visitMessages }: ParseOptions
): Promise<ParsedSource> {
  assertSizeWithinLimit(source);
  const chunks: Uint8Array[] = [];
  let chatParser: ChatParser | undefined;
  let readLength = 0;
  for await (const chunk of source.readChunks()) {
    if (readLength === 0 && isLongChat(source, chunk)) chatParser = createChatParser(source.name);
    if (!chatParser) {
      assertSizeWithinLimit(source, false);
      chunks.push(chunk);
    }
    for (const slice of sliceBytes(chunk, STEP_LENGTH)) {
      const messages = chatParser?.push(slice);
      if (messages) await visitMessages?.(messages);
      readLength += slice.length;
      await finishStep(readLength / source.size);
    }
  }

  const bytes = joinBytes(chunks);
  const result: ParseResult =
    chatParser?.finish() ??
    (await runSteps(parseLibraryFile({ name: source.name, bytes }), () => finishStep(1)));
  if (!result.ok) throw new ImportProblemError(result.error);
  if (result.item.kind === "chat") await visitMessages?.(result.item.messages);
  return { item: result.item, bytes };
}
