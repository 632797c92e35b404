import type { RegexScript } from "../entities";

const DELIMITED_PATTERN = /^\/(.+)\/([gimsu]{0,5})$/;

/** A pattern with macros is compiled only after their expansion, so it counts as valid here. */
export function isValidFindRegex({
  findRegex,
  patternMacros
}: Pick<RegexScript, "findRegex" | "patternMacros">): boolean {
  if (patternMacros !== "none" && findRegex.includes("{{")) return true;
  const [firstLine = ""] = findRegex.split("\n", 1);
  const [, pattern = firstLine, flags = ""] = DELIMITED_PATTERN.exec(firstLine) ?? [];
  try {
    new RegExp(pattern, [...new Set(flags)].join(""));
    return true;
  } catch {
    return false;
  }
}
