export { countGenerations, resolveQuickReply } from "./resolveQuickReply";
export { runQuickReply } from "./runQuickReply";
export type { QuickReplyActions } from "./runQuickReply";
