import { createMessageDraft, getMessageText, type Message, type Role } from "@inkfern/formats";
import type { CompletionLimits } from "../completion";
import { createMacroContext, type VariableState } from "../macros";
import { prepareStoredText, type ChatContext, type PromptInput } from "../prompt";
import type { RegexGuard } from "../regex";
import { createId, getMessageKey, type Library } from "../storage";
import { estimateMessageTokenCount, resolveTokenLimits } from "../tokens";
import type { BaseChatSetup, ChatSetup } from "./chatSetup";

const HISTORY_PAGE_SIZE = 60;
/** Prompt-only scripts can shorten messages, so more than `contextSize` tokens are read. */
const HISTORY_MARGIN_FACTOR = 1.25;

export interface PromptModel {
  name?: string;
  limits: Pick<CompletionLimits, "contextTokens" | "maxOutputTokens">;
}

/** A `ChatContext` whose `messages` are stored ones, with the state that prompts need. */
export type LoadedChatContext = Omit<PromptInput, "generationType" | "messages"> & {
  messages: readonly Message[];
};

export function getChatLength(messages: readonly Pick<Message, "index">[]): number {
  return (messages.at(-1)?.index ?? -1) + 1;
}

export function createChatContext(
  setup: BaseChatSetup,
  regexGuard: RegexGuard,
  messages: ChatContext["messages"] = []
): ChatContext {
  const chatLength = getChatLength(messages);
  return { ...setup, regexGuard, messages, chatLength, random: Math.random, now: Date.now() };
}

/** The newest messages that hold `tokenCount` tokens, oldest first. */
async function loadHistory(
  library: Library,
  chatId: string,
  tokenCount: number
): Promise<Message[]> {
  const pages: Message[][] = [];
  let remainingTokens = tokenCount;
  let cursor: string | undefined;
  while (remainingTokens > 0) {
    const page = await library.messages.getPageBefore(chatId, { limit: HISTORY_PAGE_SIZE, cursor });
    pages.unshift(page);
    if (!page[0] || page.length < HISTORY_PAGE_SIZE) break;
    cursor = getMessageKey(page[0]);
    for (const message of page) {
      if (!message.hidden) remainingTokens -= estimateMessageTokenCount(getMessageText(message));
    }
  }
  return pages.flat();
}

export async function loadChatContext(
  library: Library,
  setup: ChatSetup,
  { regexGuard, model }: { regexGuard: RegexGuard; model?: PromptModel }
): Promise<LoadedChatContext> {
  const modelLimits = model
    ? { contextSize: model.limits.contextTokens, maxTokens: model.limits.maxOutputTokens }
    : null;
  const { contextSize } = resolveTokenLimits(setup.preset, modelLimits);
  const [messages, state, summary] = await Promise.all([
    loadHistory(library, setup.chat.id, contextSize * HISTORY_MARGIN_FACTOR),
    library.chatStates.get(setup.chat.id),
    library.chatSummaries.get(setup.chat.id)
  ]);
  return {
    ...createChatContext(setup, regexGuard, messages),
    messages,
    lorebooks: setup.lorebooks,
    loreTimers: state?.loreTimers ?? [],
    summary: summary?.text,
    modelName: model?.name,
    modelLimits
  };
}

/** The next message of `context`, not stored yet. */
export function createNextMessage(context: ChatContext, role: Role, text: string): Message {
  const { userName, characterName } = createMacroContext(context);
  const name = { user: userName, assistant: characterName, system: "" }[role];
  return {
    ...createMessageDraft(text, { chatId: context.chat.id, index: context.chatLength, role, name }),
    id: createId(),
    createdAt: context.now,
    updatedAt: context.now
  };
}

/** Adds `text` to `context` as the newest user message, after input scripts and macros. */
export async function addUserMessage(
  context: LoadedChatContext,
  text: string
): Promise<LoadedChatContext> {
  const { text: storedText, ...variableState } = await prepareStoredText(text, "user", context);
  const messages = [...context.messages, createNextMessage(context, "user", storedText)];
  return { ...context, ...variableState, messages, chatLength: context.chatLength + 1 };
}

type ChatStateSnapshot = VariableState & Partial<Pick<PromptInput, "loreTimers">>;

/** Stores the parts of `next` that differ from `previous`. */
export async function saveChatState(
  library: Library,
  chatId: string,
  previous: ChatStateSnapshot,
  next: ChatStateSnapshot
): Promise<void> {
  const { variables, globalVariables, loreTimers } = next;
  const haveTimersChanged =
    loreTimers !== undefined && JSON.stringify(loreTimers) !== JSON.stringify(previous.loreTimers);
  const patch = {
    ...(variables !== previous.variables && { variables }),
    ...(haveTimersChanged && { loreTimers: [...loreTimers] })
  };
  if (Object.keys(patch).length > 0) {
    await library.chatStates.update(chatId, patch, { variables: {}, loreTimers: [] });
  }
  if (globalVariables !== previous.globalVariables) {
    await library.preferences.set("globalVariables", globalVariables);
  }
}
