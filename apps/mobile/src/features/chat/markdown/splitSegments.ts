import { reduceHtml } from "./reduceHtml";

/** Text beyond these limits is shown without formatting. */
const MAX_HTML_LENGTH = 200_000;
const MAX_FORMATTED_LENGTH = 30_000;
const MAX_SEGMENT_COUNT = 300;

const FENCE_PATTERN = /^\s*```[^`]*$/;
const MARKER_PATTERN = /\*{1,3}/g;

/** Markdown between blank lines. Each is parsed alone, so a growing reply re-parses only its last. */
export interface Segment {
  source: string;
  isPlain: boolean;
}

/** Closes the asterisk runs that are still open, so that an unfinished action is already italic. */
function closeEmphasis(source: string, isStreaming: boolean): string {
  const text = isStreaming ? source.replace(/(^|\s)\*{1,3}$/, "$1").trimEnd() : source.trimEnd();
  if (text.includes("`")) return text;
  let openCount = 0;
  for (const { 0: marker, index } of text.matchAll(MARKER_PATTERN)) {
    const previous = text[index - 1] ?? " ";
    const next = text[index + marker.length] ?? " ";
    if (openCount > 0 && /\S/.test(previous)) openCount = Math.max(0, openCount - marker.length);
    else if (/\S/.test(next) && !/[\w\\]/.test(previous)) openCount += marker.length;
  }
  return text + "*".repeat(Math.min(openCount, 3));
}

export function splitSegments(text: string, isStreaming = false): Segment[] {
  const markdown =
    reduceHtml(text.slice(0, MAX_HTML_LENGTH), isStreaming) + text.slice(MAX_HTML_LENGTH);
  const sources: string[] = [];
  let start = 0;
  let offset = 0;
  let isInFence = false;
  for (const line of markdown.slice(0, MAX_FORMATTED_LENGTH).split("\n")) {
    if (FENCE_PATTERN.test(line)) isInFence = !isInFence;
    offset += line.length + 1;
    if (isInFence || line.trim() !== "") continue;
    const source = markdown.slice(start, offset).trim();
    if (source !== "") sources.push(source);
    start = offset;
    if (sources.length === MAX_SEGMENT_COUNT) break;
  }

  const remainder = markdown.slice(start).trim();
  const segments = sources.map(source => ({
    source: closeEmphasis(source, false),
    isPlain: false
  }));
  if (remainder === "") return segments;
  const isPlain = markdown.length > MAX_FORMATTED_LENGTH || sources.length === MAX_SEGMENT_COUNT;
  const source = isPlain ? remainder : closeEmphasis(remainder, isStreaming);
  return [...segments, { source, isPlain }];
}
