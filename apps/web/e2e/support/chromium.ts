import { existsSync } from "node:fs";
import path from "node:path";

/** The headless shell comes first, because it starts no browser interface for each test. */
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium"];

/** CHROMIUM_PATH, else Chromium on PATH, else undefined, which selects Playwright's own. */
export function findChromium() {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name))
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
}
