import { createMacroContext, getVariableState } from "../macros";
import { prepareStoredText } from "../prompt";
import type { QuickReplyActions } from "../quickReplies";
import { createNextMessage, loadChatContext, saveChatState } from "./chatContext";
import type { LoadedChatContext } from "./chatContext";
import type { ChatEnvironment } from "./chatTypes";
import type { DraftBuffer } from "./draftBuffer";
import { requireChatSetup } from "./prepareGeneration";

/** The quick reply actions that make no request. */
export function createScriptActions(
  environment: ChatEnvironment,
  chatId: string,
  draft: DraftBuffer
): Pick<QuickReplyActions, "runWithMacroContext" | "addMessage" | "setDraft"> {
  const { library } = environment;

  async function loadContext(): Promise<LoadedChatContext> {
    const setup = await requireChatSetup(environment, chatId);
    const regexGuard = await environment.loadRegexGuard();
    return { ...(await loadChatContext(library, setup, { regexGuard })), draft: draft.text };
  }

  return {
    async runWithMacroContext(task) {
      const context = await loadContext();
      const macros = createMacroContext(context);
      const result = task(macros);
      await saveChatState(library, chatId, context, getVariableState(macros));
      return result;
    },

    async addMessage({ role, text, hidden, name }) {
      const context = await loadContext();
      // Scripts with the "command" placement apply to every message that a command adds.
      const prepared = await prepareStoredText(text, "system", context);
      const message = createNextMessage(context, role, prepared.text);
      await library.messages.append({ ...message, hidden, name: name ?? message.name });
      await saveChatState(library, chatId, context, prepared);
      return true;
    },

    setDraft: text => draft.setText(text)
  };
}
