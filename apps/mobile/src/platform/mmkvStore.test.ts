import { describeKeyValueStoreContract } from "@inkfern/core/test/keyValueStoreContract";
import * as mmkv from "react-native-mmkv";
import { createMmkvStore } from "./mmkvStore";

// Under Jest, react-native-mmkv uses its own in-memory storage and never calls Nitro.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV)
}));

function openStore() {
  const store = createMmkvStore("device");
  return { store, storage: jest.mocked(mmkv.createMMKV).mock.results.at(-1)!.value };
}

describeKeyValueStoreContract(() => openStore().store);

test("scans the keys that an earlier launch wrote", async () => {
  const { store, storage } = openStore();
  storage.set("b", "2");
  storage.set("a", "1");
  expect(await store.scanKeys({ prefix: "" })).toEqual(["a", "b"]);
});

test("a failed write rejects and leaves its key out of scans", async () => {
  const { store, storage } = openStore();
  await store.scanKeys({ prefix: "" });
  storage.set = () => {
    throw new Error("Failed to set value");
  };
  await expect(store.write([{ key: "a", value: "1" }])).rejects.toThrow("Failed to set value");
  expect(await store.scanKeys({ prefix: "" })).toEqual([]);
});

test("a failed removal rejects", async () => {
  const { store, storage } = openStore();
  storage.set("a", "1");
  storage.remove = () => false;
  await expect(store.write([{ key: "a", value: null }])).rejects.toThrow('remove the key "a"');
});
