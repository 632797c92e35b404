import { createChatDraft, type Variables } from "../entities";
import { count, createEnumCodec, enumerate, numericRole, text, type Codec } from "../fields/codecs";
import {
  createFieldTable,
  getRemainder,
  optional,
  readFields,
  writeFields
} from "../fields/fieldTable";
import { isObject, setPath, toObject, type JsonObject } from "../fields/json";
import type { ChatDetails, ChatSettings } from "../library/items";

export interface ChatHeaderExport {
  settings: Omit<ChatSettings, "title">;
  variables: Variables;
  characterName: string;
  userName: string;
  /** The chat's lorebook. Null unlinks it; undefined keeps the imported value. */
  lorebookName?: string | null;
  /** From `getPersonaAvatarFileName`. Null unlinks it; undefined keeps the imported value. */
  personaAvatarFileName?: string | null;
}

type HeaderDetails = Pick<
  ChatDetails,
  "settings" | "variables" | "lorebookName" | "personaAvatarFileName" | "suggestedCharacterName"
>;

/** Current SillyTavern writes this in place of both names. */
const UNUSED_NAME = "unused";

function formatVariable(raw: unknown): string {
  return typeof raw === "string" ? raw : JSON.stringify(raw);
}

const variables: Codec<Variables> = {
  decode: raw =>
    isObject(raw)
      ? Object.fromEntries(Object.entries(raw).map(([key, value]) => [key, formatVariable(value)]))
      : undefined,
  encode(values, raw) {
    const originals = new Map(Object.entries(toObject(raw)));
    const entries = Object.entries(values).map(([key, value]) => {
      const original = originals.get(key);
      return [key, formatVariable(original) === value ? original : value];
    });
    return Object.fromEntries(entries);
  },
  blank: {}
};

const notePosition = createEnumCodec(
  enumerate(["afterSystemPrompt", "atDepth", "beforeSystemPrompt"])
);

const DEFAULT_CHAT = createChatDraft({ characterId: "" });

const HEADER_TABLE = createFieldTable(
  { ...DEFAULT_CHAT.authorsNote, ...DEFAULT_CHAT.overrides, variables: {} as Variables },
  {
    text: optional("chat_metadata.note_prompt", text),
    interval: optional("chat_metadata.note_interval", count),
    position: optional("chat_metadata.note_position", notePosition),
    depth: optional("chat_metadata.note_depth", count),
    role: optional("chat_metadata.note_role", numericRole),
    scenario: optional("chat_metadata.scenario", text),
    exampleMessages: optional("chat_metadata.mes_example", text),
    systemPrompt: optional("chat_metadata.system_prompt", text),
    variables: optional("chat_metadata.variables", variables)
  }
);

function readLink(header: JsonObject, key: string): string | null {
  return text.decode(toObject(header.chat_metadata)[key]) || null;
}

/** `source` is undefined for a file without a header line. */
export function readChatHeader(source: JsonObject | undefined, title: string): HeaderDetails {
  const { values, remainder } = readFields(HEADER_TABLE, source ?? {});
  const { scenario, exampleMessages, systemPrompt, variables, ...authorsNote } = values;
  const overrides = { scenario, exampleMessages, systemPrompt };
  const characterName = text.decode(remainder.character_name)?.trim();
  return {
    settings: { title, authorsNote, overrides, extensions: source ? { remainder } : {} },
    variables,
    lorebookName: readLink(remainder, "world_info"),
    personaAvatarFileName: readLink(remainder, "persona"),
    suggestedCharacterName: characterName && characterName !== UNUSED_NAME ? characterName : null
  };
}

export function writeChatHeader(content: ChatHeaderExport): JsonObject {
  const { settings, variables, userName, characterName } = content;
  const values = { ...settings.authorsNote, ...settings.overrides, variables };
  const newHeader = { user_name: userName, character_name: characterName, chat_metadata: {} };
  const header = writeFields(HEADER_TABLE, values, getRemainder(settings) ?? newHeader);
  const links = { world_info: content.lorebookName, persona: content.personaAvatarFileName };
  for (const [key, value] of Object.entries(links)) {
    const isChanged = value !== undefined && value !== readLink(header, key);
    if (isChanged) setPath(header, ["chat_metadata", key], value ?? undefined);
  }
  return header;
}
