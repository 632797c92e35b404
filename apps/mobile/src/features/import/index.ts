import type { ScreenMap } from "../../navigation/routes";

export { useExport } from "./useExport";
export { useStartImport } from "./useStartImport";

export const importScreens: ScreenMap = {};
