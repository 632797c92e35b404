import { createMemoryServices } from "../../test/memoryServices";
import { openAccountStorage } from "./accountStorage";

const ACCOUNT = { id: "account-1", email: "reader@inkfern.test" };
const ENTRY = { key: "draft/1", value: '"Hello"' };

test("work that finishes after an erasure stores nothing", async () => {
  const { store, files, erase } = await openAccountStorage(
    createMemoryServices().services,
    ACCOUNT
  );
  await erase();
  await store.write([ENTRY]);
  await expect(files.add(Uint8Array.of(1))).rejects.toThrow();
  expect(await store.scanKeys({ prefix: "" })).toEqual([]);
});

test("an erasure keeps another account's data", async () => {
  const { services } = createMemoryServices();
  const other = await openAccountStorage(services, { id: "account-2", email: "b@inkfern.test" });
  await other.store.write([ENTRY]);
  await (await openAccountStorage(services, ACCOUNT)).erase();
  expect(await other.store.get(ENTRY.key)).toBe(ENTRY.value);
});
