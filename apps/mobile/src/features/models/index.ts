import type { ScreenMap } from "../../navigation/routes";

export const modelScreens: ScreenMap = {};

export { getModelCatalogResource, useModelCatalog, useModelCatalogEffects } from "./modelCatalog";
