import type { FinishReason, ReplyOptions } from "./completionClient";
import { CompletionError, type CompletionErrorCode } from "./completionError";

const OPENING_TAG = "<think>";
const CLOSING_TAG = "</think>";

const EMPTY_REPLY_CODES: Record<FinishReason, CompletionErrorCode> = {
  complete: "empty_reply",
  truncated: "output_limit_reached",
  filtered: "filtered"
};

/** Splits a model's content into text and the reasoning in `<think>` blocks, as it arrives. */
export class ReplyWriter {
  hasText = false;
  private isInThinkBlock = false;
  private hasThinkBlock = false;
  /** The end of the content so far, if the next delta could complete it to a tag. */
  private partialTag = "";
  private leadingWhitespace = "";

  constructor(private readonly options: Pick<ReplyOptions, "onText" | "onReasoning">) {}

  writeContent(delta: string): void {
    let content = this.partialTag + delta;
    for (;;) {
      const tag = this.isInThinkBlock ? CLOSING_TAG : OPENING_TAG;
      const tagIndex = content.indexOf(tag);
      if (tagIndex === -1) {
        const suffix = content.slice(Math.max(0, content.lastIndexOf("<")));
        this.partialTag = tag.startsWith(suffix) ? suffix : "";
        this.writeSegment(content.slice(0, content.length - this.partialTag.length));
        return;
      }
      this.writeSegment(content.slice(0, tagIndex));
      content = content.slice(tagIndex + tag.length);
      this.isInThinkBlock = !this.isInThinkBlock;
      this.hasThinkBlock = true;
    }
  }

  writeReasoning(delta: string): void {
    if (delta !== "") this.options.onReasoning?.(delta);
  }

  /** Throws `CompletionError` when the reply has no text. */
  finish(finishReason: FinishReason): FinishReason {
    this.writeSegment(this.partialTag);
    if (!this.hasText) throw new CompletionError(EMPTY_REPLY_CODES[finishReason]);
    return finishReason;
  }

  private writeSegment(segment: string): void {
    if (segment === "") return;
    if (this.isInThinkBlock) {
      this.writeReasoning(segment);
    } else if (this.hasText) {
      this.options.onText(segment);
    } else if (segment.trim() === "") {
      this.leadingWhitespace += segment;
    } else {
      this.hasText = true;
      // Leading whitespace joins a continued reply to its start, unless it only follows a block.
      this.options.onText(
        this.hasThinkBlock ? segment.trimStart() : this.leadingWhitespace + segment
      );
    }
  }
}
