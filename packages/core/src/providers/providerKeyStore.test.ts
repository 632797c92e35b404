import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { Database, RECORD_PREFIX, StorageWriteError } from "../storage";
import { ProviderKeyStore } from "./providerKeyStore";

const CREDENTIALS = {
  provider: "openai",
  baseUrl: "https://provider.example/v1",
  secret: "sk-test-0123456789",
  model: "test-model",
  contextSize: 8192
};

async function setUp() {
  const store = new MemoryKeyValueStore();
  const secrets = new Map();
  const secretStore = {
    read: async name => secrets.get(name),
    write: async (name, secret) => void secrets.set(name, secret),
    remove: async name => void secrets.delete(name)
  };
  const keys = new ProviderKeyStore({
    database: new Database(store),
    secretStore,
    namespace: "account-1"
  });
  const { id } = await keys.save(CREDENTIALS);
  return { store, secrets, keys, id };
}

test("saved credentials are read back", async () => {
  const { keys, id } = await setUp();
  expect(await keys.readCredentials(id)).toEqual(CREDENTIALS);
});

test("the secret is only in the secret store, under the account's namespace", async () => {
  const { store, secrets } = await setUp();
  expect([...secrets]).toEqual([[expect.stringContaining("account-1"), CREDENTIALS.secret]]);
  expect(JSON.stringify(await store.scan({ prefix: "" }))).not.toContain(CREDENTIALS.secret);
});

test("a key is not a synced record", async () => {
  const { store } = await setUp();
  expect(await store.scanKeys({ prefix: RECORD_PREFIX })).toEqual([]);
});

test("an edit replaces the key and its secret", async () => {
  const { keys, secrets, id } = await setUp();
  await keys.save({ ...CREDENTIALS, model: "other", secret: "sk-new" }, id);
  expect(await keys.list.getAll()).toMatchObject([{ id, model: "other" }]);
  expect([...secrets.values()]).toEqual(["sk-new"]);
});

test("a failed edit keeps the previous key and stores no new secret", async () => {
  const { store, keys, secrets, id } = await setUp();
  store.remainingWriteCount = 0;
  await expect(keys.save({ ...CREDENTIALS, secret: "sk-new" }, id)).rejects.toThrow(
    StorageWriteError
  );
  expect(await keys.readCredentials(id)).toEqual(CREDENTIALS);
  expect(secrets.size).toBe(1);
});

test("a key whose secret is gone has no credentials", async () => {
  const { keys, secrets, id } = await setUp();
  secrets.clear();
  expect(await keys.readCredentials(id)).toBeUndefined();
});

test("a key without a secret has credentials", async () => {
  const { keys } = await setUp();
  const { id } = await keys.save({ ...CREDENTIALS, provider: "custom", secret: "" });
  expect(await keys.readCredentials(id)).toMatchObject({ secret: "" });
});

test("a plain HTTP base URL cannot be saved", async () => {
  const { keys } = await setUp();
  await expect(keys.save({ ...CREDENTIALS, baseUrl: "http://provider.example" })).rejects.toThrow(
    "baseUrlNotHttps"
  );
});

test("removeAll deletes every key and secret", async () => {
  const { keys, secrets } = await setUp();
  await keys.save(CREDENTIALS);
  await keys.removeAll();
  expect(await keys.list.getAll()).toEqual([]);
  expect(secrets.size).toBe(0);
});
