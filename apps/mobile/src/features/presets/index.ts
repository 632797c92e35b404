import type { ScreenMap } from "../../navigation/routes";
import { PresetListScreen } from "./PresetListScreen";
import { PresetScreen } from "./PresetScreen";

export { PresetSheet } from "./PresetSheet";

export const presetScreens: ScreenMap = {
  Presets: () => PresetListScreen,
  Preset: () => PresetScreen
};
