export { assemblePrompt } from "./assemblePrompt";
export {
  prepareDisplayText,
  prepareEditedText,
  prepareGreetingSwipes,
  prepareStoredText
} from "./messageText";
export type {
  AssembledPrompt,
  ChatContext,
  MessageChunk,
  PromptInput,
  PromptPart,
  PromptPartType,
  PromptResult,
  PromptTooLarge
} from "./promptTypes";
export { formatChunk } from "./recall";
