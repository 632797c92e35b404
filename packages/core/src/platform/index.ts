export * from "./appServices";
export * from "./billing";
export * from "./device";
export * from "./files";
export * from "./keyValueStore";
export * from "./processLocks";
export * from "./sortedKeyIndex";
