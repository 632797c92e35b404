import { randomUUID } from "node:crypto";
import type { Library } from "@inkfern/core/storage";
import { test as base, expect, type Page } from "@playwright/test";
import { seedDevice } from "./seedDevice";
import { setAccountState, type AccountState } from "./server";
import { submitSignIn } from "./signIn";

export { expect, submitSignIn };

interface OpenOptions<T> {
  account?: AccountState;
  /** Fills the device's library before the app starts. */
  seed?: (library: Library) => Promise<T>;
  /** The URL to open, or a function of the result of `seed`. */
  path?: string | ((seeded: T) => string);
}

/** Signs in on `page` and resolves to the result of `options.seed`. */
export async function openSignedInApp<T>(page: Page, email: string, options: OpenOptions<T> = {}) {
  const { account = {}, seed, path = "/" } = options;
  const { id } = await setAccountState(email, account);
  const seeded = (seed && (await seedDevice(page, id, seed))) as T;
  await page.goto(typeof path === "string" ? path : path(seeded));
  await submitSignIn(page, email);
  return seeded;
}

export const test = base.extend<{
  /** An address that no other test uses. */
  email: string;
  openApp: <T>(options?: OpenOptions<T>) => Promise<T>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  email: ({}, provide) => provide(`reader-${randomUUID().slice(0, 8)}@inkfern.test`),
  openApp: ({ page, email }, provide) => provide(options => openSignedInApp(page, email, options)),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  }
});
