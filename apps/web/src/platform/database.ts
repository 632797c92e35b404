import { openDB, type DBSchema, type IDBPDatabase } from "idb";

/** Returns a getter that opens the database on first use, and again after the browser closes it. */
export function createDatabaseConnector<Schema extends DBSchema>(
  name: string,
  createObjectStores: (database: IDBPDatabase<Schema>) => void
): () => Promise<IDBPDatabase<Schema>> {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  function resetConnection(): void {
    connection = undefined;
  }

  return () =>
    (connection ??= openDB<Schema>(name, 1, {
      upgrade: createObjectStores,
      terminated: resetConnection,
      blocking(_currentVersion, _blockedVersion, event) {
        (event.target as IDBDatabase).close();
        resetConnection();
      }
    }).catch((error: unknown) => {
      resetConnection();
      throw error;
    }));
}
