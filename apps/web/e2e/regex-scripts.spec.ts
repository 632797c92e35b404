import { createRegexScriptDraft } from "@inkfern/formats";
import { chooseMenuAction, readRowNames } from "./support/editors";
import { expect, test } from "./support/fixtures";
import { seedPreset, seedRegexScripts } from "./support/seedEditors";
import { getButton, getInput } from "./support/locators";

test("the tester shows matches, the result and pattern errors", async ({ page, openApp }) => {
  await openApp({ path: "/regex-script" });
  await getInput(page, "Try it").fill("one cat, two cats");
  await getInput(page, "Find").fill("/c(a)t/g");
  await getInput(page, "Replace with").fill("b$1t");
  await expect(page.getByTestId("regex-match")).toHaveText(["cat", "cat"]);
  await expect(page.getByTestId("regex-result")).toHaveText("one bat, two bats");
  await getInput(page, "Find").fill("/c(at/g");
  await expect(page.getByRole("alert")).toHaveText("This pattern doesn’t work: Unterminated group");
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
