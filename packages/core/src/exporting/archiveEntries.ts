import {
  exportLorebook,
  exportPersonaBackup,
  exportPreset,
  exportQuickReplySet,
  exportRegexScripts,
  getFileStem,
  type Message,
  type RegexScript
} from "@inkfern/formats";
import type { OutgoingFile } from "../platform";
import { createYieldPoint, runSteps } from "../scheduling";
import { listScopedScripts } from "../storage";
import type { ArchivePaths } from "./archivePaths";
import { createCardPng, type ExportContext } from "./characterExport";
import { iterateChatText, readChatExport } from "./chatExport";
import { ARCHIVE_LAYOUT, FIELD_SCHEMAS, type ManifestEntry, type ScriptFields } from "./manifest";
import { ignoreUnreadableRecord, readEntity } from "./readEntity";

const ORPHANED_CHAT_DIRECTORY = "_without character";

export interface ArchiveContext extends ExportContext {
  paths: ArchivePaths;
}

/** A chat's `entry` is complete only once its file has been consumed. */
export interface ArchiveItem {
  entry: ManifestEntry;
  files: Iterable<OutgoingFile> | AsyncIterable<OutgoingFile>;
}

export type ItemBuilder = (context: ArchiveContext, id: string) => Promise<ArchiveItem>;

function createItem(entry: ManifestEntry, content: OutgoingFile["content"]): ArchiveItem {
  return { entry, files: [{ name: entry.path, content }] };
}

function pickScriptFields(scripts: RegexScript[]): ScriptFields[] {
  return scripts.map(script => FIELD_SCHEMAS.script.parse(script));
}

export const buildLorebook: ItemBuilder = async ({ library, paths, signal }, id) => {
  const yieldToUi = createYieldPoint(signal);
  const lorebook = await readEntity(library.lorebooks, id);
  const fields = FIELD_SCHEMAS.lorebook.parse(lorebook);
  const content = await runSteps(exportLorebook(lorebook), yieldToUi);
  const path = paths.assignPath(id, ARCHIVE_LAYOUT.lorebooks, lorebook.name, "json");
  return createItem({ kind: "lorebook", path, fields }, content);
};

export const buildPreset: ItemBuilder = async ({ library, paths }, id) => {
  const preset = await readEntity(library.presets, id);
  const scripts = await listScopedScripts(library, id);
  const fields = FIELD_SCHEMAS.preset.parse(preset);
  const content = exportPreset(preset, scripts);
  const path = paths.assignPath(id, ARCHIVE_LAYOUT.presets, preset.name, "json");
  const hasBlocks = preset.blocks.length > 0;
  return createItem(
    { kind: "preset", path, fields, hasBlocks, scripts: pickScriptFields(scripts) },
    content
  );
};

export const buildQuickReplySet: ItemBuilder = async ({ library, paths }, id) => {
  const set = await readEntity(library.quickReplySets, id);
  const fields = FIELD_SCHEMAS.quickReply.parse(set);
  const path = paths.assignPath(id, ARCHIVE_LAYOUT.quickReplySets, set.name, "json");
  return createItem({ kind: "quickReply", path, fields }, exportQuickReplySet(set));
};

export const buildCharacter: ItemBuilder = async (context, id) => {
  const { library, paths } = context;
  const character = await readEntity(library.characters, id);
  const lorebookIds = character.lorebookIds.filter(lorebookId => paths.getPath(lorebookId));
  const lorebooks = await Promise.all(
    lorebookIds.map(lorebookId => readEntity(library.lorebooks, lorebookId))
  );
  const scripts = await listScopedScripts(library, id);
  const { bytes, hasAvatar } = await createCardPng(context, { character, lorebooks, scripts });
  const entry = {
    kind: "character" as const,
    fields: FIELD_SCHEMAS.character.parse(character),
    hasAvatar,
    lorebookPaths: paths.getPaths(lorebookIds),
    scripts: pickScriptFields(scripts),
    path: paths.assignPath(id, ARCHIVE_LAYOUT.characters, character.name, "png")
  };
  return createItem(entry, bytes);
};

export const buildChat: ItemBuilder = async (context, id) => {
  const { library, paths } = context;
  const chat = await readEntity(library.chats, id);
  const content = await readChatExport(library, chat);
  const { summary } = content;
  const directory = `${ARCHIVE_LAYOUT.chats}/${paths.getStem(chat.characterId) ?? ORPHANED_CHAT_DIRECTORY}`;
  const entry: ManifestEntry<"chat"> = {
    kind: "chat",
    fields: FIELD_SCHEMAS.chat.parse(chat),
    characterPath: paths.getPath(chat.characterId),
    personaPath: paths.getPath(chat.personaId),
    presetPath: paths.getPath(chat.presetId),
    lorebookPaths: paths.getPaths(chat.lorebookIds),
    summary: summary && { text: summary.text, summaryUpToIndex: 0 },
    unfinishedIndexes: [],
    loreTimers: (await library.chatStates.read(id).catch(ignoreUnreadableRecord))?.loreTimers ?? [],
    draft: (await library.drafts.get(id).catch(ignoreUnreadableRecord)) ?? "",
    path: paths.assignPath(id, directory, chat.title || content.characterName, "jsonl")
  };

  // Deleted messages leave gaps in the stored indexes, which the file does not have.
  let messageCount = 0;
  function countMessages(messages: Message[]): void {
    for (const { index, status } of messages) {
      if (status !== "done") entry.unfinishedIndexes.push(messageCount);
      messageCount += 1;
      if (entry.summary && summary && index < summary.summaryUpToIndex) {
        entry.summary.summaryUpToIndex = messageCount;
      }
    }
  }
  const lorebookName = paths.getStem(chat.lorebookIds[0] ?? null);
  return createItem(
    entry,
    iterateChatText(context, id, { ...content, lorebookName }, countMessages)
  );
};

/** The scripts that no exported card or preset embeds. One whose owner is missing is disabled. */
export async function buildRegexScripts({
  library,
  paths
}: ArchiveContext): Promise<ArchiveItem | undefined> {
  const scripts = (await library.regexScripts.list.getAll())
    .filter(({ scope }) => scope.type === "global" || !paths.getPath(scope.ownerId))
    .map(script => (script.scope.type === "global" ? script : { ...script, disabled: true }))
    .sort((left, right) => left.order - right.order);
  if (scripts.length === 0) return undefined;
  const path = `${ARCHIVE_LAYOUT.regexScripts}/scripts.json`;
  const entry = { kind: "regex", path, scripts: pickScriptFields(scripts) } as const;
  return createItem(entry, exportRegexScripts(scripts));
}

export async function buildPersonas({
  library,
  paths
}: ArchiveContext): Promise<ArchiveItem | undefined> {
  const personas = [...(await library.personas.list.getAll())];
  if (personas.length === 0) return undefined;
  const { defaultPersonaId } = await library.preferences.getAll();
  const defaultIndex = personas.findIndex(({ id }) => id === defaultPersonaId);
  const backup = exportPersonaBackup(personas, defaultIndex === -1 ? null : defaultIndex);
  const personaEntries = personas.map((persona, index) => {
    const avatarFileName = backup.avatarFileNames[index] ?? "";
    const stem = getFileStem(avatarFileName);
    const path = paths.assignPath(persona.id, ARCHIVE_LAYOUT.personaAvatars, stem, "png");
    return { avatarFileName, path, fields: FIELD_SCHEMAS.persona.parse(persona) };
  });

  async function* iterateFiles(): AsyncIterable<OutgoingFile> {
    yield { name: ARCHIVE_LAYOUT.personas, content: backup.text };
    for (const { id, avatarId } of personas) {
      const name = paths.getPath(id);
      const content = avatarId && (await library.images.files.read(avatarId));
      if (name && content) yield { name, content };
    }
  }
  const entry = {
    kind: "persona",
    path: ARCHIVE_LAYOUT.personas,
    personas: personaEntries
  } as const;
  return { entry, files: iterateFiles() };
}
