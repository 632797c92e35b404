import { cacheByKey, unavailableBilling, type AppServices } from "@inkfern/core/platform";
import { createNetworkStatus, nativeClipboard, nativeHaptics } from "./device";
import { createDiskFileStore } from "./diskFileStore";
import { createFilePicker } from "./filePicker";
import { nativeImageResizer } from "./imageResizer";
import { createKeychainSecretStore } from "./keychainSecretStore";
import { createMmkvStore } from "./mmkvStore";
import { createShareSheet, createZipArchiver } from "./sharing";
import { createTemporaryStorage } from "./temporaryStorage";

export function createNativeServices(apiBaseUrl: string): AppServices {
  const temporaryStorage = createTemporaryStorage();
  return {
    apiBaseUrl,
    openKeyValueStore: cacheByKey(createMmkvStore),
    openFileStore: cacheByKey(namespace => createDiskFileStore(namespace, temporaryStorage)),
    secretStore: createKeychainSecretStore(createMmkvStore("installation")),
    filePicker: createFilePicker(temporaryStorage),
    shareSheet: createShareSheet(temporaryStorage),
    zipArchiver: createZipArchiver(temporaryStorage),
    imageResizer: nativeImageResizer,
    networkStatus: createNetworkStatus(),
    haptics: nativeHaptics,
    clipboard: nativeClipboard,
    billing: unavailableBilling
  };
}
