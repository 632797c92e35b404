import type { ScreenMap } from "../../navigation/routes";

export const presetScreens: ScreenMap = {};
export { PresetSheet } from "./PresetSheet";
