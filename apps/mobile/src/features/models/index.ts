import type { ScreenMap } from "../../navigation/routes";

export const modelScreens: ScreenMap = {};

export { describeProviderError } from "./describeProviderError";
export { getModelCatalogResource, useModelCatalog, useModelCatalogEffects } from "./modelCatalog";
export type { ModelProblem } from "./modelRefs";
export { ModelSheet } from "./ModelSheet";
export { resolveCompletionModel, type CompletionModel } from "./resolveCompletionModel";
export { useModelSummary } from "./useModelSummary";
