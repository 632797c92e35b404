import {
  createLorebookDraft,
  createLoreEntry,
  createPersonaDraft,
  createRegexScriptDraft,
  parseLibraryFile
} from "@inkfern/formats";
import type { Page } from "@playwright/test";
import { chooseFiles, readDownload } from "./support/files";
import { expect, test } from "./support/fixtures";
import {
  seedLorebooks,
  seedPersonas,
  seedPreset,
  seedQuickReplies,
  seedRegexScripts
} from "./support/seedEditors";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getInput(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

async function saveEditor(page: Page) {
  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toBeHidden();
}

async function chooseMenuAction(page: Page, entityName: string, action: string) {
  await getButton(page, `More for ${entityName}`).click();
  await getButton(page, action).click();
}

async function exportEntity(page: Page, entityName: string) {
  await getButton(page, `More for ${entityName}`).click();
  const { bytes } = await readDownload(page, getButton(page, "Export"));
  return JSON.parse(Buffer.from(bytes).toString());
}

/** The names of the rows, from top to bottom as they are drawn. */
function readRowNames(page: Page) {
  return page
    .getByRole("button", { name: /^More for/ })
    .evaluateAll(buttons =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(button => button.ariaLabel!.replace("More for ", ""))
    );
}

test.describe("lorebooks", () => {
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
    const { item } = parseLibraryFile({
      name: "Harrow.json",
      bytes: Buffer.from(JSON.stringify({ entries: { 7: source } }))
    });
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
});

test.describe("personas", () => {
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
});

test.describe("presets", () => {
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
});

test.describe("regex scripts", () => {
  test("the tester shows matches, the result and pattern errors", async ({ page, openApp }) => {
    await openApp({ path: "/regex-script" });
    await getInput(page, "Try it").fill("one cat, two cats");
    await getInput(page, "Find").fill("/c(a)t/g");
    await getInput(page, "Replace with").fill("b$1t");
    await expect(page.getByTestId("regex-match")).toHaveText(["cat", "cat"]);
    await expect(page.getByTestId("regex-result")).toHaveText("one bat, two bats");
    await getInput(page, "Find").fill("/c(at/g");
    await expect(page.getByRole("alert")).toHaveText(
      "This pattern doesn’t work: Unterminated group"
    );
  });

  test("a catastrophic pattern gives its result without freezing the page", async ({
    page,
    openApp
  }) => {
    // A backtracking engine would not finish the second line within the test's timeout.
    const line =
      "She walks along the shore and counts every single wave until morning comes again".repeat(5);
    await openApp({ path: "/regex-script" });
    await getInput(page, "Try it").fill(`Mira Vale:Hello\n${line}!`);
    await getInput(page, "Find").fill("/^(\\w+\\s?)+:/gm");
    await expect(page.getByText("Result · 1 match")).toBeVisible();
    await expect(page.getByTestId("regex-result")).toHaveText(`Hello\n${line}!`);
  });

  test("a suspended pattern runs once it is allowed", async ({ page, openApp }) => {
    await openApp({
      seed: seedRegexScripts,
      path: ({ suspended }) => `/regex-script/${suspended.id}`
    });
    await expect(page.getByText(/could freeze the app/)).toBeVisible();
    await getInput(page, "Try it").fill("Mira: Hello");
    await getButton(page, "Allow").click();
    await getButton(page, "Allow anyway").click();
    await expect(page.getByTestId("regex-result")).toHaveText(": Hello");
  });

  test("Move down changes the order of scripts with equal order values", async ({
    page,
    openApp
  }) => {
    await openApp({
      seed: async ({ regexScripts }) => {
        for (const id of ["A", "B", "C"]) {
          await regexScripts.create(createRegexScriptDraft({ name: id, findRegex: id }), { id });
        }
      },
      path: "/regex-scripts"
    });
    await chooseMenuAction(page, "A", "Move down");
    await expect.poll(() => readRowNames(page)).toEqual(["B", "A", "C"]);
  });

  test("allowing a preset's scripts shows in the preset", async ({ page, openApp }) => {
    const { id } = await openApp({ seed: seedPreset, path: "/regex-scripts" });
    await page.getByRole("switch", { name: /^Allow this preset’s scripts/ }).click();
    await expect(page.getByText("They run in its chats")).toBeVisible();
    await page.goto(`/preset/${id}`);
    await expect(page.getByRole("switch", { name: /^Allow its regex scripts/ })).toBeChecked();
  });
});

test.describe("quick replies", () => {
  const openSet = openApp =>
    openApp({ seed: seedQuickReplies, path: ({ id }) => `/quick-reply-set/${id}` });

  test("a dragged item keeps its new index after Save", async ({ page, openApp }) => {
    const expected = ["Time skip", "Roll", "Look around", "続けて"];
    const { id } = await openSet(openApp);
    await page.getByTestId("drag-handle-1").hover();
    const target = (await page.getByTestId("drag-handle-3").boundingBox())!;
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(target.x + 20, target.y, { steps: 12 });
      await page.mouse.move(target.x + 20, target.y + target.height / 2, { steps: 6 });
      expect((await readRowNames(page)).slice(0, 2)).toEqual(expected.slice(0, 2));
    }).toPass({ timeout: 15_000 });
    await page.mouse.up();
    await saveEditor(page);
    await page.goto(`/quick-reply-set/${id}`);
    await expect.poll(() => readRowNames(page)).toEqual(expected);
  });

  test("Import on the empty list previews the chosen set", async ({ page, openApp }) => {
    const text = JSON.stringify({
      version: 2,
      name: "Travel",
      qrList: [{ label: "Go", message: "Onward." }]
    });
    await openApp({ path: "/quick-replies" });
    const importButton = getButton(page, "Import a set").filter({ hasText: "Import" });
    await chooseFiles(page, importButton, [{ name: "set.json", bytes: Buffer.from(text) }]);
    await expect(page.getByText("Travel", { exact: true })).toBeVisible();
  });

  test("Move up reorders without dragging", async ({ page, openApp }) => {
    await openSet(openApp);
    await chooseMenuAction(page, "Roll", "Move up");
    await expect
      .poll(() => readRowNames(page))
      .toEqual(["Look around", "Roll", "Time skip", "続けて"]);
  });

  test("a new item with an unsupported command gets a note", async ({ page, openApp }) => {
    await openApp({ path: "/quick-reply-set" });
    await getButton(page, "Add a reply").click();
    await getInput(page, "Label").fill("Ask");
    await getInput(page, "Text").fill("/input Name?");
    await getButton(page, "Done").click();
    await expect(getButton(page, "Ask Won’t run: Inkfern doesn’t support /input.")).toBeVisible();
  });
});
