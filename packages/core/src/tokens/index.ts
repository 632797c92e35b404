export * from "./estimateTokenCount";
