import { getMessageText, type Message } from "@inkfern/formats";
import { createYieldPoint } from "../scheduling";
import { createTermMatcher, getDimension, type Embedding } from "./embedding";
import { countTerms } from "./terms";

const BM25_K1 = 1.2;
const BM25_B = 0.75;
const CONTEXT_MESSAGE_COUNT = 2;
const CONTEXT_TERM_WEIGHT = 0.25;

export type QueryMessage = Pick<Message, "role" | "swipes" | "activeSwipe" | "hidden">;

/** Weights by dimension. */
type Query = ReadonlyMap<number, number>;

/** The terms of the newest user message and, at a lower weight, of the messages before it. */
export function buildQuery(messages: readonly QueryMessage[]): Query {
  const visible = messages.filter(({ hidden }) => !hidden);
  const userIndex = visible.findLastIndex(({ role }) => role === "user");
  const end = userIndex === -1 ? visible.length : userIndex;
  const userTerms = listTerms(visible.slice(end, end + 1));
  const contextTerms = listTerms(visible.slice(Math.max(0, end - CONTEXT_MESSAGE_COUNT), end));
  // Long replies have so many terms that together they would outweigh a short question.
  const contextWeight = Math.min(
    CONTEXT_TERM_WEIGHT,
    Math.max(userTerms.length, 1) / contextTerms.length
  );

  const weights = new Map<number, number>();
  for (const term of contextTerms) weights.set(getDimension(term), contextWeight);
  for (const term of userTerms) weights.set(getDimension(term), 1);
  return weights;
}

function listTerms(messages: readonly QueryMessage[]): string[] {
  return [...countTerms(messages.map(getMessageText).join("\n")).keys()];
}

/** The indexes of the chunks that share a term with `query`, by descending BM25 score. */
export async function rankChunks(
  liveEmbeddings: ReadonlyMap<number, Embedding>,
  query: Query
): Promise<number[]> {
  // A write can change the index at a yield point.
  const embeddings = new Map(liveEmbeddings);
  const yieldToUi = createYieldPoint();
  const terms = Array.from(query, ([dimension, weight]) => ({ dimension, weight, chunkCount: 0 }));
  const forEachMatch = createTermMatcher(terms);
  let totalTermCount = 0;
  for (const embedding of embeddings.values()) {
    totalTermCount += embedding.termCount;
    forEachMatch(embedding, term => void term.chunkCount++);
    await yieldToUi();
  }
  for (const term of terms) {
    term.weight *= Math.log(
      1 + (embeddings.size - term.chunkCount + 0.5) / (term.chunkCount + 0.5)
    );
  }

  const chunks: { chunkIndex: number; score: number }[] = [];
  for (const [chunkIndex, embedding] of embeddings) {
    const relativeLength = (embedding.termCount * embeddings.size) / totalTermCount;
    const lengthNorm = BM25_K1 * (1 - BM25_B + BM25_B * relativeLength);
    const chunk = { chunkIndex, score: 0 };
    forEachMatch(embedding, ({ weight }, count) => {
      chunk.score += (weight * count * (BM25_K1 + 1)) / (count + lengthNorm);
    });
    chunks.push(chunk);
    await yieldToUi();
  }
  return chunks
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.chunkIndex - a.chunkIndex)
    .map(({ chunkIndex }) => chunkIndex);
}
