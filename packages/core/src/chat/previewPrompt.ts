import type { Message } from "@inkfern/formats";
import { assemblePrompt, type PromptResult, type MessageChunk } from "../prompt";
import type { RegexGuard } from "../regex";
import type { Library } from "../storage";
import { addUserMessage, loadChatContext, type PromptModel } from "./chatContext";
import { resolveChatSetup } from "./chatSetup";

interface PreviewOptions {
  regexGuard: RegexGuard;
  /** Without it, only the preset's limits apply. */
  model?: PromptModel;
  /** Included as the newest user message unless it is blank. */
  draft?: string;
  recall?: (query: {
    messages: readonly Message[];
    firstHistoryIndex: number;
  }) => Promise<readonly MessageChunk[]>;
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
  const context = draft.trim() === "" ? loaded : await addUserMessage(loaded, draft);
  return assemblePrompt({
    ...context,
    generationType: "normal",
    recall:
      recall && (firstHistoryIndex => recall({ messages: context.messages, firstHistoryIndex }))
  });
}
