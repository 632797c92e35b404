import { createCharacterDraft, createChatDraft, createMessageDraft } from "@inkfern/formats";
import { captureScreen, waitForPortraits } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { loadSampleCharacters } from "../support/sampleCharacters";

const LONG_NAME = "Seraphine Aldous-Whitlock, Last Cartographer of the Drowned Provinces";
const CLAIMED_ACCOUNT = {
  dailyGems: 2,
  purchasedGems: 40,
  lastClaimDate: new Date().toISOString().slice(0, 10)
};

async function seedLibrary(library) {
  const [plain] = await Promise.all(
    [LONG_NAME, "月下の錬金術師"].map(name =>
      library.characters.create(createCharacterDraft({ name, tags: ["地図", "Exploration"] }), {
        createdAt: 1
      })
    )
  );
  const samples = await loadSampleCharacters(library);
  for (const [index, { id, firstMessage }] of samples.slice(0, 4).entries()) {
    const chat = await library.chats.create(createChatDraft({ characterId: id }));
    const draft = createMessageDraft(firstMessage, {
      chatId: chat.id,
      index: 0,
      role: "assistant"
    });
    await library.messages.insert([
      { ...draft, createdAt: Date.now() - 120_000 - index * 86_400_000 }
    ]);
  }
  await library.characters.update(samples[0].id, {
    alternateGreetings: ['*She is already in the boat.* "You are late."', "潮が満ちる前に出よう。"]
  });
  return { mira: samples[0], plain };
}

test("empty library", async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByRole("button", { name: "Claim daily" })).toBeVisible();
  await captureScreen(page, "library-empty");
  await page.getByRole("button", { name: "New character" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Enter a name.")).toBeVisible();
  await captureScreen(page, "character-new");
});

test("filled library", async ({ page, openApp }) => {
  await openApp({ account: CLAIMED_ACCOUNT, seed: seedLibrary });
  await expect(page.getByRole("button", { name: "Mira Vale" })).toBeVisible();
  await waitForPortraits(page, 4);
  await captureScreen(page, "library");
  await page.getByRole("searchbox").fill("exploration");
  await captureScreen(page, "library-search");
  await page.getByRole("searchbox").fill("dragon");
  await captureScreen(page, "library-no-matches");
});

test("character", async ({ page, openApp }) => {
  const { plain } = await openApp({
    seed: seedLibrary,
    path: ({ mira }) => `/character/${mira.id}`
  });
  await expect(page.getByRole("heading", { name: "Mira Vale" })).toBeVisible();
  await waitForPortraits(page, 1);
  await captureScreen(page, "character");
  for (const [rowName, name] of [
    ["First message", "greetings"],
    ["Personality and scenario", "traits"],
    ["Prompts and examples", "prompts"],
    ["Name, picture and tags", "profile"],
    ["Creator and notes", "credits"],
    ["Export", "export"],
    ["Description", "text-editor"]
  ]) {
    await page.getByRole("button", { name: rowName }).click();
    await captureScreen(page, `character-${name}`);
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await page.getByRole("button", { name: "More", exact: true }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await captureScreen(page, "character-delete");

  await page.goto(`/character/${plain.id}`);
  await expect(page.getByRole("heading", { name: LONG_NAME })).toBeVisible();
  await captureScreen(page, "character-without-avatar");
  await page.goto("/character/deleted");
  await expect(page.getByText("This was deleted")).toBeVisible();
  await captureScreen(page, "character-deleted");
});

test("generator", async ({ page, openApp }) => {
  await openApp({ account: CLAIMED_ACCOUNT, path: "/generate" });
  const idea = page.getByRole("textbox", { name: "Your idea" });
  const generate = page.getByRole("button", { name: "Generate · 5 gems" });
  await idea.waitFor();
  await captureScreen(page, "generator");
  await idea.fill("A lamplighter [stand-in: silent]");
  await generate.click();
  await captureScreen(page, "generator-progress");
  await page.getByRole("button", { name: "Cancel" }).click();
  await idea.fill("A lamplighter [stand-in: unusable]");
  await generate.click();
  await expect(page.getByText("gems were refunded")).toBeVisible();
  await captureScreen(page, "generator-failed");
  await idea.fill("A lamplighter");
  await generate.click();
  await expect(page.getByRole("heading", { name: "New character" })).toBeVisible();
  await captureScreen(page, "generator-draft");
});
