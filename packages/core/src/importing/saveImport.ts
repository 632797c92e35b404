import { MANIFEST_PATH } from "../exporting/manifest";
import type { Library } from "../storage";
import type { AddedItem, ArchiveRoot, ImportResult, ItemKind, JobOptions } from "./importTypes";
import { ItemWriter, type SaveContext } from "./itemWriter";
import { createNameSets, readLibraryNames } from "./libraryNames";
import { LinkIndex } from "./linkIndex";
import { parseSource, type ParseOptions } from "./parseSource";
import type { ImportPlan, PlannedItem } from "./planImport";
import { ImportProblemError, toImportProblem } from "./problems";
import { restoreItem } from "./restoreItem";
import { saveChat } from "./saveChat";
import { saveItem } from "./saveItem";
import { visitFiles } from "./visitFiles";

/** Each kind links only to kinds before it. */
const SAVE_ORDER: ItemKind[] = [
  "lorebook",
  "persona",
  "preset",
  "regex",
  "quickReply",
  "character",
  "chat"
];

async function savePlannedItem(
  context: SaveContext,
  { candidate, character }: PlannedItem,
  finishStep: ParseOptions["finishStep"]
): Promise<AddedItem> {
  const job = { ...context, candidate, writer: new ItemWriter(context) };
  try {
    if (character) return { candidate, ...(await saveChat(job, character, finishStep)) };
    const parsed = await parseSource(candidate.source, { finishStep });
    const item = restoreItem(parsed.item, candidate.entry);
    // The file can have changed since the preview read it.
    if (item.kind === "chat" || item.kind !== candidate.details.kind) {
      throw new ImportProblemError({ cause: "unreadableFile" });
    }
    return { candidate, ...(await saveItem(job, item, parsed.bytes)) };
  } catch (error) {
    await job.writer.rollBack();
    throw error;
  }
}

/** Fills in the choices that the account has not made. No existing choice is replaced. */
async function restorePreferences(
  { library, links }: SaveContext,
  root: ArchiveRoot
): Promise<void> {
  if (!root.preferences) return;
  const { defaultPersonaPath, activePresetPath, defaultModelRef, globalVariables } =
    root.preferences;
  const current = await library.preferences.getAll();
  const personaId = links.findByPath(root, defaultPersonaPath);
  if (personaId && !(await library.personas.get(current.defaultPersonaId ?? ""))) {
    await library.preferences.set("defaultPersonaId", personaId);
  }
  const presetId = links.findByPath(root, activePresetPath);
  if (presetId && !(await library.presets.get(current.activePresetId ?? ""))) {
    await library.preferences.set("activePresetId", presetId);
  }
  if (defaultModelRef && !current.defaultModelRef) {
    await library.preferences.set("defaultModelRef", defaultModelRef);
  }
  if (Object.keys(globalVariables).length > 0) {
    const variables = { ...globalVariables, ...current.globalVariables };
    await library.preferences.set("globalVariables", variables);
  }
}

/** Stores the plan's included items, each completely or not at all. Cancelling keeps the finished ones. */
export async function saveImport(
  library: Library,
  { scan, items }: ImportPlan,
  options: JobOptions = {}
): Promise<ImportResult> {
  const context: SaveContext = {
    library,
    nameSets: createNameSets(await readLibraryNames(library)),
    links: await LinkIndex.load(library),
    createdCharacterIds: new Map(),
    imageFailures: []
  };
  const files = SAVE_ORDER.flatMap(kind =>
    items.filter(({ candidate, isIncluded }) => isIncluded && candidate.details.kind === kind)
  ).map(item => ({ item, source: item.candidate.source }));

  const {
    results: added,
    failures,
    isCancelled
  } = await visitFiles(files, options, async ({ item }, finishStep) => {
    const addedItem = await savePlannedItem(context, item, finishStep);
    for (const { id } of addedItem.entities) context.links.addImportedId(id);
    return addedItem;
  });
  const skippedCount = items.length - added.length - failures.length;

  for (const root of new Set(added.flatMap(({ candidate }) => candidate.root ?? []))) {
    await restorePreferences(context, root).catch((error: unknown) =>
      failures.push({ fileName: MANIFEST_PATH, problem: toImportProblem(error) })
    );
  }
  return {
    added,
    skippedCount,
    failures: scan.failures.concat(failures, context.imageFailures),
    isCancelled
  };
}
