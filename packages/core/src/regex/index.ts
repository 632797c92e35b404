export { applyRegexScripts, SCOPE_RANKS, selectRegexScripts } from "./applyRegexScripts";
export { compileKeyPattern, compileScriptPattern } from "./compilePattern";
export type { Pattern } from "./compilePattern";
export { RegexGuard } from "./regexGuard";
export type { PatternOwner, Suspension, SuspensionReason } from "./suspensionStore";
export { getScriptProblem, testRegexScript } from "./testRegexScript";
export type { RegexTestResult, ScriptProblem } from "./testRegexScript";
