import type { ScreenMap } from "../../navigation/routes";
import { LorebookListScreen } from "./LorebookListScreen";
import { LorebookScreen } from "./LorebookScreen";
import { LorebookSettingsScreen } from "./LorebookSettingsScreen";
import { LoreEntryScreen } from "./LoreEntryScreen";

export { LorebookLinksSheet } from "./LorebookLinksSheet";

export const lorebookScreens: ScreenMap = {
  Lorebooks: () => LorebookListScreen,
  Lorebook: () => LorebookScreen,
  LorebookSettings: () => LorebookSettingsScreen,
  LoreEntry: () => LoreEntryScreen
};
