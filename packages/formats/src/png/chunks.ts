// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Workspaces that compile this source need the ambient declarations.
/// <reference path="./libraries.d.ts" />
import crc32 from "crc-32";
import { strFromU8, strToU8 } from "fflate";
import extractChunks from "png-chunks-extract";
import { FormatError } from "../library/problems";

export interface PngChunk {
  type: string;
  data: Uint8Array;
  /** The whole chunk: length, type, data and CRC. */
  bytes: Uint8Array;
}

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const TYPE_OFFSET = 4;
const DATA_OFFSET = 8;
const CRC_LENGTH = 4;
/** A 50 MB image in the usual 8 KB chunks has 6,400. */
const MAX_CHUNK_COUNT = 100_000;

export function isPng(bytes: Uint8Array): boolean {
  return SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Lists the chunks from IHDR to IEND as views of `png`. Checks lengths, but no CRC. */
export function scanChunks(png: Uint8Array): PngChunk[] {
  if (!isPng(png)) throw new FormatError({ cause: "notPng" });
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE.length;
  while (offset + DATA_OFFSET <= png.length && chunks.length < MAX_CHUNK_COUNT) {
    const end = offset + DATA_OFFSET + view.getUint32(offset) + CRC_LENGTH;
    if (end > png.length) break;
    const bytes = png.subarray(offset, end);
    const type = strFromU8(bytes.subarray(TYPE_OFFSET, DATA_OFFSET), true);
    if (chunks.length === 0 && type !== "IHDR") break;
    chunks.push({ type, data: bytes.subarray(DATA_OFFSET, -CRC_LENGTH), bytes });
    if (type === "IEND") return chunks;
    offset = end;
  }
  throw new FormatError({ cause: "corruptPng" });
}

export function createChunk(type: string, data: Uint8Array): PngChunk {
  const bytes = new Uint8Array(DATA_OFFSET + data.length + CRC_LENGTH);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, data.length);
  bytes.set(strToU8(type, true), TYPE_OFFSET);
  bytes.set(data, DATA_OFFSET);
  view.setInt32(DATA_OFFSET + data.length, crc32.buf(bytes.subarray(TYPE_OFFSET, -CRC_LENGTH)));
  return { type, data, bytes };
}

export const END_CHUNK = createChunk("IEND", new Uint8Array(0));

/** Replaces png-chunks-encode, whose time is quadratic in the chunk size on Hermes. */
export function joinChunks(chunks: PngChunk[]): Uint8Array {
  const length = chunks.reduce((sum, { bytes }) => sum + bytes.length, SIGNATURE.length);
  const png = new Uint8Array(length);
  png.set(SIGNATURE);
  let offset = SIGNATURE.length;
  for (const { bytes } of chunks) {
    png.set(bytes, offset);
    offset += bytes.length;
  }
  return png;
}

/** Checks the CRC of the header and of `chunk` only, so the cost is independent of the image. */
export function verifyChunk(chunks: PngChunk[], chunk: PngChunk): void {
  try {
    extractChunks(joinChunks([...chunks.slice(0, 1), chunk, END_CHUNK]));
  } catch {
    throw new FormatError({ cause: "corruptPng" });
  }
}
