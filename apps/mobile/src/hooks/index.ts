export * from "./useAction";
export * from "./useDevice";
export * from "./useLibraryData";
export * from "./useUnsavedChangesGuard";
