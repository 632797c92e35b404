import type { Draft, Preset, RegexScript } from "../entities";
import { getRemainder, readFields, writeFields } from "../fields/fieldTable";
import {
  formatJsonFile,
  isObject,
  omitKeys,
  toArray,
  toObject,
  type JsonObject
} from "../fields/json";
import type { PresetItem, PresetType } from "../library/items";
import { getSourceName, normalizeName } from "../library/names";
import { assertItemCount, type ImportWarning } from "../library/problems";
import { embedScripts, extractScripts } from "../regex/regexJson";
import { CHAT_COMPLETION_TABLE, findClampedValues, getPresetTable } from "./presetFields";
import { extractPrompts, writePrompts } from "./promptBlocks";

const SCRIPTS_PATH = ["extensions", "regex_scripts"];
const UNAPPLIED_SECTIONS = ["instruct", "context", "reasoning", "srw"];
const CREDENTIAL_KEYS = [
  "reverse_proxy",
  "proxy_password",
  "custom_url",
  "custom_include_headers",
  "custom_include_body",
  "custom_exclude_body",
  "azure_base_url",
  "azure_deployment_name",
  "vertexai_region",
  "vertexai_express_project_id",
  "workers_ai_account_id"
];

function removeCredentials(source: JsonObject, warnings: ImportWarning[]): JsonObject {
  const fields = CREDENTIAL_KEYS.filter(key => source[key]);
  if (fields.length > 0) warnings.push({ code: "credentialsRemoved", fields });
  const cleaned = omitKeys(source, fields);
  if (isObject(source.preset)) cleaned.preset = removeCredentials(source.preset, warnings);
  return cleaned;
}

/** A prompt-manager export nests its prompts under `data`; a preset has them at the root. */
function unwrapPromptManagerExport(file: JsonObject): JsonObject {
  const data = toObject(file.data);
  const isWrapped = Array.isArray(data.prompts) && file.prompts === undefined;
  return isWrapped ? { ...omitKeys(file, ["data"]), ...data } : file;
}

export function readPreset(file: JsonObject, fileStem: string, presetType: PresetType): PresetItem {
  const warnings: ImportWarning[] = [];
  const source = removeCredentials(unwrapPromptManagerExport(file), warnings);
  assertItemCount(toArray(source.prompts).length);
  const table = getPresetTable(presetType, source);
  warnings.push(...findClampedValues(table, source));
  const sections = UNAPPLIED_SECTIONS.filter(key => isObject(source[key]));
  if (sections.length > 0) warnings.push({ code: "sectionsNotApplied", sections });

  const { values, remainder } = readFields(table, source);
  const prompts = presetType === "chatCompletion" && extractPrompts(remainder);
  const draft = { ...values, ...prompts, extensions: { remainder, presetType } };
  const preset = normalizeName(draft, fileStem, warnings);
  const scripts = extractScripts(remainder, SCRIPTS_PATH, preset.name, warnings);
  return { kind: "preset", preset, presetType, scripts, warnings };
}

/**
 * Writes the Chat Completion shape; a preset of another type keeps its own keys beside it.
 * `scripts` are those scoped to the preset. SillyTavern names the preset after the file.
 */
export function exportPreset(preset: Draft<Preset>, scripts: Draft<RegexScript>[]): string {
  const remainder = getRemainder(preset);
  const table = getPresetTable(preset.extensions.presetType, remainder);
  const own = writeFields(table, { ...preset, name: getSourceName(preset) }, remainder);
  const settings = writeFields(CHAT_COMPLETION_TABLE, preset, own, table !== CHAT_COMPLETION_TABLE);
  const output = writePrompts(preset, settings);
  embedScripts(output, SCRIPTS_PATH, scripts);
  return formatJsonFile(output);
}
