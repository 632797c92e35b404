export * from "./escapeRegExp";
export * from "./parseJson";
export * from "./queryWords";
