export * from "./summarizer";
export { planSummary, skipBacklog, type SummaryPlan } from "./summaryPlan";
export { saveSummary, SummaryError } from "./summaryRecord";
