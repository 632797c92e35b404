import { activateLore, type LoreResult } from "../lore";
import { expandField, expandMacros, splitExampleBlocks, type MacroContext } from "../macros";
import { applyRegexScripts } from "../regex";
import { readHistory, type HistorySegment } from "./history";
import { createLoreInjections, createLoreSection, fillOutlets } from "./loreSegments";
import { createScriptEnvironment } from "./messageText";
import { createPresetSegments, isMarkerActive } from "./presetSegments";
import type { PromptInput } from "./promptTypes";
import { createSegments, toInjections, type Injection, type Segment } from "./segments";

const SUMMARY_HEADING = "Summary of the story so far:";
const EXAMPLE_HEADING = "Example of style and voice. It is not part of the story:";
const CONTINUE_INSTRUCTION =
  "[Resume your last message at the exact point where it stops. Write only the new text.]";

/** Card fields are expanded before lore and preset blocks, which can read their variables. */
const CARD_FIELDS = [
  "description",
  "personality",
  "scenario",
  "persona",
  "exampleMessages",
  "depthPrompt"
] as const;

/** Everything that a prompt can contain, before it is fitted to the context. */
export interface PromptLayout {
  /** From the system prompt to the summary. */
  leading: Segment[];
  examples: Segment[];
  historyHeading: Segment[];
  /** Newest first. */
  history: HistorySegment[];
  isHistoryComplete: boolean;
  injections: Injection[];
  /** Everything after the history. */
  trailing: Segment[];
  lore: LoreResult;
  macros: MacroContext;
}

function addHeading(heading: string, text: string): string {
  return text.trim() === "" ? "" : `${heading}\n${text}`;
}

function createCharacterSegments(input: PromptInput, macros: MacroContext): Segment[] {
  const fields = [
    ["description", "charDescription", ""],
    ["personality", "charPersonality", input.preset.personalityFormat],
    ["scenario", "scenario", input.preset.scenarioFormat]
  ] as const;
  const texts = fields.flatMap(([field, marker, format]) => {
    const text = expandField(field, macros);
    if (text === "" || !isMarkerActive(marker, input)) return [];
    return [format.trim() === "" ? text : expandMacros(format, macros)];
  });
  return createSegments("character", texts.join("\n\n"));
}

function createExampleSegments(input: PromptInput, macros: MacroContext): Segment[] {
  if (!isMarkerActive("dialogueExamples", input)) return [];
  const heading = expandMacros(input.preset.newExampleChatPrompt, macros) || EXAMPLE_HEADING;
  return splitExampleBlocks(expandField("exampleMessages", macros)).flatMap(block =>
    createSegments("examples", addHeading(heading, block))
  );
}

function isAuthorsNoteDue({ chat, messages, chatLength }: PromptInput): boolean {
  const { interval } = chat.authorsNote;
  // Without the whole chat, every second message counts as the user's.
  const userMessageCount =
    messages.length >= chatLength
      ? messages.filter(({ role }) => role === "user").length
      : Math.floor(chatLength / 2);
  return interval > 0 && userMessageCount % interval === 0;
}

/** The persona and the Author's Note, which are placed by their `position` settings. */
function createPositionedSegments(
  input: PromptInput,
  macros: MacroContext
): Record<"beforeSystemPrompt" | "afterSystemPrompt" | "persona", Segment[]> & {
  injections: Injection[];
} {
  const { persona } = input;
  const note = input.chat.authorsNote;
  const personaText = addHeading(`About ${macros.userName}:`, expandField("persona", macros));
  const createPersonaSegments = (position: string, role = note.role): Segment[] =>
    persona?.position === position ? createSegments("persona", personaText, role) : [];

  const noteText = isAuthorsNoteDue(input) ? expandMacros(note.text, macros) : "";
  const noteSegments = [
    ...createPersonaSegments("beforeAuthorsNote"),
    ...createSegments("authorsNote", noteText, note.role),
    ...createPersonaSegments("afterAuthorsNote")
  ];
  return {
    beforeSystemPrompt: note.position === "beforeSystemPrompt" ? noteSegments : [],
    afterSystemPrompt: note.position === "afterSystemPrompt" ? noteSegments : [],
    persona: isMarkerActive("personaDescription", input)
      ? createPersonaSegments("inPrompt", "system")
      : [],
    injections: [
      ...toInjections(note.position === "atDepth" ? noteSegments : [], note.depth),
      ...toInjections(createPersonaSegments("atDepth", persona?.role), persona?.depth ?? 0)
    ]
  };
}

function createContinueSegments(input: PromptInput, macros: MacroContext): Segment[] {
  const instruction = input.preset.continueNudgePrompt.trim() || CONTINUE_INSTRUCTION;
  const text = expandMacros(`${instruction}\n${input.continueInstruction ?? ""}`, macros);
  return createSegments("continueInstruction", text, "user");
}

export function createPromptLayout(input: PromptInput, loreTokenBudget: number): PromptLayout {
  const { preset, generationType } = input;
  const environment = createScriptEnvironment(input);
  const { macros } = environment;
  for (const field of CARD_FIELDS) expandField(field, macros);

  const history = readHistory(input, environment);
  const lore = activateLore({
    lorebooks: input.lorebooks,
    messages: history.scanMessages,
    chatLength: input.chatLength,
    timers: input.loreTimers,
    generationType,
    tokenBudget: loreTokenBudget,
    macros,
    guard: input.regexGuard,
    transformContent: (text, entry) => {
      const depth = entry.position === "atDepth" ? entry.depth : undefined;
      return applyRegexScripts(text, { placement: "lore", mode: "prompt", depth }, environment);
    }
  });
  fillOutlets(lore.activated, macros);

  const blocks = createPresetSegments(input, macros);
  const positioned = createPositionedSegments(input, macros);
  const { depth, role } = input.character.depthPrompt;
  const depthPrompt = createSegments("depthPrompt", expandField("depthPrompt", macros), role);
  const isContinue = generationType === "continue";
  const lacksUserTurn = !isContinue && history.segments[0]?.role === "assistant";

  return {
    leading: [
      ...positioned.beforeSystemPrompt,
      ...blocks.systemPrompt,
      ...positioned.afterSystemPrompt,
      ...positioned.persona,
      ...createCharacterSegments(input, macros),
      ...createLoreSection(lore.activated, preset.worldInfoFormat, macros),
      ...createSegments("summary", addHeading(SUMMARY_HEADING, input.summary ?? ""))
    ],
    examples: createExampleSegments(input, macros),
    historyHeading: createSegments("history", expandMacros(preset.newChatPrompt, macros)),
    history: history.segments,
    isHistoryComplete: history.isComplete,
    injections: [
      ...blocks.injections,
      ...positioned.injections,
      ...toInjections(depthPrompt, depth),
      ...createLoreInjections(lore.activated)
    ],
    trailing: [
      ...(lacksUserTurn
        ? createSegments("history", expandMacros(preset.sendIfEmpty, macros), "user")
        : []),
      ...blocks.postHistory,
      ...(isContinue ? createContinueSegments(input, macros) : [])
    ],
    lore,
    macros
  };
}
