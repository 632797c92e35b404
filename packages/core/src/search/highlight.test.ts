import { createSnippet, splitByMatches } from "./highlight";

const getMatches = (text, query) =>
  splitByMatches(text, query).flatMap(span => (span.isMatch ? span.text : []));

test("marks every word of the query in its original case", () => {
  expect(getMatches("The Brass key, the KEY", "key brass")).toEqual(["Brass", "key", "KEY"]);
});

test("treats pattern characters as text", () => {
  expect(getMatches("a (b) [c] a.*", "(b) .* [ \\")).toEqual(["(b)", "[", ".*"]);
});

test("an empty query marks nothing", () => {
  expect(splitByMatches("Hello", " ")).toEqual([{ text: "Hello", isMatch: false }]);
});

test("a snippet starts at a word shortly before a late match", () => {
  const text = `${"The tide turns. ".repeat(50)}Bring the brass key.`;
  expect(createSnippet(text, "BRASS")).toBe("…tide turns. Bring the brass key.");
});

test("a snippet does not split a surrogate pair", () => {
  expect(createSnippet(`${"𠮷".repeat(40)}の灯台`, "灯台")).toBe(`…${"𠮷".repeat(23)}の灯台`);
});

test("a text without a match keeps its start", () => {
  expect(createSnippet("The tide turns at midnight, and not before.", "key")).toMatch(/^The tide/);
});
