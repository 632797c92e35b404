import { createPresetDraft, PRESET_RANGES, type Draft, type Preset } from "../entities";
import { createEnumCodec, integer, mapCodec, number, text, type Codec } from "../fields/codecs";
import {
  createFieldTable,
  optional,
  type FieldLocations,
  type FieldTable,
  type Location
} from "../fields/fieldTable";
import { getPath, toObject, type JsonObject } from "../fields/json";
import type { PresetType } from "../library/items";
import type { ImportWarning } from "../library/problems";

type Values = Draft<Preset>;
type Sampler = keyof typeof PRESET_RANGES;

const SAMPLER_CODECS: Record<Sampler, Codec<number>> = {
  temperature: number,
  topP: number,
  maxTokens: integer,
  contextSize: integer
};

function clampSampler(sampler: Sampler, value: number): number {
  const { min, max } = PRESET_RANGES[sampler];
  return Math.min(max, Math.max(min, value));
}

function locateSampler(sampler: Sampler, ...paths: string[]): Location<number>[] {
  const codec = mapCodec(SAMPLER_CODECS[sampler], value => clampSampler(sampler, value));
  return paths.map(path => optional(path, codec));
}

function locateTextCompletionFields(prefix: string): FieldLocations<Values> {
  return {
    temperature: locateSampler("temperature", `${prefix}temp`),
    topP: locateSampler("topP", `${prefix}top_p`),
    maxTokens: locateSampler("maxTokens", `${prefix}genamt`),
    contextSize: locateSampler("contextSize", `${prefix}max_length`)
  };
}

function locateSystemPromptFields(prefix: string): FieldLocations<Values> {
  return {
    promptTemplate: optional(`${prefix}content`, text),
    postHistory: optional(`${prefix}post_history`, text)
  };
}

function createPresetTable(locations: FieldLocations<Values>): FieldTable<Values> {
  return createFieldTable(createPresetDraft(), locations);
}

const NAME = optional("name", text);

const NOVEL_AI_FIELDS: FieldLocations<Values> = {
  name: NAME,
  temperature: locateSampler("temperature", "temperature", "parameters.temperature"),
  topP: locateSampler("topP", "top_p", "parameters.top_p"),
  maxTokens: locateSampler("maxTokens", "max_length", "parameters.max_length"),
  contextSize: locateSampler("contextSize", "max_context")
};

/** With `genamt`, a NovelAI preset's `max_length` is the context size, not the reply length. */
const NOVEL_AI_GENAMT_TABLE = createPresetTable({
  ...NOVEL_AI_FIELDS,
  maxTokens: locateSampler("maxTokens", "genamt"),
  contextSize: locateSampler("contextSize", "max_length")
});

const prefixesNames = createEnumCodec([
  [0, false],
  [2, true]
]);

export const CHAT_COMPLETION_TABLE = createPresetTable({
  temperature: locateSampler("temperature", "temperature"),
  topP: locateSampler("topP", "top_p"),
  maxTokens: locateSampler("maxTokens", "openai_max_tokens"),
  contextSize: locateSampler("contextSize", "openai_max_context"),
  worldInfoFormat: optional("wi_format", text),
  scenarioFormat: optional("scenario_format", text),
  personalityFormat: optional("personality_format", text),
  newChatPrompt: optional("new_chat_prompt", text),
  newExampleChatPrompt: optional("new_example_chat_prompt", text),
  continueNudgePrompt: optional("continue_nudge_prompt", text),
  sendIfEmpty: optional("send_if_empty", text),
  prefixesNames: optional("names_behavior", prefixesNames)
});

const PRESET_TABLES: Record<PresetType, FieldTable<Values>> = {
  chatCompletion: CHAT_COMPLETION_TABLE,
  textCompletion: createPresetTable({ name: NAME, ...locateTextCompletionFields("") }),
  novelAi: createPresetTable(NOVEL_AI_FIELDS),
  systemPrompt: createPresetTable({ name: NAME, ...locateSystemPromptFields("") }),
  masterExport: createPresetTable({
    ...locateTextCompletionFields("preset."),
    ...locateSystemPromptFields("sysprompt.")
  })
};

/** An unknown `presetType`, as on a preset that was not imported, selects Chat Completion. */
export function getPresetTable(presetType: unknown, source: unknown): FieldTable<Values> {
  if (presetType === "novelAi" && "genamt" in toObject(source)) return NOVEL_AI_GENAMT_TABLE;
  return PRESET_TABLES[presetType as PresetType] ?? CHAT_COMPLETION_TABLE;
}

export function findClampedValues(table: FieldTable<Values>, source: JsonObject): ImportWarning[] {
  return table.fields.flatMap(({ key, locations }): ImportWarning[] => {
    if (!(key in PRESET_RANGES)) return [];
    const field = key as Sampler;
    const [original] = locations.flatMap(
      ({ path }) => SAMPLER_CODECS[field].decode(getPath(source, path)) ?? []
    );
    if (original === undefined) return [];
    const value = clampSampler(field, original);
    return value === original ? [] : [{ code: "valueClamped", field, original, value }];
  });
}
