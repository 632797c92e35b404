import { chooseMenuAction, readRowNames, saveEditor } from "./support/editors";
import { chooseFiles } from "./support/files";
import { expect, test } from "./support/fixtures";
import { seedQuickReplies } from "./support/seedEditors";
import { getButton, getInput } from "./support/locators";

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
