import type { ScreenMap } from "../../navigation/routes";

export const chatScreens: ScreenMap = {};
