import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { hashText } from "../macros";
import { countTerms } from "./terms";

/** An entry holds a 26-bit dimension above a 6-bit term count. */
const COUNT_BITS = 6;
const MAX_COUNT = 2 ** COUNT_BITS - 1;
const BUCKET_MASK = 0x3fff;

/**
 * A sparse vector of hashed term counts. It holds no statistics of the chat,
 * so it stays valid as the chat grows.
 */
export interface Embedding {
  entries: Uint32Array;
  termCount: number;
}

/** The high bits of the term's FNV-1a hash, XOR-folded with the low ones. */
export function getDimension(term: string): number {
  const hash = hashText(term);
  return (hash >>> COUNT_BITS) ^ (hash & MAX_COUNT);
}

/** The stored form of the embedding of `text`, in Base64; empty for a text without terms. */
export function encodeEmbedding(text: string): string {
  const entries = Uint32Array.from(
    countTerms(text),
    ([term, count]) => (getDimension(term) << COUNT_BITS) | Math.min(count, MAX_COUNT)
  );
  return toBase64(new Uint8Array(entries.buffer));
}

export function decodeEmbedding(encoded: string): Embedding {
  const { buffer, byteOffset, length } = fromBase64(encoded);
  const entries = new Uint32Array(buffer, byteOffset, length / Uint32Array.BYTES_PER_ELEMENT);
  return { entries, termCount: entries.reduce((sum, entry) => sum + (entry & MAX_COUNT), 0) };
}

/**
 * Returns a function that calls `visit` for each of `terms` that an embedding holds. A query visits
 * every entry of the chat, and buckets in an array are several times faster for that than a `Map`.
 */
export function createTermMatcher<Term extends { dimension: number }>(
  terms: readonly Term[]
): (embedding: Embedding, visit: (term: Term, count: number) => void) => void {
  type Node = { dimension: number; term: Term; next: Node | undefined };
  const buckets = new Array<Node | undefined>(BUCKET_MASK + 1).fill(undefined);
  for (const term of terms) {
    const { dimension } = term;
    buckets[dimension & BUCKET_MASK] = { dimension, term, next: buckets[dimension & BUCKET_MASK] };
  }
  return ({ entries }, visit) => {
    for (let index = 0, { length } = entries; index < length; index++) {
      const entry = entries[index] ?? 0;
      const dimension = entry >>> COUNT_BITS;
      for (let node = buckets[dimension & BUCKET_MASK]; node; node = node.next) {
        if (node.dimension === dimension) visit(node.term, entry & MAX_COUNT);
      }
    }
  };
}
