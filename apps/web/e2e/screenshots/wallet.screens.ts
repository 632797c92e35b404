import { configureBilling } from "../support/account";
import { API_URL } from "../support/addresses";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("wallet", async ({ page, openApp }) => {
  await openApp({ account: { dailyGems: 2, purchasedGems: 40 }, path: "/wallet" });
  const pack = page.getByRole("button", { name: "Buy 100 gems" });
  await expect(pack).toBeVisible();
  await captureScreen(page, "wallet");

  await configureBilling(page, { outcome: "failed" });
  await pack.click();
  await captureScreen(page, "wallet-purchase-failed");

  await configureBilling(page, { outcome: "pending" });
  await pack.click();
  await captureScreen(page, "wallet-purchase-pending");

  await configureBilling(page, { outcome: "purchased" });
  await page.getByRole("button", { name: "Upgrade" }).click();
  await page.getByRole("button", { name: "Claim daily · 30 gems" }).click();
  await expect(page.getByText(/Next claim in/)).toBeVisible();
  await captureScreen(page, "wallet-pro-claimed");
});

test("low balance", async ({ page, openApp }) => {
  await openApp({ path: "/wallet?requiredGems=3" });
  await expect(page.getByText("Nothing here yet")).toBeVisible();
  await captureScreen(page, "wallet-low-balance");

  await page.getByRole("button", { name: /Claim daily ·/ }).click();
  await expect(page.getByText("You have enough gems now.")).toBeVisible();
  await captureScreen(page, "wallet-low-balance-covered");
});

test("no store and no connection", async ({ page, openApp }) => {
  await openApp({ account: { purchasedGems: 1_234_567 }, path: "/settings" });
  const accountRow = page.getByRole("button", { name: /Free plan/ });
  await configureBilling(page, { isAvailable: false });
  await accountRow.click();
  await expect(page.getByText("The store isn’t available")).toBeVisible();
  await captureScreen(page, "wallet-store-unavailable");

  await page.getByRole("button", { name: "Back" }).click();
  await configureBilling(page, { isAvailable: true });
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.context().setOffline(true);
  await accountRow.click();
  await expect(page.getByRole("button", { name: "Retry" }).first()).toBeVisible();
  await captureScreen(page, "wallet-offline");
});
