import type { Database } from "./database";
import { LiveList } from "./liveList";

const DRAFT_PREFIX = "draft/";

interface ChatDraft {
  chatId: string;
  text: string;
}

/** The unsent composer text of each chat. Drafts never sync. */
export class DraftRepository {
  readonly list: LiveList<ChatDraft>;

  constructor(private readonly database: Database) {
    this.list = new LiveList(database, DRAFT_PREFIX);
  }

  async get(chatId: string): Promise<string> {
    return (await this.database.read<ChatDraft>(DRAFT_PREFIX + chatId))?.text ?? "";
  }

  /** An empty `text` removes the draft. */
  save(chatId: string, text: string): Promise<void> {
    const value = text === "" ? null : { chatId, text };
    return this.database.write(() => [{ key: DRAFT_PREFIX + chatId, value }]);
  }
}
