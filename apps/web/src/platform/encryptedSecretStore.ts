import type { SecretStore } from "@inkfern/core/platform";
import type { DBSchema } from "idb";
import { createDatabaseConnector } from "./database";

interface SecretSchema extends DBSchema {
  secrets: {
    key: string;
    value: { key: CryptoKey; iv: Uint8Array<ArrayBuffer>; ciphertext: ArrayBuffer };
  };
}

const ALGORITHM = { name: "AES-GCM", length: 256 };
const IV_BYTE_COUNT = 12;

/** Encrypts each secret under its own non-extractable key, so concurrent tabs share no key state. */
export function createEncryptedSecretStore(): SecretStore {
  const getDatabase = createDatabaseConnector<SecretSchema>("inkfern/secrets", database =>
    database.createObjectStore("secrets")
  );
  return {
    async read(name) {
      const record = await (await getDatabase()).get("secrets", name);
      if (!record) return undefined;
      const { key, iv, ciphertext } = record;
      return new TextDecoder().decode(
        await crypto.subtle.decrypt({ ...ALGORITHM, iv }, key, ciphertext)
      );
    },

    async write(name, secret) {
      const key = await crypto.subtle.generateKey(ALGORITHM, false, ["encrypt", "decrypt"]);
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
      const plaintext = new TextEncoder().encode(secret);
      const ciphertext = await crypto.subtle.encrypt({ ...ALGORITHM, iv }, key, plaintext);
      await (await getDatabase()).put("secrets", { key, iv, ciphertext }, name);
    },

    remove: async name => (await getDatabase()).delete("secrets", name)
  };
}
