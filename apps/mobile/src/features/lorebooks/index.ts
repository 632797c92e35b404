import type { ScreenMap } from "../../navigation/routes";

export const lorebookScreens: ScreenMap = {};
