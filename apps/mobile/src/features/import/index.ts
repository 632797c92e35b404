import type { ScreenMap } from "../../navigation/routes";
import { ImportScreen } from "./ImportScreen";

export { ExportAllItem } from "./ExportAllItem";
export { useExport } from "./useExport";
export { useFileDropEffects, useStartImport } from "./useStartImport";

export const importScreens: ScreenMap = { Import: () => ImportScreen };
