import type { Wallet } from "@inkfern/core/api";
import { ChatEngine, preloadChatData } from "@inkfern/core/chat";
import { useEffect } from "react";
import { AppState } from "react-native";
import { defineAccountSingleton, useAccountScope } from "../../session";
import { getChatMemory } from "../memory";
import { resolveCompletionModel } from "../models";
import { loadRegexGuard } from "../regex";
import { getBalance, getWalletResource } from "../wallet";
import { toPlainText } from "./markdown/parseBlocks";

/** Long enough for the first screen to finish rendering. */
const PRELOAD_DELAY_MS = 1000;
/** The Markdown rules compile at their first use. This text has the syntax of most replies. */
const MARKDOWN_SAMPLE = '*A pause.* "Come in," she says. **Now.** *A smile.*';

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

/** Prepares the first chat, and stores drafts and partial replies on leaving the foreground. */
export function useChatEffects(): void {
  const scope = useAccountScope();
  const engine = getChatEngine(scope);

  useEffect(() => {
    const timer = setTimeout(() => {
      toPlainText(MARKDOWN_SAMPLE);
      // Opening a chat repeats the same reads and reports their failure.
      preloadChatData(scope.library, scope.signal).catch(() => undefined);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scope]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", state => {
      if (state !== "active") engine.savePendingChanges();
    });
    return () => subscription.remove();
  }, [engine]);
}
