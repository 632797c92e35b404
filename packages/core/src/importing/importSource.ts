import type { PickedFile } from "../platform";

export const CHUNK_LENGTH = 256 * 1024;

/** A picked file or an archive entry. It can be read any number of times. */
export interface ImportSource {
  name: string;
  size: number;
  /** Yields non-empty chunks of at most `CHUNK_LENGTH` bytes. */
  readChunks(): AsyncIterable<Uint8Array>;
}

/** Yields the `length` bytes from `offset`. Throws when the file ends before them. */
export async function* iterateRange(
  file: PickedFile,
  offset: number,
  length: number
): AsyncIterable<Uint8Array> {
  const end = offset + length;
  for (let position = offset; position < end;) {
    const chunk = await file.readRange(position, Math.min(CHUNK_LENGTH, end - position));
    if (chunk.length === 0) throw new Error(`"${file.name}" ends at ${position}, before ${end}`);
    position += chunk.length;
    yield chunk;
  }
}

export function* sliceBytes(bytes: Uint8Array, sliceLength = CHUNK_LENGTH): Iterable<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += sliceLength) {
    yield bytes.subarray(offset, offset + sliceLength);
  }
}

export function createFileSource(file: PickedFile): ImportSource {
  return {
    name: file.name,
    size: file.size,
    async *readChunks() {
      if (file.size > CHUNK_LENGTH) yield* iterateRange(file, 0, file.size);
      else yield* sliceBytes(await file.readBytes());
    }
  };
}

export function createMemorySource(name: string, bytes: Uint8Array): ImportSource {
  return {
    name,
    size: bytes.length,
    async *readChunks() {
      yield* sliceBytes(bytes);
    }
  };
}

export function joinBytes(chunks: Uint8Array[]): Uint8Array {
  if (chunks[0] && chunks.length === 1) return chunks[0];
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function collectBytes(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return joinBytes(parts);
}
