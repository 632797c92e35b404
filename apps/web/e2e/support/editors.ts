import { expect, type Page } from "@playwright/test";
import { readDownload } from "./files";
import { getButton } from "./locators";

export async function saveEditor(page: Page) {
  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toBeHidden();
}

export async function chooseMenuAction(page: Page, entityName: string, action: string) {
  await getButton(page, `More for ${entityName}`).click();
  await getButton(page, action).click();
}

export async function exportEntity(page: Page, entityName: string) {
  await getButton(page, `More for ${entityName}`).click();
  const { bytes } = await readDownload(page, getButton(page, "Export"));
  return JSON.parse(Buffer.from(bytes).toString());
}

/** The names of the rows, from top to bottom as they are drawn. */
export function readRowNames(page: Page) {
  return page
    .getByRole("button", { name: /^More for/ })
    .evaluateAll(buttons =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(button => button.ariaLabel!.replace("More for ", ""))
    );
}
