import { createCharacterDraft } from "@inkfern/formats";
import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { openMemoryLibrary } from "../../test/memoryLibrary";
import { StorageWriteError, UnreadableRecordError } from "./database";

const draft = createCharacterDraft({ name: "Mira", description: "A tide-pilot." });

test("a created entity is readable after a restart", async () => {
  const store = new MemoryKeyValueStore();
  const created = await (await openMemoryLibrary({ store })).characters.create(draft);
  const restarted = await openMemoryLibrary({ store });
  expect(await restarted.characters.get(created.id)).toEqual(created);
});

test("a list item omits the entity's long text", async () => {
  const library = await openMemoryLibrary();
  await library.characters.create(draft);
  const [listItem] = await library.characters.list.getAll();
  expect(listItem.name).toBe("Mira");
  expect(listItem).not.toHaveProperty("description");
});

test("a loaded list follows later updates", async () => {
  const library = await openMemoryLibrary();
  const { id } = await library.characters.create(draft);
  await library.characters.list.getAll();
  await library.characters.update(id, { name: "Oru" });
  expect(await library.characters.list.getAll()).toMatchObject([{ name: "Oru" }]);
});

test("updatedAt increases when the clock moves backwards", async () => {
  let now = 5000;
  const library = await openMemoryLibrary({ getTime: () => now });
  const { id } = await library.characters.create(draft);
  now = 1000;
  expect((await library.characters.update(id, { name: "Oru" })).updatedAt).toBe(5001);
});

test("an update does not recreate a deleted entity", async () => {
  const library = await openMemoryLibrary();
  const { id } = await library.characters.create(draft);
  await library.characters.remove(id);
  await library.characters.update(id, { name: "Oru" });
  expect(await library.characters.get(id)).toBeUndefined();
});

test("concurrent updates from two tabs both apply", async () => {
  const store = new MemoryKeyValueStore();
  const first = await openMemoryLibrary({ store });
  const second = await openMemoryLibrary({ store: store.openTab() });
  const { id } = await first.characters.create(draft);
  await Promise.all([
    first.characters.update(id, { scenario: "A harbour" }),
    second.characters.update(id, { personality: "Dry" })
  ]);
  expect(await first.characters.read(id)).toMatchObject({
    scenario: "A harbour",
    personality: "Dry"
  });
});

test("a write in another tab reaches subscribers", async () => {
  const store = new MemoryKeyValueStore();
  const first = await openMemoryLibrary({ store });
  const second = await openMemoryLibrary({ store: store.openTab() });
  const observed = new Promise(resolve => second.characters.subscribe("mira", resolve));
  await first.characters.create(draft, { id: "mira" });
  expect(await observed).toMatchObject({ name: "Mira" });
});

test.each([0, 1])("a create interrupted after %i operations lists nothing", async count => {
  const store = new MemoryKeyValueStore();
  const library = await openMemoryLibrary({ store });
  store.remainingWriteCount = count;
  await expect(library.characters.create(draft)).rejects.toThrow(StorageWriteError);
  expect(await (await openMemoryLibrary({ store })).characters.list.getAll()).toEqual([]);
});

test("an unreadable record is never overwritten by an update", async () => {
  const library = await openMemoryLibrary();
  await library.store.write([{ key: "record/character/mira", value: "{" }]);
  await expect(library.characters.update("mira", {}, draft)).rejects.toThrow(UnreadableRecordError);
  expect(await library.store.get("record/character/mira")).toBe("{");
});

test("a list reports an unreadable record", async () => {
  const library = await openMemoryLibrary();
  const listener = jest.fn();
  library.database.subscribeToUnreadableRecords(listener);
  await library.store.write([{ key: "record/persona/broken", value: "{" }]);
  await library.personas.list.getAll();
  expect(listener).toHaveBeenCalledWith("record/persona/broken");
});
