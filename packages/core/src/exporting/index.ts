export { exportItem, type ExportRequest } from "./exportItem";
export {
  exportLibrary,
  type ExportProgress,
  type LibraryExportResult,
  type OmittedRecord
} from "./exportLibrary";
