import type { ScreenMap } from "../../navigation/routes";

export const importScreens: ScreenMap = {};
