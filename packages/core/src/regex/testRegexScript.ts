import {
  createCharacterDraft,
  createChatDraft,
  createPersonaDraft,
  createPresetDraft
} from "@inkfern/formats";
import { createMacroContext, type MacroContext } from "../macros";
import type { RegexGuard } from "./regexGuard";
import { compileScript, getScriptOwner, replaceMatches, type ScriptRule } from "./runScript";
import type { Suspension } from "./suspensionStore";

type ScriptProblem =
  { type: "invalid"; message: string } | { type: "suspended"; suspension: Suspension };

export type RegexTestResult =
  ScriptProblem | { type: "success"; ranges: { start: number; end: number }[]; output: string };

interface SpeakerNames {
  userName: string;
  characterName: string;
}

const DEFAULT_NAMES: SpeakerNames = { userName: "User", characterName: "Character" };

function createEmptyChatContext({ userName, characterName }: SpeakerNames): MacroContext {
  return createMacroContext({
    chat: { ...createChatDraft({ characterId: "" }), id: "" },
    character: createCharacterDraft({ name: characterName }),
    persona: createPersonaDraft({ name: userName }),
    preset: createPresetDraft(),
    messages: [],
    chatLength: 0,
    variables: {},
    globalVariables: {},
    random: Math.random,
    now: Date.now()
  });
}

/** Why `script` does not run, or null. Runs no search, so a list can call it for every row. */
export function getScriptProblem(
  script: ScriptRule,
  guard: RegexGuard,
  names = DEFAULT_NAMES
): ScriptProblem | null {
  const { pattern, error } = compileScript(script, createEmptyChatContext(names));
  if (!pattern) return { type: "invalid", message: error };
  const reason = guard.getSuspensionReason(script.findRegex, pattern);
  return reason && { type: "suspended", suspension: { ...getScriptOwner(script), reason } };
}

/** Runs `script` on `text` as a chat would, whatever its placement, mode and depth limits. */
export function testRegexScript(
  script: ScriptRule,
  text: string,
  guard: RegexGuard,
  names = DEFAULT_NAMES
): Promise<RegexTestResult> {
  return guard.run(() => {
    const context = createEmptyChatContext(names);
    const { pattern } = compileScript(script, context);
    // A search with a suspended pattern would raise a notice on every keystroke in the editor.
    const isRunnable = pattern && !guard.getSuspensionReason(script.findRegex, pattern);
    const matches = isRunnable ? guard.findMatches(pattern, getScriptOwner(script), text) : [];
    return (
      getScriptProblem(script, guard, names) ?? {
        type: "success",
        ranges: matches.map(({ start, end }) => ({ start, end })),
        output: replaceMatches(text, matches, script, context)
      }
    );
  });
}
