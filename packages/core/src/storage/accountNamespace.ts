import type { KeyValueStore } from "../platform";

function getNamespaceKey(email: string): string {
  return `namespace/${encodeURIComponent(email.toLowerCase())}`;
}

/**
 * The storage namespace of an account: the id of the first account that verified `email` on this
 * device. A new account with the address of a purged one therefore takes over its data.
 */
export async function resolveAccountNamespace(
  deviceStore: KeyValueStore,
  account: { id: string; email: string }
): Promise<string> {
  const key = getNamespaceKey(account.email);
  const storedNamespace = await deviceStore.get(key);
  if (storedNamespace === undefined) await deviceStore.write([{ key, value: account.id }]);
  return storedNamespace ?? account.id;
}

/** Removes `email` from the device, once the data of its namespace is erased. */
export function removeAccountNamespace(deviceStore: KeyValueStore, email: string): Promise<void> {
  return deviceStore.write([{ key: getNamespaceKey(email), value: null }]);
}
