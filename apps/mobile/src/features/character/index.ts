import type { ScreenMap } from "../../navigation/routes";

export const characterScreens: ScreenMap = {};
