import type { ModelRef } from "@inkfern/formats";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getLoadedValue, usePreferences } from "../../hooks";
import { useAccountScope } from "../../session";
import { getWalletResource, useIsPro } from "../wallet";
import { useModelCatalog } from "./modelCatalog";
import { findOfficialModel, getKeyId, toOfficialRef, type ModelProblem } from "./modelRefs";
import { useProviderKeys } from "./providerKeys";

interface ModelSummary {
  /** The model in effect; null until the catalog names the default one. */
  modelRef: ModelRef | null;
  source: "official" | "byok";
  label: string;
  /** In gems; 0 for a provider key, and while the price is unknown. */
  replyCost: number;
  summaryCost: number;
  availability: "available" | "loading" | ModelProblem;
}

const NO_COST = { replyCost: 0, summaryCost: 0 };

/** What to show for a model. A null `modelRef` follows the account's default model. */
export function useModelSummary(modelRef: ModelRef | null): ModelSummary {
  const { t } = useTranslation("models");
  const { defaultModelRef } = usePreferences();
  const catalog = useModelCatalog();
  const keys = useProviderKeys();
  const isPro = useIsPro();
  const walletStatus = useStore(getWalletResource(useAccountScope()).store, ({ status }) => status);
  const effectiveRef = modelRef ?? defaultModelRef;
  const keyId = getKeyId(effectiveRef);

  if (keyId !== undefined) {
    const key = getLoadedValue(keys)?.find(({ id }) => id === keyId);
    const label = key?.model ?? t("ownKey");
    const summary = { ...NO_COST, modelRef: effectiveRef, source: "byok", label } as const;
    if (keys.status === "loading" || walletStatus === "loading") {
      return { ...summary, availability: "loading" };
    }
    if (walletStatus === "error") return { ...summary, availability: "server_unreachable" };
    if (!isPro) return { ...summary, availability: "pro_lapsed" };
    return { ...summary, availability: key ? "available" : "key_missing" };
  }

  const unknown = { ...NO_COST, modelRef: effectiveRef, source: "official" } as const;
  if (catalog.status !== "ready") {
    const availability = catalog.status === "loading" ? "loading" : "server_unreachable";
    return { ...unknown, label: t("model"), availability };
  }
  const model = findOfficialModel(catalog.value, effectiveRef);
  if (!model) return { ...unknown, label: t("model"), availability: "model_retired" };
  return {
    modelRef: toOfficialRef(model),
    source: "official",
    label: model.name,
    replyCost: model.gemCost,
    summaryCost: catalog.value.summaryGemCost,
    availability: "available"
  };
}
