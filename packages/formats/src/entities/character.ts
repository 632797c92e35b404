import type { Draft, Entity, Extensions, Role, Speaker } from "./common";

export interface Character extends Entity, Speaker {
  description: string;
  personality: string;
  scenario: string;
  firstMessage: string;
  alternateGreetings: string[];
  exampleMessages: string;
  systemPrompt: string;
  postHistory: string;
  depthPrompt: { text: string; depth: number; role: Role };
  tags: string[];
  creator: string;
  creatorNotes: string;
  characterVersion: string;
  lorebookIds: string[];
  /** Whether the user allowed the regex scripts that are scoped to this character. */
  allowsScopedScripts: boolean;
  specVersion: "v1" | "v2" | "v3";
  source: "import" | "manual" | "ai";
  extensions: Extensions;
}

export function createCharacterDraft(fields: Partial<Draft<Character>> = {}): Draft<Character> {
  return {
    name: "",
    promptName: null,
    avatarId: null,
    description: "",
    personality: "",
    scenario: "",
    firstMessage: "",
    alternateGreetings: [],
    exampleMessages: "",
    systemPrompt: "",
    postHistory: "",
    depthPrompt: { text: "", depth: 4, role: "system" },
    tags: [],
    creator: "",
    creatorNotes: "",
    characterVersion: "",
    lorebookIds: [],
    allowsScopedScripts: false,
    specVersion: "v2",
    source: "manual",
    extensions: {},
    ...fields
  };
}
