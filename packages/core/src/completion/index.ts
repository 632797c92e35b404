export type * from "./completionClient";
export * from "./completionError";
export { postEventStream } from "./eventStream";
export { normalizeRoles } from "./normalizeRoles";
export { parseJson } from "./parseJson";
export { ReplyWriter } from "./replyWriter";
