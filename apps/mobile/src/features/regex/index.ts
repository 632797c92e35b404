import type { ScreenMap } from "../../navigation/routes";

export const regexScreens: ScreenMap = {};
export { getRegexGuard, loadRegexGuard, useRegexEffects, useRegexGuard } from "./regexGuard";
