import type { Account } from "@inkfern/core/api";
import type { AppServices, FileStore, KeyValueStore } from "@inkfern/core/platform";
import { ProviderKeyStore } from "@inkfern/core/providers";
import { CancelledError } from "@inkfern/core/scheduling";
import {
  Database,
  migrateStore,
  removeAccountNamespace,
  resolveAccountNamespace
} from "@inkfern/core/storage";

export interface AccountStorage {
  namespace: string;
  store: KeyValueStore;
  files: FileStore;
  /**
   * Removes the account's provider keys, records and files from the device. From then on `store`
   * and `files` accept no data, so that work still in flight cannot write any of it back.
   */
  erase: () => Promise<void>;
}

export async function openAccountStorage(
  services: AppServices,
  account: Account
): Promise<AccountStorage> {
  const deviceStore = services.openKeyValueStore("device");
  await migrateStore(deviceStore);
  const namespace = await resolveAccountNamespace(deviceStore, account);
  const store = services.openKeyValueStore(namespace);
  const files = services.openFileStore(namespace);
  let isErased = false;

  return {
    namespace,
    store: {
      get: key => store.get(key),
      scan: range => store.scan(range),
      scanKeys: range => store.scanKeys(range),
      write: operations => (isErased ? Promise.resolve() : store.write(operations)),
      clear: () => store.clear(),
      runExclusive: (lockName, task) => store.runExclusive(lockName, task),
      isLocked: lockName => store.isLocked(lockName),
      subscribeToExternalWrites: listener => store.subscribeToExternalWrites(listener)
    },
    files: {
      add: bytes => (isErased ? Promise.reject(new CancelledError()) : files.add(bytes)),
      read: fileId => files.read(fileId),
      getUri: fileId => files.getUri(fileId),
      remove: fileId => files.remove(fileId),
      clear: () => files.clear()
    },

    async erase() {
      isErased = true;
      const database = new Database(store);
      const keys = new ProviderKeyStore({ database, secretStore: services.secretStore, namespace });
      await keys.removeAll().finally(() => database.close());
      await store.clear();
      await files.clear();
      await removeAccountNamespace(deviceStore, account.email);
    }
  };
}
