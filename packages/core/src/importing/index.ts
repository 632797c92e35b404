export type { ImportSource } from "./importSource";
export type {
  AddedItem,
  ImportCandidate,
  ImportProgress,
  ImportResult,
  ImportScan,
  ItemDetails,
  ItemKind,
  JobOptions
} from "./importTypes";
export { readLibraryNames, type LibraryNames } from "./libraryNames";
export * from "./planImport";
export { createThumbnailLoader } from "./previewThumbnails";
export type { ImportFailure, ImportProblem } from "./problems";
export { saveImport } from "./saveImport";
export { scanFiles } from "./scanFiles";
