import { createCharacterDraft } from "@inkfern/formats";
import { getBalanceCard } from "./support/account";
import { expect, submitSignIn, test } from "./support/fixtures";
import { fetchAsUser, getDateInDays, setAccountState } from "./support/server";

const seedCharacter = library => library.characters.create(createCharacterDraft({ name: "Mira" }));

test("acceptance 12: Restore after 5 days of pending deletion keeps the data and the wallet", async ({
  page,
  email,
  openApp
}) => {
  const account = { dailyGems: 7, purchasedGems: 40 };
  await openApp({ account, seed: seedCharacter, path: "/delete-account" });
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("Your account will be deleted")).toBeVisible();
  await setAccountState(email, { deletionRequestedAt: getDateInDays(-5) });

  await submitSignIn(page, email);
  await page.getByRole("button", { name: "Restore account" }).click();

  await expect(page.getByRole("button", { name: /Mira/ })).toBeVisible();
  await page.getByRole("button", { name: "Wallet, 47 gems" }).click();
  await expect(getBalanceCard(page, 47)).toBeVisible();
  expect(await fetchAsUser(email, "/wallet")).toMatchObject(account);
  expect(await fetchAsUser(email, "/account")).toMatchObject({ deletionRequestedAt: null });
});

test("a deletion that erases the device leaves no library", async ({ page, email, openApp }) => {
  await openApp({ seed: seedCharacter, path: "/delete-account" });
  await page.getByRole("switch", { name: "Erase this device’s data" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete and erase" }).click();
  await expect(page.getByText(/Your data on this device has been erased/)).toBeVisible();

  await submitSignIn(page, email);
  await page.getByRole("button", { name: "Restore account" }).click();
  await expect(page.getByText("Import a card or create one")).toBeVisible();
});

test("signing in after Sign out opens the Library", async ({ page, email, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await submitSignIn(page, email);
  await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
});
