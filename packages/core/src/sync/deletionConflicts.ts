/**
 * A chat and its messages are separate records, but a deletion applies to the whole chat: a later
 * change to any part of it, on another device, undoes the deletion of the chat and its character.
 */
import {
  deleteCharacter,
  deleteChat,
  getMessagePrefix,
  listCharacterChats,
  toDeletions
} from "../storage";
import { createEntryChange, readEntry, type JournalEntry } from "./journal";
import {
  CHAT_KINDS,
  getOwningChatId,
  getRecordId,
  getRecordKey,
  getRecordKind,
  type SyncedEntity
} from "./records";
import { writeSyncChanges, type SyncContext } from "./syncContext";
import { RESTARTED_PULL } from "./syncState";

/** A null `value` is a tombstone. */
export interface RemoteChange {
  key: string;
  updatedAt: number;
  value: SyncedEntity | null;
}

/** Prefixes that together match every record of the chat. */
function getChatPrefixes(chatId: string): string[] {
  return [getMessagePrefix(chatId), ...CHAT_KINDS.map(kind => getRecordKey(kind, chatId))];
}

async function readChatEntries(context: SyncContext, chatId: string): Promise<JournalEntry[]> {
  const { library, keys } = context;
  const pages = await Promise.all(
    getChatPrefixes(chatId).map(prefix =>
      library.database.scan<JournalEntry>({ prefix: keys.journalPrefix + prefix })
    )
  );
  return pages.flat().map(({ value }) => value);
}

async function hasUnsentChangeAfter(
  context: SyncContext,
  chatId: string,
  time: number
): Promise<boolean> {
  const entries = await readChatEntries(context, chatId);
  return entries.some(({ isDeleted, updatedAt }) => !isDeleted && updatedAt > time);
}

/** The key prefixes of the records that must outlive `tombstone`. */
async function findRetainedPrefixes(
  context: SyncContext,
  tombstone: RemoteChange
): Promise<string[]> {
  const id = getRecordId(tombstone.key);
  const isChat = getRecordKind(tombstone.key) === "chat";
  const chats = isChat ? [{ id }] : await listCharacterChats(context.library, id);
  for (const chat of chats) {
    if (await hasUnsentChangeAfter(context, chat.id, tombstone.updatedAt)) {
      return isChat ? getChatPrefixes(id) : [tombstone.key];
    }
  }
  return [];
}

export function isParentTombstone({ key, value }: RemoteChange): boolean {
  return value === null && ["chat", "character"].includes(getRecordKind(key));
}

/** Journals again the chats and characters that this device used after their remote deletion. */
export async function overrideRemoteDeletions(
  context: SyncContext,
  changes: RemoteChange[]
): Promise<void> {
  for (const tombstone of changes.filter(isParentTombstone)) {
    await writeSyncChanges(context, async state => {
      const prefixes = await findRetainedPrefixes(context, tombstone);
      const keys = await Promise.all(
        prefixes.map(prefix => context.library.store.scanKeys({ prefix }))
      );
      return Promise.all(
        keys.flat().map(key => createEntryChange(context, state, { key, isDeleted: false }))
      );
    });
    await context.yieldToUi();
  }
}

/** The unsent deletions that `change` undoes, with the parent's entry last. */
async function findOverriddenDeletions(
  context: SyncContext,
  { key, value, updatedAt }: RemoteChange
): Promise<JournalEntry[]> {
  const chatId = getOwningChatId(key);
  if (!chatId || !value) return [];
  const chatEntry = await readEntry(context, getRecordKey("chat", chatId));
  if (chatEntry?.isDeleted) {
    if (updatedAt <= chatEntry.updatedAt) return [];
    const entries = await readChatEntries(context, chatId);
    return [...entries.filter(each => each.isDeleted && each.key !== chatEntry.key), chatEntry];
  }
  const characterEntry =
    value.characterId && (await readEntry(context, getRecordKey("character", value.characterId)));
  return characterEntry && characterEntry.isDeleted ? [characterEntry] : [];
}

/**
 * Withdraws the unsent deletions of chats and characters that another device used afterwards, and
 * restarts the pull to fetch their records again. Resolves to whether it withdrew any.
 */
export async function withdrawLocalDeletions(
  context: SyncContext,
  changes: RemoteChange[]
): Promise<boolean> {
  const latestByParent = new Map<string, RemoteChange>();
  for (const change of changes) {
    const chatId = change.value && getOwningChatId(change.key);
    if (!chatId) continue;
    const group = getRecordKind(change.key) === "chat" ? change.key : chatId;
    const latestTime = latestByParent.get(group)?.updatedAt ?? -1;
    if (change.updatedAt > latestTime) latestByParent.set(group, change);
  }

  let entryKeys: string[] = [];
  await writeSyncChanges(context, async state => {
    const entries = await Promise.all(
      [...latestByParent.values()].map(change => findOverriddenDeletions(context, change))
    );
    entryKeys = entries.flat().map(({ key }) => context.keys.journalPrefix + key);
    const restart = { key: context.keys.state, value: { ...state, ...RESTARTED_PULL } };
    return entryKeys.length > 0 ? [restart, ...toDeletions(entryKeys)] : [];
  });
  return entryKeys.length > 0;
}

/** Deletes what remotely deleted chats and characters left behind, as a local change. */
export async function deleteOrphanedRecords(context: SyncContext): Promise<void> {
  const { library, keys } = context;
  for (const cleanupKey of await library.store.scanKeys({ prefix: keys.cleanupPrefix })) {
    const key = cleanupKey.slice(keys.cleanupPrefix.length);
    const deleteParent = getRecordKind(key) === "chat" ? deleteChat : deleteCharacter;
    if ((await library.store.get(key)) === undefined) await deleteParent(library, getRecordId(key));
    await writeSyncChanges(context, () => toDeletions([cleanupKey]));
    await context.yieldToUi();
  }
}
