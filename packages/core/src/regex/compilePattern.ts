import { parseFindRegex } from "@inkfern/formats";
import { analyzePattern, UNBOUNDED_QUANTIFIER_BITS } from "./analyzePattern";
import { createBuiltInEngine, createLinearEngine, type Engine } from "./engines";

/** The most steps, as start indexes times text length, for a quadratic built-in search. */
const MAX_STEP_COUNT = 4096 ** 2;
const POLYNOMIAL_BITS = 2 * UNBOUNDED_QUANTIFIER_BITS;
const UNSAFE_BITS = 3 * UNBOUNDED_QUANTIFIER_BITS;
const MAX_CACHE_SIZE = 1000;

const KEY_LITERAL_PATTERN = /^\/((?:[^\\/]|\\[^])+)\/([gimsuy]*)$/;

export interface Pattern {
  /**
   * "bounded": the time is limited by the choice of engine.
   * "unbounded": it backtracks and only the built-in engine can run it.
   * "unsafe": as "unbounded", and a short text can block the engine.
   */
  risk: "bounded" | "unbounded" | "unsafe";
  /** Whether a search in `text` can exceed `MAX_STEP_COUNT`. This test takes linear time. */
  mayBlock(text: string): boolean;
  /** Only `RegexGuard` calls this. */
  findMatches: Engine;
}

type CompilationResult = { pattern: Pattern; error?: never } | { pattern?: never; error: string };

const cache = new Map<string, CompilationResult>();

function hasMoreMatches(text: string, globalRegex: RegExp, limit: number): boolean {
  const matches = text.matchAll(globalRegex);
  for (let count = 0; count <= limit; count++) if (matches.next().done) return false;
  return true;
}

function createBoundedPattern(findMatches: Engine): Pattern {
  return { risk: "bounded", mayBlock: () => false, findMatches };
}

function createPattern(regex: RegExp): Pattern {
  const { backtrackingBits, hasUnboundedQuantifier, prefixSource } = analyzePattern(regex);
  const builtInEngine = createBuiltInEngine(regex);
  const backtracks = backtrackingBits >= UNBOUNDED_QUANTIFIER_BITS;
  if (!backtracks && !hasUnboundedQuantifier) return createBoundedPattern(builtInEngine);

  const prefix = new RegExp(prefixSource, `${regex.flags.replace("g", "")}g`);
  const mayBlock = (text: string): boolean => {
    if (backtrackingBits >= POLYNOMIAL_BITS) return hasMoreMatches(text, prefix, 0);
    const maxStartCount = MAX_STEP_COUNT / text.length;
    return text.length > maxStartCount && hasMoreMatches(text, prefix, maxStartCount);
  };

  // The linear engine is far slower on ordinary text, so it runs only where it is needed.
  const linearEngine = createLinearEngine(regex);
  if (linearEngine) {
    return createBoundedPattern(text => (mayBlock(text) ? linearEngine : builtInEngine)(text));
  }
  if (!backtracks) return createBoundedPattern(builtInEngine);
  const risk = backtrackingBits >= UNSAFE_BITS ? "unsafe" : "unbounded";
  return { risk, mayBlock, findMatches: builtInEngine };
}

function compilePattern(source: string, flags: string): CompilationResult {
  const cacheKey = `${flags}/${source}`;
  let result = cache.get(cacheKey);
  if (result) return result;
  try {
    result = { pattern: createPattern(new RegExp(source, flags)) };
  } catch (error) {
    result = { error: error instanceof Error ? error.message : String(error) };
  }
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(cacheKey, result);
  return result;
}

/** Compiles `/pattern/flags`, or a bare pattern without flags. Only the first line is read. */
export function compileScriptPattern(findRegex: string): CompilationResult {
  const parsed = parseFindRegex(findRegex);
  return parsed ? compilePattern(parsed.source, parsed.flags) : { error: "The pattern is empty" };
}

/** Returns null when the lore key is plain text, which includes an invalid pattern. */
export function compileKeyPattern(key: string): Pattern | null {
  const [, source, flags = ""] = KEY_LITERAL_PATTERN.exec(key) ?? [];
  if (source === undefined) return null;
  return compilePattern(source, flags.replace("g", "")).pattern ?? null;
}
