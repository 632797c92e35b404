import type { RegexPlacement, RegexScript } from "@inkfern/formats";
import type { MacroContext } from "../macros";
import type { RegexGuard } from "./regexGuard";
import { compileScript, getScriptOwner, replaceMatches } from "./runScript";

export const SCOPE_RANKS = { global: 0, preset: 1, character: 2 };

/** The built-in preset has no `id` and therefore no scripts. */
type ScopeOwner = { id?: string; allowsScopedScripts: boolean };

interface ScriptTarget {
  placement: RegexPlacement;
  /** "stored" and "edited" change the text that is saved; the other modes never do. */
  mode: "stored" | "edited" | "display" | "prompt";
  /** 0 is the last message that is not hidden. Absent skips the depth limits. */
  depth?: number;
  /** Whether the text is about to be replaced, as a reply in progress is. */
  isTransient?: boolean;
}

/** The enabled scripts that apply with these owners, in the order in which they run. */
export function selectRegexScripts(
  scripts: readonly RegexScript[],
  owners: { character: ScopeOwner; preset: ScopeOwner }
): RegexScript[] {
  return scripts
    .filter(({ disabled, scope }) => {
      if (disabled) return false;
      if (scope.type === "global") return true;
      const owner = owners[scope.type];
      return owner.allowsScopedScripts && owner.id === scope.ownerId;
    })
    .sort((a, b) => SCOPE_RANKS[a.scope.type] - SCOPE_RANKS[b.scope.type] || a.order - b.order);
}

function isWithinDepth({ minDepth, maxDepth }: RegexScript, depth: number | undefined): boolean {
  if (depth === undefined) return true;
  if (minDepth !== null && depth < minDepth) return false;
  return maxDepth === null || maxDepth < 0 || depth <= maxDepth;
}

function appliesToTarget(script: RegexScript, { placement, mode, depth }: ScriptTarget): boolean {
  if (!script.placement.includes(placement)) return false;
  if (mode === "display") return script.displayOnly && isWithinDepth(script, depth);
  if (mode === "prompt") return script.promptOnly && isWithinDepth(script, depth);
  return !script.displayOnly && !script.promptOnly && (mode === "stored" || script.runOnEdit);
}

/** Runs `scripts`, a result of `selectRegexScripts`, each on the output of the previous one. */
export function applyRegexScripts(
  text: string,
  target: ScriptTarget,
  environment: { scripts: readonly RegexScript[]; macros: MacroContext; guard: RegexGuard }
): string {
  const { scripts, macros, guard } = environment;
  let output = text;
  for (const script of scripts) {
    if (output === "" || !appliesToTarget(script, target)) continue;
    const { pattern } = compileScript(script, macros);
    if (!pattern) continue;
    const matches = guard.findMatches(pattern, getScriptOwner(script), output, target.isTransient);
    output = replaceMatches(output, matches, script, macros);
  }
  return output;
}
