import type { ScreenMap } from "../../navigation/routes";

export const regexScreens: ScreenMap = {};
