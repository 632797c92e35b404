import type {
  Character,
  Chat,
  Draft,
  Lorebook,
  Message,
  Persona,
  Preset,
  QuickReplySet,
  RegexScript,
  Variables
} from "../entities";
import type { ImportError, ImportWarning } from "./problems";

interface Item<Kind extends string> {
  kind: Kind;
  warnings: ImportWarning[];
}

export interface CharacterItem extends Item<"character"> {
  character: Draft<Character>;
  /** The embedded lorebook. The caller stores it and adds its id to `lorebookIds`. */
  lorebook: Draft<Lorebook> | null;
  /** The name of the World Info file that the card was linked to. */
  lorebookName: string | null;
  /** The embedded scripts. The caller sets their `scope` to the stored character. */
  scripts: Draft<RegexScript>[];
  /** Whether the file's bytes are the character's avatar. */
  hasAvatar: boolean;
}

export interface LorebookItem extends Item<"lorebook"> {
  lorebook: Draft<Lorebook>;
}

export interface PersonaItem extends Item<"persona"> {
  personas: Draft<Persona>[];
  /** The index of the default persona in `personas`. */
  defaultIndex: number | null;
}

export type PresetType =
  "chatCompletion" | "textCompletion" | "novelAi" | "systemPrompt" | "masterExport";

export interface PresetItem extends Item<"preset"> {
  preset: Draft<Preset>;
  presetType: PresetType;
  /** The embedded scripts. The caller sets their `scope` to the stored preset. */
  scripts: Draft<RegexScript>[];
}

export interface RegexItem extends Item<"regex"> {
  scripts: Draft<RegexScript>[];
}

export interface QuickReplyItem extends Item<"quickReply"> {
  quickReplySet: Draft<QuickReplySet>;
}

export type ChatSettings = Pick<Chat, "title" | "authorsNote" | "overrides" | "extensions">;

export interface ImportedMessage extends Omit<Draft<Message>, "chatId"> {
  /** Null when the file has no readable date. */
  createdAt: number | null;
}

/** Everything in a chat file except its messages. */
export interface ChatDetails extends Item<"chat"> {
  /** Fields for `createChatDraft`. */
  settings: ChatSettings;
  variables: Variables;
  summary: { text: string; summaryUpToIndex: number } | null;
  messageCount: number;
  suggestedCharacterName: string | null;
  /** The name on the first user message. */
  userName: string | null;
  lorebookName: string | null;
  /** Compare with `getPersonaAvatarFileName`. */
  personaAvatarFileName: string | null;
}

export interface ChatItem extends ChatDetails {
  messages: ImportedMessage[];
}

export type LibraryItem =
  CharacterItem | LorebookItem | PersonaItem | PresetItem | RegexItem | QuickReplyItem | ChatItem;

export type ParseResult<Parsed = LibraryItem> =
  { ok: true; item: Parsed } | { ok: false; error: ImportError };
