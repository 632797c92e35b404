import type { CompletionClient } from "@inkfern/core/completion";
import { Summarizer } from "@inkfern/core/memory";
import type { MessageChunk } from "@inkfern/core/prompt";
import { VectorMemory, type RecallRequest } from "@inkfern/core/vectorMemory";
import type { ModelRef } from "@inkfern/formats";
import { defineAccountSingleton, useAccountScope, type AccountScope } from "../../session";
import { resolveCompletionModel } from "../models";
import { getBalance, getWalletResource, hasProPlan } from "../wallet";

interface ChatMemory {
  summarizer: Summarizer;
  vectorMemory: VectorMemory;
  /** Empty unless the plan is Pro and the chat has vector memory switched on. */
  recall: (chatId: string, request: RecallRequest) => Promise<MessageChunk[]>;
  /** Runs in the background; the Memory sheet shows a failure. */
  summarizeIfDue: (chatId: string) => void;
}

export async function resolveClient(
  scope: AccountScope,
  modelRef: ModelRef | null
): Promise<CompletionClient | undefined> {
  const model = await resolveCompletionModel(scope, modelRef);
  return model.status === "ready" ? model.client : undefined;
}

export const getChatMemory = defineAccountSingleton((scope): ChatMemory => {
  const { library, signal } = scope;
  const vectorMemory = new VectorMemory(library);
  const summarizer = new Summarizer({
    library,
    signal,
    resolveClient: modelRef => resolveClient(scope, modelRef),
    async refreshBalance() {
      const wallet = await getWalletResource(scope).refresh();
      return wallet && getBalance(wallet);
    }
  });
  return {
    summarizer,
    vectorMemory,
    async recall(chatId, request) {
      if (!(await library.chats.get(chatId))?.vectorMemory) return [];
      const isPro = hasProPlan(await getWalletResource(scope).get());
      return isPro ? vectorMemory.recall(chatId, request) : [];
    },
    summarizeIfDue: chatId => void summarizer.summarizeIfDue(chatId)
  };
});

/** Installs vector memory's write hook during the first render, before any effect can write. */
export function useMemoryEffects(): void {
  getChatMemory(useAccountScope());
}
