import fs from "node:fs";
import { fileURLToPath } from "node:url";
import Share from "react-native-share";
import { zip } from "react-native-zip-archive";
import {
  appendFile,
  CachesDirectoryPath,
  listFiles,
  removeContainer
} from "../../test/nativeFileSystem";
import { createShareSheet, createZipArchiver } from "./sharing";
import { createTemporaryStorage } from "./temporaryStorage";

jest.mock("@dr.pogodin/react-native-fs", () => jest.requireActual("../../test/nativeFileSystem"));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("react-native-zip-archive", () => ({ zip: jest.fn() }));

async function* iterateItems(items) {
  yield* items;
}

const shareFile = (name, content) =>
  createShareSheet(createTemporaryStorage()).shareFile({ name, content }, "text/plain");
const shareArchive = files =>
  createZipArchiver(createTemporaryStorage()).shareArchive("all.zip", files);
const getSharedPath = () => fileURLToPath(Share.open.mock.lastCall[0].url);
const readSharedText = () => fs.readFileSync(getSharedPath(), "utf8");

beforeEach(() => {
  jest.clearAllMocks();
  Share.open.mockResolvedValue({ success: true });
  zip.mockImplementation(async (directory, archivePath) =>
    fs.writeFileSync(archivePath, listFiles(directory).join())
  );
});
afterEach(removeContainer);

describe("shareFile", () => {
  test("keeps a name with characters that URLs reserve", async () => {
    await shareFile("葵 #1 100%.json", "{}");
    expect(getSharedPath()).toMatch(/\/葵 #1 100%\.json$/);
  });

  test.each(["", "こんにちは 🌿"])(
    "the text %j stays readable after the sheet closes",
    async text => {
      expect(await shareFile("chat.txt", text)).toBe("shared");
      expect(readSharedText()).toBe(text);
    }
  );

  test("writes a long chat in a few bounded chunks", async () => {
    const lines = Array.from({ length: 10_000 }, (_, index) => `${index}`.padEnd(100, "é"));
    await shareFile("chat.jsonl", iterateItems(lines));
    expect(readSharedText() === lines.join("")).toBe(true);
    expect(appendFile).toHaveBeenCalledTimes(4);
  });

  test("a dismissed sheet is a cancellation", async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error("User did not share");
      return { success: false, dismissedAction: true };
    });
    expect(await shareFile("chat.txt", "text")).toBe("cancelled");
  });
});

describe("shareArchive", () => {
  test("zips the entries under their paths and keeps only the archive", async () => {
    await shareArchive(
      iterateItems([
        { name: "chats/Aoi/first.jsonl", content: iterateItems(["{}"]) },
        { name: "characters/Aoi.png", content: new Uint8Array(1) }
      ])
    );
    expect(readSharedText()).toBe("characters/Aoi.png,chats/Aoi/first.jsonl");
    expect(listFiles(CachesDirectoryPath)).toEqual([expect.stringMatching(/all\.zip$/)]);
  });

  test("an aborted export shares nothing and leaves no file", async () => {
    async function* iterateUntilAbort() {
      yield { name: "first.json", content: "{}" };
      throw new Error("aborted");
    }
    await expect(shareArchive(iterateUntilAbort())).rejects.toThrow("aborted");
    expect(Share.open).not.toHaveBeenCalled();
    expect(listFiles(CachesDirectoryPath)).toEqual([]);
  });

  test("rejects an entry outside the archive", async () => {
    const files = iterateItems([{ name: "../outside.json", content: "{}" }]);
    await expect(shareArchive(files)).rejects.toThrow("not a relative path");
  });
});
