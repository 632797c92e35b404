import { previewPrompt } from "@inkfern/core/chat";
import type { PromptResult, RecalledChunk } from "@inkfern/core/prompt";
import type { Chat } from "@inkfern/formats";
import type { AccountScope } from "../../../session";
import { getChatMemory } from "../../memory";
import { resolveCompletionModel } from "../../models";
import { loadRegexGuard } from "../../regex";

export interface PromptPreview {
  prompt: PromptResult;
  /** The chunks that fit into the prompt, oldest first. */
  recalledChunks: RecalledChunk[];
}

/** The chat's next prompt, with its draft. Undefined when the chat's character is deleted. */
export async function loadPromptPreview(
  scope: AccountScope,
  { id: chatId, modelRef }: Chat,
  signal: AbortSignal
): Promise<PromptPreview | undefined> {
  const { library } = scope;
  const [regexGuard, model, draft] = await Promise.all([
    loadRegexGuard(scope),
    resolveCompletionModel(scope, modelRef),
    library.drafts.get(chatId)
  ]);
  let candidates: RecalledChunk[] = [];
  const prompt = await previewPrompt(library, chatId, {
    regexGuard,
    draft,
    model: model.status === "ready" ? { name: model.name, limits: model.client.limits } : undefined,
    async recall(query) {
      candidates = await getChatMemory(scope).recall(chatId, { ...query, signal });
      return candidates;
    }
  });
  if (!prompt) return undefined;

  const parts = prompt.type === "assembled" ? prompt.parts : [];
  const recallText = parts.find(({ type }) => type === "recall")?.text ?? "";
  const recalledChunks = candidates
    .filter(({ text }) => recallText.includes(text.trim()))
    .sort((a, b) => a.messageRange[0] - b.messageRange[0]);
  return { prompt, recalledChunks };
}
