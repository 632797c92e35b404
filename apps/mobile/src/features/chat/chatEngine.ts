import type { Wallet } from "@inkfern/core/api";
import { ChatEngine } from "@inkfern/core/chat";
import { useEffect } from "react";
import { AppState } from "react-native";
import { defineAccountSingleton, useAccountScope } from "../../session";
import { getChatMemory } from "../memory";
import { resolveCompletionModel } from "../models";
import { loadRegexGuard } from "../regex";
import { getBalance, getWalletResource } from "../wallet";

export const getChatEngine = defineAccountSingleton(scope => {
  const walletResource = getWalletResource(scope);
  const toBalance = (wallet: Wallet | undefined): number | undefined =>
    wallet && getBalance(wallet);
  return new ChatEngine({
    library: scope.library,
    signal: scope.signal,
    isOnline: () => scope.services.networkStatus.isOnline(),
    loadRegexGuard: () => loadRegexGuard(scope),
    resolveModel: modelRef => resolveCompletionModel(scope, modelRef),
    getBalance: () => walletResource.get().then(toBalance),
    refreshBalance: () => walletResource.refresh().then(toBalance),
    recall: (chatId, query) => getChatMemory(scope).recall(chatId, query),
    onReplyComplete: chatId => getChatMemory(scope).summarizeIfDue(chatId)
  });
});

/** Stores drafts and partial replies when the app leaves the foreground. */
export function useChatEffects(): void {
  const engine = getChatEngine(useAccountScope());
  useEffect(() => {
    const subscription = AppState.addEventListener("change", state => {
      if (state !== "active") engine.savePendingChanges();
    });
    return () => subscription.remove();
  }, [engine]);
}
