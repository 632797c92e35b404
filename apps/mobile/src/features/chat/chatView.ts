import type { BaseChatSetup, ChatSession } from "@inkfern/core/chat";
import type { ChatContext } from "@inkfern/core/prompt";
import { createContext, useContext } from "react";
import { i18next } from "../../i18n";

export type ChatSheetName = "menu" | "persona" | "model" | "memory" | "settings" | "prompt";

/** What the parts of an open chat share. It does not change while typing or streaming. */
interface ChatView {
  session: ChatSession;
  setup: BaseChatSetup;
  /** A new object whenever display scripts can give a different result. */
  scriptContext: ChatContext;
  /** 0 for the user's own key, and while the price is unknown. */
  replyGemCost: number;
  openSheet: (name: ChatSheetName) => void;
}

export const ChatViewContext = createContext<ChatView | undefined>(undefined);

export function useChatView(): ChatView {
  const view = useContext(ChatViewContext);
  if (!view) throw new Error("useChatView requires a ChatViewContext provider");
  return view;
}

/** "Continue · 1 gem", or `label` alone when it is free. */
export function appendPrice(label: string, gemCount: number): string {
  if (gemCount === 0) return label;
  return i18next.t("chat:withPrice", { label, price: i18next.t("gems", { count: gemCount }) });
}
