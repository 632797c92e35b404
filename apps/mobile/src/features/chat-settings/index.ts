export { ChatSettingsSheet } from "./ChatSettingsSheet";
export { PromptSheet } from "./prompt/PromptSheet";
