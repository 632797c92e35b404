import { z } from "zod";
import { isChatHeader, isChatMessage } from "../chat/chatLines";
import { isObject, toArray, toObject, type JsonObject } from "../fields/json";
import type { ForeignDialect } from "../lorebook/entryFields";
import type { PresetType } from "./items";
import type { UnsupportedKind } from "./problems";

type Format =
  | { kind: "character" | "persona" | "quickReply" | "regex" | "chat" }
  | { kind: "lorebook"; dialect?: ForeignDialect }
  | { kind: "preset"; presetType: PresetType }
  | { kind: "unsupported"; unsupportedKind: UnsupportedKind };

type Test = (source: JsonObject) => boolean;

const objectSchema = z.custom<JsonObject>(isObject);
const arraySchema = z.custom<unknown[]>(Array.isArray);

function hasAll(...keys: string[]): Test {
  return source => keys.every(key => source[key] !== undefined);
}

function hasAny(...keys: string[]): Test {
  return source => keys.some(key => source[key] !== undefined);
}

function hasShape(shape: z.ZodRawShape): Test {
  const schema = z.object(shape);
  const hasKeys = hasAll(...Object.keys(shape));
  return source => hasKeys(source) && schema.safeParse(source).success;
}

function hasSection(...keys: string[]): Test {
  return source => keys.some(key => isObject(source[key]));
}

const CHARACTER: Format = { kind: "character" };
const createPresetFormat = (presetType: PresetType): Format => ({ kind: "preset", presetType });
const createUnsupportedFormat = (unsupportedKind: UnsupportedKind): Format => ({
  kind: "unsupported",
  unsupportedKind
});

const isRegexScript: Test = source =>
  hasAny("findRegex")(source) || hasAll("find", "replace")(source);
const hasCardText = hasAny("description", "first_mes", "personality", "scenario", "mes_example");
const hasName = hasAll("name");

/** The first match wins. Cards without `spec` are last: most other kinds also have a `name`. */
const RULES: [Test, Format][] = [
  [hasShape({ spec: z.enum(["chara_card_v2", "chara_card_v3"]) }), CHARACTER],
  [hasShape({ spec: z.literal("lorebook_v3") }), { kind: "lorebook" }],
  [source => "spec" in source && (hasName(source) || hasName(toObject(source.data))), CHARACTER],
  [hasAll("lorebookVersion"), { kind: "lorebook", dialect: "novelAi" }],
  [hasShape({ kind: z.literal("memory") }), { kind: "lorebook", dialect: "agnai" }],
  [hasShape({ type: z.literal("risu"), data: arraySchema }), { kind: "lorebook", dialect: "risu" }],
  [hasShape({ entries: z.union([objectSchema, arraySchema]) }), { kind: "lorebook" }],
  [hasShape({ personas: objectSchema }), { kind: "persona" }],
  [hasShape({ qrList: arraySchema }), { kind: "quickReply" }],
  [hasShape({ quickReplySlots: arraySchema }), { kind: "quickReply" }],
  [isRegexScript, { kind: "regex" }],
  [hasShape({ data: z.object({ prompts: arraySchema }) }), createPresetFormat("chatCompletion")],
  [hasShape({ prompts: arraySchema }), createPresetFormat("chatCompletion")],
  [
    hasAny("prompt_order", "openai_max_tokens", "openai_max_context", "chat_completion_source"),
    createPresetFormat("chatCompletion")
  ],
  [
    hasAll("name", "input_sequence", "output_sequence"),
    createUnsupportedFormat("instructTemplate")
  ],
  [hasAll("name", "story_string"), createUnsupportedFormat("contextTemplate")],
  [hasAll("name", "content"), createPresetFormat("systemPrompt")],
  [
    source => "temp" in source && hasAny("top_k", "top_p", "rep_pen")(source),
    createPresetFormat("textCompletion")
  ],
  [hasAll("name", "prefix", "suffix", "separator"), createUnsupportedFormat("reasoningTemplate")],
  [hasSection("sysprompt", "preset"), createPresetFormat("masterExport")],
  [hasSection("instruct", "context", "reasoning", "srw"), createUnsupportedFormat("masterExport")],
  [hasAll("presetVersion", "parameters"), createPresetFormat("novelAi")],
  [hasAll("temperature", "repetition_penalty"), createPresetFormat("novelAi")],
  [hasAll("temperature", "max_context"), createPresetFormat("novelAi")],
  [source => isChatHeader(source) || isChatMessage(source), { kind: "chat" }],
  [hasAll("savedsettings"), createUnsupportedFormat("koboldLiteChat")],
  [hasAll("histories"), createUnsupportedFormat("characterAiChat")],
  [hasAll("data_visible"), createUnsupportedFormat("oobaboogaChat")],
  [hasShape({ type: z.literal("risuChat") }), createUnsupportedFormat("risuChat")],
  [hasShape({ messages: arraySchema }), createUnsupportedFormat("agnaiChat")],
  [hasAll("char_name"), CHARACTER],
  [source => hasName(source) && hasCardText(source), CHARACTER],
  [hasShape({ data: z.object({ name: z.string(), first_mes: z.string() }) }), CHARACTER],
  [hasAll("temperature", "top_p"), createPresetFormat("chatCompletion")]
];

/** Classifies parsed JSON by its content. Returns undefined for an unknown shape. */
export function detectFormat(value: unknown): Format | undefined {
  if (isObject(value)) return RULES.find(([test]) => test(value))?.[1];
  const objects = toArray(value).filter(isObject);
  if (objects.some(isRegexScript)) return { kind: "regex" };
  return objects.some(isChatMessage) ? { kind: "chat" } : undefined;
}
