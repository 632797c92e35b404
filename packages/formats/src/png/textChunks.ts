import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { latin1fromString } from "@exodus/bytes/single-byte.js";
import { strFromU8, strToU8, Unzlib } from "fflate";
import { decode } from "png-chunk-text";
import { MAX_FILE_BYTES } from "../library/limits";
import { FormatError } from "../library/problems";
import { createChunk, type PngChunk } from "./chunks";

const TEXT_CHUNK_TYPES = ["tEXt", "zTXt", "iTXt"];
const MAX_KEYWORD_LENGTH = 79;
/** Deflate expands at most 1,032 times, which bounds one step's output to about 4 MB. */
const INFLATE_STEP_BYTES = 4096;

/** Returns a text chunk's keyword in lower case, and null for any other chunk. */
export function getKeyword({ type, data }: PngChunk): string | null {
  if (!TEXT_CHUNK_TYPES.includes(type)) return null;
  const end = data.subarray(0, MAX_KEYWORD_LENGTH + 1).indexOf(0);
  return end === -1 ? null : decode(data.subarray(0, end)).keyword.toLowerCase();
}

function inflateText(data: Uint8Array): string {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Unzlib(part => {
    byteCount += part.length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new FormatError({ cause: "tooLarge", maxBytes: MAX_FILE_BYTES });
    }
    parts.push(part);
  });
  for (let offset = 0; offset < data.length; offset += INFLATE_STEP_BYTES) {
    const end = offset + INFLATE_STEP_BYTES;
    stream.push(data.subarray(offset, end), end >= data.length);
  }
  return parts.map(part => strFromU8(part, true)).join("");
}

/** Returns the chunk's text with one character per byte. */
function readLatin1Text({ type, data }: PngChunk): string {
  const body = data.subarray(data.indexOf(0) + 1);
  // png-chunk-text appends one character at a time, which takes ten times as long without a JIT.
  if (type === "tEXt") return strFromU8(body, true);
  if (type === "zTXt") return inflateText(body.subarray(1));
  // iTXt: compression flag, compression method, language tag, NUL, translated keyword, NUL, text.
  const content = body.subarray(body.indexOf(0, body.indexOf(0, 2) + 1) + 1);
  return body[0] === 1 ? inflateText(content) : strFromU8(content, true);
}

/** Decodes a text chunk that holds base64 of UTF-8. */
export function readBase64Chunk(chunk: PngChunk): string {
  try {
    return legacyHookDecode(latin1fromString(atob(readLatin1Text(chunk).replace(/\s+/g, ""))));
  } catch (error) {
    throw error instanceof FormatError ? error : new FormatError({ cause: "corruptPng" });
  }
}

export function createBase64Chunk(keyword: string, text: string): PngChunk {
  const base64 = btoa(unescape(encodeURIComponent(text)));
  return createChunk("tEXt", strToU8(`${keyword}\0${base64}`));
}
