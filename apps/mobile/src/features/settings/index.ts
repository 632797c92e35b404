import type { ScreenMap } from "../../navigation/routes";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { SettingsScreen } from "./SettingsScreen";

export const settingsScreens: ScreenMap = {
  Settings: () => SettingsScreen,
  Privacy: () => PrivacyScreen,
  DeleteAccount: () => DeleteAccountScreen
};

export { PrivacyScreen };
