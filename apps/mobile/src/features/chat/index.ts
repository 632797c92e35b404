import type { ScreenMap } from "../../navigation/routes";

export const chatScreens: ScreenMap = {};

export { toPlainText } from "./markdown/parseBlocks";
