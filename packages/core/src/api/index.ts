export * from "./backendClient";
export * from "./backendError";
export { getJson, postJson } from "./http";
export * from "./officialCompletionClient";
export type * from "./types";
