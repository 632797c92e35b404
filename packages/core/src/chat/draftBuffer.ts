import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";
import type { Library } from "../storage";
import type { ChatSessionState } from "./chatTypes";
import { createThrottle, type Throttle } from "./throttle";

const SAVE_INTERVAL_MS = 400;

function joinTexts(first: string, second: string): string {
  return first !== "" && second !== "" ? `${first}\n${second}` : first + second;
}

/** Keeps the composer's text in storage, together with sent text that is not a message yet. */
export class DraftBuffer {
  private heldText = "";
  private savedText = "";
  private loading: Promise<void> | undefined;
  private readonly saveThrottle: Throttle;
  /** `savedText` is valid only while no write is running. */
  private readonly enqueueSave = pLimit(1);

  constructor(
    private readonly library: Library,
    private readonly chatId: string,
    private readonly store: StoreApi<ChatSessionState>,
    private readonly onError: (error: unknown) => void
  ) {
    this.saveThrottle = createThrottle(() => void this.save().catch(onError), SAVE_INTERVAL_MS);
  }

  get text(): string {
    return this.store.getState().draft;
  }

  load(): Promise<void> {
    return (this.loading ??= this.library.drafts.get(this.chatId).then(storedText => {
      this.savedText = storedText;
      this.store.setState({ draft: joinTexts(storedText, this.text) });
    }, this.onError));
  }

  setText(draft: string): void {
    this.store.setState({ draft });
    this.saveThrottle.schedule();
  }

  save(): Promise<void> {
    this.saveThrottle.cancel();
    return this.enqueueSave(async () => {
      await this.load();
      const text = joinTexts(this.heldText, this.text);
      if (text === this.savedText) return;
      await this.library.drafts.save(this.chatId, text);
      this.savedText = text;
    });
  }

  /** Takes `sentText` out of the composer. It stays in storage until `discardHeldText`. */
  holdText(sentText: string): void {
    this.heldText = sentText;
    if (this.text.startsWith(sentText)) {
      this.store.setState({ draft: this.text.slice(sentText.length) });
    }
  }

  discardHeldText(): void {
    this.heldText = "";
    this.save().catch(this.onError);
  }

  /** Returns held text to the composer, before anything typed since. */
  restoreHeldText(): void {
    const { heldText } = this;
    this.heldText = "";
    if (heldText !== "") this.setText(joinTexts(heldText, this.text));
  }
}
