import type { ScreenMap } from "../../navigation/routes";
import { CloudSyncScreen } from "./CloudSyncScreen";

export const syncScreens: ScreenMap = { CloudSync: () => CloudSyncScreen };

export { CloudSyncItem } from "./CloudSyncItem";
export { useSyncEffects } from "./useSyncEffects";
