/** Splits example messages at their `<START>` markers, which are never sent. */
export function splitExampleBlocks(text: string): string[] {
  return text
    .replaceAll("\r", "")
    .split(/<START>/i)
    .map(block => block.trim())
    .filter(block => block !== "");
}
