export type * from "./completionClient";
export * from "./completionError";
export { postEventStream } from "./eventStream";
export { normalizeRoles } from "./normalizeRoles";
export { ReplyWriter } from "./replyWriter";
