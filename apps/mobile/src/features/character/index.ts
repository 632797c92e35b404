import type { ScreenMap } from "../../navigation/routes";
import { CharacterScreen } from "./CharacterScreen";

export const characterScreens: ScreenMap = { Character: () => CharacterScreen };

export { AvatarField, useAvatarCleanup } from "./AvatarField";
export { getGeneratedDraftStore } from "./generatedDraftStore";
