import type { RegexScript } from "../entities";

const LITERAL_PATTERN = /^\/(.+)\/([a-z]*)/i;

/**
 * Splits `/pattern/flags` as SillyTavern does. Only the first line is read, and a text that is not
 * a literal with valid flags is itself the pattern. Returns null when there is no pattern.
 */
export function parseFindRegex(findRegex: string): { source: string; flags: string } | null {
  const firstLine = /.+/.exec(findRegex)?.[0];
  if (firstLine === undefined) return null;
  const [, source, flags = ""] = LITERAL_PATTERN.exec(firstLine) ?? [];
  if (source === undefined) return { source: firstLine, flags: "" };
  const hasValidFlags = /^[gimsu]*$/.test(flags) && new Set(flags).size === flags.length;
  return hasValidFlags ? { source, flags } : { source: findRegex, flags: "" };
}

/** A pattern with macros is compiled only after their expansion, so it counts as valid here. */
export function isValidFindRegex({
  findRegex,
  patternMacros
}: Pick<RegexScript, "findRegex" | "patternMacros">): boolean {
  if (patternMacros !== "none" && findRegex.includes("{{")) return true;
  const literal = parseFindRegex(findRegex);
  if (!literal) return false;
  try {
    new RegExp(literal.source, literal.flags);
    return true;
  } catch {
    return false;
  }
}
