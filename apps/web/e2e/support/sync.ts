import { expect, type Page } from "@playwright/test";
import { getDateInDays } from "./server";

export const PRO_ACCOUNT = { dailyGems: 30, proExpiresAt: getDateInDays(30) };

export async function enableSync(page: Page) {
  await page.goto("/sync");
  await page.getByRole("switch", { name: "Sync this device" }).click();
  await expect(page.getByRole("heading", { name: "Synced just now" })).toBeVisible();
}
