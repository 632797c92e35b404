import type { KeyValueStore, SecretStore } from "@inkfern/core/platform";
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE
} from "react-native-keychain";

const SERVICE_PREFIX = "com.inkfern.app.";
const INITIALIZED_KEY = "keychainInitialized";

/** `installationStore` must be a store that the system deletes with the app. */
export function createKeychainSecretStore(installationStore: KeyValueStore): SecretStore {
  /** The iOS keychain outlives the app, so a reinstall would inherit the old session and keys. */
  async function removeInheritedSecrets(): Promise<void> {
    if (await installationStore.get(INITIALIZED_KEY)) return;
    for (const service of await getAllGenericPasswordServices()) {
      if (service.startsWith(SERVICE_PREFIX)) await resetGenericPassword({ service });
    }
    await installationStore.write([{ key: INITIALIZED_KEY, value: "true" }]);
  }

  async function prepareService(name: string): Promise<string> {
    await installationStore.runExclusive(INITIALIZED_KEY, removeInheritedSecrets);
    return SERVICE_PREFIX + name;
  }

  return {
    async read(name) {
      const credentials = await getGenericPassword({ service: await prepareService(name) });
      return credentials ? (JSON.parse(credentials.password) as string) : undefined;
    },

    async write(name, secret) {
      // Android rejects an empty password, and a JSON string is never empty.
      const result = await setGenericPassword(name, JSON.stringify(secret), {
        service: await prepareService(name),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH
      });
      if (!result) throw new Error(`The keychain did not store the secret "${name}"`);
    },

    async remove(name) {
      await resetGenericPassword({ service: await prepareService(name) });
    }
  };
}
