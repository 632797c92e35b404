import { parseBlocks, toPlainText } from "./parseBlocks";
import { splitSegments } from "./splitSegments";

const parseText = (text: string, isStreaming = false) =>
  splitSegments(text, isStreaming).flatMap(parseBlocks);
const listSpans = (text: string, isStreaming = false) =>
  parseText(text, isStreaming).flatMap(block => block.spans ?? []);
const findTexts = (text: string, property: string, isStreaming = false) =>
  listSpans(text, isStreaming)
    .filter(span => span[property])
    .map(span => span.text);
const getVisibleText = (text: string, isStreaming = false) =>
  listSpans(text, isStreaming)
    .map(span => span.text)
    .join("");

test.each(['"Hello"', "“Hello”", "„Hallo“", "«Salut»", "「你好」", "『こんにちは』"])(
  "marks %s as dialogue",
  dialogue => expect(findTexts(`She says ${dialogue} twice`, "isDialogue")).toEqual([dialogue])
);

test("does not open dialogue at an inch mark", () => {
  expect(findTexts('A 6" blade', "isDialogue")).toEqual([]);
});

test("keeps dialogue open across emphasis", () => {
  expect(findTexts('"I *never* lie" she says', "isDialogue").join("")).toBe('"I never lie"');
});

test.each([
  ["*She waves.* Hi", "She waves."],
  ["*She waves.\n\nHi", "She waves."],
  ["*她笑了。*你好", "她笑了。"],
  ["<em>She waves.</em> Hi", "She waves."]
])("renders the action of %s in italics", (text, action) => {
  expect(findTexts(text, "isItalic")).toEqual([action]);
});

test("shows no marker or tag at any prefix of a streaming reply", () => {
  const reply =
    '*She waves.* "Come **in**," <span class="a">she says</span>.\n\n***Thunder*** *rolls*';
  for (let length = 1; length <= reply.length; length++) {
    expect(getVisibleText(reply.slice(0, length), true)).not.toMatch(/[*<>]/);
  }
});

test("drops scripts and styles and keeps the text of other elements", () => {
  const html = "<style>p{color:red}</style><div>HP &amp; MP<script>alert(`x`)</script></div>";
  expect(getVisibleText(html)).toBe("HP & MP");
});

test.each(["<sighs> fine", "I <3 you", "if x<y then", "[Mira]: hello", "Hi~ there~", "5 * 3"])(
  "keeps %s as text",
  text => expect(getVisibleText(text)).toBe(text)
);

test("keeps HTML inside code", () => {
  expect(parseText("```\n<div>\n\n</div>\n```")).toEqual([
    { type: "code", text: "<div>\n\n</div>" }
  ]);
});

test("accepts only http(s) links and images", () => {
  const text = '[a](javascript:alert(1)) [b](https://example.com) <img src="file:///a.png">';
  expect(findTexts(text, "href")).toEqual(["b"]);
  expect(parseText(text).map(block => block.type)).toEqual(["text"]);
  expect(parseText('<img src="https://example.com/a.png">')).toEqual([
    { type: "image", image: { url: "https://example.com/a.png", description: "" } }
  ]);
});

test.each([">", "*a ", "[", "<b>", "- ", "a\n\n"])("keeps 100,000 repetitions of %j", unit => {
  const blocks = parseText(`${unit.repeat(100_000)}end`);
  expect(blocks.length).toBeLessThanOrEqual(301);
  expect(blocks.at(-1).spans.at(-1).text.endsWith("end")).toBe(true);
});

test("toPlainText returns one line from a cut-off excerpt", () => {
  expect(toPlainText('# Dawn\n\n"Hi," *she says, reach')).toBe('Dawn "Hi," she says, reach');
});
