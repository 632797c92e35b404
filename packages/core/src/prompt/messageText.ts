import type { RegexPlacement, Role, Swipe } from "@inkfern/formats";
import {
  createMacroContext,
  createSeededRandom,
  expandMacros,
  getVariableState,
  type VariableState
} from "../macros";
import { applyRegexScripts, selectRegexScripts } from "../regex";
import type { ChatContext } from "./promptTypes";

/** The author of a message's text, or "reasoning" for a reply's reasoning. */
type TextSource = Role | "reasoning";

export type ScriptEnvironment = Parameters<typeof applyRegexScripts>[2];

interface PreparedText extends VariableState {
  text: string;
}

interface DisplayOptions {
  source: TextSource;
  /** The message's `index`. */
  index: number;
  /** The number of later messages that are not hidden. */
  depth: number;
  /** Whether `text` is a reply in progress, on which the stored-text scripts have not run yet. */
  isStreaming?: boolean;
}

export const PLACEMENTS: Record<TextSource, RegexPlacement> = {
  user: "input",
  assistant: "output",
  system: "command",
  reasoning: "reasoning"
};

export function createScriptEnvironment(context: ChatContext): ScriptEnvironment {
  return {
    scripts: selectRegexScripts(context.scripts, context),
    macros: createMacroContext(context),
    guard: context.regexGuard
  };
}

function prepareText(
  text: string,
  options: { source: TextSource; mode: "stored" | "edited"; expandsMacros: boolean },
  context: ChatContext
): Promise<PreparedText> {
  const target = { placement: PLACEMENTS[options.source], mode: options.mode };
  return context.regexGuard.run(() => {
    const environment = createScriptEnvironment(context);
    const output = applyRegexScripts(text, target, environment);
    return {
      text: options.expandsMacros ? expandMacros(output, environment.macros) : output,
      ...getVariableState(environment.macros)
    };
  });
}

/** The text to store for a new message. Macros that a model wrote are not evaluated. */
export function prepareStoredText(
  text: string,
  source: TextSource,
  context: ChatContext
): Promise<PreparedText> {
  const expandsMacros = source === "user" || source === "system";
  return prepareText(text, { source, mode: "stored", expandsMacros }, context);
}

/** The text to store after the user edited a message. */
export function prepareEditedText(
  text: string,
  source: TextSource,
  context: ChatContext
): Promise<PreparedText> {
  return prepareText(text, { source, mode: "edited", expandsMacros: true }, context);
}

/**
 * The swipes of a new chat's first message; none when the character has no greeting. The
 * variables are those after the first swipe.
 */
export async function prepareGreetingSwipes(
  context: ChatContext
): Promise<VariableState & { swipes: Swipe[] }> {
  const { firstMessage, alternateGreetings } = context.character;
  const options = { source: "assistant", mode: "stored", expandsMacros: true } as const;
  const greetings = await Promise.all(
    [firstMessage, ...alternateGreetings]
      .filter(greeting => greeting.trim() !== "")
      .map(greeting => prepareText(greeting, options, context))
  );
  const { variables, globalVariables } = greetings[0] ?? context;
  const swipes = greetings.map(({ text }) => ({ text, reasoning: "" }));
  return { swipes, variables, globalVariables };
}

/**
 * The text to render; it changes no variable. The result depends on `regexGuard.getRevision()`.
 * Random macros are seeded by the message, so that a re-render shows the same text.
 */
export function prepareDisplayText(
  text: string,
  { source, index, depth, isStreaming }: DisplayOptions,
  context: ChatContext
): string {
  const random = createSeededRandom(`${index}:${context.chat.id}`);
  const environment = createScriptEnvironment({ ...context, random });
  const target = { placement: PLACEMENTS[source], isTransient: isStreaming };
  // Imported chats store their greetings unexpanded.
  let output = index === 0 ? expandMacros(text, environment.macros) : text;
  if (isStreaming) output = applyRegexScripts(output, { ...target, mode: "stored" }, environment);
  return applyRegexScripts(output, { ...target, mode: "display", depth }, environment);
}
