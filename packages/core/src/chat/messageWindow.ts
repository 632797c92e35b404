import type { Message } from "@inkfern/formats";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { getMessageKey, type Change, type Library, type Loadable } from "../storage";

const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 40;

/** Consecutive messages of a chat, oldest first. */
export interface MessageRange {
  messages: readonly Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Increases when `messages` is replaced by a range elsewhere in the chat. */
  revision: number;
  /** The key that the range was opened at; undefined for the newest messages. */
  anchorKey: string | undefined;
}

/** Changes outside `range` are left for paging to read. */
function applyChanges(range: MessageRange, changes: Change<Message>[]): MessageRange {
  const messagesByKey = new Map(range.messages.map(message => [getMessageKey(message), message]));
  const keys = [...messagesByKey.keys()];
  for (const { key, value } of changes) {
    const isOlder = range.hasOlder && key < (keys[0] ?? "");
    const isNewer = range.hasNewer && key > (keys.at(-1) ?? "");
    if (!value) messagesByKey.delete(key);
    else if (!isOlder && !isNewer) messagesByKey.set(key, value);
  }
  const entries = [...messagesByKey].sort(([a], [b]) => (a < b ? -1 : 1));
  return { ...range, messages: entries.map(([, message]) => message) };
}

/** The part of a chat that a screen has loaded, kept current with writes of any origin. */
export class MessageWindow {
  readonly store = createStore<Loadable<MessageRange>>()(() => ({ status: "loading" }));
  private readonly enqueueLoad = pLimit(1);
  private changesDuringLoad: Change<Message>[] | undefined;

  constructor(
    private readonly library: Library,
    private readonly chatId: string
  ) {}

  get range(): MessageRange | undefined {
    const state = this.store.getState();
    return state.status === "ready" ? state.value : undefined;
  }

  /** Returns the function that stops following writes. */
  followChanges(): () => void {
    return this.library.messages.subscribe(this.chatId, changes => {
      this.changesDuringLoad?.push(...changes);
      if (this.range) this.publishRange(applyChanges(this.range, changes));
    });
  }

  /** Loads the messages around `anchorKey`, or the newest ones. A failure becomes the state. */
  async open(anchorKey?: string): Promise<void> {
    const { library, chatId } = this;
    const limit = FIRST_PAGE_SIZE;
    await this.loadRange(async () => {
      // The bounds are exclusive, and this one is the smallest key above `anchorKey`.
      const cursor = anchorKey && `${anchorKey} `;
      const [older, newer] = await Promise.all([
        library.messages.getPageBefore(chatId, { limit, cursor }),
        cursor ? library.messages.getPageAfter(chatId, { limit, cursor }) : []
      ]);
      return {
        messages: [...older, ...newer],
        hasOlder: older.length === limit,
        hasNewer: newer.length === limit,
        revision: (this.range?.revision ?? 0) + 1,
        anchorKey
      };
    }).catch((error: unknown) => this.store.setState({ status: "error", error }, true));
  }

  loadOlder(): Promise<void> {
    return this.loadRange(async range => {
      if (!range?.hasOlder) return undefined;
      const cursor = range.messages[0] && getMessageKey(range.messages[0]);
      const request = { limit: PAGE_SIZE, cursor };
      const page = await this.library.messages.getPageBefore(this.chatId, request);
      const messages = [...page, ...range.messages];
      return { ...range, messages, hasOlder: page.length === PAGE_SIZE };
    });
  }

  loadNewer(): Promise<void> {
    return this.loadRange(async range => {
      const last = range?.messages.at(-1);
      if (!range?.hasNewer || !last) return undefined;
      const request = { limit: PAGE_SIZE, cursor: getMessageKey(last) };
      const page = await this.library.messages.getPageAfter(this.chatId, request);
      const messages = [...range.messages, ...page];
      return { ...range, messages, hasNewer: page.length === PAGE_SIZE };
    });
  }

  private loadRange(
    readRange: (current: MessageRange | undefined) => Promise<MessageRange | undefined>
  ): Promise<void> {
    return this.enqueueLoad(async () => {
      const changes: Change<Message>[] = [];
      this.changesDuringLoad = changes;
      try {
        const range = await readRange(this.range);
        if (range) this.publishRange(changes.length > 0 ? applyChanges(range, changes) : range);
      } finally {
        this.changesDuringLoad = undefined;
      }
    });
  }

  private publishRange(value: MessageRange): void {
    this.store.setState({ status: "ready", value }, true);
  }
}
