import type { Draft, Entity, Extensions, Named } from "./common";

export type RegexPlacement = "input" | "output" | "command" | "lore" | "reasoning";

export type RegexScope = { type: "global" } | { type: "character" | "preset"; ownerId: string };

export interface RegexScript extends Entity, Named {
  findRegex: string;
  replaceString: string;
  placement: RegexPlacement[];
  disabled: boolean;
  /** With both `displayOnly` and `promptOnly` false, the script changes the stored text. */
  displayOnly: boolean;
  promptOnly: boolean;
  runOnEdit: boolean;
  trimStrings: string[];
  /** How macros in `findRegex` are expanded. */
  patternMacros: "none" | "raw" | "escaped";
  minDepth: number | null;
  maxDepth: number | null;
  scope: RegexScope;
  /** Scripts of one scope run in ascending order. */
  order: number;
  extensions: Extensions;
}

export function createRegexScriptDraft(
  fields: Partial<Draft<RegexScript>> = {}
): Draft<RegexScript> {
  return {
    name: "",
    findRegex: "",
    replaceString: "",
    placement: ["output"],
    disabled: false,
    displayOnly: false,
    promptOnly: false,
    runOnEdit: false,
    trimStrings: [],
    patternMacros: "none",
    minDepth: null,
    maxDepth: null,
    scope: { type: "global" },
    order: 0,
    extensions: {},
    ...fields
  };
}
