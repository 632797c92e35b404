import { createOfficialCompletionClient } from "@inkfern/core/api";
import type { CompletionClient } from "@inkfern/core/completion";
import { createProviderCompletionClient } from "@inkfern/core/providers";
import type { ModelRef } from "@inkfern/formats";
import type { AccountScope } from "../../session";
import { getWalletResource, hasProPlan } from "../wallet";
import { getModelCatalogResource } from "./modelCatalog";
import { findOfficialModel, getKeyId, type ModelProblem } from "./modelRefs";
import { getProviderKeyStore } from "./providerKeys";

type CompletionModel =
  | { status: "ready"; source: "official" | "byok"; name: string; client: CompletionClient }
  | { status: "unavailable"; problem: ModelProblem };

async function resolveKey(scope: AccountScope, keyId: string): Promise<CompletionModel> {
  const walletResource = getWalletResource(scope);
  // The stored wallet can predate a renewal.
  if (!hasProPlan(await walletResource.get())) {
    const wallet = await walletResource.refresh();
    if (!wallet) return { status: "unavailable", problem: "server_unreachable" };
    if (!hasProPlan(wallet)) return { status: "unavailable", problem: "pro_lapsed" };
  }
  const credentials = await getProviderKeyStore(scope).readCredentials(keyId);
  if (!credentials) return { status: "unavailable", problem: "key_missing" };
  const client = createProviderCompletionClient(credentials);
  return { status: "ready", source: "byok", name: credentials.model, client };
}

/**
 * A null `modelRef` follows the account's default model. An unusable key is never replaced by an
 * official model, because that would spend gems without the user's choice.
 */
export async function resolveCompletionModel(
  scope: AccountScope,
  modelRef: ModelRef | null
): Promise<CompletionModel> {
  const effectiveRef = modelRef ?? (await scope.library.preferences.getAll()).defaultModelRef;
  const keyId = getKeyId(effectiveRef);
  if (keyId !== undefined) return resolveKey(scope, keyId);

  const catalog = await getModelCatalogResource(scope).get();
  if (!catalog) return { status: "unavailable", problem: "server_unreachable" };
  const model = findOfficialModel(catalog, effectiveRef);
  if (!model) return { status: "unavailable", problem: "model_retired" };
  const client = createOfficialCompletionClient(scope.backend, model, catalog);
  return { status: "ready", source: "official", name: model.name, client };
}
