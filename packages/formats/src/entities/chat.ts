import type { Draft, Entity, Extensions, Role } from "./common";

export type ModelRef = `official:${string}` | `byok:${string}`;

export interface AuthorsNote {
  text: string;
  /** The note is sent with every Nth user message; 0 is off. */
  interval: number;
  position: "beforeSystemPrompt" | "afterSystemPrompt" | "atDepth";
  depth: number;
  role: Role;
}

/** A chat's settings. A null persona, preset or model follows the account's preference. */
export interface Chat extends Entity {
  characterId: string;
  /** Empty shows the character's name. */
  title: string;
  personaId: string | null;
  presetId: string | null;
  modelRef: ModelRef | null;
  lorebookIds: string[];
  authorsNote: AuthorsNote;
  /** Non-empty values replace the character's fields in this chat. */
  overrides: { scenario: string; exampleMessages: string; systemPrompt: string };
  autoSummarize: boolean;
  autoSummaryEvery: number;
  vectorMemory: boolean;
  extensions: Extensions;
}

export type Variables = Record<string, string>;

/** A sticky or cooldown period, in chat lengths. */
export interface LoreTimer {
  type: "sticky" | "cooldown";
  /** Identifies the entry and its content, so that an edit drops the timer. */
  entryKey: string;
  start: number;
  end: number;
}

/** The state that generation changes. Its `id` is the chat's. */
export interface ChatState extends Entity {
  variables: Variables;
  loreTimers: LoreTimer[];
}

/** Its `id` is the chat's. */
export interface ChatSummary extends Entity {
  text: string;
  /** Messages with an `index` below this value are covered by `text`. */
  summaryUpToIndex: number;
}

export interface Swipe {
  text: string;
  reasoning: string;
}

/** Ordered by `(index, createdAt, id)`, which never change. Deletion leaves gaps in `index`. */
export interface Message extends Entity {
  chatId: string;
  index: number;
  role: Role;
  /** The speaker's name when the message was written. */
  name: string;
  swipes: Swipe[];
  activeSwipe: number;
  /** Whether the message is left out of prompts. */
  hidden: boolean;
  status: "done" | "streaming" | "error";
  extensions: Extensions;
}

export function getMessageText(message: Pick<Message, "swipes" | "activeSwipe">): string {
  return message.swipes[message.activeSwipe]?.text ?? "";
}

export function createChatDraft(
  fields: Partial<Draft<Chat>> & Pick<Chat, "characterId">
): Draft<Chat> {
  return {
    title: "",
    personaId: null,
    presetId: null,
    modelRef: null,
    lorebookIds: [],
    authorsNote: { text: "", interval: 1, position: "atDepth", depth: 4, role: "system" },
    overrides: { scenario: "", exampleMessages: "", systemPrompt: "" },
    autoSummarize: true,
    autoSummaryEvery: 20,
    vectorMemory: false,
    extensions: {},
    ...fields
  };
}

export function createMessageDraft(
  text: string,
  fields: Partial<Draft<Message>> & Pick<Message, "chatId" | "index" | "role">
): Draft<Message> {
  return {
    name: "",
    swipes: [{ text, reasoning: "" }],
    activeSwipe: 0,
    hidden: false,
    status: "done",
    extensions: {},
    ...fields
  };
}
