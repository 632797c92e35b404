import type { KeyValueStore } from "../platform";

/**
 * The storage namespace of an account: the id of the first account that verified `email` on this
 * device. A new account with the address of a purged one therefore takes over its data.
 */
export async function resolveAccountNamespace(
  deviceStore: KeyValueStore,
  account: { id: string; email: string }
): Promise<string> {
  const key = `namespace/${encodeURIComponent(account.email.toLowerCase())}`;
  const storedNamespace = await deviceStore.get(key);
  if (storedNamespace === undefined) await deviceStore.write([{ key, value: account.id }]);
  return storedNamespace ?? account.id;
}
