import type { ScreenMap } from "../../navigation/routes";

export const personaScreens: ScreenMap = {};
export { PersonaSheet } from "./PersonaSheet";
