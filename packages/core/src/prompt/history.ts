import { getMessageText } from "@inkfern/formats";
import type { ScanMessage } from "../lore";
import { expandMacros, forkMacroContext, type ContextMessage } from "../macros";
import { applyRegexScripts } from "../regex";
import { PLACEMENTS, type ScriptEnvironment } from "./messageText";
import type { PromptInput } from "./promptTypes";
import { createSegments, type Segment } from "./segments";

export interface HistorySegment extends Segment {
  message: ContextMessage;
}

interface HistoryWindow {
  /** Newest first. */
  segments: HistorySegment[];
  scanMessages: ScanMessage[];
  /** Whether the window reaches back to the start of the chat. */
  isComplete: boolean;
}

/** The text of `message` in a prompt: after macros and prompt-only scripts. */
export function preparePromptText(
  message: ContextMessage,
  depth: number,
  environment: ScriptEnvironment
): string {
  const text = expandMacros(getMessageText(message), environment.macros);
  const target = { placement: PLACEMENTS[message.role], mode: "prompt", depth } as const;
  return applyRegexScripts(text, target, environment);
}

/** The last `contextSize` tokens of the chat, after prompt-only scripts. */
export function readHistory(input: PromptInput, environment: ScriptEnvironment): HistoryWindow {
  // Old messages are read for every prompt, so their macros must not change variables.
  const macros = forkMacroContext(environment.macros);
  const historyEnvironment = { ...environment, macros };
  const defaultNames = { user: macros.userName, assistant: macros.characterName, system: "" };
  const segments: HistorySegment[] = [];
  const scanMessages: ScanMessage[] = [];
  let remainingTokens = macros.limits.contextSize;
  let depth = input.generationType === "continue" ? -1 : 0;

  for (const message of [...input.messages].reverse()) {
    if (message.hidden || getMessageText(message) === "") continue;
    const text = preparePromptText(message, depth++, historyEnvironment);
    const name = message.role === "system" ? "" : message.name || defaultNames[message.role];
    const namedText = name === "" || text.trim() === "" ? text : `${name}: ${text}`;
    const content = input.preset.prefixesNames ? namedText : text;
    const [segment] = createSegments("history", content, message.role);
    if (!segment) continue;

    remainingTokens -= segment.tokenCount;
    if (remainingTokens < 0 && segments.length > 0) {
      return { segments, scanMessages, isComplete: false };
    }
    segments.push({ ...segment, message });
    scanMessages.push({ id: message.id, index: message.index, text: namedText });
  }
  return { segments, scanMessages, isComplete: input.messages.length >= input.chatLength };
}
