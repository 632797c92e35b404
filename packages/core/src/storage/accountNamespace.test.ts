import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { resolveAccountNamespace } from "./accountNamespace";

async function resolveAfterFirstAccount(account) {
  const store = new MemoryKeyValueStore();
  await resolveAccountNamespace(store, { id: "first", email: "a@example.com" });
  return resolveAccountNamespace(store, account);
}

test("another address gets its own namespace", async () => {
  expect(await resolveAfterFirstAccount({ id: "second", email: "b@example.com" })).toBe("second");
});

test("a new account with the same address takes over the namespace", async () => {
  expect(await resolveAfterFirstAccount({ id: "second", email: "A@example.com" })).toBe("first");
});
