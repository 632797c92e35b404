import type { Draft, Entity, Extensions, GenerationType, Named, Role } from "./common";

export interface PromptBlock {
  /** A built-in identifier ("main", "jailbreak", "chatHistory", ...) or any unique string. */
  identifier: string;
  name: string;
  role: Role;
  /** Empty for markers, and for "main" and "jailbreak", whose text is on the preset. */
  content: string;
  enabled: boolean;
  /** Whether the block only marks a position that the prompt engine fills. */
  isMarker: boolean;
  /** Null keeps the block at its index in `blocks`; otherwise it is injected into the history. */
  injection: { depth: number; order: number } | null;
  /** Empty means every generation type. */
  triggers: GenerationType[];
  forbidOverrides: boolean;
}

export interface Preset extends Entity, Named {
  temperature: number;
  topP: number;
  maxTokens: number;
  contextSize: number;
  /** The text of the "main" block. */
  promptTemplate: string;
  /** The text of the "jailbreak" block. */
  postHistory: string;
  /** In prompt order. Empty means `promptTemplate`, the history, then `postHistory`. */
  blocks: PromptBlock[];
  /** Wraps the lore section; `{0}` is the lore. */
  worldInfoFormat: string;
  scenarioFormat: string;
  personalityFormat: string;
  newChatPrompt: string;
  newExampleChatPrompt: string;
  /** Empty uses the prompt engine's own instruction. */
  continueNudgePrompt: string;
  sendIfEmpty: string;
  /** Whether history messages are prefixed with `Name: `. */
  prefixesNames: boolean;
  /** Whether the user allowed the regex scripts that are scoped to this preset. */
  allowsScopedScripts: boolean;
  extensions: Extensions;
}

const DEFAULT_PROMPT_TEMPLATE = [
  "You are {{char}}, co-writing an ongoing story with {{user}}.",
  "Stay true to {{char}}'s voice, knowledge and motives, and give the scene something new to react to in each reply.",
  "Never decide what {{user}} says, does or feels.",
  'Put speech in "double quotes" and actions in *asterisks*.',
  "Write one to three paragraphs in the language that {{user}} uses."
].join(" ");

/** Without `fields`, this is the built-in preset, which applies while no preset is active. */
export function createPresetDraft(fields: Partial<Draft<Preset>> = {}): Draft<Preset> {
  return {
    name: "",
    temperature: 0.9,
    topP: 1,
    maxTokens: 600,
    contextSize: 16384,
    promptTemplate: DEFAULT_PROMPT_TEMPLATE,
    postHistory: "",
    blocks: [],
    worldInfoFormat: "{0}",
    scenarioFormat: "{{scenario}}",
    personalityFormat: "{{personality}}",
    newChatPrompt: "",
    newExampleChatPrompt: "",
    continueNudgePrompt: "",
    sendIfEmpty: "",
    prefixesNames: false,
    allowsScopedScripts: false,
    extensions: {},
    ...fields
  };
}
