import type { Library } from "@inkfern/core/storage";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import type { Page } from "@playwright/test";
import { createChatOptions, getComposer, getMessageList, sendMessage } from "./support/chat";
import { expect, submitSignIn, test } from "./support/fixtures";
import { fetchAsUser, findModelRequests, setAccountState } from "./support/server";
import { getButton } from "./support/locators";

const COMPLETION_URL = "**/chat/complete";
const ENDLESS_REPLY = "[stand-in: chunks=5000 rate=20]";

const readBalance = async (email: string) => (await fetchAsUser(email, "/wallet")).dailyGems;
const waitForIdleChat = (page: Page) => getButton(page, "Regenerate · 1 gem").waitFor();

/** The text of the last message, without whitespace. */
async function readLastMessage(page: Page) {
  const texts = await getMessageList(page)
    .getByTestId("message")
    .evaluateAll(bubbles =>
      bubbles
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(bubble => bubble.textContent)
    );
  return (texts.at(-1) ?? "").replace(/\s|This reply was cut off/g, "");
}

async function waitForPartialReply(page: Page) {
  await getButton(page, "Stop").waitFor();
  await expect.poll(async () => (await readLastMessage(page)).length).toBeGreaterThan(150);
}

async function expectContinuation(page: Page) {
  await waitForIdleChat(page);
  const partialText = await readLastMessage(page);
  expect(partialText).not.toBe("");
  await getButton(page, "Continue · 1 gem").first().click();
  await expect
    .poll(async () => (await readLastMessage(page)).length)
    .toBeGreaterThan(partialText.length);
  expect((await readLastMessage(page)).slice(0, 10)).toBe(partialText.slice(0, 10));
}

test("a reply streams, costs one gem and survives a reload", async ({ page, openApp, email }) => {
  await openApp(createChatOptions());
  await getComposer(page).fill("Who keeps the light?");
  await getComposer(page).press("Enter");
  await expect.poll(() => readBalance(email)).toBe(9);
  await waitForIdleChat(page);
  await expect(getButton(page, /\b9 gems/)).toBeVisible();
  const reply = await readLastMessage(page);

  await page.reload();
  await expect(page.getByText("Who keeps the light?")).toBeVisible();
  await expect.poll(() => readLastMessage(page)).toBe(reply);
  await expect(getComposer(page)).toHaveValue("");
});

test("acceptance 5: a price above the balance opens the Wallet without a request", async ({
  page,
  openApp
}) => {
  const requests: string[] = [];
  page.on("request", request => requests.push(request.url()));
  await openApp(createChatOptions(undefined, { dailyGems: 2 }));
  await getButton(page, /^Model: /).click();
  await page.getByRole("radio", { name: /Large/ }).click();
  await getButton(page, "Model: Large · 3 gems").waitFor();
  await sendMessage(page, "Too costly.");

  await expect(page).toHaveURL(/\/wallet\?requiredGems=3$/);
  expect(requests.filter(url => url.includes("/chat/complete"))).toEqual([]);
  await page.goBack();
  await expect(getComposer(page)).toHaveValue("Too costly.");
});

test("acceptance 6: sending offline keeps the draft and the balance", async ({
  page,
  context,
  openApp,
  email
}) => {
  await openApp(createChatOptions());
  await waitForIdleChat(page);
  await context.setOffline(true);
  await sendMessage(page, "Anyone there?");

  await expect(page.getByText("Offline – not sent")).toBeVisible();
  await expect(getComposer(page)).toHaveValue("Anyone there?");
  await expect(getMessageList(page).getByText("Anyone there?")).toBeHidden();
  expect(await readBalance(email)).toBe(10);

  await context.setOffline(false);
  await getButton(page, "Retry").click();
  await expect(getMessageList(page).getByText("Anyone there?")).toBeVisible();
});

test("an unreachable server keeps the draft, also after a reload", async ({ page, openApp }) => {
  await openApp(createChatOptions());
  await page.route(COMPLETION_URL, route => route.abort());
  await sendMessage(page, "Anyone there?");
  await expect(page.getByText("Offline – not sent")).toBeVisible();

  await page.reload();
  await expect(getComposer(page)).toHaveValue("Anyone there?");
  await expect(getMessageList(page).getByText("Anyone there?")).toBeHidden();
});

test("each chat keeps its own draft", async ({ page, openApp }) => {
  const [first, second] = await openApp({
    seed: async (library: Library) => [await seedChat(library), await seedChat(library)],
    path: ([{ chat }]) => `/chat/${chat.id}`
  });
  await getComposer(page).fill("Unsent words");
  await getButton(page, "Back").click();
  await page.getByRole("heading", { name: "Library" }).waitFor();

  await page.goto(`/chat/${second.chat.id}`);
  await expect(getComposer(page)).toHaveValue("");
  await page.goto(`/chat/${first.chat.id}`);
  await expect(getComposer(page)).toHaveValue("Unsent words");
});

test("a 402 response opens the Wallet and keeps the draft", async ({ page, openApp, email }) => {
  await openApp(createChatOptions());
  await page.route(COMPLETION_URL, async route => {
    await setAccountState(email, { dailyGems: 0 });
    await route.continue();
  });
  await sendMessage(page, "Spent elsewhere.");
  await expect(page).toHaveURL(/\/wallet\?requiredGems=1$/);
  await page.goBack();
  await expect(getComposer(page)).toHaveValue("Spent elsewhere.");
});

test("a 401 response opens sign-in and keeps the draft", async ({ page, openApp, email }) => {
  const { chat } = await openApp(createChatOptions());
  await page.route(COMPLETION_URL, route =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer expired" } })
  );
  await sendMessage(page, "Still mine.");
  await submitSignIn(page, email);
  await page.goto(`/chat/${chat.id}`);
  await expect(getComposer(page)).toHaveValue("Still mine.");
});

test("a reply keeps streaming after the user leaves the chat", async ({ page, openApp, email }) => {
  const { chat } = await openApp(createChatOptions());
  await sendMessage(page, `${email.replace("@", " ")} [stand-in: chunks=60 rate=20]`);
  await getButton(page, "Stop").waitFor();
  await getButton(page, "Back").click();
  const readRequest = async () => (await findModelRequests(email.replace("@", " ")))[0];
  await expect.poll(async () => (await readRequest())?.state).toBe("completed");

  const otherPage = await page.context().newPage();
  await otherPage.goto(`/chat/${chat.id}`);
  const expectedText = (await readRequest()).reply.replace(/[\s*]/g, "");
  await expect.poll(() => readLastMessage(otherPage)).toBe(expectedText);
});

test("Stop keeps the partial reply, which can be continued", async ({ page, openApp }) => {
  await openApp(createChatOptions());
  await sendMessage(page, ENDLESS_REPLY);
  await waitForPartialReply(page);
  await getButton(page, "Stop").click();
  await expectContinuation(page);
});

test("a dropped connection keeps the partial reply, which can be continued", async ({
  page,
  openApp
}) => {
  await openApp(createChatOptions());
  await sendMessage(page, "[stand-in: dropping]");
  await page.getByText("This reply was cut off").waitFor();
  await expectContinuation(page);
});

test("a closed tab keeps the partial reply, which can be continued", async ({
  page,
  context,
  openApp
}) => {
  const { chat } = await openApp(createChatOptions());
  await sendMessage(page, ENDLESS_REPLY);
  await waitForPartialReply(page);
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto(`/chat/${chat.id}`);
  await reopenedPage.getByText("This reply was cut off").waitFor();
  await expectContinuation(reopenedPage);
});

test("a failed Regenerate keeps the earlier reply and refunds", async ({
  page,
  openApp,
  email
}) => {
  await openApp(createChatOptions(["Welcome.", "[stand-in: failing]", "The earlier reply."]));
  await getButton(page, "Regenerate · 1 gem").click();
  await expect(page.getByText("Your gems were refunded.")).toBeVisible();
  await expect(page.getByText("The earlier reply.")).toBeVisible();
  await expect(page.getByText("1 / 1")).toBeVisible();
  expect(await readBalance(email)).toBe(10);
});

test("a double tap sends once", async ({ page, openApp, email }) => {
  await openApp(createChatOptions());
  await getComposer(page).fill("Only once.");
  await getButton(page, "Send").dblclick();
  await expect.poll(() => readBalance(email)).toBe(9);
  await waitForIdleChat(page);
  await expect(getMessageList(page).getByText("Only once.")).toHaveCount(1);
  expect(await readBalance(email)).toBe(9);
});

test("two tabs on one chat lose no message", async ({ page, context, openApp }) => {
  const { chat } = await openApp(createChatOptions());
  const otherPage = await context.newPage();
  await otherPage.goto(`/chat/${chat.id}`);
  await Promise.all([
    sendMessage(page, "First tab [stand-in: chunks=4 delay=1]"),
    sendMessage(otherPage, "Second tab [stand-in: chunks=4 delay=1]")
  ]);
  for (const tab of [page, otherPage]) {
    await expect(getMessageList(tab).getByTestId("message")).toHaveCount(5);
    await waitForIdleChat(tab);
  }

  await page.reload();
  await expect(getMessageList(page).getByTestId("message")).toHaveCount(5);
  await expect(getMessageList(page).getByText(/^(First|Second) tab/)).toHaveCount(2);
});

test("Enter does not send with Shift or during IME composition", async ({ page, openApp }) => {
  await openApp(createChatOptions());
  const composer = getComposer(page);
  await composer.fill("你好");
  const { height } = await composer.boundingBox();
  await composer.dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await composer.press("Shift+Enter");
  await composer.pressSequentially("ok");
  await expect(composer).toHaveValue("你好\nok");
  expect((await composer.boundingBox()).height).toBeGreaterThan(height);
});
