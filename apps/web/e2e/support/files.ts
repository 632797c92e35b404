import { readFile } from "node:fs/promises";
import type { FixtureFile } from "@inkfern/core/test/importFixtures";
import type { Locator, Page } from "@playwright/test";

/** Presses `control` and answers the file picker with files in memory, or with paths. */
export async function chooseFiles(page: Page, control: Locator, files: FixtureFile[] | string[]) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  await chooser.setFiles(
    files.map(file =>
      typeof file === "string"
        ? file
        : { name: file.name, mimeType: "application/octet-stream", buffer: Buffer.from(file.bytes) }
    )
  );
}

/** Presses `control` and returns the file that it downloads. */
export async function readDownload(page: Page, control: Locator): Promise<FixtureFile> {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
