import type { Library } from "@inkfern/core/storage";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import type { Page } from "@playwright/test";

/** `openApp` options for a chat with Mira whose `texts` alternate from her to the user. */
export function createChatOptions(texts = ["Welcome, traveller."], account = { dailyGems: 10 }) {
  return {
    account,
    seed: (library: Library) => seedChat(library, texts),
    path: ({ chat }: { chat: { id: string } }) => `/chat/${chat.id}`
  };
}

export function getComposer(page: Page) {
  return page.getByRole("textbox", { name: /^Message / });
}

export function getMessageList(page: Page) {
  return page.getByTestId("message-list");
}

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}
