export { createChatContext } from "./chatContext";
export { resolveBaseSetup, resolveChatSetup } from "./chatSetup";
export type { BaseChatSetup, ChatSetup } from "./chatSetup";
export { previewPrompt } from "./previewPrompt";
export { startChat } from "./startChat";
