import type { KeyValueStore } from "../platform";

const VERSION_KEY = "schema-version";

/** Upgrades the store by one version. It must be safe to run again after an interruption. */
type Migration = (store: KeyValueStore) => Promise<void>;

/** The migration at index N upgrades version N + 1. Append only. */
const MIGRATIONS: Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export class NewerSchemaError extends Error {
  override name = "NewerSchemaError";

  constructor(storedVersion: string, supportedVersion: number) {
    super(`Stored schema version ${storedVersion} is not in 1..${supportedVersion}`);
  }
}

export function migrateStore(store: KeyValueStore, migrations = MIGRATIONS): Promise<void> {
  const latestVersion = migrations.length + 1;
  const writeVersion = (version: number): Promise<void> =>
    store.write([{ key: VERSION_KEY, value: String(version) }]);

  return store.runExclusive("schema-migration", async () => {
    const storedVersion = await store.get(VERSION_KEY);
    if (storedVersion === undefined) return writeVersion(latestVersion);
    let version = Number(storedVersion);
    if (!(version >= 1 && version <= latestVersion)) {
      throw new NewerSchemaError(storedVersion, latestVersion);
    }
    for (const migrate of migrations.slice(version - 1)) {
      await migrate(store);
      version += 1;
      await writeVersion(version);
    }
  });
}
