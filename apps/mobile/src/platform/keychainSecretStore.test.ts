import { MemoryKeyValueStore } from "@inkfern/core/test/memoryKeyValueStore";
import { createKeychainSecretStore } from "./keychainSecretStore";

const mockItems = new Map();

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "KeystoreAESGCM_NoAuth" },
  getAllGenericPasswordServices: async () => [...mockItems.keys()],
  getGenericPassword: async ({ service }) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
  setGenericPassword: async (username, password, options) => {
    if (!username || !password) throw new Error("you passed empty or null username/password");
    mockItems.set(options.service, { password, options });
    return { service: options.service };
  }
}));

const installApp = () => createKeychainSecretStore(new MemoryKeyValueStore());

beforeEach(() => mockItems.clear());

test.each(["sk-123", ""])("reads the secret %j after a restart", async secret => {
  const installationStore = new MemoryKeyValueStore();
  await createKeychainSecretStore(installationStore).write("key", secret);
  expect(await createKeychainSecretStore(installationStore).read("key")).toBe(secret);
});

test("removes only the named secret", async () => {
  const store = installApp();
  await Promise.all([store.write("first", "1"), store.write("second", "2")]);
  await store.remove("first");
  expect([await store.read("first"), await store.read("second")]).toEqual([undefined, "2"]);
});

test("binds items to this device and asks for no biometrics", async () => {
  await installApp().write("session", "token");
  expect([...mockItems.values()][0].options).toMatchObject({
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth"
  });
});

test("a reinstall inherits no secret", async () => {
  await installApp().write("session", "token");
  expect(await installApp().read("session")).toBeUndefined();
});
