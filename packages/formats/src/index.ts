export * from "./entities";

export type * from "./library/items";
export { checkFileSize, MAX_CHAT_BYTES, MAX_FILE_BYTES } from "./library/limits";
export {
  createUniqueName,
  getExportName,
  getFileStem,
  NameSet,
  toSafeFileName,
  withUniqueName
} from "./library/names";
export { parseLibraryFile } from "./library/parseLibraryFile";
export { FormatError, type ImportError, type ImportWarning } from "./library/problems";
export { completeSteps, mapInSteps, type Steps } from "./library/steps";
export { truncateText } from "./library/truncateText";

export { exportCharacterJson, type CharacterExport } from "./character/characterJson";
export { exportCharacterPng } from "./character/characterPng";
export { startsLikeChat } from "./chat/chatLines";
export { createChatParser, type ChatParser } from "./chat/chatParser";
export { createChatWriter, type ChatExport } from "./chat/chatWriter";
export { exportLorebook } from "./lorebook/lorebookJson";
export { exportPersonaBackup, getPersonaAvatarFileName } from "./persona/personaBackup";
export { isPng } from "./png/chunks";
export { exportPreset } from "./preset/presetJson";
export { exportQuickReplySet } from "./quickReply/quickReplyJson";
export { parseFindRegex } from "./regex/findRegex";
export { exportRegexScripts } from "./regex/regexJson";
