/** `{{trim}}` stays in the output until every other macro is expanded. */
export const TRIM_MARKER = "{{trim}}";

const LEADING_NEWLINES_PATTERN = /^[\r\n]+/;
// The lookbehind allows one attempt per run of newlines, which keeps the search linear.
const TRAILING_NEWLINES_PATTERN = /(?<![\r\n])[\r\n]+$/;

/** Removes each marker together with the newlines next to it. */
export function applyTrimMarkers(text: string): string {
  return text
    .split(TRIM_MARKER)
    .map((piece, index, pieces) => {
      const trimmed = index > 0 ? piece.replace(LEADING_NEWLINES_PATTERN, "") : piece;
      return index < pieces.length - 1 ? trimmed.replace(TRAILING_NEWLINES_PATTERN, "") : trimmed;
    })
    .join("");
}

/** Trims `text` and removes the indentation of its first non-blank line from every line. */
export function dedentText(text: string): string {
  const leadingWhitespace = text.slice(0, text.length - text.trimStart().length);
  const indentation = leadingWhitespace.slice(leadingWhitespace.lastIndexOf("\n") + 1);
  return text.trim().replaceAll(`\n${indentation}`, "\n");
}
