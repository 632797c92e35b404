import fs from "node:fs";
import { pathToFileURL } from "node:url";
import { keepLocalCopy, pick } from "@react-native-documents/picker";
import { Platform } from "react-native";
import { CachesDirectoryPath, listFiles, removeContainer } from "../../test/nativeFileSystem";
import { createFilePicker } from "./filePicker";
import { createTemporaryStorage } from "./temporaryStorage";

jest.mock("@dr.pogodin/react-native-fs", () => jest.requireActual("../../test/nativeFileSystem"));
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED", IN_PROGRESS: "ASYNC_OP_IN_PROGRESS" },
  isErrorWithCode: error => "code" in error,
  types: { allFiles: "*/*", images: "image/*" },
  pick: jest.fn(),
  keepLocalCopy: jest.fn()
}));

const openPicker = (content = "library") =>
  createFilePicker(createTemporaryStorage()).pickFiles(content);

/** Picks one document for each of `contents`. An undefined or empty content fails to copy. */
function pickDocuments(contents, overrides = {}) {
  pick.mockResolvedValue(
    contents.map((content, index) => ({
      uri: `content://documents/${index}`,
      name: "chat #1.jsonl",
      size: Buffer.byteLength(content ?? "unreadable"),
      ...overrides
    }))
  );
  keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    const content = contents[Number(uri.split("/").pop())];
    if (!content) return [{ status: "error", copyError: "No data was copied" }];
    const path = `${fs.mkdtempSync(`${CachesDirectoryPath}/copy-`)}/${fileName}`;
    fs.writeFileSync(path, content);
    return [{ status: "success", localUri: pathToFileURL(path).href }];
  });
  return openPicker();
}

afterEach(() => {
  removeContainer();
  jest.clearAllMocks();
});

async function readText(file) {
  return Buffer.from(await file.readBytes()).toString();
}

describe.each([
  { system: "ios", libraryType: "public.data", eagerCopyCount: 1 },
  { system: "android", libraryType: "*/*", eagerCopyCount: 0 }
])("on $system", ({ system, libraryType, eagerCopyCount }) => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", system));

  test("accepts files of any type, so that .jsonl can be chosen", async () => {
    await pickDocuments(["{}"]);
    expect(pick).toHaveBeenCalledWith({
      mode: "import",
      type: libraryType,
      allowMultiSelection: true
    });
  });

  test(`makes ${eagerCopyCount} copies before the first read`, async () => {
    await pickDocuments(["{}"], { size: 2 ** 31 });
    expect(keepLocalCopy).toHaveBeenCalledTimes(eagerCopyCount);
  });

  test("keeps files with equal names apart", async () => {
    const files = await pickDocuments(["こんにちは", "second"]);
    expect(await Promise.all(files.map(readText))).toEqual(["こんにちは", "second"]);
  });

  test("reads every byte of a large file", async () => {
    const content = Buffer.alloc(5_000_001, "\x00\xff\x89", "latin1");
    const [file] = await pickDocuments([content]);
    expect(content.equals(await file.readBytes())).toBe(true);
  });

  test.each([
    [1, 2, "bc"],
    [3, 10, "de"],
    [5, 1, ""],
    [0, 0, ""]
  ])("readRange(%i, %i) returns %j", async (offset, length, expectedText) => {
    const [file] = await pickDocuments(["abcde"]);
    expect(Buffer.from(await file.readRange(offset, length)).toString()).toBe(expectedText);
  });

  test("measures a file whose provider reports no size", async () => {
    const [file] = await pickDocuments(["abc"], { size: null });
    expect(file.size).toBe(3);
  });

  test("reads an empty file as empty", async () => {
    const [file] = await pickDocuments([""]);
    expect(await file.readBytes()).toEqual(new Uint8Array());
  });

  test("a failed copy rejects only the reads of that file", async () => {
    const [unreadableFile, file] = await pickDocuments([undefined, "text"]);
    await expect(unreadableFile.readBytes()).rejects.toThrow("No data was copied");
    expect(await readText(file)).toBe("text");
  });

  test("the next launch removes the copies", async () => {
    const [file] = await pickDocuments(["text"]);
    await readText(file);
    await createTemporaryStorage().runInDirectory(async () => undefined);
    expect(listFiles(CachesDirectoryPath)).toEqual([]);
  });
});

test("picks a single image", async () => {
  pick.mockResolvedValue([]);
  await openPicker("image");
  expect(pick).toHaveBeenCalledWith({
    mode: "import",
    type: "image/*",
    allowMultiSelection: false
  });
});

test.each(["OPERATION_CANCELED", "ASYNC_OP_IN_PROGRESS"])("%s gives no files", async code => {
  pick.mockRejectedValue({ code });
  expect(await openPicker()).toEqual([]);
});

test("any other picker error rejects", async () => {
  pick.mockRejectedValue({ code: "NULL_PRESENTER" });
  await expect(openPicker()).rejects.toEqual({ code: "NULL_PRESENTER" });
});
