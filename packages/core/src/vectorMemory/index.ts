export * from "./vectorMemory";
