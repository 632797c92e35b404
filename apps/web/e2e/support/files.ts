import { readFile } from "node:fs/promises";
import type { FixtureFile } from "@inkfern/core/test/importFixtures";
import type { Locator, Page } from "@playwright/test";

/** Presses `control` and answers the file picker with files in memory, or with paths. */
export async function chooseFiles(page: Page, control: Locator, files: FixtureFile[] | string[]) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  if (files.every(file => typeof file === "string")) return chooser.setFiles(files);
  const mimeType = "application/octet-stream";
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({ name, mimeType, buffer: Buffer.from(bytes) }))
  );
}

/** Presses `control` and returns the file that it downloads. */
export async function readDownload(page: Page, control: Locator): Promise<FixtureFile> {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
