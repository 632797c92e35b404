import {
  getMessageText,
  truncateText,
  type Chat,
  type Entity,
  type Message
} from "@inkfern/formats";
import {
  getChatIdOfMessageKey,
  getRecordPrefix,
  RECORD_PREFIX,
  type Library,
  type RecordKind
} from "../storage";
import { parseJson } from "../text";

const LABEL_LENGTH = 80;
const MAX_KEY_LENGTH = 256;
const RECORD_KEY_PATTERN = new RegExp(`^${RECORD_PREFIX}\\w+/[!-~]+$`);

/** The array field that the write hooks and lists read, for the kinds that have one. */
const ARRAY_FIELD_BY_KIND: Partial<Record<RecordKind, string>> = {
  character: "tags",
  lorebook: "entries",
  preset: "blocks",
  message: "swipes"
};

/** The kinds whose id is a chat's id. */
export const CHAT_KINDS: RecordKind[] = ["chat", "chatState", "chatSummary"];

export type SyncedEntity = Entity & {
  name?: string;
  avatarId?: string | null;
} & Partial<Pick<Chat, "characterId" | "title"> & Pick<Message, "status">>;

export function isRecordKey(key: string): boolean {
  return key.length <= MAX_KEY_LENGTH && RECORD_KEY_PATTERN.test(key);
}

export function getRecordKey(kind: RecordKind, id: string): string {
  return getRecordPrefix(kind) + id;
}

export function getRecordKind(key: string): RecordKind {
  return key.slice(RECORD_PREFIX.length, key.indexOf("/", RECORD_PREFIX.length)) as RecordKind;
}

export function getRecordId(key: string): string {
  return key.slice(key.lastIndexOf("/") + 1);
}

/** The id of the chat that the record is part of, if any. */
export function getOwningChatId(key: string): string | undefined {
  const kind = getRecordKind(key);
  if (kind === "message") return getChatIdOfMessageKey(key);
  return CHAT_KINDS.includes(kind) ? getRecordId(key) : undefined;
}

/** Returns undefined unless `json` is an entity that can be stored under `key`. */
export function parseEntity(key: string, json: string): SyncedEntity | undefined {
  const value = parseJson(json) as (Entity & Record<string, unknown>) | null | undefined;
  const arrayField = ARRAY_FIELD_BY_KIND[getRecordKind(key)];
  const isValid =
    typeof value?.id === "string" &&
    typeof value.updatedAt === "number" &&
    key.endsWith(value.id) &&
    (!arrayField || Array.isArray(value[arrayField]));
  return isValid ? value : undefined;
}

export interface RecordDescription {
  kind: RecordKind;
  /** The record's name, or the start of a message; empty when it has neither. */
  label: string;
}

export function describeRecord(key: string, entity?: SyncedEntity): RecordDescription {
  const kind = getRecordKind(key);
  const text = kind === "message" && entity && getMessageText(entity as Message);
  return { kind, label: truncateText(text || entity?.name || entity?.title || "", LABEL_LENGTH) };
}

/** Resolves to undefined when the record is missing or unreadable. */
export async function findEntity(library: Library, key: string): Promise<SyncedEntity | undefined> {
  const json = await library.store.get(key);
  return json === undefined ? undefined : parseEntity(key, json);
}
