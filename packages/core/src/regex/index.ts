export { applyRegexScripts, SCOPE_RANKS, selectRegexScripts } from "./applyRegexScripts";
export { compileKeyPattern, compileScriptPattern } from "./compilePattern";
export type { Pattern } from "./compilePattern";
export { RegexGuard } from "./regexGuard";
export type { Suspension } from "./suspensionStore";
export { getScriptProblem, testRegexScript } from "./testRegexScript";
export type { RegexTestResult } from "./testRegexScript";
