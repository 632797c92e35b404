import type { ScreenMap } from "../../navigation/routes";

export const syncScreens: ScreenMap = {};
