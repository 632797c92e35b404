import { Marked, type MarkedToken, type Token } from "marked";
import { flattenTokens, markDialogue, type ImageReference, type Span } from "./spans";
import { splitSegments, type Segment } from "./splitSegments";

/** The lexer is quadratic in markers and recursive in nesting; past a limit, text stays plain. */
const MAX_MARKER_COUNT = 300;
const MAX_SEGMENT_LENGTH = 12_000;
const MARKER_PATTERN = /[*_[<>`~"]|^\s*[-+]|\d[.)] /m;
const DEEP_NESTING_PATTERN = /(?:(?:>|[-+*] |\d[.)] ) {0,3}){12}/;

export type Block =
  | { type: "text"; spans: Span[]; isHeading?: boolean }
  | { type: "image"; image: ImageReference }
  | { type: "code"; text: string }
  | { type: "quote"; blocks: Block[] }
  | { type: "listItem"; marker: string; blocks: Block[] }
  | { type: "rule" };

const skipSyntax = (): undefined => undefined;

// In roleplay, indentation, `[Name]: text`, a line above `---` and `~` are prose, not syntax.
const markdown = new Marked({
  breaks: true,
  tokenizer: {
    code: skipSyntax,
    def: skipSyntax,
    lheading: skipSyntax,
    html: skipSyntax,
    del: source => (source.startsWith("~~") ? false : undefined)
  }
});

function convertInlineTokens(tokens: Token[], isHeading = false): Block[] {
  const { spans, images } = flattenTokens(tokens);
  const hasText = spans.some(({ text }) => text.trim() !== "");
  return [
    ...(hasText ? [{ type: "text", spans: markDialogue(spans), isHeading } as const] : []),
    ...images.map(image => ({ type: "image", image }) as const)
  ];
}

function convertBlockTokens(tokens: Token[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case "paragraph":
      case "text":
      case "heading":
        return convertInlineTokens(token.tokens ?? [], token.type === "heading");
      case "code":
        return { type: "code", text: token.text };
      case "table":
        return { type: "code", text: token.raw.trim() };
      case "blockquote":
        return { type: "quote", blocks: convertBlockTokens(token.tokens) };
      case "list":
        return token.items.map((item, index) => {
          const bullet = token.ordered ? `${Number(token.start) + index}.` : "•";
          const marker = item.task ? (item.checked ? "☑" : "☐") : bullet;
          return { type: "listItem", marker, blocks: convertBlockTokens(item.tokens) };
        });
      case "hr":
        return { type: "rule" };
      default:
        return [];
    }
  });
}

function isTooComplex(source: string): boolean {
  return (
    source.length > MAX_SEGMENT_LENGTH ||
    source.split(MARKER_PATTERN).length > MAX_MARKER_COUNT ||
    DEEP_NESTING_PATTERN.test(source)
  );
}

export function parseBlocks({ source, isPlain }: Segment): Block[] {
  if (isPlain || isTooComplex(source)) return [{ type: "text", spans: [{ text: source }] }];
  return convertBlockTokens(markdown.lexer(source));
}

function getBlockText(block: Block): string {
  if (block.type === "text") return block.spans.map(({ text }) => text).join("");
  if (block.type === "code") return block.text;
  return "blocks" in block ? block.blocks.map(getBlockText).join(" ") : "";
}

/** One line of text without markup. `markdownText` can be cut off at any character. */
export function toPlainText(markdownText: string): string {
  const blocks = splitSegments(markdownText, true).flatMap(parseBlocks);
  return blocks.map(getBlockText).join(" ").replace(/\s+/g, " ").trim();
}
