export * from "./useAction";
export * from "./useAsyncValue";
export * from "./useAutosave";
export * from "./useDevice";
export * from "./useLibraryData";
export * from "./usePulseAnimation";
export * from "./useUnsavedChangesGuard";
