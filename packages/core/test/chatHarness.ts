import { getMessageText } from "@inkfern/formats";
import { ChatEngine } from "../src/chat";
import { RegexGuard } from "../src/regex";
import { CancelledError } from "../src/scheduling";
import { MemoryKeyValueStore } from "./memoryKeyValueStore";
import { openMemoryLibrary, seedChat } from "./memoryLibrary";

interface ScriptedReply {
  /** Rejects before the request is accepted. */
  refusal?: Error;
  text?: string;
  reasoning?: string;
  /** "stall" keeps the request open until it is aborted. */
  end?: "complete" | "truncated" | "filtered" | "stall" | Error;
}

export async function waitUntil(isMet: () => boolean | Promise<boolean>) {
  while (!(await isMet())) await new Promise(resolve => setTimeout(resolve, 5));
}

/** An engine on `store` with a scripted model that costs 3 gems. */
export async function openEngine(store: MemoryKeyValueStore) {
  const library = await openMemoryLibrary({ store });
  const replies: ScriptedReply[] = [];
  const account = { isOnline: true, cachedBalance: 10, serverBalance: 10, modelProblem: undefined };
  const signOutController = new AbortController();
  const streamReply = jest.fn(async (_request, { signal, onAccepted, onText, onReasoning }) => {
    const { refusal, text, reasoning, end = "complete" } = replies.shift() ?? { text: "Reply." };
    if (refusal) throw refusal;
    onAccepted();
    if (reasoning) onReasoning(reasoning);
    if (text) onText(text);
    if (end instanceof Error) throw end;
    if (end !== "stall") return end;
    await waitUntil(() => signal.aborted);
    throw new CancelledError();
  });
  const client = {
    limits: { contextTokens: 4096, maxOutputTokens: 512, summaryInputTokens: 4096 },
    gemCosts: { reply: 3, summary: 1 },
    streamReply
  };
  const environment = {
    library,
    signal: signOutController.signal,
    isOnline: () => account.isOnline,
    loadRegexGuard: async () => new RegexGuard(store),
    resolveModel: async () =>
      account.modelProblem
        ? { status: "unavailable", problem: account.modelProblem }
        : { status: "ready", name: "Large", client },
    getBalance: async () => account.cachedBalance,
    refreshBalance: jest.fn(async () => account.serverBalance),
    recall: jest.fn(async () => []),
    onReplyComplete: jest.fn()
  };
  const engine = new ChatEngine(environment);
  return { library, engine, environment, account, replies, streamReply, signOutController };
}

export async function openChat(texts = ["Hello."]) {
  const store = new MemoryKeyValueStore();
  const harness = await openEngine(store);
  const { chat, character } = await seedChat(harness.library, texts);
  const session = harness.engine.getSession(chat.id);
  const readMessages = () => harness.library.messages.getPageAfter(chat.id, { limit: 1000 });
  return {
    ...harness,
    store,
    chat,
    character,
    session,
    readMessages,
    readTexts: async () => (await readMessages()).map(getMessageText),
    getState: session.store.getState,
    getLastPrompt: () => harness.streamReply.mock.lastCall[0].messages.map(item => item.content),
    sendDraft(text: string) {
      session.draft.setText(text);
      return session.generateReply({ type: "send" });
    }
  };
}
