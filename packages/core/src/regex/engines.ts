import { RE2JS } from "re2js";

export interface PatternMatch {
  start: number;
  end: number;
  /** Index 0 is the whole match. An unmatched group is undefined. */
  groups: (string | undefined)[];
  namedGroups: Record<string, string | null | undefined>;
}

/** Returns the first match, or all matches with the `g` flag. */
export type Engine = (text: string) => PatternMatch[];

export function createBuiltInEngine(regex: RegExp): Engine {
  return text => {
    regex.lastIndex = 0;
    const firstMatch = regex.exec(text);
    if (!firstMatch) return [];
    regex.lastIndex = firstMatch.index;
    const matches = regex.global ? [...text.matchAll(regex)] : [firstMatch];
    return matches.map(match => ({
      start: match.index,
      end: match.index + match[0].length,
      groups: match,
      namedGroups: match.groups ?? {}
    }));
  };
}

/** Returns null when `regex` has syntax that re2js lacks, such as lookahead or a backreference. */
export function createLinearEngine(regex: RegExp): Engine | null {
  let program: RE2JS;
  try {
    program = RE2JS.compile(RE2JS.translateRegExp(regex), RE2JS.LOOKBEHINDS);
  } catch {
    return null;
  }
  return text => {
    const matcher = program.matcher(text);
    const matches: PatternMatch[] = [];
    while (regex.sticky ? matcher.lookingAt() : matcher.find()) {
      matches.push({
        start: matcher.start(),
        end: matcher.end(),
        groups: Array.from(
          { length: matcher.groupCount() + 1 },
          (_, index) => matcher.group(index) ?? undefined
        ),
        namedGroups: matcher.getNamedGroups()
      });
      if (!regex.global) break;
    }
    return matches;
  };
}
