import type { ScreenMap } from "../../navigation/routes";
import { ModelsScreen } from "./ModelsScreen";
import { ProviderKeyScreen } from "./ProviderKeyScreen";

export const modelScreens: ScreenMap = {
  Models: () => ModelsScreen,
  ProviderKey: () => ProviderKeyScreen
};

export { describeProviderError } from "./describeProviderError";
export { getModelCatalogResource, useModelCatalog, useModelCatalogEffects } from "./modelCatalog";
export { ModelSheet } from "./ModelSheet";
export { resolveCompletionModel } from "./resolveCompletionModel";
export { useModelSummary } from "./useModelSummary";
