import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { migrateStore, NewerSchemaError } from "./schema";

test("a new store runs no migration", async () => {
  const migration = jest.fn();
  await migrateStore(new MemoryKeyValueStore(), [migration]);
  expect(migration).not.toHaveBeenCalled();
});

test("an interrupted upgrade resumes at the failed migration", async () => {
  const store = new MemoryKeyValueStore();
  await migrateStore(store, []);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error("terminated"))];
  await expect(migrateStore(store, migrations)).rejects.toThrow("terminated");
  await migrateStore(store, migrations);
  expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
});

test("a store from a newer release is refused", async () => {
  const store = new MemoryKeyValueStore();
  await migrateStore(store, [jest.fn()]);
  await expect(migrateStore(store, [])).rejects.toThrow(NewerSchemaError);
});
