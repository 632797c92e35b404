export { exportItem, type ExportRequest } from "./exportItem";
export { exportLibrary, type ExportProgress, type OmittedRecord } from "./exportLibrary";
