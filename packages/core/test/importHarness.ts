import { zipSync } from "fflate";
import { createDefaultChoices, planImport, readLibraryNames } from "../src/importing";
import { saveImport, scanFiles, type JobOptions } from "../src/importing";
import type { PickedFile } from "../src/platform";
import type { Library } from "../src/storage";
import type { FixtureFile } from "./importFixtures";

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    size: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, length) => bytes.slice(offset, offset + length)
  };
}

export function createZipFile(entries: Record<string, FixtureFile>): FixtureFile {
  const contents = Object.entries(entries).map(([path, { bytes }]) => [path, bytes]);
  return { name: "library.zip", bytes: zipSync(Object.fromEntries(contents)) };
}

export async function previewFiles(library: Library, files: (FixtureFile | PickedFile)[]) {
  const scan = await scanFiles(
    files.map(file => ("bytes" in file ? createPickedFile(file.name, file.bytes) : file))
  );
  const libraryNames = await readLibraryNames(library);
  const choices = createDefaultChoices(scan);
  return { scan, libraryNames, choices, plan: planImport(scan, libraryNames, choices) };
}

/** Runs both phases with the preview's default choices. */
export async function importFiles(
  library: Library,
  files: (FixtureFile | PickedFile)[],
  options?: JobOptions
) {
  return saveImport(library, (await previewFiles(library, files)).plan, options);
}
