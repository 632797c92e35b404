export { ChatListScreen } from "./ChatListScreen";
