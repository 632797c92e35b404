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
  PromptInput,
  PromptMessage,
  PromptPart,
  PromptPartType,
  PromptResult,
  PromptTooLarge,
  RecalledChunk
} from "./promptTypes";
