import { NgramFilter } from "./ngramFilter";

const WORD_PATTERN = /\w+/g;
const WORD_CHARACTER_PATTERN = /\w/;
const SEGMENT_PREFIX = "\x01";
const SEGMENT_SEPARATOR = "\n";

export const NOT_FOUND = -1;

/** Segments in one string, as regex keys expect them, with the offset at which each one ends. */
class JoinedText {
  readonly text: string;
  private readonly endOffsets: number[];
  private ngramFilter: NgramFilter | undefined;

  constructor(segments: readonly string[]) {
    this.text = segments.map(segment => SEGMENT_PREFIX + segment).join(SEGMENT_SEPARATOR);
    let offset = -SEGMENT_SEPARATOR.length;
    this.endOffsets = segments.map(
      ({ length }) => (offset += SEGMENT_SEPARATOR.length + SEGMENT_PREFIX.length + length)
    );
  }

  getSegmentIndex(offset: number): number {
    return this.endOffsets.findIndex(endOffset => offset <= endOffset);
  }

  getPrefix(segmentCount: number): string {
    return this.text.slice(0, this.endOffsets[segmentCount - 1]);
  }

  /** A word boundary is any character outside `[A-Za-z0-9_]`, so CJK text needs no spaces. */
  findSegment(needle: string, isWholeWord: boolean): number {
    const { text } = this;
    this.ngramFilter ??= new NgramFilter(text);
    if (!this.ngramFilter.mayContain(needle)) return NOT_FOUND;
    for (let start = text.indexOf(needle); start >= 0; start = text.indexOf(needle, start + 1)) {
      const adjacentText = text.charAt(start - 1) + text.charAt(start + needle.length);
      if (!isWholeWord || !WORD_CHARACTER_PATTERN.test(adjacentText)) {
        return this.getSegmentIndex(start);
      }
    }
    return NOT_FOUND;
  }
}

/** A key that is matched as text. */
export interface PlainKey {
  text: string;
  lowerCaseText: string;
  /** Whether `text` consists of `[A-Za-z0-9_]` only. */
  isSingleWord: boolean;
  hasWhitespace: boolean;
}

/** Texts that keys are matched against. Each index is built on first use. */
export class ScanText {
  private readonly original: JoinedText;
  private readonly lowerCase: JoinedText;
  private readonly lowerCaseSegments: string[];
  private readonly searchResults = new Map<string, number>();
  private wordIndex: Map<string, number> | undefined;

  constructor(segments: readonly string[]) {
    this.lowerCaseSegments = segments.map(segment => segment.toLowerCase());
    this.original = new JoinedText(segments);
    this.lowerCase = new JoinedText(this.lowerCaseSegments);
  }

  /** The index of the first segment that contains `key`, or `NOT_FOUND`. */
  findPlainKey(key: PlainKey, caseSensitive: boolean, matchWholeWords: boolean): number {
    if (matchWholeWords && key.isSingleWord && !caseSensitive) {
      return this.getWordIndex().get(key.lowerCaseText) ?? NOT_FOUND;
    }
    const isWholeWord = matchWholeWords && !key.hasWhitespace;
    return this.memoizeSearch(`${caseSensitive}:${isWholeWord}:${key.text}`, () =>
      caseSensitive
        ? this.original.findSegment(key.text, isWholeWord)
        : this.lowerCase.findSegment(key.lowerCaseText, isWholeWord)
    );
  }

  /** Runs `findOffset` on the first `segmentCount` segments. `source` identifies the pattern. */
  findPattern(
    source: string,
    segmentCount: number,
    findOffset: (text: string) => number | undefined
  ): number {
    return this.memoizeSearch(`${segmentCount}:${source}`, () => {
      const offset = findOffset(this.original.getPrefix(segmentCount));
      return offset === undefined ? NOT_FOUND : this.original.getSegmentIndex(offset);
    });
  }

  private memoizeSearch(cacheKey: string, search: () => number): number {
    const segmentIndex = this.searchResults.get(cacheKey) ?? search();
    this.searchResults.set(cacheKey, segmentIndex);
    return segmentIndex;
  }

  private getWordIndex(): Map<string, number> {
    if (this.wordIndex) return this.wordIndex;
    const wordIndex = new Map<string, number>();
    this.lowerCaseSegments.forEach((segment, segmentIndex) => {
      for (const word of segment.match(WORD_PATTERN) ?? []) {
        if (!wordIndex.has(word)) wordIndex.set(word, segmentIndex);
      }
    });
    this.wordIndex = wordIndex;
    return wordIndex;
  }
}
