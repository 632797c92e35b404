export { splitExampleBlocks } from "./exampleBlocks";
export { expandField, expandMacros } from "./expandMacros";
export { createMacroContext, forkMacroContext, getVariableState } from "./macroContext";
export type { ContextMessage, MacroContext, MacroSource, VariableState } from "./macroContext";
export { containsMacro } from "./parseMacros";
export { createSeededRandom, hashText } from "./random";
export type { RandomSource } from "./random";
export { addToVariable, setVariable } from "./variableMacros";
