import { strToU8 } from "fflate";
import {
  completeSteps,
  createChatWriter,
  exportCharacterJson,
  exportLorebook,
  exportPersonaBackup,
  exportPreset,
  exportQuickReplySet,
  exportRegexScripts,
  parseLibraryFile
} from "../src";

export function createTextFile(name, text) {
  return { name, bytes: strToU8(text) };
}

export function exportChat(content, messages) {
  const writer = createChatWriter(content);
  return writer.header + writer.write(messages) + writer.finish();
}

export function parseOrThrow(file) {
  const result = completeSteps(parseLibraryFile(file));
  if (!result.ok) throw new Error(`${file.name} was rejected: ${JSON.stringify(result.error)}`);
  // Storage serializes entities as JSON.
  return JSON.parse(JSON.stringify(result.item));
}

export function importJson(value, name = "Sample.json") {
  return parseOrThrow(createTextFile(name, JSON.stringify(value)));
}

export function formatLines(values) {
  return values.map(value => JSON.stringify(value)).join("\n");
}

export function importLines(values) {
  return parseOrThrow(createTextFile("Sample.jsonl", formatLines(values)));
}

export function toCharacterExport({ character, lorebook, scripts }) {
  return { character, lorebooks: lorebook ? [lorebook] : [], scripts };
}

const EXPORTERS = {
  character: item => completeSteps(exportCharacterJson(toCharacterExport(item))),
  lorebook: item => completeSteps(exportLorebook(item.lorebook)),
  persona: item => exportPersonaBackup(item.personas, item.defaultIndex).text,
  preset: item => exportPreset(item.preset, item.scripts),
  regex: item => exportRegexScripts(item.scripts),
  quickReply: item => exportQuickReplySet(item.quickReplySet),
  chat: item => exportChat({ ...item, characterName: "Odile", userName: "Tamsin" }, item.messages)
};

export function exportText(item) {
  return EXPORTERS[item.kind](item);
}

/** Returns the exported JSON value; for a chat, the array of its lines. */
export function exportJson(item) {
  const text = exportText(item);
  if (item.kind !== "chat") return JSON.parse(text);
  return text
    .trimEnd()
    .split("\n")
    .map(line => JSON.parse(line));
}

/** Lists the paths of the values in `source` that `output` lacks or has changed. */
export function findLostPaths(source, output, path = "") {
  if (typeof source !== "object" || source === null) return source === output ? [] : [path];
  if (typeof output !== "object" || output === null) return [path];
  if (Array.isArray(source) !== Array.isArray(output)) return [path];
  return Object.entries(source).flatMap(([key, value]) =>
    Object.hasOwn(output, key)
      ? findLostPaths(value, output[key], `${path}/${key}`)
      : [`${path}/${key}`]
  );
}

/** Returns the item's modelled values, without what only serves export or describes the file. */
export function getModelledValues(item) {
  const ignoredKeys = ["extensions", "warnings", "specVersion", "presetType", "hasAvatar"];
  return JSON.parse(
    JSON.stringify(item, (key, value) => (ignoredKeys.includes(key) ? undefined : value))
  );
}
