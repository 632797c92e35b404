import { cacheByKey, unavailableBilling, type AppServices } from "@inkfern/core/platform";
import { createBlobFileStore } from "./blobFileStore";
import { browserClipboard, browserNetworkStatus, silentHaptics } from "./device";
import { downloadShareSheet } from "./download";
import { createEncryptedSecretStore } from "./encryptedSecretStore";
import { browserFilePicker } from "./filePicker";
import { createWorkerImageResizer } from "./imageResizer";
import { createIndexedDbStore } from "./indexedDbStore";
import { downloadZipArchiver } from "./zipArchiver";

export function createBrowserServices(apiBaseUrl: string): AppServices {
  return {
    apiBaseUrl,
    openKeyValueStore: cacheByKey(namespace => {
      // Exempts the data from eviction. Firefox prompts, so the request waits for a sign-in.
      if (namespace !== "device") void navigator.storage.persist();
      return createIndexedDbStore(namespace);
    }),
    openFileStore: cacheByKey(createBlobFileStore),
    secretStore: createEncryptedSecretStore(),
    filePicker: browserFilePicker,
    shareSheet: downloadShareSheet,
    zipArchiver: downloadZipArchiver,
    imageResizer: createWorkerImageResizer(),
    networkStatus: browserNetworkStatus,
    haptics: silentHaptics,
    clipboard: browserClipboard,
    billing: unavailableBilling
  };
}
