import { configureBilling, getBalanceCard } from "./support/account";
import { API_URL } from "./support/addresses";
import { expect, openSignedInApp, test } from "./support/fixtures";
import { fetchAsUser, getDateInDays, setAccountState } from "./support/server";

test("acceptance 1: a new account claims 10 gems, and a second claim that day is refused", async ({
  page,
  browser,
  email,
  openApp
}) => {
  await openApp();
  // This device gets no live updates, so it still offers the claim after the first device's.
  const stalePage = await browser.newPage();
  await stalePage.routeWebSocket(/socket\.io/, () => undefined);
  await stalePage.route(/socket\.io/, route => route.abort());
  await openSignedInApp(stalePage, email, { path: "/wallet" });
  await expect(getBalanceCard(stalePage, 0)).toBeVisible();

  await page.getByRole("button", { name: "Claim daily" }).click();
  await expect(page.getByRole("button", { name: "Wallet, 10 gems" })).toHaveText("10");
  await expect(page.getByRole("button", { name: "Claim daily" })).toBeHidden();

  await stalePage.getByRole("button", { name: "Claim daily" }).click();
  await expect(stalePage.getByText("You’ve already claimed today’s gems.")).toBeVisible();
  await expect(stalePage.getByText(/Next claim in/)).toBeVisible();
  expect(await fetchAsUser(email, "/wallet")).toMatchObject({ dailyGems: 10, canClaim: false });
  await stalePage.close();
});

test("acceptance 9: after Pro expires, purchased gems remain and the claim grants 10", async ({
  page,
  email,
  openApp
}) => {
  await openApp({
    account: { purchasedGems: 50, proExpiresAt: getDateInDays(1) },
    path: "/wallet"
  });
  await expect(page.getByRole("button", { name: "Claim daily · 30 gems" })).toBeVisible();

  await setAccountState(email, { proExpiresAt: getDateInDays(-1) });
  await page.reload();
  await page.getByRole("button", { name: "Claim daily · 10 gems" }).click();

  await expect(getBalanceCard(page, 60)).toBeVisible();
  await expect(page.getByText("50 purchased, never expire")).toBeVisible();
  expect(await fetchAsUser(email, "/wallet")).toMatchObject({
    plan: "free",
    dailyGems: 10,
    purchasedGems: 50
  });
});

test("a gem pack and Pro are credited by the server", async ({ page, email, openApp }) => {
  await openApp({ path: "/wallet" });
  await page.getByRole("button", { name: "Buy 550 gems for $9.99" }).click();
  await expect(page.getByText("+550")).toBeVisible();
  await page.getByRole("button", { name: "Upgrade" }).click();
  await expect(page.getByText(/Pro until/)).toBeVisible();
  expect(await fetchAsUser(email, "/wallet")).toMatchObject({ plan: "pro", purchasedGems: 550 });
});

test("a purchase that did not reach the server completes after a reload", async ({
  page,
  openApp
}) => {
  await openApp({ path: "/wallet" });
  await page.route(`${API_URL}/billing/purchases`, route => route.abort());
  await page.getByRole("button", { name: "Buy 100 gems for $1.99" }).click();
  await expect(page.getByText("Paid, but not added yet")).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(getBalanceCard(page, 100)).toBeVisible();
});

test("a pending purchase is credited once it is approved", async ({ page, openApp }) => {
  await openApp({ path: "/wallet" });
  await configureBilling(page, { outcome: "pending" });
  await page.getByRole("button", { name: "Buy 100 gems for $1.99" }).click();
  await expect(page.getByText("Waiting for approval")).toBeVisible();

  await page.evaluate(() => globalThis.fakeBilling.approvePendingPurchases());
  await page.getByRole("button", { name: "Check again" }).click();
  await expect(getBalanceCard(page, 100)).toBeVisible();
  await expect(page.getByText("Waiting for approval")).toBeHidden();
});
