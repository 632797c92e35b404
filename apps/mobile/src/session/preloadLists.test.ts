import { openMemoryLibrary, seedChat } from "@inkfern/core/test/memoryLibrary";
import { preloadLists } from "./preloadLists";

test("the character list is ready after the preload", async () => {
  const library = await openMemoryLibrary();
  await seedChat(library, ["Welcome."]);

  await preloadLists(library);

  expect(library.characters.list.getSnapshot().status).toBe("ready");
});

test("a stalled read does not delay the launch indefinitely", async () => {
  const library = await openMemoryLibrary();
  library.store.scan = () => new Promise(() => undefined);

  await preloadLists(library);

  expect(library.characters.list.getSnapshot().status).toBe("loading");
});
