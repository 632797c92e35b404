import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { createJsonFile, createPngCard } from "@inkfern/core/test/importFixtures";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import type { Page } from "@playwright/test";
import { createChatOptions, getMessageList } from "./support/chat";
import { chooseFiles, readDownload } from "./support/files";
import { expect, openSignedInApp, test } from "./support/fixtures";
import { loadSampleCharacters } from "./support/sampleCharacters";
import { getButton } from "./support/locators";

const FIXTURE_URL = new URL(
  "../../../packages/formats/test/fixtures/samples/edge/",
  import.meta.url
);

const getFixturePath = (path: string) => fileURLToPath(new URL(path, FIXTURE_URL));

async function confirmImport(page: Page) {
  await getButton(page, /^Import \d+ items?$/).click();
  await expect(page.getByRole("heading", { name: "Import complete" })).toBeVisible();
}

async function expectLoadedImage(page: Page, name: RegExp) {
  await expect(getButton(page, name).locator("img")).not.toHaveJSProperty("naturalWidth", 0);
}

test("acceptance 2: a v2 PNG card appears with its avatar and greeting, and its file is unchanged", async ({
  page,
  openApp
}) => {
  const path = getFixturePath("character/multibyte-text.png");
  const originalBytes = await readFile(path);
  await openApp();
  await chooseFiles(page, getButton(page, "Import"), [path]);
  await expect(page.getByRole("checkbox", { name: /渡し守 Émeline.*Card v2/ })).toBeChecked();
  await confirmImport(page);
  await getButton(page, "Done").click();

  await expectLoadedImage(page, /渡し守 Émeline/);
  await getButton(page, /渡し守 Émeline/).click();
  await getButton(page, "Start chat").click();
  await expect(getMessageList(page)).toContainText("“足元に気をつけて” — 어서 오세요, café");
  expect(await readFile(path)).toEqual(originalBytes);
});

test("acceptance 3: a PNG without character data shows the error and adds nothing", async ({
  page,
  openApp
}) => {
  await openApp();
  await chooseFiles(page, getButton(page, "Import"), [getFixturePath("error/no-card.png")]);
  await expect(page.getByText("No character data in image", { exact: true })).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toHaveCount(0);
  await getButton(page, "Back").click();
  await expect(page.getByText("Import a card or create one")).toBeVisible();
});

test("acceptance 4: a v3 card exports its unknown extension fields unchanged", async ({
  page,
  openApp
}) => {
  const card = {
    spec: "chara_card_v3",
    spec_version: "3.0",
    root_note: { kept: true },
    data: {
      name: "Mira",
      first_mes: "Welcome.",
      data_note: [1, null, "潮"],
      extensions: { vendor: { moods: ["calm"], weight: 0.25, unset: null } }
    }
  };
  await openApp();
  await chooseFiles(page, getButton(page, "Import"), [createJsonFile("Mira.json", card)]);
  await confirmImport(page);
  await getButton(page, /^Mira.*Card v3/).click();
  await getButton(page, "Export").click();
  const { name, bytes } = await readDownload(page, getButton(page, /^Export JSON/));

  const exported = JSON.parse(bytes.toString());
  expect(name).toBe("Mira.json");
  expect(exported).toMatchObject(card);
  expect(exported.data.extensions).toEqual(card.data.extensions);
});

test("acceptance 11: an exported chat of 10 messages imports as a new chat with the same messages", async ({
  page,
  openApp
}) => {
  const texts = Array.from({ length: 10 }, (_, index) => `Line ${index + 1}.`);
  const { chat } = await openApp(createChatOptions(texts));
  await getButton(page, "Chat menu").click();
  const file = await readDownload(page, getButton(page, /^Export JSONL/));

  await page.goto("/");
  await chooseFiles(page, getButton(page, "Import"), [file]);
  await expect(page.getByRole("checkbox", { name: /Chat with Mira.*10 messages/ })).toBeChecked();
  await confirmImport(page);
  await getButton(page, "Open chat").click();

  await expect(page).toHaveURL(new RegExp(`/chat/(?!${chat.id})`));
  await expect(getMessageList(page)).toContainText("Line 10.");
  await getButton(page, "Chat menu").click();
  const { bytes } = await readDownload(page, getButton(page, /^Export JSONL/));
  const [, ...messages] = bytes
    .toString()
    .trim()
    .split("\n")
    .map(line => JSON.parse(line));
  expect(messages.map(({ mes, is_user }) => [mes, is_user])).toEqual(
    texts.map((text, index) => [text, index % 2 === 1])
  );
  expect(bytes).toEqual(file.bytes);
});

test("files dropped on the window start an import, and leaving stores nothing", async ({
  page,
  openApp
}) => {
  await openApp();
  await expect(page.getByText("Import a card or create one")).toBeVisible();
  const dataTransfer = await page.evaluateHandle(
    bytes => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], "Mira.png"));
      return transfer;
    },
    Array.from(createPngCard("Mira").bytes)
  );
  await page.dispatchEvent("body", "drop", { dataTransfer });
  await expect(page.getByRole("checkbox", { name: /Mira/ }).locator("img")).toBeAttached();

  await page.goBack();
  await expect(page.getByText("Import a card or create one")).toBeVisible();
  await page.goForward();
  await expect(getButton(page, "Choose files")).toBeVisible();
});

test("Export all restores the library on another device", async ({
  page,
  openApp,
  browser,
  email
}) => {
  await openApp({
    path: "/settings",
    async seed(library) {
      await loadSampleCharacters(library);
      await seedChat(library, ["The tide is turning."]);
    }
  });
  const archive = await readDownload(page, getButton(page, /^Export all/));
  expect(archive.name).toMatch(/^Inkfern \d{4}-\d\d-\d\d\.zip$/);

  const otherPage = await browser.newPage();
  await openSignedInApp(otherPage, `other-${email}`);
  await chooseFiles(otherPage, getButton(otherPage, "Import"), [archive]);
  await confirmImport(otherPage);
  await getButton(otherPage, "Done").click();
  await expectLoadedImage(otherPage, /^Mira Vale/);
  await otherPage.goto("/chats");
  await expect(otherPage.getByText("The tide is turning.")).toBeVisible();
  await otherPage.close();
});
