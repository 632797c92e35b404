import type {
  Character,
  Chat,
  ChatState,
  ChatSummary,
  Lorebook,
  Persona,
  Preset,
  QuickReplySet,
  RegexScript
} from "@inkfern/formats";
import type { FileStore, ImageResizer, KeyValueStore } from "../platform";
import { trackChatActivity, type ChatActivity } from "./chatActivity";
import { Database } from "./database";
import { DraftRepository } from "./draftRepository";
import type { Clock } from "./entity";
import { ImageRepository } from "./imageRepository";
import {
  toCharacterListItem,
  toChatListItem,
  toLorebookListItem,
  toPresetListItem,
  type CharacterListItem,
  type ChatListItem,
  type LorebookListItem,
  type PresetListItem
} from "./listItems";
import type { LiveList } from "./liveList";
import { MessageRepository } from "./messageRepository";
import { PreferenceRepository } from "./preferenceRepository";
import { Repository } from "./repository";
import { migrateStore } from "./schema";

/** One account's data on this device. Delete through the functions of `deletion.ts`. */
export interface Library {
  database: Database;
  /** For derived data that needs no change notifications. Values must be JSON. */
  store: KeyValueStore;
  characters: Repository<Character, CharacterListItem>;
  lorebooks: Repository<Lorebook, LorebookListItem>;
  personas: Repository<Persona>;
  presets: Repository<Preset, PresetListItem>;
  regexScripts: Repository<RegexScript>;
  quickReplySets: Repository<QuickReplySet>;
  chats: Repository<Chat, ChatListItem>;
  chatStates: Repository<ChatState>;
  chatSummaries: Repository<ChatSummary>;
  chatActivity: LiveList<ChatActivity>;
  messages: MessageRepository;
  drafts: DraftRepository;
  preferences: PreferenceRepository;
  images: ImageRepository;
}

export interface LibraryOptions {
  store: KeyValueStore;
  files: FileStore;
  imageResizer: ImageResizer;
  getTime?: Clock;
}

export async function openLibrary(options: LibraryOptions): Promise<Library> {
  const { store, files, imageResizer, getTime = () => Date.now() } = options;
  await migrateStore(store);
  const database = new Database(store);
  return {
    database,
    store,
    characters: new Repository(database, getTime, "character", toCharacterListItem),
    lorebooks: new Repository(database, getTime, "lorebook", toLorebookListItem),
    personas: new Repository(database, getTime, "persona"),
    presets: new Repository(database, getTime, "preset", toPresetListItem),
    regexScripts: new Repository(database, getTime, "regexScript"),
    quickReplySets: new Repository(database, getTime, "quickReplySet"),
    chats: new Repository(database, getTime, "chat", toChatListItem),
    chatStates: new Repository(database, getTime, "chatState"),
    chatSummaries: new Repository(database, getTime, "chatSummary"),
    chatActivity: trackChatActivity(database),
    messages: new MessageRepository(database, getTime),
    drafts: new DraftRepository(database),
    preferences: new PreferenceRepository(database, getTime),
    images: new ImageRepository(database, files, imageResizer)
  };
}
