import { createHash } from "node:crypto";
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import * as fileSystem from "../../test/nativeFileSystem";
import { createDiskFileStore } from "./diskFileStore";
import { createTemporaryStorage } from "./temporaryStorage";

jest.mock("@dr.pogodin/react-native-fs", () => jest.requireActual("../../test/nativeFileSystem"));

const bytes = Uint8Array.from([0, 137, 255]);
const openStore = (namespace = "user") => createDiskFileStore(namespace, createTemporaryStorage());

afterEach(fileSystem.removeContainer);

test("the id is the SHA-256 of the bytes", async () => {
  expect(await openStore().add(bytes)).toBe(createHash("sha256").update(bytes).digest("hex"));
});

test("a later launch reads the file by its id alone", async () => {
  const fileId = await openStore().add(bytes);
  expect(await openStore().read(fileId)).toEqual(bytes);
});

test("the URI names the file and has an extension", async () => {
  const store = openStore();
  const uri = await store.getUri(await store.add(bytes));
  expect(uri).toMatch(/^file:\S+\.img$/);
  expect([...fs.readFileSync(fileURLToPath(uri!))]).toEqual([...bytes]);
});

test("concurrent adds of equal bytes leave one file and no temporary copy", async () => {
  const store = openStore();
  await Promise.all([store.add(bytes), store.add(bytes)]);
  expect(fileSystem.listFiles(fileSystem.DocumentDirectoryPath)).toHaveLength(1);
  expect(fileSystem.listFiles(fileSystem.CachesDirectoryPath)).toEqual([]);
});

test("a failed write rejects and stores nothing", async () => {
  fileSystem.appendFile.mockRejectedValueOnce(new Error("ENOSPC"));
  await expect(openStore().add(bytes)).rejects.toThrow("ENOSPC");
  expect(fileSystem.listFiles(fileSystem.DocumentDirectoryPath)).toEqual([]);
});

test("an id that is a path reads nothing", async () => {
  const fileId = await openStore("other").add(bytes);
  const store = openStore();
  await store.add(new Uint8Array(1));
  expect(await store.read(`../other/${fileId}`)).toBeUndefined();
});

test("remove is idempotent", async () => {
  const store = openStore();
  const fileId = await store.add(bytes);
  await store.remove(fileId);
  await store.remove(fileId);
  expect(await store.getUri(fileId)).toBeUndefined();
});

test("clear leaves other namespaces", async () => {
  const fileId = await openStore("other").add(bytes);
  await openStore().add(bytes);
  await openStore().clear();
  expect([await openStore().read(fileId), await openStore("other").read(fileId)]).toEqual([
    undefined,
    bytes
  ]);
});
