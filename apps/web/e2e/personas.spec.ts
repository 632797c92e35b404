import { createPersonaDraft } from "@inkfern/formats";
import { chooseMenuAction, saveEditor } from "./support/editors";
import { expect, test } from "./support/fixtures";
import { seedPersonas } from "./support/seedEditors";
import { getButton, getInput } from "./support/locators";

test("the first persona becomes the default", async ({ page, openApp }) => {
  await openApp({ path: "/personas" });
  await getButton(page, "New persona").filter({ hasText: "New" }).click();
  await getInput(page, "Name").fill("  Rowan ");
  await saveEditor(page);
  await expect(getButton(page, /^Rowan Default/)).toBeVisible();
});

test("a name that another persona has is refused", async ({ page, openApp }) => {
  await openApp({ seed: seedPersonas, path: "/persona" });
  await getInput(page, "Name").fill("rowan");
  await getButton(page, "Save").click();
  await expect(page.getByText("You already have one with this name.")).toBeVisible();
});

test("leaving with unsaved changes asks first", async ({ page, openApp }) => {
  await openApp({ seed: seedPersonas, path: ({ id }) => `/persona/${id}` });
  await getInput(page, "Name").fill("Ash");
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(getInput(page, "Name")).toHaveValue("Ash");
});

test("a change from another tab survives a save", async ({ page, openApp }) => {
  const { id } = await openApp({
    seed: library => library.personas.create(createPersonaDraft({ name: "Rowan" })),
    path: ({ id }) => `/persona/${id}`
  });
  await getInput(page, "Name").fill("Ash");
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/persona/${id}`);
  await getButton(otherTab, "Description").click();
  await getInput(otherTab, "Description").fill("A cartographer.");
  await getButton(otherTab, "Done").click();
  await saveEditor(otherTab);
  await page.bringToFront();
  await saveEditor(page);
  await page.goto("/personas");
  await expect(getButton(page, "Ash A cartographer.")).toBeVisible();
});

test("deleting from an edited persona returns to the list", async ({ page, openApp }) => {
  await openApp({ seed: seedPersonas, path: "/personas" });
  await chooseMenuAction(page, "Rowan", "Duplicate");
  await getButton(page, /^Rowan \(2\)/).click();
  await getInput(page, "Name").fill("Ash");
  await getButton(page, "More").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("Delete “Rowan (2)”?")).toBeVisible();
  await getButton(page, "Delete").click();
  await expect(getButton(page, /^Rowan/)).toHaveText([/^RRowanDefault/]);
});
