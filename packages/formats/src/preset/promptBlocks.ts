import { createPresetDraft, type Draft, type Preset, type PromptBlock } from "../entities";
import {
  boolean,
  count,
  createEnumCodec,
  enumerate,
  generationTypes,
  namedRole,
  nonEmptyText,
  number,
  text
} from "../fields/codecs";
import { createFieldTable, optional, decodeFields, writeFields } from "../fields/fieldTable";
import { isEqual, toArray, type JsonObject } from "../fields/json";
import {
  BUILT_IN_IDENTIFIERS,
  getIdentifier,
  getOrderItems,
  indexByIdentifier,
  isOrderItemEnabled,
  writePromptOrder
} from "./promptOrder";

type Prompts = Pick<Preset, "blocks" | "promptTemplate" | "postHistory">;

const BUILT_IN_TEXT_IDENTIFIERS = ["main", "nsfw", "jailbreak", "enhanceDefinitions"];
/** Root keys of old presets. A non-empty one overrides its prompt's content. */
const LEGACY_KEYS = new Map([
  ["main", "main_prompt"],
  ["nsfw", "nsfw_prompt"],
  ["jailbreak", "jailbreak_prompt"]
]);

const PROMPT_TABLE = createFieldTable(
  {
    name: "",
    role: "system" as PromptBlock["role"],
    content: "",
    triggers: [] as PromptBlock["triggers"],
    forbidOverrides: false,
    isInjected: false,
    depth: 4,
    order: 100
  },
  {
    name: optional("name", text),
    role: optional("role", namedRole),
    content: optional("content", text),
    triggers: optional("injection_trigger", generationTypes),
    forbidOverrides: optional("forbid_overrides", boolean),
    isInjected: optional("injection_position", createEnumCodec(enumerate([false, true]))),
    depth: optional("injection_depth", count),
    order: optional("injection_order", number)
  }
);

function getLegacyContent(source: JsonObject, identifier: string): string | undefined {
  const key = LEGACY_KEYS.get(identifier);
  return key === undefined ? undefined : nonEmptyText.decode(source[key]);
}

/** Lists the ordered prompts, then the others as disabled. "main" and "jailbreak" keep their text. */
function readBlocks(source: JsonObject): PromptBlock[] {
  const prompts = indexByIdentifier(source.prompts);
  const orderItems = indexByIdentifier(getOrderItems(source));
  return [...new Set([...orderItems.keys(), ...prompts.keys()])].flatMap(identifier => {
    const prompt = prompts.get(identifier);
    const isBuiltIn = BUILT_IN_IDENTIFIERS.includes(identifier);
    if (!prompt && !isBuiltIn) return [];
    const { isInjected, depth, order, ...values } = decodeFields(PROMPT_TABLE, prompt ?? {});
    const isMarker = isBuiltIn
      ? !BUILT_IN_TEXT_IDENTIFIERS.includes(identifier)
      : (boolean.decode(prompt?.marker) ?? false);
    const content = !prompt && identifier === "main" ? getDefaultTemplate() : values.content;
    return {
      ...values,
      identifier,
      name: values.name || identifier,
      content: isMarker ? "" : (getLegacyContent(source, identifier) ?? content),
      enabled: isOrderItemEnabled(orderItems.get(identifier)),
      isMarker,
      injection: isInjected ? { depth, order } : null
    };
  });
}

function getDefaultTemplate(): string {
  return createPresetDraft().promptTemplate;
}

/** Reads a Chat Completion preset's prompts, and blanks their content in `remainder`. */
export function extractPrompts(remainder: JsonObject): Prompts {
  const blocks = readBlocks(remainder);
  const contents = new Map(blocks.map(block => [block.identifier, block.content]));
  const prompts = indexByIdentifier(remainder.prompts);
  if (Array.isArray(remainder.prompts)) {
    remainder.prompts = remainder.prompts.map((item: unknown) => {
      const identifier = getIdentifier(item) ?? "";
      const prompt = prompts.get(identifier);
      const isRestorable = prompt === item && prompt?.content === contents.get(identifier);
      const hasLegacyContent = getLegacyContent(remainder, identifier) !== undefined;
      return isRestorable && !hasLegacyContent ? { ...prompt, content: "" } : item;
    });
  }
  return {
    blocks: blocks.map(block =>
      block.identifier === "main" || block.identifier === "jailbreak"
        ? { ...block, content: "" }
        : block
    ),
    promptTemplate: contents.get("main") ?? getDefaultTemplate(),
    postHistory: contents.get("jailbreak") ?? ""
  };
}

function writePrompt(block: PromptBlock, imported?: PromptBlock, prompt?: JsonObject): JsonObject {
  const { identifier, injection, isMarker } = block;
  const original = decodeFields(PROMPT_TABLE, prompt ?? {});
  const values = { ...original, ...block, ...injection, isInjected: injection !== null };
  if (prompt && block.name === imported?.name) values.name = original.name;
  if (prompt && block.content === imported?.content) values.content = original.content;
  if (prompt) return writeFields(PROMPT_TABLE, values, prompt);
  // SillyTavern sends a custom prompt only when `system_prompt` is exactly false.
  const system_prompt = BUILT_IN_IDENTIFIERS.includes(identifier);
  const base = { identifier, system_prompt, marker: isMarker };
  return writeFields(PROMPT_TABLE, values, base, !isMarker);
}

/** Adds a "main" or "jailbreak" block for text that the user gave to a preset without that block. */
function addMissingBlocks({ blocks, promptTemplate, postHistory }: Prompts): PromptBlock[] {
  const createMissing = (identifier: string): PromptBlock[] =>
    blocks.some(block => block.identifier === identifier)
      ? []
      : readBlocks({ prompt_order: [{ identifier, enabled: true }] });
  return [
    ...(promptTemplate === getDefaultTemplate() ? [] : createMissing("main")),
    ...blocks,
    ...(postHistory === "" ? [] : createMissing("jailbreak"))
  ];
}

/** Writes the preset's prompts and their order over a copy of `source`. */
export function writePrompts(preset: Draft<Preset>, source: JsonObject): JsonObject {
  const importedBlocks = readBlocks(source);
  const imported = new Map(importedBlocks.map(block => [block.identifier, block]));
  const presetTexts = new Map([
    ["main", preset.promptTemplate],
    ["jailbreak", preset.postHistory]
  ]);
  const blocks = (preset.blocks.length > 0 ? addMissingBlocks(preset) : importedBlocks).map(
    block => ({
      ...block,
      content: presetTexts.get(block.identifier) ?? block.content
    })
  );
  const current = new Map(blocks.map(block => [block.identifier, block]));
  const sourcePrompts = indexByIdentifier(source.prompts);

  const keptPrompts = toArray(source.prompts).flatMap(item => {
    const identifier = getIdentifier(item) ?? "";
    const prompt = sourcePrompts.get(identifier);
    if (prompt !== item) return [item];
    const block = current.get(identifier);
    return block ? writePrompt(block, imported.get(identifier), prompt) : [];
  });
  // SillyTavern restores the built-in prompts that an imported list of prompts omitted.
  const isOmitted = (block: PromptBlock): boolean =>
    sourcePrompts.size > 0 &&
    isEqual({ ...block, enabled: true }, { ...imported.get(block.identifier), enabled: true });
  const addedPrompts = blocks
    .filter(block => !sourcePrompts.has(block.identifier) && !isOmitted(block))
    .map(block => writePrompt(block));

  const output: JsonObject = {
    ...source,
    prompts: [...keptPrompts, ...addedPrompts],
    prompt_order: writePromptOrder(source, blocks, new Set(imported.keys()))
  };
  for (const [identifier, key] of LEGACY_KEYS) {
    const legacyContent = getLegacyContent(source, identifier);
    const content = current.get(identifier)?.content ?? legacyContent;
    if (legacyContent !== undefined && content !== legacyContent) output[key] = content;
  }
  return output;
}
