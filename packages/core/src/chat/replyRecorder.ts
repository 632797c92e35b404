import type { Message, Swipe } from "@inkfern/formats";
import type { Library, MessagePosition } from "../storage";
import type { GenerationPlan } from "./prepareGeneration";

/** CJK text has no spaces between words, and closing punctuation follows its word directly. */
const NO_SPACE_AFTER_PATTERN = /[\s\u2e80-\u9fff\uff00-\uffef]$/;
const NO_SPACE_BEFORE_PATTERN = /^[\s.,;:!?…'’”)]/;

function getReplyLockName(messageId: string): string {
  return `reply/${messageId}`;
}

/** Whether any tab is generating this message. If not, a "streaming" status is left over. */
export function isReplyInProgress({ store }: Library, messageId: string): Promise<boolean> {
  return store.isLocked(getReplyLockName(messageId));
}

export function runWithReplyLock<T>(
  { store }: Library,
  messageId: string,
  task: () => Promise<T>
): Promise<T> {
  return store.runExclusive(getReplyLockName(messageId), task);
}

/** Accumulates a reply and stores it. Nothing is stored before the first generated text. */
export class ReplyRecorder {
  swipe: Swipe;
  hasNewText = false;
  /** Where the swipe is stored; undefined until its first write, unless it is continued. */
  private location: { position: MessagePosition; swipeIndex: number } | undefined;

  constructor(
    private readonly library: Library,
    private readonly plan: Pick<GenerationPlan, "reply" | "target">
  ) {
    const { reply, target } = plan;
    this.swipe = reply.swipes[reply.activeSwipe] ?? { text: "", reasoning: "" };
    if (target === "existingSwipe") {
      this.location = { position: reply, swipeIndex: reply.activeSwipe };
    }
  }

  addText(delta: string): void {
    const { text } = this.swipe;
    const needsSpace =
      !this.hasNewText &&
      !NO_SPACE_AFTER_PATTERN.test(text) &&
      !NO_SPACE_BEFORE_PATTERN.test(delta);
    const addition = text === "" ? delta.trimStart() : (needsSpace ? " " : "") + delta;
    this.swipe = { ...this.swipe, text: text + addition };
    this.hasNewText = true;
  }

  addReasoning(delta: string): void {
    this.swipe = { ...this.swipe, reasoning: this.swipe.reasoning + delta };
  }

  /** Calls must not overlap. A message or chat that was deleted meanwhile stays deleted. */
  async save(status: Message["status"]): Promise<void> {
    const { library, swipe, location } = this;
    const { reply, target } = this.plan;
    if (!this.hasNewText) return;
    if (location || target === "newSwipe") {
      const updated = await library.messages.update(location?.position ?? reply, stored => {
        const swipes = [...stored.swipes];
        const activeSwipe = location?.swipeIndex ?? swipes.length;
        swipes[activeSwipe] = swipe;
        return { swipes, activeSwipe, status };
      });
      if (updated) this.location = { position: updated, swipeIndex: updated.activeSwipe };
    } else if (await library.chats.get(reply.chatId)) {
      const position = await library.messages.append({ ...reply, swipes: [swipe], status }, reply);
      this.location = { position, swipeIndex: 0 };
    }
  }
}
