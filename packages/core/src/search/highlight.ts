import { truncateText } from "@inkfern/formats";
import { escapeRegExp, splitQueryWords } from "../text";

/** In code points. Short enough that the match shows within two lines of full-width text. */
const LEADING_LENGTH = 24;
const SNIPPET_LENGTH = 240;

interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the words of `query`, ignoring case. */
export function splitByMatches(text: string, query: string): TextSpan[] {
  const alternatives = splitQueryWords(query)
    .sort((a, b) => b.length - a.length)
    .map(escapeRegExp);
  const parts =
    alternatives.length > 0 ? text.split(new RegExp(`(${alternatives.join("|")})`, "i")) : [text];
  return parts
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }))
    .filter(span => span.text !== "");
}

/** The part of `text` that starts shortly before the first word of `query` in it. */
export function createSnippet(text: string, query: string): string {
  const [first, second] = splitByMatches(text, query);
  const precedingText = first && !first.isMatch && second ? first.text : "";
  const leadingText = [...precedingText].slice(-LEADING_LENGTH).join("");
  const followingText = truncateText(text.slice(precedingText.length), SNIPPET_LENGTH);
  if (leadingText === precedingText) return leadingText + followingText;
  return `…${leadingText.replace(/^\S*\s+/, "")}${followingText}`;
}
