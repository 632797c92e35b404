import type { ScreenMap } from "../../navigation/routes";
import { PersonaListScreen } from "./PersonaListScreen";
import { PersonaScreen } from "./PersonaScreen";

export { PersonaSheet } from "./PersonaSheet";

export const personaScreens: ScreenMap = {
  Personas: () => PersonaListScreen,
  Persona: () => PersonaScreen
};
