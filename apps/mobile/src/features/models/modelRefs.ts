import type { ModelCatalog, OfficialModel } from "@inkfern/core/api";
import type { ModelRef } from "@inkfern/formats";

const BYOK_PREFIX = "byok:";

/** Why a model cannot be used. "server_unreachable": the catalog or the plan was never fetched. */
export type ModelProblem = "pro_lapsed" | "key_missing" | "model_retired" | "server_unreachable";

export function toOfficialRef({ id }: OfficialModel): ModelRef {
  return `official:${id}`;
}

export function toKeyRef(keyId: string): ModelRef {
  return `${BYOK_PREFIX}${keyId}`;
}

/** Undefined unless `modelRef` refers to a provider key. */
export function getKeyId(modelRef: ModelRef | null): string | undefined {
  return modelRef?.startsWith(BYOK_PREFIX) ? modelRef.slice(BYOK_PREFIX.length) : undefined;
}

/** A null `modelRef` selects the catalog's first model. */
export function findOfficialModel(
  { models }: ModelCatalog,
  modelRef: ModelRef | null
): OfficialModel | undefined {
  return modelRef === null ? models[0] : models.find(model => toOfficialRef(model) === modelRef);
}
