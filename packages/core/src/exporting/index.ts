export { exportItem, type ExportRequest } from "./exportItem";
