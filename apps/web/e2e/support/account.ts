import type { Page } from "@playwright/test";
import { MODEL_URL } from "./addresses";
import { expect } from "./fixtures";

export const STAND_IN_BASE_URL = `${MODEL_URL}/v1`;

export function getBalanceCard(page: Page, gemCount: number) {
  return page.getByRole("img", { name: new RegExp(`^Balance: ${gemCount} gems?$`) });
}

/** Assigns fields of the page's `FakeBilling`. They last until the next reload. */
export function configureBilling(page: Page, fields: { outcome?: string; isAvailable?: boolean }) {
  return page.evaluate(fields => void Object.assign(globalThis.fakeBilling, fields), fields);
}

/** Fills the open key form with the stand-in model as a custom provider. */
export async function fillKeyForm(page: Page, key: { secret: string; model: string }) {
  await page.getByRole("button", { name: /^Provider/ }).click();
  await page.getByRole("radio", { name: /Custom server/ }).click();
  await expect(page.getByRole("radio", { name: /Custom server/ })).toBeHidden();
  await page.getByLabel("Base URL").fill(STAND_IN_BASE_URL);
  await page.getByLabel("API key").fill(key.secret);
  await page.getByLabel("Model name").fill(key.model);
}

/** Adds a key from Models & Keys, and waits until that screen lists it. */
export async function addProviderKey(page: Page, key: { secret: string; model: string }) {
  await page.getByRole("button", { name: "Add a key" }).click();
  await fillKeyForm(page, key);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("radio", { name: key.model })).toBeVisible();
}
