import dayjs from "dayjs";
import type { OutgoingFile, ZipArchiver } from "../platform";
import { CancelledError, createYieldPoint } from "../scheduling";
import { getRecordPrefix, RECORD_PREFIX, type Library, type RecordKind } from "../storage";
import {
  buildCharacter,
  buildChat,
  buildLorebook,
  buildPersonas,
  buildPreset,
  buildQuickReplySet,
  buildRegexScripts,
  type ArchiveContext,
  type ArchiveItem,
  type ItemBuilder
} from "./archiveEntries";
import { ArchivePaths } from "./archivePaths";
import type { ExportContext } from "./characterExport";
import { MANIFEST_PATH, MANIFEST_VERSION, type Manifest } from "./manifest";
import { MissingEntityError } from "./readEntity";

export interface ExportProgress {
  finishedCount: number;
  totalCount: number;
}

interface LibraryExportOptions extends ExportContext {
  zipArchiver: ZipArchiver;
  onProgress?: (progress: ExportProgress) => void;
}

export interface OmittedRecord {
  kind: RecordKind;
  /** Undefined when nothing readable names the record. */
  name: string | undefined;
}

interface LibraryExportResult {
  outcome: "shared" | "cancelled";
  /** The records that are damaged and therefore missing from the archive. */
  omitted: OmittedRecord[];
}

interface ExportTask {
  /** The record's key, or the key prefix of a task that covers a whole kind. */
  key: string;
  build: () => Promise<ArchiveItem | undefined>;
}

/** In dependency order. Record keys are listed, not list items, so that none is overlooked. */
async function listTasks(context: ArchiveContext): Promise<ExportTask[]> {
  async function listEntityTasks(kind: RecordKind, build: ItemBuilder): Promise<ExportTask[]> {
    const prefix = getRecordPrefix(kind);
    const keys = await context.library.store.scanKeys({ prefix });
    return keys.map(key => ({ key, build: () => build(context, key.slice(prefix.length)) }));
  }
  return [
    ...(await listEntityTasks("lorebook", buildLorebook)),
    ...(await listEntityTasks("preset", buildPreset)),
    ...(await listEntityTasks("quickReplySet", buildQuickReplySet)),
    ...(await listEntityTasks("character", buildCharacter)),
    { key: getRecordPrefix("persona"), build: () => buildPersonas(context) },
    { key: getRecordPrefix("regexScript"), build: () => buildRegexScripts(context) },
    ...(await listEntityTasks("chat", buildChat))
  ];
}

async function* iterateArchiveFiles(
  options: LibraryExportOptions,
  omittedKeys: Set<string>
): AsyncIterable<OutgoingFile> {
  const { library, signal, onProgress } = options;
  const paths = new ArchivePaths();
  const yieldToUi = createYieldPoint(signal);
  const tasks = await listTasks({ ...options, paths });
  const entries: Manifest["entries"] = [];
  for (const [index, { key, build }] of tasks.entries()) {
    onProgress?.({ finishedCount: index, totalCount: tasks.length });
    await yieldToUi();
    const item = await build().catch((error: unknown) => {
      if (error instanceof CancelledError) throw error;
      if (!(error instanceof MissingEntityError)) omittedKeys.add(key);
    });
    if (!item) continue;
    yield* item.files;
    entries.push(item.entry);
  }

  const { defaultPersonaId, activePresetId, defaultModelRef, globalVariables } =
    await library.preferences.getAll();
  const manifest: Manifest = {
    version: MANIFEST_VERSION,
    entries,
    preferences: {
      defaultPersonaPath: paths.getPath(defaultPersonaId),
      activePresetPath: paths.getPath(activePresetId),
      defaultModelRef,
      globalVariables
    }
  };
  await yieldToUi();
  onProgress?.({ finishedCount: tasks.length, totalCount: tasks.length });
  yield { name: MANIFEST_PATH, content: JSON.stringify(manifest) };
}

async function describeOmittedRecords(library: Library, keys: string[]): Promise<OmittedRecord[]> {
  const lists = [library.characters.list, library.lorebooks.list, library.presets.list];
  const items = (await Promise.all(lists.map(list => list.getAll()))).flat();
  const chats = await library.chats.list.getAll();
  const names = new Map(items.map(({ id, name }) => [id, name]));
  for (const { id, title, characterId } of chats)
    names.set(id, title || (names.get(characterId) ?? ""));
  return keys.map(key => {
    const [kind, id = ""] = key.slice(RECORD_PREFIX.length).split("/");
    return { kind: kind as RecordKind, name: names.get(id) || undefined };
  });
}

/** Offers the whole library as one zip, built one file at a time. It holds no key or token. */
export async function exportLibrary(options: LibraryExportOptions): Promise<LibraryExportResult> {
  const { library, zipArchiver } = options;
  const omittedKeys = new Set<string>();
  const unsubscribe = library.database.subscribeToUnreadableRecords(key => {
    if (key.startsWith(RECORD_PREFIX)) omittedKeys.add(key);
  });
  try {
    // These kinds are exported from lists, which skip damaged records and report them only once.
    for (const kind of ["persona", "regexScript", "preference"] as const) {
      await library.database.scan({ prefix: getRecordPrefix(kind) });
    }
    const name = `Inkfern ${dayjs().format("YYYY-MM-DD")}.zip`;
    const outcome = await zipArchiver.shareArchive(name, iterateArchiveFiles(options, omittedKeys));
    return { outcome, omitted: await describeOmittedRecords(library, [...omittedKeys]) };
  } finally {
    unsubscribe();
  }
}
