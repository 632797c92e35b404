import type { ModelCatalog } from "@inkfern/core/api";
import type { Loadable } from "@inkfern/core/storage";
import { useStore } from "zustand";
import { useRefreshOnResume } from "../../hooks";
import { createServerResource, defineAccountSingleton, useAccountScope } from "../../session";

export const getModelCatalogResource = defineAccountSingleton(scope =>
  createServerResource(scope, "models", () => scope.backend.getModels())
);

export function useModelCatalog(): Loadable<ModelCatalog> {
  return useStore(getModelCatalogResource(useAccountScope()).store);
}

export function useModelCatalogEffects(): void {
  useRefreshOnResume(getModelCatalogResource(useAccountScope()).refresh);
}
