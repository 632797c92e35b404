import type { LibraryItem } from "@inkfern/formats";
import type { PickedFile } from "../platform";
import { CancelledError, createYieldPoint } from "../scheduling";
import { createId } from "../storage";
import { createFileSource } from "./importSource";
import type {
  FileListing,
  ImportCandidate,
  ImportFile,
  ImportScan,
  JobOptions
} from "./importTypes";
import { openArchive } from "./openArchive";
import { parseSource, type ParseOptions } from "./parseSource";
import { ImportProblemError, toImportProblem } from "./problems";
import { restoreItem } from "./restoreItem";
import { visitFiles } from "./visitFiles";

function summarizeItem(item: LibraryItem): Pick<ImportCandidate, "names" | "details"> {
  const { kind } = item;
  switch (kind) {
    case "character": {
      const { name, specVersion, firstMessage, alternateGreetings } = item.character;
      const details = {
        kind,
        specVersion,
        hasAvatar: item.hasAvatar,
        greetingCount: [firstMessage, ...alternateGreetings].filter(Boolean).length,
        entryCount: item.lorebook?.entries.length ?? 0,
        scriptCount: item.scripts.length
      };
      return { names: [name], details };
    }
    case "lorebook": {
      const { name, entries } = item.lorebook;
      return { names: [name], details: { kind, entryCount: entries.length } };
    }
    case "persona": {
      const names = item.personas.map(({ name }) => name);
      return { names, details: { kind, personaCount: names.length } };
    }
    case "preset": {
      const { preset, presetType, scripts } = item;
      const blockCount = preset.blocks.filter(block => !block.isMarker).length;
      const details = { kind, presetType, blockCount, scriptCount: scripts.length };
      return { names: [preset.name], details };
    }
    case "regex": {
      const names = item.scripts.map(({ name }) => name);
      return { names, details: { kind, scriptCount: names.length } };
    }
    case "quickReply": {
      const { name, items } = item.quickReplySet;
      return { names: [name], details: { kind, replyCount: items.length } };
    }
    case "chat": {
      const { settings, messageCount, suggestedCharacterName: characterName } = item;
      return { names: [settings.title], details: { kind, messageCount, characterName } };
    }
  }
}

async function readCandidate(
  file: ImportFile,
  finishStep: ParseOptions["finishStep"]
): Promise<ImportCandidate> {
  const { item } = await parseSource(file.source, { finishStep });
  const summary = summarizeItem(restoreItem(item, file.entry));
  if (summary.names.length === 0) throw new ImportProblemError({ cause: "emptyFile" });
  return { ...file, ...summary, warnings: item.warnings };
}

async function listFiles(file: PickedFile): Promise<FileListing> {
  const emptyListing = { files: [], failures: [], ignoredCount: 0 };
  if (!/\.zip$/i.test(file.name)) {
    return { ...emptyListing, files: [{ id: createId(), source: createFileSource(file) }] };
  }
  return openArchive(file).catch((error: unknown) => ({
    ...emptyListing,
    failures: [{ fileName: file.name, problem: toImportProblem(error) }]
  }));
}

/** Reads the picked files for the preview and writes nothing. Rejects only when it is cancelled. */
export async function scanFiles(
  pickedFiles: readonly PickedFile[],
  options: JobOptions = {}
): Promise<ImportScan> {
  const listings: FileListing[] = [];
  const yieldToUi = createYieldPoint(options.signal);
  for (const file of pickedFiles) {
    listings.push(await listFiles(file));
    await yieldToUi();
  }

  const files = listings.flatMap(listing => listing.files);
  const {
    results: candidates,
    failures,
    isCancelled
  } = await visitFiles(files, options, readCandidate);
  if (isCancelled) throw new CancelledError();
  return {
    candidates,
    failures: listings.flatMap(listing => listing.failures).concat(failures),
    ignoredCount: listings.reduce((sum, listing) => sum + listing.ignoredCount, 0),
    pickedFileCount: pickedFiles.length
  };
}
