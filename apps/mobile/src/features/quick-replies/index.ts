import type { ScreenMap } from "../../navigation/routes";
import { QuickReplySetListScreen } from "./QuickReplySetListScreen";
import { QuickReplySetScreen } from "./QuickReplySetScreen";

export const quickReplyScreens: ScreenMap = {
  QuickReplySets: () => QuickReplySetListScreen,
  QuickReplySet: () => QuickReplySetScreen
};
