import { getPromptName } from "@inkfern/formats";
import type {
  Character,
  Chat,
  Draft,
  GenerationType,
  Message,
  Persona,
  Variables
} from "@inkfern/formats";
import { resolveTokenLimits, type TokenLimits } from "../tokens";
import type { RandomSource } from "./random";

const DEFAULT_USER_NAME = "User";

/** The characters that the macros of one context may produce in total. */
const OUTPUT_LIMIT = 2_000_000;

export type ContextMessage = Pick<
  Message,
  "id" | "index" | "role" | "name" | "swipes" | "activeSwipe" | "hidden" | "createdAt"
>;

export interface VariableState {
  variables: Variables;
  globalVariables: Variables;
}

/** What macros read. Nothing in it is mutated. */
export interface MacroSource extends VariableState {
  chat: Pick<Chat, "id" | "overrides">;
  character: Draft<Character>;
  persona: Draft<Persona> | null;
  preset: TokenLimits;
  /** The newest messages, oldest first, hidden ones included. */
  messages: readonly ContextMessage[];
  /** The number of messages in the chat, up to and including the last of `messages`. */
  chatLength: number;
  random: RandomSource;
  /** The current time in Unix milliseconds. */
  now: number;
  summary?: string;
  /** The composer's text. */
  draft?: string;
  modelName?: string;
  /** Null or absent when the model's limits are unknown. */
  modelLimits?: TokenLimits | null;
  generationType?: GenerationType;
}

/** Text that can contain macros of its own. */
export type MacroField =
  | "description"
  | "personality"
  | "scenario"
  | "persona"
  | "exampleMessages"
  | "systemPrompt"
  | "postHistory"
  | "depthPrompt"
  | "creatorNotes";

/** The mutable state of one operation, such as a prompt or a sent message. Do not retain it. */
export interface MacroContext {
  readonly source: MacroSource;
  readonly userName: string;
  readonly characterName: string;
  readonly limits: TokenLimits;
  readonly fields: Record<MacroField, string>;
  /** Each field is expanded once, so that its side effects happen once. */
  readonly expandedFields: Map<MacroField, string>;
  readonly variables: Map<string, string>;
  readonly globalVariables: Map<string, string>;
  /** Activated lore by outlet name. */
  readonly outlets: Map<string, string>;
  readonly budget: { remainingLength: number };
}

export function createMacroContext(source: MacroSource): MacroContext {
  const { character, persona } = source;
  const { overrides } = source.chat;
  return {
    source,
    userName: persona ? getPromptName(persona) : DEFAULT_USER_NAME,
    characterName: getPromptName(character),
    limits: resolveTokenLimits(source.preset, source.modelLimits ?? null),
    fields: {
      description: character.description,
      personality: character.personality,
      scenario: overrides.scenario || character.scenario,
      persona: persona?.description ?? "",
      exampleMessages: overrides.exampleMessages || character.exampleMessages,
      systemPrompt: overrides.systemPrompt || character.systemPrompt,
      postHistory: character.postHistory,
      depthPrompt: character.depthPrompt.text,
      creatorNotes: character.creatorNotes
    },
    expandedFields: new Map(),
    variables: new Map(Object.entries(source.variables)),
    globalVariables: new Map(Object.entries(source.globalVariables)),
    outlets: new Map(),
    budget: { remainingLength: OUTPUT_LIMIT }
  };
}

/** A copy whose variable changes do not reach `context`. */
export function forkMacroContext(context: MacroContext): MacroContext {
  return {
    ...context,
    expandedFields: new Map(context.expandedFields),
    variables: new Map(context.variables),
    globalVariables: new Map(context.globalVariables)
  };
}

function toVariables(current: Map<string, string>, initial: Variables): Variables {
  const initialEntries = Object.entries(initial);
  const isUnchanged =
    initialEntries.length === current.size &&
    initialEntries.every(([name, value]) => current.get(name) === value);
  return isUnchanged ? initial : Object.fromEntries(current);
}

/** An unchanged record is the source's own object, so `!==` tells whether to store it. */
export function getVariableState(context: MacroContext): VariableState {
  return {
    variables: toVariables(context.variables, context.source.variables),
    globalVariables: toVariables(context.globalVariables, context.source.globalVariables)
  };
}
