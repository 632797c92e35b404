import { saveSummary } from "@inkfern/core/memory";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createCharacterDraft, createChatDraft, createMessageDraft } from "@inkfern/formats";
import { createLorebookDraft, createLoreEntry, createPersonaDraft } from "@inkfern/formats";
import { captureScreen, waitForPortraits } from "../support/captureScreen";
import { createChatOptions } from "../support/chat";
import { createTextsWithFact, openChatPanel } from "../support/chatPanels";
import { expect, test } from "../support/fixtures";
import { loadSampleCharacters } from "../support/sampleCharacters";
import { getDateInDays } from "../support/server";

const LONG_NAME = "Seraphine Aldous-Whitlock, Last Cartographer of the Drowned Provinces";
const SUMMARY =
  "Rowan reached Saltmere with a brass key and no memory of its lock. Mira, a disgraced tide-pilot, agreed to guide them in return for half of whatever it opens.";
const LORE_ENTRIES = [
  { uid: 0, title: "The lighthouse", keys: ["lighthouse"], content: "Dark for nine years." },
  { uid: 1, title: "Saltmere", constant: true, content: "A port on stilts. ".repeat(120) }
].map(createLoreEntry);

async function seedChatList(library) {
  const characters = await loadSampleCharacters(library);
  for (const name of [LONG_NAME, "月下の錬金術師"]) {
    const firstMessage = "潮が満ちる前に出よう。The tide will not wait for either of us tonight.";
    characters.splice(
      4,
      0,
      await library.characters.create(createCharacterDraft({ name, firstMessage }))
    );
  }
  for (const [order, { id, firstMessage }] of characters.entries()) {
    const { id: chatId } = await library.chats.create(createChatDraft({ characterId: id }));
    const texts = order === 1 ? [firstMessage, "Then we sail with the tide."] : [firstMessage];
    await library.messages.insert(
      texts.map((text, index) => ({
        ...createMessageDraft(text, { chatId, index, role: index === 0 ? "assistant" : "user" }),
        createdAt: Date.now() - order * order * 86_400_000
      }))
    );
    if (order === 3) await library.drafts.save(chatId, "I tip my hat and");
  }
}

async function seedLongStory(library) {
  const texts = createTextsWithFact(401, 11, "The lighthouse keeper left a *brass key* behind.");
  const { chat, character } = await seedChat(library, [...texts, "And the lighthouse?"]);
  const lorebook = await library.lorebooks.create(
    createLorebookDraft({ name: "The Saltmere coast", entries: LORE_ENTRIES })
  );
  const persona = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
  await library.characters.update(character.id, { description: "A tide-pilot.\n".repeat(200) });
  await library.chats.update(chat.id, {
    vectorMemory: true,
    personaId: persona.id,
    lorebookIds: [lorebook.id],
    authorsNote: { ...chat.authorsNote, text: "Keep the pace slow. A storm is coming." },
    overrides: { ...chat.overrides, scenario: "The night of the spring tide." }
  });
  await saveSummary(library, chat.id, { text: SUMMARY, summaryUpToIndex: 390 });
  return chat;
}

test("empty chat list", async ({ page, openApp }) => {
  await openApp({ path: "/chats" });
  await expect(page.getByText("No chats yet")).toBeVisible();
  await captureScreen(page, "chats-empty");
});

test("chat list", async ({ page, openApp }) => {
  await openApp({ account: { dailyGems: 42 }, seed: seedChatList, path: "/chats" });
  await expect(page.getByText("Draft:")).toBeVisible();
  await waitForPortraits(page, 6);
  await captureScreen(page, "chats");
  await page.getByRole("searchbox").fill("the");
  await expect(page.getByRole("heading", { name: "Messages" })).toBeVisible();
  await captureScreen(page, "chats-search");
  await page.getByRole("button", { name: `More for ${LONG_NAME}` }).click();
  await captureScreen(page, "chats-menu");
  await page.getByRole("button", { name: "Rename" }).click();
  await captureScreen(page, "chats-rename");
});

test("panels of a long chat on Pro", async ({ page, openApp }) => {
  const account = { dailyGems: 30, proExpiresAt: getDateInDays(30) };
  await openApp({ account, seed: seedLongStory, path: chat => `/chat/${chat.id}` });
  await openChatPanel(page, "Memory");
  await expect(page.getByText("chunks indexed")).toBeVisible();
  await captureScreen(page, "memory");
  await page.getByRole("button", { name: "Close" }).click();

  await openChatPanel(page, "Chat Settings");
  await captureScreen(page, "chat-settings");
  await page.getByRole("button", { name: "Advanced" }).click();
  await page.getByText("These came with").scrollIntoViewIfNeeded();
  await captureScreen(page, "chat-settings-advanced");
  await page.keyboard.press("Escape");

  await openChatPanel(page, "What Mira sees");
  await expect(page.getByText("Lore in this reply")).toBeVisible();
  await captureScreen(page, "prompt");
  await page.getByRole("button", { name: "Summary and recall" }).click();
  await captureScreen(page, "prompt-text");
});

test("memory with a backlog on Free", async ({ page, openApp }) => {
  await openApp(createChatOptions(createTextsWithFact(1_000, 0, "Hello."), { dailyGems: 10 }));
  await openChatPanel(page, "Memory");
  const catchUpButton = page.getByRole("button", { name: "Catch up ·" });
  await expect(catchUpButton).toBeVisible();
  await captureScreen(page, "memory-backlog");

  const routes = [];
  await page.route("**/chat/summarize", route => routes.push(route) <= 2 && route.continue());
  await catchUpButton.click();
  await page.getByRole("button", { name: "Catch up", exact: true }).click();
  await expect(page.getByText("Summarizing part 3")).toBeVisible();
  await captureScreen(page, "memory-progress");
  await routes[2].abort();
  await expect(page.getByText("Couldn’t summarize")).toBeVisible();
  await captureScreen(page, "memory-failed");
});

test("prompt that is too large", async ({ page, openApp }) => {
  await openApp({
    async seed(library) {
      const { chat, character } = await seedChat(library, ["Hello."]);
      await library.characters.update(character.id, { description: "Tide. ".repeat(12_000) });
      return chat;
    },
    path: chat => `/chat/${chat.id}`
  });
  await openChatPanel(page, "What Mira sees");
  await expect(page.getByText("Too large to send")).toBeVisible();
  await captureScreen(page, "prompt-too-large");
});
