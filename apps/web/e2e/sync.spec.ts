import type { Library } from "@inkfern/core/storage";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import type { Page } from "@playwright/test";
import { getMessageList, sendMessage } from "./support/chat";
import { readDownload } from "./support/files";
import { test as base, expect, openSignedInApp } from "./support/fixtures";
import { loadSampleCharacters } from "./support/sampleCharacters";
import { setAccountState } from "./support/server";
import { enableSync, PRO_ACCOUNT } from "./support/sync";

const STORY = ["First line", "Second line", "Third line", "Fourth line", "Fifth line"];
const seed = (library: Library) => seedChat(library, STORY);

/** `otherPage` is a second browser profile, which shares no storage with `page`. */
const test = base.extend<{ otherPage: Page }>({
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  }
});

/** Blocks the sync routes only, so that the profile can still get replies. */
function blockSyncRoutes(page: Page) {
  return page.route("**/sync/**", route => route.abort("internetdisconnected"));
}

async function chooseMessageAction(page: Page, text: string, action: string) {
  await getMessageList(page).getByText(text, { exact: true }).click({ delay: 800 });
  await page.getByRole("button", { name: action, exact: true }).last().click();
}

async function editMessage(page: Page, text: string, newText: string) {
  await chooseMessageAction(page, text, "Edit");
  await page.getByRole("textbox", { name: "Edit message" }).fill(newText);
  await page.getByRole("button", { name: /^(Save|Done)$/ }).click();
  await expect(getMessageList(page).getByText(newText)).toBeVisible();
}

async function sendAndAwaitReply(page: Page, text: string) {
  await sendMessage(page, `${text} [stand-in: chunks=3 rate=1000]`);
  await expect(getMessageList(page).getByText(text)).toBeVisible();
  await expect(page.getByRole("button", { name: "Stop" })).toBeHidden();
}

async function readExportedMessages(page: Page) {
  await page.getByRole("button", { name: "Chat menu" }).click();
  const { bytes } = await readDownload(page, page.getByRole("button", { name: "Export JSONL" }));
  const lines = Buffer.from(bytes).toString().trim().split("\n");
  return lines.slice(1).map(line => JSON.parse(line).mes);
}

test("two profiles converge after offline edits, deletes and appends to one chat", async ({
  page,
  otherPage,
  openApp,
  email
}) => {
  test.slow();
  const pages = [page, otherPage];
  const { chat } = await openApp({ account: PRO_ACCOUNT, seed });
  await openSignedInApp(otherPage, email);
  for (const each of pages) {
    await enableSync(each);
    await each.goto(`/chat/${chat.id}`);
    await blockSyncRoutes(each);
  }

  await sendAndAwaitReply(page, "Appended on one");
  await sendAndAwaitReply(otherPage, "Appended on two");
  for (const each of pages) await each.context().setOffline(true);
  await editMessage(page, "First line", "Edited on one");
  await editMessage(otherPage, "Second line", "Edited on two");
  await chooseMessageAction(page, "Third line", "Delete");
  await chooseMessageAction(otherPage, "Fourth line", "Delete");
  for (const each of pages) {
    await each.unrouteAll();
    await each.context().setOffline(false);
  }

  await expect(getMessageList(page).getByText("Appended on two")).toBeAttached();
  await expect(getMessageList(otherPage).getByText("Appended on one")).toBeAttached();
  const messages = await readExportedMessages(page);
  expect(await readExportedMessages(otherPage)).toEqual(messages);
  expect(messages.slice(0, 3)).toEqual(["Edited on one", "Edited on two", "Fifth line"]);
  expect(messages).toHaveLength(7);
});

test("characters arrive with their avatars while the other profile is open", async ({
  page,
  otherPage,
  openApp,
  email
}) => {
  await openApp({ account: PRO_ACCOUNT, seed: loadSampleCharacters });
  await openSignedInApp(otherPage, email);
  await enableSync(otherPage);
  await otherPage.getByRole("button", { name: "Back" }).click();

  await enableSync(page);

  const card = otherPage.getByRole("button", { name: /^Mira Vale/ });
  await expect(card.locator("img")).toHaveAttribute("src", /^blob:/);
});

test("deleting the cloud copy turns sync off on the other profile", async ({
  page,
  otherPage,
  openApp,
  email
}) => {
  await openApp({ account: PRO_ACCOUNT, seed });
  await openSignedInApp(otherPage, email);
  for (const each of [page, otherPage]) await enableSync(each);

  await page.getByRole("button", { name: "Delete cloud copy" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(otherPage.getByRole("switch", { name: "Sync this device" })).not.toBeChecked();
  await otherPage.goto("/");
  await expect(otherPage.getByRole("button", { name: /^Mira/ })).toBeVisible();
});

test("a wallet change arrives without a reload", async ({ page, openApp, email }) => {
  await openApp({ account: { purchasedGems: 5 } });
  await expect(page.getByRole("button", { name: "Wallet, 5 gems" })).toBeVisible();

  await setAccountState(email, { purchasedGems: 77 });

  await expect(page.getByRole("button", { name: "Wallet, 77 gems" })).toBeVisible();
});

for (const history of ["never on", "turned off"]) {
  test(`with sync ${history}, only model calls carry chat or card text`, async ({
    page,
    openApp
  }) => {
    const { chat, character } = await openApp({ account: PRO_ACCOUNT, seed });
    if (history === "turned off") {
      await enableSync(page);
      await page.getByRole("switch", { name: "Sync this device" }).click();
      await page.getByRole("heading", { name: "Sync is off" }).waitFor();
    }
    const payloads: string[] = [];
    page.context().on("request", request => {
      payloads.push(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`);
    });
    page.on("websocket", socket =>
      socket.on("framesent", frame => payloads.push(`${frame.payload}`))
    );

    await page.goto(`/character/${character.id}`);
    await page.getByRole("button", { name: "Name, picture and tags" }).click();
    await page.getByRole("textbox", { name: "Name" }).fill("Zephyrine");
    await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
    await page.getByRole("button", { name: "Save" }).click();
    await page.getByText("Saved").waitFor();
    await page.goto(`/chat/${chat.id}`);
    await sendAndAwaitReply(page, "Zephyrine chat text");
    await editMessage(page, "Fifth line", "Zephyrine edit");
    await page.goto("/sync");
    await page.getByRole("heading", { name: "Sync is off" }).waitFor();

    const paths = payloads
      .filter(payload => /Zephyrine|Mira|First line|\/sync\/\w/.test(payload))
      .map(payload => new URL(payload.split(" ")[0]).pathname);
    expect(paths).toEqual(["/chat/complete"]);
  });
}
