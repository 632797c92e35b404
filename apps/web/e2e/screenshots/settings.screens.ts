import { createLorebookDraft, createPersonaDraft } from "@inkfern/formats";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getDateInDays } from "../support/server";

async function seedLibrary(library) {
  const persona = await library.personas.create(createPersonaDraft({ name: "Rowan 白鷺" }));
  await library.preferences.set("defaultPersonaId", persona.id);
  await library.lorebooks.create(createLorebookDraft({ name: "Saltmere Coast" }));
}

test("settings", async ({ page, openApp }) => {
  const account = { purchasedGems: 42, proExpiresAt: getDateInDays(30) };
  await openApp({ account, seed: seedLibrary, path: "/settings" });
  await expect(page.getByText(/Pro until/)).toBeVisible();
  await captureScreen(page, "settings");

  await page.getByRole("button", { name: /Appearance/ }).click();
  await captureScreen(page, "settings-appearance");
  await page.getByRole("radio", { name: "System" }).click();

  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "settings-sign-out");
});

test("privacy", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Privacy" }).click();
  await captureScreen(page, "privacy");
});

test("account deletion", async ({ page, openApp }) => {
  await openApp({ path: "/delete-account" });
  await page.getByRole("switch", { name: "Erase this device’s data" }).click();
  await captureScreen(page, "delete-account");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await captureScreen(page, "delete-account-confirmation");

  await page.getByRole("button", { name: "Delete and erase" }).click();
  await expect(page.getByText("Your account will be deleted")).toBeVisible();
  await captureScreen(page, "sign-in-deleted");
});
