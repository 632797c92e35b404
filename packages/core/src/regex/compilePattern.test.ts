import { compileKeyPattern, compileScriptPattern } from "./compilePattern";
import { createBuiltInEngine, createLinearEngine } from "./engines";

function findTexts(findRegex, text) {
  return compileScriptPattern(findRegex)
    .pattern.findMatches(text)
    .map(({ groups }) => groups[0]);
}

test.each([
  ["/<think>[\\s\\S]*?<\\/think>/gs", "bounded"],
  ["/\\b(\\w+) \\1\\b/gi", "bounded"],
  ["/(a+)+$/", "bounded"],
  ["/<a>.*?(?=<b>)/s", "unbounded"],
  ["/(a+)+(?=b)/", "unsafe"],
  ["/(a|a)*\\1b/", "unsafe"],
  ["/.*.*.*(?=x)/", "unsafe"],
  ["/.*$.*$.*$(?=x)/ms", "unsafe"],
  [`/${"a?".repeat(31)}${"a".repeat(31)}(?=b)/`, "unsafe"]
])("classifies %s as %s", (findRegex, expected) => {
  expect(compileScriptPattern(findRegex).pattern.risk).toBe(expected);
});

test.each([
  ["exponential", "/^(\\w+\\s?)+:/gm", `${"word ".repeat(40)}!`],
  ["polynomial", "/.*a.*a.*a.*a.*b/", "a".repeat(3000)],
  ["exponential after a prefix", "/<(a+)+>/", `<${"a".repeat(60)}`],
  ["quadratic after a prefix", "/ab.*c/", "ab".repeat(250_000)],
  ["quadratic", "/\\s*[bc]/", " ".repeat(500_000)]
])("completes a search that is %s with backtracking", (_name, findRegex, text) => {
  expect(findTexts(findRegex, text)).toEqual([]);
});

test.each([
  ["/a/b/g", "a/b a/b", ["a/b", "a/b"]],
  ["/a/gg", "a /a/gg", ["/a/gg"]],
  ["/a/y", "a /a/y", ["/a/y"]],
  ["/a/g\nignored", "aa", ["a", "a"]],
  ["a/b", "a a/b", ["a/b"]]
])("parses the script pattern %j", (findRegex, text, expected) => {
  expect(findTexts(findRegex, text)).toEqual(expected);
});

test("reads a lore key with an unescaped inner slash as plain text", () => {
  expect(compileKeyPattern("/a/b/")).toBeNull();
  expect(compileKeyPattern("/a\\/b/")).not.toBeNull();
});

test.each([/(?<word>\w+)(!)?/g, /x*/g, /(?<=🗝 )(a|b)+/iu, /^b.*$/gm, /b+/y])(
  "both engines give the same matches for %s",
  regex => {
    const describeMatches = engine =>
      engine("🗝 Ab!\nba x").map(({ start, end, groups, namedGroups }) => {
        return [start, end, [...groups], namedGroups.word];
      });
    // Without the u flag, only the built-in engine matches between two surrogates.
    const expected = describeMatches(createBuiltInEngine(regex)).filter(([start]) => start !== 1);
    expect(describeMatches(createLinearEngine(regex))).toEqual(expected);
  }
);
