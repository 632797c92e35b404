import type { RegexScript } from "@inkfern/formats";
import { expandMacros, type MacroContext } from "../macros";
import { escapeRegExp } from "../text";
import { compileScriptPattern } from "./compilePattern";
import type { PatternMatch } from "./engines";
import type { PatternOwner } from "./suspensionStore";

/** A script that would add more characters than this to a text has no effect on it. */
const MAX_ADDED_LENGTH = 200_000;
const REFERENCE_PATTERN = /\{\{match\}\}|\$(\d+)|\$<([^<>]+)>/gi;

export type ScriptRule = Pick<
  RegexScript,
  "name" | "findRegex" | "replaceString" | "trimStrings" | "patternMacros"
>;

export function compileScript(
  { findRegex, patternMacros }: ScriptRule,
  context: MacroContext
): ReturnType<typeof compileScriptPattern> {
  if (patternMacros === "none") return compileScriptPattern(findRegex);
  const options = patternMacros === "escaped" ? { escapeValue: escapeRegExp } : {};
  return compileScriptPattern(expandMacros(findRegex, context, options));
}

export function getScriptOwner(script: Pick<ScriptRule, "name" | "findRegex">): PatternOwner {
  return { type: "script", name: script.name, source: script.findRegex };
}

function getReferencedText(match: PatternMatch, groupNumber?: string, groupName?: string): string {
  const value =
    groupName === undefined ? match.groups[Number(groupNumber ?? 0)] : match.namedGroups[groupName];
  return typeof value === "string" ? value : "";
}

export function replaceMatches(
  text: string,
  matches: PatternMatch[],
  script: ScriptRule,
  context: MacroContext
): string {
  if (matches.length === 0) return text;
  const trimStrings = script.trimStrings.map(trimString => expandMacros(trimString, context));
  let output = "";
  let position = 0;
  for (const match of matches) {
    let remainingLength = match.end + MAX_ADDED_LENGTH - output.length;
    const replacement = script.replaceString.replace(
      REFERENCE_PATTERN,
      (_reference, groupNumber?: string, groupName?: string) => {
        if (remainingLength < 0) return "";
        const value = trimStrings.reduce(
          (trimmed, trimString) => trimmed.replaceAll(trimString, ""),
          getReferencedText(match, groupNumber, groupName)
        );
        remainingLength -= value.length;
        return value;
      }
    );
    output += text.slice(position, match.start) + expandMacros(replacement, context);
    position = match.end;
    if (remainingLength < 0 || output.length - position > MAX_ADDED_LENGTH) return text;
  }
  return output + text.slice(position);
}
