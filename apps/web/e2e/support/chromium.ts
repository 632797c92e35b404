import { existsSync } from "node:fs";
import path from "node:path";

/** CHROMIUM_PATH, else Chromium on PATH, else undefined, which selects Playwright's own. */
export function findChromium() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .map(directory => path.join(directory, "chromium"));
  return process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
}
