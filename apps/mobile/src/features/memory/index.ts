export { getChatMemory, useMemoryEffects } from "./chatMemory";
export { MemorySheet } from "./MemorySheet";
