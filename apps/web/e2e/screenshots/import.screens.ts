import { createChatFile, createJsonCard, createJsonFile } from "@inkfern/core/test/importFixtures";
import { createPngCard, createScript, createWorldFile } from "@inkfern/core/test/importFixtures";
import { createCharacterDraft } from "@inkfern/formats";
import type { Page } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { chooseFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import { loadSampleCharacters } from "../support/sampleCharacters";

async function drawPortrait(page: Page, sky: string, figure: string) {
  await page.setContent(`<svg width="200" height="300" style="background:${sky}">
    <circle cx="100" cy="130" r="70" fill="#fff" opacity=".5"/>
    <g fill="${figure}"><circle cx="100" cy="140" r="32"/><ellipse cx="100" cy="260" rx="70" ry="84"/></g>
  </svg>`);
  return page.locator("svg").screenshot();
}

/** Each read takes 200 ms, and none finishes after the first `maxReadCount`. */
function slowDownBlobReads(page: Page, maxReadCount: number) {
  return page.evaluate(remainingCount => {
    const readBlob = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = function () {
      return new Promise(resolve => {
        if (remainingCount-- > 0) setTimeout(() => resolve(readBlob.call(this)), 200);
      });
    };
  }, maxReadCount);
}

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

async function createMixedFiles(page: Page) {
  const dusk = await drawPortrait(page, "#d9627a", "#2a1a55");
  const sea = await drawPortrait(page, "#1c7f92", "#05263a");
  const chat = createChatFile("Mira Vale", 212);
  const lore = { entries: [{ keys: ["tide"], content: "It rises." }] };
  return [
    createPngCard("Mira Vale", { alternateGreetings: ["Well met.", "You again."] }, dusk),
    createPngCard("Captain Oru", {}, sea),
    createJsonCard("潮見坂の灯台守 and the exceedingly long title of her second apprentice", {
      character_book: lore,
      extensions: { regex_scripts: [createScript("Dashes"), createScript("Quotes")] }
    }),
    createWorldFile("Saltmere Coast", 148),
    createJsonFile("Slow Burn.json", { prompts: [], temperature: 3, proxy_password: "x" }),
    createJsonFile("personas.json", { personas: { "a.png": "Rowan", "b.png": "Wren" } }),
    { ...chat, bytes: Buffer.concat([chat.bytes, Buffer.from("\n{broken")]) },
    createChatFile("The Archivist", 40),
    { name: "harbour.png", bytes: sea },
    createJsonFile("ChatML.json", { name: "ChatML", input_sequence: "", output_sequence: "" })
  ];
}

test("preview and result", async ({ page, openApp }) => {
  const files = await createMixedFiles(page);
  await openApp({
    path: "/import",
    seed: library => library.characters.create(createCharacterDraft({ name: "Captain Oru" }))
  });
  await expect(getButton(page, "Choose files")).toBeVisible();
  await captureScreen(page, "import-empty");

  await chooseFiles(page, getButton(page, "Choose files"), files.slice(-2));
  await expect(page.getByText("No character data in image")).toBeVisible();
  await captureScreen(page, "import-nothing");

  await chooseFiles(page, getButton(page, "Choose other files"), files);
  await expect(page.locator("img")).toHaveCount(2);
  await captureScreen(page, "import-preview");

  await getButton(page, /^Chat with The Archivist/).click();
  await expect(page.getByText("Who is this chat with?")).toBeVisible();
  await captureScreen(page, "import-chat-character");

  await getButton(page, "Close").click();
  await getButton(page, "Import 7 items").click();
  await expect(page.getByText("Some files weren’t imported")).toBeVisible();
  await captureScreen(page, "import-result-partial");

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText("Use as the active preset")).toBeInViewport();
  await captureScreen(page, "import-result-steps");
});

test("one card", async ({ page, openApp }) => {
  const [card] = await createMixedFiles(page);
  await openApp({ path: "/import" });
  await chooseFiles(page, getButton(page, "Choose files"), [card]);
  await getButton(page, "Import 1 item").click();
  await expect(page.getByText("Import complete")).toBeVisible();
  await captureScreen(page, "import-result");
});

test("progress", async ({ page, openApp }) => {
  await openApp({ path: "/import" });
  await slowDownBlobReads(page, 30);
  const cards = Array.from({ length: 40 }, (_, index) => createPngCard(`Card ${index + 1}`));
  await chooseFiles(page, getButton(page, "Choose files"), cards);
  await expect(page.getByText(/^\d\d of 40$/)).toBeVisible();
  await captureScreen(page, "import-progress");
});

test("Export all with a damaged record", async ({ page, openApp }) => {
  await openApp({
    path: "/settings",
    async seed(library) {
      const { id } = await library.characters.create(createCharacterDraft({ name: "Captain Oru" }));
      await library.store.write([{ key: `record/character/${id}`, value: "{" }]);
    }
  });
  await getButton(page, /^Export all/).click();
  await expect(page.getByText("1 damaged item is missing from the zip")).toBeVisible();
  await captureScreen(page, "export-all-incomplete");
});

test("Export all in progress", async ({ page, openApp }) => {
  await openApp({ path: "/settings", seed: loadSampleCharacters });
  await getButton(page, /^Export all/).waitFor();
  await slowDownBlobReads(page, 3);
  await getButton(page, /^Export all/).click();
  await expect(page.getByRole("progressbar", { name: "Export progress" })).toBeVisible();
  await captureScreen(page, "export-all");
});
