import type { MarkedToken, Token } from "marked";

export interface Span {
  text: string;
  isItalic?: boolean;
  isBold?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  isDialogue?: boolean;
  /** An http(s) URL. */
  href?: string;
}

export interface ImageReference {
  /** An http(s) URL. */
  url: string;
  description: string;
}

type SpanStyle = Omit<Span, "text">;

const WEB_URL_PATTERN = /^https?:\/\/[^\s/]/i;
const EMPHASIS_TAG_PATTERN = /^<(\/?)([ibs])>$/;
const TAG_STYLES = { i: "isItalic", b: "isBold", s: "isStruck" } as const;
const TOKEN_STYLES = { em: "isItalic", strong: "isBold", del: "isStruck" } as const;
/** CommonMark leaves these asterisks when punctuation meets a letter, as in most CJK actions. */
const UNPARSED_ACTION_PATTERN = /\*([^*\s][^*\n]*)\*/;

const CLOSING_QUOTES = new Map([
  ['"', '"”'],
  ["＂", "＂"],
  ["“", '”"'],
  ["„", "“”"],
  ["«", "»"],
  ["「", "」"],
  ["『", "』"]
]);
const QUOTE_PATTERN = /["＂“”„«»「」『』]/g;

/** Flattens nested inline tokens. Images are returned separately, because they are not text. */
export function flattenTokens(tokens: Token[]): { spans: Span[]; images: ImageReference[] } {
  const spans: Span[] = [];
  const images: ImageReference[] = [];
  const tagStyle: SpanStyle = {};

  function visitToken(token: MarkedToken, style: SpanStyle): void {
    const addSpan = (text: string, ownStyle?: SpanStyle): void => {
      if (text !== "") spans.push({ text, ...tagStyle, ...style, ...ownStyle });
    };
    const visitChildren = (children: Token[], ownStyle: SpanStyle): void =>
      children.forEach(child => visitToken(child as MarkedToken, { ...style, ...ownStyle }));

    switch (token.type) {
      case "em":
      case "strong":
      case "del":
        return visitChildren(token.tokens, { [TOKEN_STYLES[token.type]]: true });
      case "link":
        return visitChildren(
          token.tokens,
          WEB_URL_PATTERN.test(token.href) ? { href: token.href } : {}
        );
      case "image":
        if (!WEB_URL_PATTERN.test(token.href)) return addSpan(token.text);
        return void images.push({ url: token.href, description: token.text });
      case "html": {
        const [, slash, name] = EMPHASIS_TAG_PATTERN.exec(token.raw) ?? [];
        if (!name) return addSpan(token.raw);
        tagStyle[TAG_STYLES[name as keyof typeof TAG_STYLES]] = slash === "";
        return;
      }
      case "codespan":
        return addSpan(token.text, { isCode: true });
      case "escape":
        return addSpan(token.text);
      case "br":
        return addSpan("\n");
      default:
        token.raw
          .split(UNPARSED_ACTION_PATTERN)
          .forEach((text, index) => addSpan(text, index % 2 === 1 ? { isItalic: true } : {}));
    }
  }

  tokens.forEach(token => visitToken(token as MarkedToken, {}));
  return { spans, images };
}

/** Splits `spans` at quotation marks. An unclosed quotation lasts to the end of the spans. */
export function markDialogue(spans: Span[]): Span[] {
  let closingQuotes: string | undefined;
  return spans.flatMap(span => {
    if (span.isCode) return span;
    const parts: Span[] = [];
    let start = 0;
    const endPart = (end: number): void => {
      const text = span.text.slice(start, end);
      if (text !== "") parts.push({ ...span, text, isDialogue: closingQuotes !== undefined });
      start = end;
    };
    for (const { 0: quote, index } of span.text.matchAll(QUOTE_PATTERN)) {
      const isInchMark = quote === '"' && /\d/.test(span.text[index - 1] ?? "");
      if (closingQuotes?.includes(quote)) {
        endPart(index + 1);
        closingQuotes = undefined;
      } else if (!closingQuotes && CLOSING_QUOTES.has(quote) && !isInchMark) {
        endPart(index);
        closingQuotes = CLOSING_QUOTES.get(quote);
      }
    }
    endPart(span.text.length);
    return parts;
  });
}
