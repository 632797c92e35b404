import "fake-indexeddb/auto";
import { createBlobFileStore } from "./blobFileStore";

test("adding stored bytes again resolves to the same file", async () => {
  const store = createBlobFileStore("duplicates");
  const bytes = Uint8Array.of(1, 2, 3);

  const fileIds = [await store.add(bytes), await store.add(bytes)];

  expect(fileIds[1]).toBe(fileIds[0]);
  expect([...(await store.read(fileIds[0]))]).toEqual([1, 2, 3]);
});
