import type { ScreenMap } from "../../navigation/routes";
import { ChatScreen } from "./ChatScreen";

export const chatScreens: ScreenMap = { Chat: () => ChatScreen };

export { useChatEffects } from "./chatEngine";
export { toPlainText } from "./markdown/parseBlocks";
