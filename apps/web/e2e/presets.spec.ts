import { chooseMenuAction, exportEntity, saveEditor } from "./support/editors";
import { expect, test } from "./support/fixtures";
import { seedPreset } from "./support/seedEditors";
import { getButton, getInput } from "./support/locators";

test("sampler and block edits reach the export", async ({ page, openApp }) => {
  await openApp({ seed: seedPreset, path: "/presets" });
  await getButton(page, /^Slow Burn/).click();
  const slider = page.getByRole("slider", { name: "Temperature" });
  await slider.click({ position: { x: 2, y: 20 } });
  await expect(slider).toHaveAttribute("aria-valuenow", "0");
  await getButton(page, "Raise Temperature").click();
  await page.getByRole("switch", { name: "Present tense is on" }).click();
  await getButton(page, /^Main prompt/).click();
  await getButton(page, "Text").click();
  await getInput(page, "Text").fill("Narrate.");
  await page.getByRole("dialog", { name: "Text" }).getByRole("button", { name: "Done" }).click();
  await getButton(page, "Close").click();
  await saveEditor(page);

  const { temperature, prompts, prompt_order } = await exportEntity(page, "Slow Burn");
  expect(temperature).toBe(0.01);
  expect(prompts).toContainEqual(
    expect.objectContaining({ identifier: "main", content: "Narrate." })
  );
  expect(prompt_order.at(-1).order).toContainEqual({ identifier: "tense", enabled: true });
});

test("deleting the active preset activates the built-in one", async ({ page, openApp }) => {
  await openApp({ seed: seedPreset, path: "/presets" });
  await chooseMenuAction(page, "Slow Burn", "Make active");
  await expect(getButton(page, /^Slow Burn Active/)).toBeVisible();
  await chooseMenuAction(page, "Slow Burn", "Delete");
  await expect(page.getByText("Delete “Slow Burn”?")).toBeVisible();
  await getButton(page, "Delete").click();
  await expect(getButton(page, /^Storyteller Active/)).toBeVisible();
});

test("the built-in preset exports", async ({ page, openApp }) => {
  await openApp({ path: "/presets" });
  expect(await exportEntity(page, "Storyteller")).toMatchObject({ temperature: 0.9 });
});

test("a copy of the built-in preset opens in the editor", async ({ page, openApp }) => {
  await openApp({ path: "/preset/built-in" });
  await getButton(page, "Make a copy").click();
  await expect(getInput(page, "Name")).toHaveValue("My Storyteller");
});
