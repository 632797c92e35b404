import type { Draft, Message } from "@inkfern/formats";
import { toDeletions, type Change, type ChangeOrigin, type Database } from "./database";
import { applyPatch, createEntity, type Clock, type Identity, type Patch } from "./entity";
import { getMessageKey, getMessagePrefix, type MessagePosition } from "./keys";

const DELETION_BATCH_SIZE = 200;

interface PageRequest {
  limit: number;
  /** An exclusive bound from `getMessageKey` or `getMessageIndexBound`. */
  cursor?: string;
}

/** One record per message. No operation on one message depends on the chat's length. */
export class MessageRepository {
  constructor(
    private readonly database: Database,
    private readonly getTime: Clock
  ) {}

  /** The newest messages before `cursor`, oldest first. */
  async getPageBefore(chatId: string, { limit, cursor }: PageRequest): Promise<Message[]> {
    const prefix = getMessagePrefix(chatId);
    const range = { prefix, before: cursor, limit, reverse: true };
    return (await this.database.scan<Message>(range)).map(({ value }) => value).reverse();
  }

  /** The oldest messages after `cursor`, oldest first. */
  async getPageAfter(chatId: string, { limit, cursor }: PageRequest): Promise<Message[]> {
    const range = { prefix: getMessagePrefix(chatId), after: cursor, limit };
    return (await this.database.scan<Message>(range)).map(({ value }) => value);
  }

  async getLast(chatId: string): Promise<Message | undefined> {
    return (await this.getPageBefore(chatId, { limit: 1 }))[0];
  }

  /** Stores `draft` at the index after the chat's last message. */
  async append(draft: Omit<Draft<Message>, "index">, identity?: Identity): Promise<Message> {
    const message = createEntity<Message>({ ...draft, index: 0 }, this.getTime(), identity);
    await this.database.write(async () => {
      message.index = ((await this.getLast(draft.chatId))?.index ?? -1) + 1;
      return [{ key: getMessageKey(message), value: message }];
    });
    return message;
  }

  /** Stores messages at their own indexes, for an import, a branch or an undone deletion. */
  insert(drafts: (Draft<Message> & Identity)[]): Promise<void> {
    return this.database.write(() =>
      drafts.map(draft => {
        const message = createEntity<Message>(draft, this.getTime(), draft);
        return { key: getMessageKey(message), value: message };
      })
    );
  }

  /** Resolves to undefined, without a write, when the message was deleted. */
  async update(position: MessagePosition, patch: Patch<Message>): Promise<Message | undefined> {
    const key = getMessageKey(position);
    let updated: Message | undefined;
    await this.database.write(async () => {
      const stored = await this.database.read<Message>(key);
      updated = stored && applyPatch(stored, patch, this.getTime());
      return updated ? [{ key, value: updated }] : [];
    });
    return updated;
  }

  remove(position: MessagePosition): Promise<void> {
    return this.database.write(() => [{ key: getMessageKey(position), value: null }]);
  }

  async removeAll(chatId: string): Promise<void> {
    const range = { prefix: getMessagePrefix(chatId), limit: DELETION_BATCH_SIZE, reverse: true };
    let keys: string[];
    do {
      keys = await this.database.store.scanKeys(range);
      const deletions = toDeletions(keys);
      await this.database.write(() => deletions);
    } while (keys.length === DELETION_BATCH_SIZE);
  }

  subscribe(
    chatId: string,
    listener: (changes: Change<Message>[], origin: ChangeOrigin) => void
  ): () => void {
    return this.database.subscribe(getMessagePrefix(chatId), listener);
  }
}
