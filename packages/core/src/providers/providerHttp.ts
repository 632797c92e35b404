import axios, { type AxiosInstance } from "axios";
import { anthropicProtocol } from "./anthropicProtocol";
import { openAiProtocol } from "./openAiProtocol";
import type { Protocol } from "./protocol";
import { convertRequestError } from "./providerErrors";
import type { ProviderConnection } from "./providerKeySchema";
import { PROVIDERS, type Provider, type ProviderId } from "./providerTable";

const DEFAULT_TIMEOUT_MS = 30_000;

const PROTOCOLS: Record<Provider["protocol"], Protocol> = {
  openAiCompatible: openAiProtocol,
  anthropic: anthropicProtocol
};

export function getProtocol(provider: ProviderId): Protocol {
  return PROTOCOLS[PROVIDERS[provider].protocol];
}

/** An instance with no session token and none of the backend's interceptors. */
export function createProviderHttp({
  provider,
  baseUrl,
  secret
}: ProviderConnection): AxiosInstance {
  const http = axios.create({
    baseURL: baseUrl,
    headers: getProtocol(provider).createHeaders(secret),
    timeout: DEFAULT_TIMEOUT_MS,
    // React Native's XMLHttpRequest sends cookies by default.
    withCredentials: false
  });
  http.interceptors.response.use(null, (error: unknown) => {
    throw convertRequestError(error, secret);
  });
  return http;
}

/** The sorted model names. Rejects with `CompletionError` or `CancelledError`. */
export async function listProviderModels(
  connection: ProviderConnection,
  signal?: AbortSignal
): Promise<string[]> {
  const http = createProviderHttp(connection);
  return [...new Set(await getProtocol(connection.provider).listModels(http, signal))].sort();
}
