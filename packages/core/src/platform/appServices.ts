import type { Billing } from "./billing";
import type { Clipboard, Haptics, NetworkStatus, SecretStore } from "./device";
import type { FilePicker, FileStore, ImageResizer, ShareSheet, ZipArchiver } from "./files";
import type { KeyValueStore } from "./keyValueStore";

/** Everything that differs between hosts. Each entry point builds one and passes it to `App`. */
export interface AppServices {
  apiBaseUrl: string;
  /** `namespace` is a UUID or a lowercase word. One namespace always gives the same data. */
  openKeyValueStore(namespace: string): KeyValueStore;
  openFileStore(namespace: string): FileStore;
  secretStore: SecretStore;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  zipArchiver: ZipArchiver;
  imageResizer: ImageResizer;
  networkStatus: NetworkStatus;
  haptics: Haptics;
  clipboard: Clipboard;
  billing: Billing;
}
