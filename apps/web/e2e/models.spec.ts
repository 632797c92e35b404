import { randomUUID } from "node:crypto";
import type { Request } from "@playwright/test";
import { addProviderKey, STAND_IN_BASE_URL } from "./support/account";
import { API_URL } from "./support/addresses";
import { createChatOptions, getMessageList, sendMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { fetchAsUser, findModelRequests, getDateInDays } from "./support/server";

const GREETING = "The tide is turning, traveller.";

function createKey() {
  return { secret: `sk-${randomUUID()}`, model: `model-${randomUUID()}` };
}

/** Signs in on Pro with 10 gems, adds `key`, and opens a chat that uses it. */
async function openChatWithKey(page, openApp, key) {
  const account = { dailyGems: 10, proExpiresAt: getDateInDays(30) };
  const { chat } = await openApp({ ...createChatOptions([GREETING], account), path: "/models" });
  await addProviderKey(page, key);
  await page.goto(`/chat/${chat.id}`);
  await page.getByRole("button", { name: /^Model: / }).click();
  await page.getByRole("radio", { name: key.model }).click();
  await expect(page.getByRole("radio", { name: key.model })).toBeHidden();
}

test("acceptance 7: a Free user sees the BYOK section locked, with Upgrade", async ({
  page,
  openApp
}) => {
  await openApp({ path: "/settings" });
  await page.getByRole("button", { name: /Models & Keys/ }).click();
  await expect(page.getByRole("radio", { name: /Large.*3 gems a reply/ })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Bring your own key with Pro" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Add a key" })).toBeHidden();

  await page.getByRole("button", { name: "Upgrade" }).click();
  await expect(page.getByRole("heading", { name: "Wallet & Pro" })).toBeVisible();
});

test("acceptance 8: a chat with an own key goes to its base URL and costs no gems", async ({
  page,
  email,
  openApp
}) => {
  const key = createKey();
  const text = `Where is the brass key? ${randomUUID()}`;
  const requests: Request[] = [];
  const socketFrames: string[] = [];
  page.on("request", request => requests.push(request));
  page.on("websocket", socket =>
    socket.on("framesent", ({ payload }) => socketFrames.push(String(payload)))
  );
  await openChatWithKey(page, openApp, key);

  await sendMessage(page, text);
  await expect
    .poll(() => findModelRequests(text))
    .toMatchObject([
      { authorization: `Bearer ${key.secret}`, body: { model: key.model }, state: "completed" }
    ]);
  const [{ reply }] = await findModelRequests(text);
  await expect(getMessageList(page)).toContainText(/[\p{L} ]{12,}/u.exec(reply)[0].trim());

  const requestsWithText = requests.filter(request => request.postData()?.includes(text));
  expect(requestsWithText.map(request => request.url())).toEqual([
    `${STAND_IN_BASE_URL}/chat/completions`
  ]);
  const backendRequests = requests.filter(request => request.url().startsWith(API_URL));
  expect(backendRequests).not.toHaveLength(0);
  const backendTraffic = JSON.stringify([
    socketFrames,
    backendRequests.map(request => [request.url(), request.headers(), request.postData()])
  ]);
  for (const privateText of [key.secret, text, GREETING]) {
    expect(backendTraffic).not.toContain(privateText);
  }
  await expect(page.getByRole("button", { name: "Wallet, 10 gems" })).toBeVisible();
  expect(await fetchAsUser(email, "/wallet")).toMatchObject({ dailyGems: 10, purchasedGems: 0 });
});

test("a provider's 401 is shown as returned, and neither signs out nor opens the Wallet", async ({
  page,
  openApp
}) => {
  await openChatWithKey(page, openApp, createKey());
  await sendMessage(page, "Hello? [stand-in: 401]");
  await expect(page.getByText("Incorrect API key provided.")).toBeVisible();
  await expect(page).toHaveURL(/\/chat\//);

  await page.reload();
  await expect(getMessageList(page)).toContainText(GREETING);
});

test("a saved key is tested after a reload without being shown", async ({ page, openApp }) => {
  const key = createKey();
  await openApp({ account: { proExpiresAt: getDateInDays(30) }, path: "/models" });
  await addProviderKey(page, key);
  await page.getByRole("button", { name: `Edit ${key.model}` }).click();
  await page.reload();

  await page.getByRole("button", { name: "Test key" }).click();
  await expect(page.getByText("The key works")).toBeVisible();
  await expect(page.getByLabel("API key")).toHaveValue("");
  expect(await findModelRequests(key.model)).toMatchObject([
    { authorization: `Bearer ${key.secret}` }
  ]);
});
