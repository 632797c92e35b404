import { openMemoryLibrary } from "../../test/memoryLibrary";

const THUMBNAIL_BYTES = new Uint8Array([2]);

async function addImage(resize) {
  const library = await openMemoryLibrary({ imageResizer: { resize } });
  return { ...library, imageId: await library.images.add(new Uint8Array([1])) };
}

test("the original shows while its thumbnail is being created", async () => {
  const { images, imageId } = await addImage(() => new Promise(() => undefined));
  expect(await images.getThumbnailUri(imageId)).toBe(await images.files.getUri(imageId));
});

test("a created thumbnail replaces the original in later calls", async () => {
  const { images, database, imageId } = await addImage(async () => THUMBNAIL_BYTES);
  const creation = new Promise(resolve => database.subscribe("thumbnail/", resolve));
  await images.getThumbnailUri(imageId);
  const [{ value: thumbnailId }] = await creation;
  expect(await images.getThumbnailUri(imageId)).toBe(await images.files.getUri(thumbnailId));
});
