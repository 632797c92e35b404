import { identityImageResizer, MemoryFileStore } from "../../test/memoryFileStore";
import { createMemorySource } from "./importSource";
import { createThumbnailLoader } from "./previewThumbnails";

const BYTES = Uint8Array.of(1, 2, 3);
const source = createMemorySource("card.png", BYTES);

test.each([
  ["succeeds", identityImageResizer.resize, BYTES],
  ["fails", () => Promise.reject(new Error("Cannot decode")), undefined]
])("no file stays behind when resizing %s", async (_outcome, resize, expected) => {
  const files = new MemoryFileStore();
  const loadThumbnail = createThumbnailLoader(files, { resize });
  expect(await loadThumbnail(source, new AbortController().signal)).toEqual(expected);
  expect(files.files.size).toBe(0);
});

test("a request that is aborted while it waits is not resized", async () => {
  const resize = jest.fn();
  const controller = new AbortController();
  const request = createThumbnailLoader(new MemoryFileStore(), { resize })(
    source,
    controller.signal
  );
  controller.abort();
  await request;
  expect(resize).not.toHaveBeenCalled();
});
