import type { ScreenMap } from "../../navigation/routes";

export const generatorScreens: ScreenMap = {};
