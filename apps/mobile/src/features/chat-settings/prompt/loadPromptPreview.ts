import { previewPrompt } from "@inkfern/core/chat";
import type { PromptResult } from "@inkfern/core/prompt";
import type { Chat } from "@inkfern/formats";
import type { AccountScope } from "../../../session";
import { getChatMemory } from "../../memory";
import { resolveCompletionModel } from "../../models";
import { loadRegexGuard } from "../../regex";

/** The chat's next prompt, with its draft. Undefined when the chat's character is deleted. */
export async function loadPromptPreview(
  scope: AccountScope,
  { id: chatId, modelRef }: Chat,
  signal: AbortSignal
): Promise<PromptResult | undefined> {
  const { library } = scope;
  const [regexGuard, model, draft] = await Promise.all([
    loadRegexGuard(scope),
    resolveCompletionModel(scope, modelRef),
    library.drafts.get(chatId)
  ]);
  return previewPrompt(library, chatId, {
    regexGuard,
    draft,
    model: model.status === "ready" ? { name: model.name, limits: model.client.limits } : undefined,
    recall: query => getChatMemory(scope).recall(chatId, { ...query, signal })
  });
}
