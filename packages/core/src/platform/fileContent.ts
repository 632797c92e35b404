import type { FileContent } from "./files";

/** Text parts are joined up to this length, because each chunk costs a write. */
const MIN_CHUNK_LENGTH = 256 * 1024;

/** Yields the bytes of `content`, with text encoded as UTF-8. Yields at least one chunk. */
export async function* iterateContentBytes(content: FileContent): AsyncIterable<Uint8Array> {
  if (ArrayBuffer.isView(content)) {
    yield content;
    return;
  }
  const encoder = new TextEncoder();
  let pendingText = "";
  for await (const part of typeof content === "string" ? [content] : content) {
    if (pendingText.length >= MIN_CHUNK_LENGTH) {
      yield encoder.encode(pendingText);
      pendingText = "";
    }
    pendingText += part;
  }
  yield encoder.encode(pendingText);
}
