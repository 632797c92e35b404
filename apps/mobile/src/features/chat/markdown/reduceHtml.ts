import { Parser } from "htmlparser2";

const CODE_PATTERN = /```[^]*?(?:```|$)|`[^`\n]+`/g;
/** The parser's cost is quadratic in the number of open tags. */
const MAX_TAG_COUNT = 4000;

const DROPPED_TAGS = new Set(["script", "style", "head", "template", "svg", "iframe", "noscript"]);
const BLOCK_TAG_PATTERN = /^(?:p|div|h\d|ul|ol|table|details|section|blockquote|center|pre|hr)$/;
const LINE_TAG_PATTERN = /^(?:br|li|tr|summary)$/;
const CELL_TAG_PATTERN = /^t[dh]$/;
const INLINE_TAG_PATTERN = /^(?:span|font|a|u|small|input|meta|link|source|html|body)$/;
const EMPHASIS_TAGS = new Map([
  ["i", "i"],
  ["em", "i"],
  ["b", "b"],
  ["strong", "b"],
  ["s", "s"],
  ["del", "s"]
]);

/** What replaces an opening or closing tag; undefined for a name that HTML does not define. */
function getTagReplacement(name: string, isClosing: boolean): string | undefined {
  const emphasis = EMPHASIS_TAGS.get(name);
  if (emphasis) return isClosing ? `</${emphasis}>` : `<${emphasis}>`;
  if (BLOCK_TAG_PATTERN.test(name)) return "\n\n";
  if (LINE_TAG_PATTERN.test(name)) return isClosing ? "" : "\n";
  if (CELL_TAG_PATTERN.test(name)) return isClosing ? " " : "";
  return INLINE_TAG_PATTERN.test(name) ? "" : undefined;
}

function escapeCode(code: string): string {
  return code.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/**
 * Reduces HTML to Markdown whose only tags are `<i>`, `<b>` and `<s>`. Text that only resembles a
 * tag, such as `<sighs>`, is kept. While `isStreaming`, an unfinished tag at the end is left out.
 */
export function reduceHtml(text: string, isStreaming: boolean): string {
  if (!/[<&]/.test(text) || text.split("<").length > MAX_TAG_COUNT) return text;
  const html = text.replace(CODE_PATTERN, escapeCode);
  const closedNames = new Set(
    Array.from(html.matchAll(/<\/([\w:-]+)/g), ([, name = ""]) => name.toLowerCase())
  );
  let output = "";
  let droppedDepth = 0;
  let consumedLength = 0;
  const consumeToken = (replacement: string): void => {
    if (droppedDepth === 0) output += replacement;
    consumedLength = parser.endIndex + 1;
  };
  const parser: Parser = new Parser({
    onopentag(name, { src = "" }) {
      if (DROPPED_TAGS.has(name)) droppedDepth += 1;
      if (name === "img") return consumeToken(`![](<${src.replace(/[<>\s]/g, "")}>)`);
      const source = closedNames.has(name)
        ? ""
        : html.slice(parser.startIndex, parser.endIndex + 1);
      consumeToken(getTagReplacement(name, false) ?? source);
    },
    onclosetag(name, isImplied) {
      if (!isImplied) consumeToken(getTagReplacement(name, true) ?? "");
      if (DROPPED_TAGS.has(name)) droppedDepth -= 1;
    },
    ontext: consumeToken,
    oncomment: () => consumeToken(""),
    onprocessinginstruction: () => consumeToken("")
  });
  parser.end(html);
  return isStreaming ? output.replace(/<\/?$/, "") : output + html.slice(consumedLength);
}
