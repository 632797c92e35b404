import type { ScreenMap } from "../../navigation/routes";
import { RegexScriptListScreen } from "./RegexScriptListScreen";
import { RegexScriptScreen } from "./RegexScriptScreen";

export { loadRegexGuard, useRegexEffects, useRegexGuard } from "./regexGuard";
export { SuspensionBanner } from "./SuspensionBanner";

export const regexScreens: ScreenMap = {
  RegexScripts: () => RegexScriptListScreen,
  RegexScript: () => RegexScriptScreen
};
