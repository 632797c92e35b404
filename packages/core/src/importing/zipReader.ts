import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { Inflate } from "fflate";
import type { PickedFile } from "../platform";
import { collectBytes, iterateRange, sliceBytes, type ImportSource } from "./importSource";
import { ImportProblemError } from "./problems";

// fflate reads a zip only as a whole or from its start. The central directory is parsed here, so
// that any entry can be read alone; offsets and record layouts follow PKWARE's APPNOTE, section 4.3.

const MAX_ENTRY_COUNT = 65_535;
const MAX_DIRECTORY_LENGTH = 32 * 1024 * 1024;
const MAX_PATH_DEPTH = 64;
const MAX_COMMENT_LENGTH = 0xffff;
/** Deflate expands at most 1,032 times, which bounds the output of one step at 17 MB. */
const INFLATE_STEP_LENGTH = 16 * 1024;

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const METHODS = { stored: 0, deflate: 8 };

interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  method: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

/** `path` is a lookup key only: it never reaches a file system. */
export interface ZipSource extends ImportSource {
  path: string;
}

function assertIntact(condition: boolean): void {
  if (!condition) throw new ImportProblemError({ cause: "corruptArchive" });
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readView(file: PickedFile, offset: number, length: number): Promise<DataView> {
  assertIntact(offset + length <= file.size);
  const bytes = await collectBytes(iterateRange(file, offset, length));
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readRecord(
  file: PickedFile,
  offset: number,
  record: { signature: number; length: number }
): Promise<DataView> {
  const view = await readView(file, offset, record.length);
  assertIntact(view.getUint32(0, true) === record.signature);
  return view;
}

async function locateDirectory(
  file: PickedFile
): Promise<{ entryCount: number; length: number; offset: number }> {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(file.size, maxTailLength);
  const tail = await readView(file, file.size - tailLength, tailLength);
  let end = tailLength - END_RECORD.length;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD.signature) end--;
  assertIntact(end >= 0);

  const locator = end - ZIP64_LOCATOR.length;
  if (locator >= 0 && tail.getUint32(locator, true) === ZIP64_LOCATOR.signature) {
    const record = await readRecord(file, getUint64(tail, locator + 8), ZIP64_END_RECORD);
    return {
      entryCount: getUint64(record, 32),
      length: getUint64(record, 40),
      offset: getUint64(record, 48)
    };
  }
  return {
    entryCount: tail.getUint16(end + 10, true),
    length: tail.getUint32(end + 12, true),
    offset: tail.getUint32(end + 16, true)
  };
}

/** Replaces the placeholders in `entry` with the values of its ZIP64 extra field. */
function applyZip64Field(entry: ZipEntry, directory: DataView, start: number, end: number): void {
  let offset = start;
  while (offset + 4 <= end && directory.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + directory.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ["size", "compressedSize", "headerOffset"] as const) {
    if (entry[field] !== ZIP64_PLACEHOLDER) continue;
    assertIntact(offset + 8 <= end);
    entry[field] = getUint64(directory, offset);
    offset += 8;
  }
}

function parseDirectory(directory: DataView, entryCount: number): ZipEntry[] {
  let offset = 0;
  return Array.from({ length: entryCount }, () => {
    const nameStart = offset + DIRECTORY_HEADER.length;
    assertIntact(nameStart <= directory.byteLength);
    assertIntact(directory.getUint32(offset, true) === DIRECTORY_HEADER.signature);
    const nameLength = directory.getUint16(offset + 28, true);
    const extraEnd = nameStart + nameLength + directory.getUint16(offset + 30, true);
    assertIntact(extraEnd <= directory.byteLength);
    const name = new Uint8Array(directory.buffer, directory.byteOffset + nameStart, nameLength);
    const entry = {
      path: normalizePath(legacyHookDecode(name)),
      isEncrypted: (directory.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: directory.getUint16(offset + 10, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true)
    };
    assertIntact(entry.path.split("/", MAX_PATH_DEPTH + 1).length <= MAX_PATH_DEPTH);
    applyZip64Field(entry, directory, nameStart + nameLength, extraEnd);
    offset = extraEnd + directory.getUint16(offset + 32, true);
    return entry;
  });
}

/** Windows tools write backslashes, and Apple's file systems decompose accented letters. */
export function normalizePath(path: string): string {
  return path.replaceAll("\\", "/").normalize("NFC");
}

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  const outputs: Uint8Array[] = [];
  const inflater = new Inflate(output => outputs.push(output));
  for await (const chunk of chunks) {
    for (const step of sliceBytes(chunk, INFLATE_STEP_LENGTH)) {
      try {
        inflater.push(step);
      } catch {
        assertIntact(false);
      }
      for (const output of outputs.splice(0)) yield* sliceBytes(output);
    }
  }
}

/** Stops at the first byte beyond the declared size, so the size limits hold for a false one. */
async function* readEntryChunks(file: PickedFile, entry: ZipEntry): AsyncIterable<Uint8Array> {
  if (!Object.values(METHODS).includes(entry.method)) {
    throw new ImportProblemError({ cause: "unsupportedCompression" });
  }
  const header = await readRecord(file, entry.headerOffset, LOCAL_HEADER);
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + variableLength;
  assertIntact(dataOffset + entry.compressedSize <= file.size);
  const data = iterateRange(file, dataOffset, entry.compressedSize);
  let length = 0;
  for await (const chunk of entry.method === METHODS.deflate ? inflateChunks(data) : data) {
    length += chunk.length;
    assertIntact(length <= entry.size);
    yield chunk;
  }
  assertIntact(length === entry.size);
}

/**
 * Returns a function that numbers each repeat of a path. Besides true duplicates, names in a
 * legacy code page can decode to the same replacement characters.
 */
function createPathNumberer(): (path: string) => string {
  const counts = new Map<string, number>();
  return path => {
    const count = (counts.get(path) ?? 0) + 1;
    counts.set(path, count);
    return count === 1 ? path : path.replace(/(\.\w{1,8})?$/, ` (${count})$1`);
  };
}

/** Lists the files of a zip without reading their content. */
export async function listZipSources(file: PickedFile): Promise<ZipSource[]> {
  const { entryCount, length, offset } = await locateDirectory(file);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ImportProblemError({ cause: "tooManyEntries", maxCount: MAX_ENTRY_COUNT });
  }
  assertIntact(length <= MAX_DIRECTORY_LENGTH);
  const entries = parseDirectory(await readView(file, offset, length), entryCount);
  if (entries.some(({ isEncrypted }) => isEncrypted)) {
    throw new ImportProblemError({ cause: "encryptedArchive" });
  }
  // Entries that share their data would multiply the work of reading a small file.
  assertIntact(entries.reduce((sum, entry) => sum + entry.compressedSize, 0) <= file.size);
  const numberPath = createPathNumberer();
  return entries
    .filter(({ path }) => !path.endsWith("/"))
    .map(entry => {
      const path = numberPath(entry.path);
      const name = path.slice(path.lastIndexOf("/") + 1);
      return { path, name, size: entry.size, readChunks: () => readEntryChunks(file, entry) };
    });
}
