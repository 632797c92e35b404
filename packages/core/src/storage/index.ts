export * from "./accountNamespace";
export type { ChatActivity } from "./chatActivity";
export * from "./database";
export * from "./deletion";
export type { ChatDraft } from "./draftRepository";
export { createId, type Clock, type Identity, type Patch } from "./entity";
export * from "./keys";
export * from "./library";
export type {
  CharacterListItem,
  ChatListItem,
  LorebookListItem,
  PresetListItem
} from "./listItems";
export { toPresetListItem } from "./listItems";
export * from "./liveList";
export { toPreferences, type Preferences } from "./preferenceRepository";
export * from "./relations";
export type { Repository } from "./repository";
export { migrateStore, NewerSchemaError, SCHEMA_VERSION } from "./schema";
