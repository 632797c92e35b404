import { ChatSession } from "./chatSession";
import type { ChatEnvironment } from "./chatTypes";

/** The chat sessions of one account. */
export class ChatEngine {
  private readonly sessions = new Map<string, ChatSession>();

  constructor(private readonly environment: ChatEnvironment) {
    environment.signal.addEventListener("abort", () => {
      for (const session of this.sessions.values()) session.stopGeneration();
    });
  }

  getSession(chatId: string): ChatSession {
    const session = this.sessions.get(chatId) ?? new ChatSession(this.environment, chatId);
    this.sessions.set(chatId, session);
    return session;
  }

  savePendingChanges(): void {
    for (const session of this.sessions.values()) session.savePendingChanges();
  }
}
