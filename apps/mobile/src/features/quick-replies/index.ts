import type { ScreenMap } from "../../navigation/routes";

export const quickReplyScreens: ScreenMap = {};
