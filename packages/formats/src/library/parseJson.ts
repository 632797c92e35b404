import { MAX_NESTING_DEPTH } from "./limits";
import { FormatError } from "./problems";
import type { Steps } from "./steps";

const TOKENS_PER_STEP = 5000;

function hasFewOpeningBrackets(text: string): boolean {
  const pattern = /[[{]/g;
  for (let count = 0; count <= MAX_NESTING_DEPTH; count++) {
    if (!pattern.test(text)) return true;
  }
  return false;
}

/** Returns the index after the quote that closes the string whose content begins at `start`. */
function findStringEnd(text: string, start: number): number {
  for (let end = text.indexOf('"', start); end !== -1; end = text.indexOf('"', end + 1)) {
    let backslashCount = 0;
    while (text[end - 1 - backslashCount] === "\\") backslashCount++;
    if (backslashCount % 2 === 0) return end + 1;
  }
  return text.length;
}

function* isTooDeeplyNested(text: string): Steps<boolean> {
  if (hasFewOpeningBrackets(text)) return false;
  const pattern = /["[\]{}]/g;
  let depth = 0;
  for (let tokenCount = 0; depth >= 0 && pattern.test(text); tokenCount++) {
    if (tokenCount % TOKENS_PER_STEP === 0) yield;
    const token = text[pattern.lastIndex - 1];
    if (token === '"') pattern.lastIndex = findStringEnd(text, pattern.lastIndex);
    else if (token === "]" || token === "}") depth--;
    else if (++depth > MAX_NESTING_DEPTH) return true;
  }
  return false;
}

/** Returns undefined for invalid JSON. Throws a `FormatError` past `MAX_NESTING_DEPTH`. */
export function* parseJson(text: string): Steps<unknown> {
  if (yield* isTooDeeplyNested(text)) {
    throw new FormatError({ cause: "tooDeeplyNested", maxDepth: MAX_NESTING_DEPTH });
  }
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
