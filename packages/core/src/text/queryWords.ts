export function splitQueryWords(query: string): string[] {
  return query.toLowerCase().match(/\S+/g) ?? [];
}

/** Returns a test for whether a text contains every one of the lowercase `words`, ignoring case. */
export function createWordMatcher(words: readonly string[]): (text: string) => boolean {
  // Lowercasing the text is the main cost of a search, and scripts without case do not need it.
  const hasCase = words.some(word => word !== word.toUpperCase());
  return text => {
    const searchedText = hasCase ? text.toLowerCase() : text;
    return words.every(word => searchedText.includes(word));
  };
}
