import { RegExpParser, type AST } from "@eslint-community/regexpp";

/** The choices of an unbounded quantifier, as for a text of 1,024 characters. */
export const UNBOUNDED_QUANTIFIER_BITS = 10;

interface PatternAnalysis {
  /**
   * The base-2 logarithm of the paths that a backtracking engine can try from one start index.
   * Infinity when a repeated group contains a variable quantifier or an alternation.
   */
  backtrackingBits: number;
  /** Whether an attempt can read to the end of the text, which makes a search quadratic. */
  hasUnboundedQuantifier: boolean;
  /** A pattern without unbounded parts that matches wherever a match of the whole can start. */
  prefixSource: string;
}

type Container = AST.Pattern | AST.Group | AST.CapturingGroup | AST.LookaroundAssertion;

const parser = new RegExpParser();

function containsQuantifier(
  element: AST.Element | AST.Pattern,
  predicate: (quantifier: AST.Quantifier) => boolean
): boolean {
  if (element.type === "Quantifier") {
    return predicate(element) || containsQuantifier(element.element, predicate);
  }
  return (
    "alternatives" in element &&
    element.alternatives.some(({ elements }) =>
      elements.some(child => containsQuantifier(child, predicate))
    )
  );
}

/** The element that must match after `element`, or null at the end of the pattern. */
function findSuccessor(element: AST.Element): AST.Node | null {
  const { parent } = element;
  if (parent.type !== "Alternative") return parent;
  const sibling = parent.elements[parent.elements.indexOf(element) + 1];
  if (sibling) return sibling;
  const container = parent.parent;
  if (container.type === "Pattern") return null;
  return container.type === "Assertion" ? container : findSuccessor(container);
}

/** Whether only one repetition count can lead to a match, as in `[^)]*\)` or a final `\s*`. */
function isDeterministic(quantifier: AST.Quantifier, flags: string): boolean {
  const successor = findSuccessor(quantifier);
  if (successor === null) return true;
  const { element } = quantifier;
  const excludesCharacter = (character: string): boolean =>
    element.type.startsWith("Character") && !new RegExp(element.raw, flags).test(character);
  if (successor.type === "Assertion" && successor.kind === "end") {
    return !flags.includes("m") || excludesCharacter("\n");
  }
  return successor.type === "Character" && excludesCharacter(String.fromCodePoint(successor.value));
}

function measureQuantifier(quantifier: AST.Quantifier, flags: string): number {
  const { element, min, max } = quantifier;
  const innerBits = measureElement(element, flags);
  const hasChoice = innerBits > 0 || containsQuantifier(element, inner => inner.min !== inner.max);
  if (max > 1 && hasChoice) return Infinity;
  if (isDeterministic(quantifier, flags)) return innerBits;
  return innerBits + Math.min(Math.log2(max - min + 1), UNBOUNDED_QUANTIFIER_BITS);
}

function measureContainer({ alternatives }: Container, flags: string): number {
  const pathCount = alternatives.reduce((total, { elements }) => {
    const bits = elements.reduce((sum, element) => sum + measureElement(element, flags), 0);
    return total + 2 ** bits;
  }, 0);
  return Math.log2(pathCount);
}

function measureElement(element: AST.Element, flags: string): number {
  if (element.type === "Quantifier") return measureQuantifier(element, flags);
  return "alternatives" in element ? measureContainer(element, flags) : 0;
}

function isUnbounded({ max }: AST.Quantifier): boolean {
  return max === Infinity;
}

function getBoundedPrefix({ elements }: AST.Alternative, flags: string): string {
  let prefix = "";
  let bits = 0;
  for (const element of elements) {
    bits += measureElement(element, flags);
    if (bits >= UNBOUNDED_QUANTIFIER_BITS || containsQuantifier(element, isUnbounded)) break;
    prefix += element.raw;
  }
  return prefix;
}

/** Estimates the worst case of `regex` on a backtracking engine from its syntax tree. */
export function analyzePattern(regex: RegExp): PatternAnalysis {
  const tree = parser.parsePattern(regex.source, 0, regex.source.length, {
    unicode: regex.unicode
  });
  return {
    backtrackingBits: measureContainer(tree, regex.flags),
    hasUnboundedQuantifier: containsQuantifier(tree, isUnbounded),
    prefixSource: tree.alternatives.map(branch => getBoundedPrefix(branch, regex.flags)).join("|")
  };
}
