import type { PromptBlock } from "@inkfern/formats";
import { expandMacros, type MacroContext } from "../macros";
import type { PromptInput } from "./promptTypes";
import { createSegments, toInjections, type Injection, type Segment } from "./segments";

interface PresetSegments {
  systemPrompt: Segment[];
  postHistory: Segment[];
  injections: Injection[];
}

function createBuiltInBlock(identifier: string): PromptBlock {
  return {
    identifier,
    name: identifier,
    role: "system",
    content: "",
    enabled: true,
    isMarker: identifier === "chatHistory",
    injection: null,
    triggers: [],
    forbidOverrides: false
  };
}

/** Adds "main", "chatHistory" and "jailbreak" where `presetBlocks` lacks them. */
function completeBlocks(presetBlocks: PromptBlock[]): PromptBlock[] {
  const blocks = [...presetBlocks];
  const findIndex = (identifier: string): number =>
    blocks.findIndex(block => block.identifier === identifier);
  if (findIndex("main") < 0) blocks.unshift(createBuiltInBlock("main"));
  if (findIndex("jailbreak") < 0) blocks.push(createBuiltInBlock("jailbreak"));
  if (findIndex("chatHistory") < 0) {
    blocks.splice(findIndex("jailbreak"), 0, createBuiltInBlock("chatHistory"));
  }
  return blocks;
}

function isBlockActive({ enabled, triggers }: PromptBlock, input: PromptInput): boolean {
  return enabled && (triggers.length === 0 || triggers.includes(input.generationType));
}

/** A preset switches off a marker when it sends that text itself, through a macro. */
export function isMarkerActive(identifier: string, input: PromptInput): boolean {
  const marker = input.preset.blocks.find(block => block.identifier === identifier);
  return !marker || isBlockActive(marker, input);
}

function expandBlock(block: PromptBlock, { preset }: PromptInput, macros: MacroContext): string {
  const expandWithOverride = (original: string, override: string): string =>
    block.forbidOverrides || override.trim() === ""
      ? expandMacros(original, macros)
      : expandMacros(override, macros, { original });

  switch (block.identifier) {
    case "main":
      return expandWithOverride(preset.promptTemplate, macros.fields.systemPrompt);
    case "jailbreak":
      return expandWithOverride(preset.postHistory, macros.fields.postHistory);
    default:
      return expandMacros(block.content, macros);
  }
}

/** Expands the active blocks in their order and splits them at the history marker. */
export function createPresetSegments(input: PromptInput, macros: MacroContext): PresetSegments {
  const result: PresetSegments = { systemPrompt: [], postHistory: [], injections: [] };
  let part: "systemPrompt" | "postHistory" = "systemPrompt";
  for (const block of completeBlocks(input.preset.blocks)) {
    if (block.identifier === "chatHistory") part = "postHistory";
    if (block.isMarker || !isBlockActive(block, input)) continue;
    const text = expandBlock(block, input, macros);
    if (block.injection) {
      const { depth, order } = block.injection;
      const segments = createSegments("depthPrompt", text, block.role);
      result.injections.push(...toInjections(segments, depth, order));
    } else {
      result[part].push(...createSegments(part, text, block.role));
    }
  }
  return result;
}
