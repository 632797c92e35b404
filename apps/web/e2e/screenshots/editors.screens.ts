import type { Page } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { createChatOptions } from "../support/chat";
import { expect, test } from "../support/fixtures";
import {
  seedLorebooks,
  seedPersonas,
  seedPreset,
  seedQuickReplies,
  seedRegexScripts
} from "../support/seedEditors";

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

async function scrollToText(page: Page, text: string | RegExp) {
  await page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: "start" }));
}

test("empty lists", async ({ page, openApp }) => {
  await openApp();
  for (const path of ["lorebooks", "personas", "regex-scripts", "quick-replies"]) {
    await page.goto(`/${path}`);
    await expect(
      page.getByRole("button", { name: /^New / }).filter({ hasText: "New" })
    ).toBeVisible();
    await captureScreen(page, `${path}-empty`);
  }
  await page.goto("/persona/deleted");
  await expect(page.getByText("This was deleted")).toBeVisible();
  await captureScreen(page, "editor-deleted");
});

test("lorebooks", async ({ page, openApp }) => {
  const { empty } = await openApp({ seed: seedLorebooks, path: "/lorebooks" });
  await captureScreen(page, "lorebooks");
  await pressButton(page, "More for House rules");
  await captureScreen(page, "lorebook-menu");
  await pressButton(page, "Lorebook settings");
  await pressButton(page, /^Advanced/);
  await captureScreen(page, "lorebook-settings");
  await pressButton(page, "Back");
  await pressButton(page, /^The Northern Reaches/);
  await captureScreen(page, "lorebook");
  await pressButton(page, /^The Drowned Bell/);
  await captureScreen(page, "lore-entry");
  await pressButton(page, /^Advanced/);
  await scrollToText(page, "Placement");
  await captureScreen(page, "lore-entry-placement");
  await scrollToText(page, "Chance and timing");
  await captureScreen(page, "lore-entry-advanced");
  await page.goto(`/lorebook/${empty.id}`);
  await expect(page.getByText("No entries yet")).toBeVisible();
  await captureScreen(page, "lorebook-empty");
});

test("personas", async ({ page, openApp }) => {
  await openApp({ seed: seedPersonas, path: "/personas" });
  await captureScreen(page, "personas");
  await pressButton(page, /^Rowan/);
  await pressButton(page, /^Advanced/);
  await captureScreen(page, "persona");
  await page.getByRole("textbox", { name: "Name" }).fill("小夜");
  await pressButton(page, "Save");
  await captureScreen(page, "persona-error");
});

test("presets", async ({ page, openApp }) => {
  await openApp({ seed: seedPreset, path: "/presets" });
  await captureScreen(page, "presets");
  await pressButton(page, /^Storyteller/);
  await captureScreen(page, "preset-built-in");
  await pressButton(page, "Back");
  await pressButton(page, /^Slow Burn/);
  await captureScreen(page, "preset");
  await scrollToText(page, /^Prompt template/);
  await captureScreen(page, "preset-blocks");
  await pressButton(page, /^Sensory detail/);
  await captureScreen(page, "preset-block");
});

test("regex scripts", async ({ page, openApp }) => {
  const { suspended } = await openApp({
    seed: library => seedPreset(library).then(() => seedRegexScripts(library)),
    path: "/regex-scripts"
  });
  await captureScreen(page, "regex-scripts");
  await pressButton(page, /^Hide stage notes/);
  await captureScreen(page, "regex-script");
  await page
    .getByRole("textbox", { name: "Find" })
    .fill("/(note|aside|stage direction|out of character:.*?\\]/g");
  await captureScreen(page, "regex-script-invalid");
  await pressButton(page, /^Advanced/);
  await scrollToText(page, "Enabled");
  await captureScreen(page, "regex-script-advanced");
  await page.goto(`/regex-script/${suspended.id}`);
  await expect(page.getByText("Paused on this device")).toBeVisible();
  await captureScreen(page, "regex-script-suspended");
});

test("quick replies", async ({ page, openApp }) => {
  await openApp({ seed: seedQuickReplies, path: "/quick-replies" });
  await captureScreen(page, "quick-replies");
  await pressButton(page, /^Scene directions/);
  await captureScreen(page, "quick-reply-set");
  await pressButton(page, /^Roll/);
  await captureScreen(page, "quick-reply");
});

test("pickers", async ({ page, openApp }) => {
  const options = createChatOptions();
  await openApp({
    ...options,
    seed: async library => {
      for (const seed of [seedPersonas, seedPreset, seedLorebooks]) await seed(library);
      return options.seed(library);
    }
  });
  await pressButton(page, /^Persona/);
  await captureScreen(page, "persona-sheet");
  await pressButton(page, "Close");
  await pressButton(page, "Chat menu");
  await pressButton(page, /^Chat settings/i);
  await pressButton(page, /^Preset/);
  await captureScreen(page, "preset-sheet");
  await page.getByRole("radio", { name: /^Slow Burn/ }).click();
  await pressButton(page, /^Lorebooks/);
  await captureScreen(page, "lorebook-links-sheet");
});
