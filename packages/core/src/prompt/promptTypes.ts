import type {
  Character,
  Chat,
  Draft,
  GenerationType,
  LoreTimer,
  Preset,
  RegexScript,
  Role
} from "@inkfern/formats";
import type { ActivatedLore, LorebooksBySource, TriggeredLore } from "../lore";
import type { ContextMessage, MacroSource, VariableState } from "../macros";
import type { RegexGuard } from "../regex";

/** What macros and regex scripts need. Nothing in it is mutated. */
export interface ChatContext extends MacroSource {
  chat: Pick<Chat, "id" | "overrides" | "authorsNote">;
  character: Character;
  /** The built-in preset has no `id`. */
  preset: Draft<Preset> & { id?: string };
  /** Every script of the account; scope and `disabled` are evaluated here. */
  scripts: readonly RegexScript[];
  regexGuard: RegexGuard;
}

/** Consecutive messages that vector memory recalls together, oldest first. */
export type MessageChunk = readonly ContextMessage[];

/** A `MessageChunk` as it is sent. */
export interface RecalledChunk {
  text: string;
  /** The `index` of the chunk's first and last message. */
  messageRange: readonly [number, number];
}

/**
 * `messages` and `chatLength` leave out the reply that is being generated or replaced. For
 * "continue", they end with the reply that is continued.
 */
export interface PromptInput extends ChatContext {
  lorebooks: LorebooksBySource;
  loreTimers: readonly LoreTimer[];
  generationType: GenerationType;
  /** Added to the final instruction of a "continue" generation. */
  continueInstruction?: string;
  /**
   * Vector memory: the chunks, best first, that end before `firstHistoryIndex`, the `index` of
   * the oldest message in the prompt. Not called while the whole chat fits.
   */
  recall?: (firstHistoryIndex: number) => Promise<readonly MessageChunk[]>;
}

export interface PromptMessage {
  role: Role;
  content: string;
}

/** In prompt order. The Author's Note and depth prompts are sent inside the history. */
export const PROMPT_PART_TYPES = [
  "systemPrompt",
  "persona",
  "character",
  "lore",
  "summary",
  "recall",
  "examples",
  "history",
  "authorsNote",
  "depthPrompt",
  "postHistory",
  "continueInstruction"
] as const;

export type PromptPartType = (typeof PROMPT_PART_TYPES)[number];

export interface PromptPart {
  type: PromptPartType;
  text: string;
  tokenCount: number;
  messageCount: number;
}

/** `variables`, `globalVariables` and `loreTimers` are stored only if the prompt is sent. */
export interface AssembledPrompt extends VariableState {
  type: "assembled";
  messages: PromptMessage[];
  /** The parts that are not empty. Their token counts add up to `tokenCount`. */
  parts: PromptPart[];
  tokenCount: number;
  contextSize: number;
  /** The reply limit to request. `tokenCount + maxTokens` never exceeds `contextSize`. */
  maxTokens: number;
  /** The number of chat messages in the prompt. */
  historyMessageCount: number;
  /** Oldest first. */
  recalledChunks: RecalledChunk[];
  activatedLore: ActivatedLore[];
  overBudgetLore: TriggeredLore[];
  loreTimers: LoreTimer[];
}

/** The parts that cannot be trimmed leave no room for a reply. */
export interface PromptTooLarge {
  type: "tooLarge";
  /** The largest part. "history" means the newest message. */
  part: PromptPartType;
  partTokenCount: number;
  /** All parts that cannot be trimmed. */
  tokenCount: number;
  /** The most that they may take. */
  tokenLimit: number;
  contextSize: number;
}

export type PromptResult = AssembledPrompt | PromptTooLarge;
