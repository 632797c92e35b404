import type { components, paths } from "./generated/schema";

export type ApiSchemas = components["schemas"];

export type Account = ApiSchemas["Account"];
export type Wallet = ApiSchemas["Wallet"];
export type LedgerEntry = ApiSchemas["LedgerEntry"];
export type LedgerPage = ApiSchemas["LedgerPage"];
export type OfficialModel = ApiSchemas["OfficialModel"];
export type ModelCatalog = ApiSchemas["ModelCatalog"];
export type Product = ApiSchemas["Product"];
export type GeneratedCharacter = ApiSchemas["CharacterDraft"];

type Method = "get" | "post";

type JsonOf<T> = T extends { content: { "application/json": infer Body } } ? Body : undefined;

/** The paths that have an operation for `M`. */
export type ApiPath<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

export type RequestBody<Path extends keyof paths> = paths[Path] extends {
  post: { requestBody?: infer Body };
}
  ? JsonOf<NonNullable<Body>>
  : never;

export type ResponseBody<Path extends keyof paths, M extends Method> =
  paths[Path] extends Record<M, { responses: infer Responses }>
    ? JsonOf<Responses[Exclude<keyof Responses, "default">]>
    : never;
