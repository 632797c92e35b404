import { stemmer } from "stemmer";
import { STOP_WORDS } from "./stopWords";

const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
/** Thai, Lao, Khmer, Myanmar, kana and Han have no spaces; Hangul attaches particles to words. */
const BIGRAM_SCRIPT_PATTERN =
  /([\u0e00-\u0eff\u1780-\u17ff\u1000-\u109f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+)/;
const MAX_CACHED_WORD_COUNT = 20_000;
const MAX_STEMMED_WORD_LENGTH = 40;

const termsByWord = new Map<string, string[]>();

/** How often each stem or character bigram occurs in `text`. */
export function countTerms(text: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of text.toLowerCase().match(WORD_PATTERN) ?? []) {
    for (const term of getCachedTerms(word)) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** Stemming dominates the indexing time, and most words repeat. */
function getCachedTerms(word: string): string[] {
  let terms = termsByWord.get(word);
  if (terms) return terms;
  // `split` returns the captured runs at the odd indexes.
  const runs = word.split(BIGRAM_SCRIPT_PATTERN);
  terms = runs.flatMap((run, index) => (index % 2 === 1 ? listBigrams(run) : listStems(run)));
  if (termsByWord.size >= MAX_CACHED_WORD_COUNT) termsByWord.clear();
  if (runs.length === 1) termsByWord.set(word, terms);
  return terms;
}

function listStems(word: string): string[] {
  if (word === "" || STOP_WORDS.has(word)) return [];
  return [word.length > MAX_STEMMED_WORD_LENGTH ? word : stemmer(word)];
}

/** A run of one character is its own term. */
function listBigrams(run: string): string[] {
  const length = Math.max(run.length - 1, 1);
  return Array.from({ length }, (_, index) => run.slice(index, index + 2));
}
