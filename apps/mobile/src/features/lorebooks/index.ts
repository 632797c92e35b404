import type { ScreenMap } from "../../navigation/routes";

export const lorebookScreens: ScreenMap = {};
export { LorebookLinksSheet } from "./LorebookLinksSheet";
