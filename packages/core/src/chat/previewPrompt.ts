import { createMessageDraft, type Draft, type Message } from "@inkfern/formats";
import { createMacroContext } from "../macros";
import { assemblePrompt, prepareStoredText, type PromptInput, type PromptResult } from "../prompt";
import type { RegexGuard } from "../regex";
import { createId, type Library } from "../storage";
import { loadChatContext, type LoadedChatContext, type PromptModel } from "./chatContext";
import { resolveChatSetup } from "./chatSetup";

interface PreviewOptions {
  regexGuard: RegexGuard;
  /** Without it, only the preset's limits apply. */
  model?: PromptModel;
  /** Included as the newest user message unless it is blank. */
  draft?: string;
  recall?: PromptInput["recall"];
}

/** Adds `text` to `context` as the newest user message, after input scripts and macros. */
export async function addUserMessage(
  context: LoadedChatContext,
  text: string
): Promise<{ context: LoadedChatContext; userMessage: Draft<Message> }> {
  const { text: storedText, ...variableState } = await prepareStoredText(text, "user", context);
  const userMessage = createMessageDraft(storedText, {
    chatId: context.chat.id,
    index: context.chatLength,
    role: "user",
    name: createMacroContext(context).userName
  });
  const metadata = { id: createId(), createdAt: context.now, updatedAt: context.now };
  const messages = [...context.messages, { ...userMessage, ...metadata }];
  return {
    context: { ...context, ...variableState, messages, chatLength: context.chatLength + 1 },
    userMessage
  };
}

/** The chat's next prompt; nothing is stored. Undefined when the chat is deleted. */
export async function previewPrompt(
  library: Library,
  chatId: string,
  { draft = "", recall, ...options }: PreviewOptions
): Promise<PromptResult | undefined> {
  const setup = await resolveChatSetup(library, chatId);
  if (!setup) return undefined;
  const loaded = await loadChatContext(library, setup, options);
  const context = draft.trim() === "" ? loaded : (await addUserMessage(loaded, draft)).context;
  return assemblePrompt({ ...context, generationType: "normal", recall });
}
