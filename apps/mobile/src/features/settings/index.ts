import type { ScreenMap } from "../../navigation/routes";

export const settingsScreens: ScreenMap = {};
