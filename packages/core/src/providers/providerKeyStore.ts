import type { SecretStore } from "../platform";
import { createId, LiveList, type Database } from "../storage";
import { providerKeySchema, type ProviderCredentials } from "./providerKeySchema";

/** Outside the record prefix, so sync and export never see it. */
const KEY_PREFIX = "provider-key/";

/** A stored key without its secret. A chat refers to it as `byok:<id>`. */
export interface ProviderKey extends Omit<ProviderCredentials, "secret"> {
  id: string;
  createdAt: number;
  /** Identifies the secret in the `SecretStore`; null when the server needs none. */
  secretId: string | null;
}

interface ProviderKeyStoreOptions {
  database: Database;
  secretStore: SecretStore;
  /** The account's storage namespace, which separates accounts in the shared `secretStore`. */
  namespace: string;
}

export class ProviderKeyStore {
  readonly list: LiveList<ProviderKey>;

  constructor(private readonly options: ProviderKeyStoreOptions) {
    this.list = new LiveList(options.database, KEY_PREFIX);
  }

  /** Resolves to undefined when the key or its secret is not on this device. */
  async readCredentials(id: string): Promise<ProviderCredentials | undefined> {
    const key = await this.readKey(id);
    if (!key) return undefined;
    const { provider, baseUrl, model, contextSize, secretId } = key;
    const secret = secretId
      ? await this.options.secretStore.read(this.getSecretName(secretId))
      : "";
    return secret === undefined ? undefined : { provider, baseUrl, model, contextSize, secret };
  }

  /**
   * Adds a key, or replaces the one with `id`. Each save stores the secret under a new name, so
   * an interrupted edit never pairs a secret with another provider's base URL.
   */
  async save(credentials: ProviderCredentials, id = createId()): Promise<ProviderKey> {
    const { secret, ...settings } = providerKeySchema.parse(credentials);
    const previous = await this.readKey(id);
    const secretId = secret === "" ? null : createId();
    const key = { ...settings, id, secretId, createdAt: previous?.createdAt ?? Date.now() };
    if (secretId) await this.options.secretStore.write(this.getSecretName(secretId), secret);
    try {
      await this.writeKey(id, key);
    } catch (error) {
      await this.removeSecret(key);
      throw error;
    }
    await this.removeSecret(previous);
    return key;
  }

  /** The secret goes first, because a `SecretStore` cannot list secrets that lost their key. */
  async remove(id: string): Promise<void> {
    await this.removeSecret(await this.readKey(id));
    await this.writeKey(id, null);
  }

  /** Call this before the account's `KeyValueStore` is cleared. */
  async removeAll(): Promise<void> {
    for (const { id } of await this.list.getAll()) await this.remove(id);
  }

  private readKey(id: string): Promise<ProviderKey | undefined> {
    return this.options.database.read<ProviderKey>(KEY_PREFIX + id);
  }

  private writeKey(id: string, value: ProviderKey | null): Promise<void> {
    return this.options.database.write(() => [{ key: KEY_PREFIX + id, value }]);
  }

  private async removeSecret(key: ProviderKey | undefined): Promise<void> {
    if (key?.secretId) await this.options.secretStore.remove(this.getSecretName(key.secretId));
  }

  private getSecretName(secretId: string): string {
    return `provider-key.${this.options.namespace}.${secretId}`;
  }
}
