import {
  exportCharacterJson,
  exportLorebook,
  exportPersonaBackup,
  exportPreset,
  exportQuickReplySet,
  exportRegexScripts,
  getExportName,
  toSafeFileName
} from "@inkfern/formats";
import dayjs from "dayjs";
import type { OutgoingFile } from "../platform";
import { createYieldPoint, runSteps } from "../scheduling";
import { listScopedScripts } from "../storage";
import { createCardPng, type ExportContext } from "./characterExport";
import { iterateChatText, readChatExport } from "./chatExport";
import { MissingEntityError, readEntity } from "./readEntity";

export type ExportRequest =
  | { kind: "character"; id: string; format: "png" | "json" }
  | { kind: "lorebook" | "preset" | "quickReplySet" | "chat"; id: string }
  | { kind: "personas" | "regexScripts"; ids: readonly string[] };

interface ExportedFile extends OutgoingFile {
  mimeType: string;
}

function createJsonFile(name: string, content: string): ExportedFile {
  return { name: toSafeFileName(name, "json"), content, mimeType: "application/json" };
}

/** A file of one entity takes its name; a file of several takes `collectionName`. */
function getCollectionName(entities: { name: string }[], collectionName: string): string {
  const [first, second] = entities;
  if (!first) throw new MissingEntityError(collectionName);
  return second ? collectionName : first.name;
}

async function exportCharacterFile(
  context: ExportContext,
  id: string,
  format: "png" | "json"
): Promise<ExportedFile> {
  const { library } = context;
  const character = await readEntity(library.characters, id);
  const content = {
    character,
    lorebooks: await library.lorebooks.getMany(character.lorebookIds),
    scripts: await listScopedScripts(library, id)
  };
  const name = getExportName(character);
  if (format === "json") {
    const text = await runSteps(exportCharacterJson(content), createYieldPoint(context.signal));
    return createJsonFile(name, text);
  }
  const { bytes } = await createCardPng(context, content);
  return { name: toSafeFileName(name, "png"), content: bytes, mimeType: "image/png" };
}

async function exportChatFile(context: ExportContext, id: string): Promise<ExportedFile> {
  const chat = await readEntity(context.library.chats, id);
  const content = await readChatExport(context.library, chat);
  const date = dayjs(chat.createdAt).format("YYYY-MM-DD");
  return {
    name: toSafeFileName(chat.title || `${content.characterName} - ${date}`, "jsonl"),
    content: iterateChatText(context, id, content),
    // No system registers a type for JSONL, and a text type makes browsers append ".txt".
    mimeType: "application/octet-stream"
  };
}

/** Builds the SillyTavern file of stored entities. A chat's text is read as it is consumed. */
export async function exportItem(
  context: ExportContext,
  request: ExportRequest
): Promise<ExportedFile> {
  const { library } = context;
  switch (request.kind) {
    case "character":
      return exportCharacterFile(context, request.id, request.format);
    case "chat":
      return exportChatFile(context, request.id);
    case "lorebook": {
      const lorebook = await readEntity(library.lorebooks, request.id);
      const text = await runSteps(exportLorebook(lorebook), createYieldPoint(context.signal));
      return createJsonFile(getExportName(lorebook), text);
    }
    case "preset": {
      const preset = await readEntity(library.presets, request.id);
      const scripts = await listScopedScripts(library, preset.id);
      return createJsonFile(getExportName(preset), exportPreset(preset, scripts));
    }
    case "quickReplySet": {
      const set = await readEntity(library.quickReplySets, request.id);
      return createJsonFile(getExportName(set), exportQuickReplySet(set));
    }
    case "personas": {
      const personas = await library.personas.getMany(request.ids);
      const { defaultPersonaId } = await library.preferences.getAll();
      const defaultIndex = personas.findIndex(({ id }) => id === defaultPersonaId);
      const { text } = exportPersonaBackup(personas, defaultIndex === -1 ? null : defaultIndex);
      return createJsonFile(getCollectionName(personas, "personas"), text);
    }
    case "regexScripts": {
      const scripts = await library.regexScripts.getMany(request.ids);
      return createJsonFile(getCollectionName(scripts, "regex"), exportRegexScripts(scripts));
    }
  }
}
