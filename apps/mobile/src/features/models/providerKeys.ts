import { PROVIDERS, ProviderKeyStore } from "@inkfern/core/providers";
import type { ProviderId, ProviderKey } from "@inkfern/core/providers";
import type { Loadable } from "@inkfern/core/storage";
import { useMemo } from "react";
import { useLiveList } from "../../hooks";
import { i18next } from "../../i18n";
import { defineAccountSingleton, useAccountScope } from "../../session";

export const getProviderKeyStore = defineAccountSingleton(
  ({ library, services, namespace }) =>
    new ProviderKeyStore({
      database: library.database,
      secretStore: services.secretStore,
      namespace
    })
);

/** The keys on this device, oldest first. */
export function useProviderKeys(): Loadable<readonly ProviderKey[]> {
  const keys = useLiveList(getProviderKeyStore(useAccountScope()).list);
  return useMemo(() => {
    if (keys.status !== "ready") return keys;
    return { ...keys, value: [...keys.value].sort((a, b) => a.createdAt - b.createdAt) };
  }, [keys]);
}

export function getProviderName(provider: ProviderId): string {
  return provider === "custom" ? i18next.t("models:customProvider") : PROVIDERS[provider].name;
}

/** `baseUrl` has passed `providerConnectionSchema`. */
function getHost(baseUrl: string): string {
  return baseUrl.split("/")[2] ?? baseUrl;
}

/** The provider's name, or the host when the key does not use that provider's own base URL. */
export function describeKeyTarget({ provider, baseUrl }: ProviderKey): string {
  return baseUrl === PROVIDERS[provider].baseUrl ? getProviderName(provider) : getHost(baseUrl);
}
