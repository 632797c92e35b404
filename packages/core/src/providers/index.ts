export * from "./providerCompletionClient";
export { listProviderModels } from "./providerHttp";
export * from "./providerKeySchema";
export * from "./providerKeyStore";
export * from "./providerTable";
export * from "./storedSecret";
