import type { Page } from "@playwright/test";

/** Resolves to the sheet or screen that the chat menu's item with this name opens. */
export async function openChatPanel(page: Page, name: string) {
  await page.getByRole("button", { name: "Chat menu" }).click();
  await page.getByRole("button", { name }).click();
  return page.getByRole("dialog", { name });
}

/** Filler in which only the message at `factIndex` tells `fact`. */
export function createTextsWithFact(messageCount: number, factIndex: number, fact: string) {
  return Array.from({ length: messageCount }, (_, index) =>
    index === factIndex
      ? fact
      : `Watch ${index}. ${"Waves roll along the grey shingle. ".repeat(4)}`
  );
}
