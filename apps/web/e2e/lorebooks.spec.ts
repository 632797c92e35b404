import {
  completeSteps,
  createLorebookDraft,
  createLoreEntry,
  parseLibraryFile
} from "@inkfern/formats";
import { exportEntity, saveEditor } from "./support/editors";
import { expect, test } from "./support/fixtures";
import { seedLorebooks } from "./support/seedEditors";
import { getButton, getInput } from "./support/locators";

test("a new lorebook takes an entry with keys", async ({ page, openApp }) => {
  await openApp({ path: "/lorebooks" });
  await getButton(page, "New lorebook").filter({ hasText: "New" }).click();
  await getInput(page, "Name").fill("Harrow");
  await saveEditor(page);
  await getButton(page, "New entry").click();
  await getInput(page, "Keys").pressSequentially("bell, lake");
  await getButton(page, "Content").click();
  await getInput(page, "Content").fill("It rings at night.");
  await getButton(page, "Done").click();
  await saveEditor(page);
  // The address follows the navigation a moment later, and a reload opens that address.
  await expect(page).not.toHaveURL(/\/entry/);
  await page.reload();
  await expect(getButton(page, "bell, lake It rings at night.")).toBeVisible();
});

test("an edit keeps unknown fields and an imported value that the form would refuse", async ({
  page,
  openApp
}) => {
  const source = {
    uid: 7,
    comment: "Bell",
    key: ["bell"],
    content: "Rings.",
    order: 2.5,
    vendor: { rank: 1 }
  };
  const { item } = completeSteps(
    parseLibraryFile({
      name: "Harrow.json",
      bytes: Buffer.from(JSON.stringify({ entries: { 7: source } }))
    })
  );
  await openApp({
    seed: library => library.lorebooks.create(item.lorebook),
    path: ({ id }) => `/lorebook/${id}/entry/7`
  });
  await getInput(page, "Title").fill("Drowned bell");
  await saveEditor(page);
  await page.goto("/lorebooks");
  const { entries } = await exportEntity(page, "Harrow");
  expect(entries[7]).toMatchObject({ ...source, comment: "Drowned bell" });
});

test("an entry among 2,000 is found and switched off", async ({ page, openApp }) => {
  const entries = Array.from({ length: 2000 }, (_, uid) =>
    createLoreEntry({
      uid,
      title: `Entry ${uid}`,
      keys: [`key${uid}`],
      content: "Lore. ".repeat(80)
    })
  );
  await openApp({
    seed: library => library.lorebooks.create(createLorebookDraft({ name: "Atlas", entries })),
    path: ({ id }) => `/lorebook/${id}`
  });
  await expect(page.getByText("2,000 entries")).toBeVisible();
  expect(await page.getByRole("switch").count()).toBeLessThan(60);
  await page.getByRole("searchbox").fill("KEY1987");
  await page.getByRole("switch", { name: "Entry 1987 is on" }).click();
  await getButton(page, /^Entry 1987/).click();
  await expect(page.getByRole("switch", { name: "Enabled" })).not.toBeChecked();
});

test("an invalid advanced value blocks Save and opens its section", async ({ page, openApp }) => {
  await openApp({
    seed: seedLorebooks,
    path: ({ lorebook }) => `/lorebook/${lorebook.id}/entry/0`
  });
  await getButton(page, /^Advanced/).click();
  await getInput(page, "Chance, in percent").fill("150");
  await getButton(page, /^Advanced/).click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Enter a whole number from 0 to 100.")).toBeVisible();
});

test("a paused key can be allowed from its entry", async ({ page, openApp }) => {
  await openApp({ seed: seedLorebooks, path: ({ lorebook }) => `/lorebook/${lorebook.id}` });
  await getButton(page, /Key paused/).click();
  await getButton(page, "Allow").click();
  await getButton(page, "Allow anyway").click();
  await expect(page.getByText(/^Paused key/)).toBeHidden();
});
