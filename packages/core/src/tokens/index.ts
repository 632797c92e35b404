export * from "./estimateTokenCount";
export * from "./tokenLimits";
