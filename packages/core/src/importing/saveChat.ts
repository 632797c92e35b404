import { createCharacterDraft, createChatDraft } from "@inkfern/formats";
import type { Chat, ChatDetails, ImportedMessage } from "@inkfern/formats";
import { toNameKey } from "./libraryNames";
import { parseSource, type ParseOptions } from "./parseSource";
import type { ChatCharacter } from "./planImport";
import { ImportProblemError } from "./problems";
import { restoreItem } from "./restoreItem";
import type { ItemJob, SavedEntities } from "./saveItem";

/** Returns the id of the chat's character. A blank one is added to the chat's own write. */
function addCharacterIfNew(job: ItemJob, { id, name }: ChatCharacter): string {
  const existingId = id ?? job.createdCharacterIds.get(toNameKey(name));
  if (existingId) return existingId;
  const draft = job.writer.reserveName("character", createCharacterDraft({ name }));
  return job.writer.addEntity(job.library.characters, draft).id;
}

function resolveLinks(
  { links, candidate: { root, entry } }: ItemJob,
  item: ChatDetails
): Pick<Chat, "personaId" | "presetId" | "lorebookIds"> {
  if (entry?.kind === "chat") {
    return {
      personaId: links.findByPath(root, entry.personaPath),
      presetId: links.findByPath(root, entry.presetPath),
      lorebookIds: links.findAllByPath(root, entry.lorebookPaths)
    };
  }
  return {
    personaId: links.findPersona(item.personaAvatarFileName, item.userName),
    presetId: null,
    lorebookIds: links.findLorebooks(item.lorebookName)
  };
}

/** Stores the messages as they are read and the chat last, so no list shows a partial chat. */
export async function saveChat(
  job: ItemJob,
  character: ChatCharacter,
  finishStep: ParseOptions["finishStep"]
): Promise<SavedEntities> {
  const { library, writer, candidate } = job;
  const chatId = candidate.id;
  const entry = candidate.entry?.kind === "chat" ? candidate.entry : undefined;
  const characters = await library.characters.list.getAll();
  if (character.id !== null && !characters.some(({ id }) => id === character.id)) {
    throw new ImportProblemError({ cause: "characterMissing" });
  }

  const unfinishedIndexes = new Set(entry?.unfinishedIndexes);
  let firstDate: number | undefined;
  let latestDate = entry?.fields.createdAt ?? Date.now();
  function storeMessages(messages: ImportedMessage[]): Promise<void> {
    const drafts = messages.map(message => {
      latestDate = message.createdAt ?? latestDate;
      firstDate ??= latestDate;
      const status = unfinishedIndexes.has(message.index) ? "error" : message.status;
      return { ...message, chatId, status, createdAt: latestDate };
    });
    return library.messages.insert(drafts);
  }
  writer.beginChat(chatId);
  const parsed = await parseSource(candidate.source, { finishStep, visitMessages: storeMessages });
  const item = restoreItem(parsed.item, entry);
  if (item.kind !== "chat") throw new ImportProblemError({ cause: "unreadableFile" });

  if (entry?.draft) await library.drafts.save(chatId, entry.draft);
  const state = { variables: item.variables, loreTimers: entry?.loreTimers ?? [] };
  if (Object.keys(state.variables).length + state.loreTimers.length > 0) {
    writer.addEntity(library.chatStates, state, chatId);
  }
  if (item.summary) writer.addEntity(library.chatSummaries, item.summary, chatId);
  const characterId = addCharacterIfNew(job, character);
  const draft = createChatDraft({ ...item.settings, ...resolveLinks(job, item), characterId });
  const chat = writer.addEntity(library.chats, { createdAt: firstDate, ...draft }, chatId);
  await writer.commit();
  if (character.id === null) job.createdCharacterIds.set(toNameKey(character.name), characterId);
  return { entities: [{ id: chatId, name: chat.title || character.name }], scriptCount: 0 };
}
