import type { Library } from "@inkfern/core/storage";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createPersonaDraft, createQuickReplySetDraft } from "@inkfern/formats";
import { captureScreen, waitForPortraits } from "../support/captureScreen";
import { createChatOptions, sendMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { loadSampleCharacters } from "../support/sampleCharacters";

const STORY = [
  "*The lantern gutters as Mira spreads the chart across a barrel.* “The tide turns at midnight. After that, the causeway belongs to the sea.”",
  "*I trace the route with one finger.*\n“And the lighthouse? You said nobody keeps it.”",
  "*She goes very still. Out past the harbour wall, a light sweeps the water once, then again.*\n\n“Nobody does,” *she whispers, already reaching for her coat.* “Bring the brass key.”"
];

const RICH_STORY = [
  "*她把灯笼举高了一些。*「潮水就要涨上来了，我们得快一点。」",
  "This note stays out of the prompt.",
  "The bell of Saltmere rings twice.",
  '## Inventory\n- **Brass key**, <i>warm</i>\n- A [chart](https://example.com) of the `causeway`\n\n> "Trust no keeper."\n\n---\n<style>p{}</style><img src="https://example.com/map.png">'
];

const path = ({ chat }) => `/chat/${chat.id}`;

async function seedStory(library: Library) {
  const seeded = await seedChat(library, STORY);
  const [{ name, avatarId }] = await loadSampleCharacters(library);
  await library.characters.update(seeded.character.id, { name, avatarId, promptName: "Mira" });
  const persona = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
  await library.preferences.set("defaultPersonaId", persona.id);
  await library.messages.update(await library.messages.getLast(seeded.chat.id), ({ swipes }) => ({
    swipes: [swipes[0], swipes[0], swipes[0]],
    activeSwipe: 1
  }));
  const items = ["Look around", "Skip ahead", "Ask why", "Wait"].map((label, id) => ({
    id,
    label,
    message: id === 2 ? "/setinput Why?" : label,
    hidden: false,
    extensions: {}
  }));
  await library.quickReplySets.create(createQuickReplySetDraft({ name: "Moves", items }));
  return seeded;
}

async function seedRichStory(library: Library) {
  const seeded = await seedChat(library, RICH_STORY);
  const name = "Her Serene Highness Seraphina of the Drowned Observatory";
  await library.characters.update(seeded.character.id, { name, promptName: "Mira" });
  await library.chats.update(seeded.chat.id, { title: "灯台の夜 (branch)" });
  const messages = await library.messages.getPageBefore(seeded.chat.id, { limit: 4 });
  await library.messages.update(messages[1], { hidden: true });
  await library.messages.update(messages[2], { role: "system", name: "" });
  await library.messages.update(messages[3], {
    role: "assistant",
    name: "Keeper",
    status: "error",
    swipes: [{ text: RICH_STORY[3], reasoning: "The player needs a reminder of their items." }]
  });
  return seeded;
}

test("chat", async ({ page, context, openApp }) => {
  const clickButton = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).click();
  await openApp({ account: { purchasedGems: 42 }, seed: seedStory, path });
  await page.getByRole("button", { name: "Regenerate · 1 gem" }).waitFor();
  await waitForPortraits(page, 1);
  await captureScreen(page, "chat");

  await clickButton("Next reply");
  await page.getByText("3 / 3").waitFor();
  await clickButton("Next reply");
  await context.setOffline(true);
  await sendMessage(page, "I pocket the key and follow.");
  await page.getByText("Offline – not sent").waitFor();
  await captureScreen(page, "chat-offline");
  await context.setOffline(false);

  await clickButton("Cancel");
  await clickButton("More");
  await captureScreen(page, "chat-message-menu");
  await page.getByRole("dialog").getByRole("button", { name: "Edit" }).click();
  await captureScreen(page, "chat-edit");
  await clickButton("Cancel");
  await clickButton("Chat menu");
  await captureScreen(page, "chat-menu");
  await clickButton("Close");

  await sendMessage(page, "Wait for me. [stand-in: failing]");
  await page.getByText("Your gems were refunded.").waitFor();
  await captureScreen(page, "chat-failed");
  await sendMessage(page, "Hello? [stand-in: silent]");
  await page.getByRole("progressbar", { name: "Mira is writing" }).waitFor();
  await captureScreen(page, "chat-typing");
});

test("chat with every kind of message", async ({ page, openApp }) => {
  await openApp({ seed: seedRichStory, path });
  await page.getByRole("button", { name: "Reasoning" }).click();
  await captureScreen(page, "chat-rich");
});

test("empty chat", async ({ page, openApp }) => {
  await openApp(createChatOptions([]));
  await expect(page.getByRole("button", { name: "Open the scene · 1 gem" })).toBeVisible();
  await captureScreen(page, "chat-empty");
});
