export { copyPreset, duplicateEntity, duplicatePersona, duplicatePreset } from "./duplication";
export { moveItem } from "./lists";
export * from "./loreEntries";
export * from "./personas";
export * from "./quickReplies";
export * from "./regexScripts";
