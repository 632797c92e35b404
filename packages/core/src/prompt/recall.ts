import { getMessageText } from "@inkfern/formats";
import { forkMacroContext, type ContextMessage } from "../macros";
import { preparePromptText, type HistorySegment } from "./history";
import { createScriptEnvironment } from "./messageText";
import type { PromptLayout } from "./promptLayout";
import type { MessageChunk, PromptInput, RecalledChunk } from "./promptTypes";
import { createSegments, sumTokens, takeWithinBudget, type Segment } from "./segments";

/** Of the tokens that the fixed parts leave. */
const RECALL_SHARE = 0.25;
const RECALL_HEADING = "Earlier in this story:";

interface RecallSegment extends Segment {
  chunk: RecalledChunk;
}

/** One `speaker: text` line for each message whose text is not blank. */
export function formatChunk(
  messages: MessageChunk,
  getText: (message: ContextMessage) => string = getMessageText
): string {
  return messages
    .flatMap(message => {
      const text = getText(message);
      return text.trim() === "" ? [] : `${message.name || message.role}: ${text}`;
    })
    .join("\n");
}

/** Recalled messages get the macros and prompt-only scripts that they would get in the history. */
function createRecallSegments(
  chunks: readonly MessageChunk[],
  input: PromptInput,
  layout: PromptLayout
): RecallSegment[] {
  const environment = {
    ...createScriptEnvironment(input),
    macros: forkMacroContext(layout.macros)
  };
  return chunks.flatMap(messages => {
    const text = formatChunk(messages, message =>
      preparePromptText(message, input.chatLength - 1 - message.index, environment)
    );
    const [first, last] = [messages[0], messages.at(-1)];
    if (!first || !last || text === "") return [];
    const chunk: RecalledChunk = { text, messageRange: [first.index, last.index] };
    return createSegments("recall", `${RECALL_HEADING}\n${text}`).map(item => ({ ...item, chunk }));
  });
}

/** Divides `tokenBudget` between the history, newest first, and chunks from before it. */
export async function selectHistoryAndRecall(
  input: PromptInput,
  layout: PromptLayout,
  tokenBudget: number
): Promise<{ history: HistorySegment[]; recalled: RecallSegment[] }> {
  const history = takeWithinBudget(layout.history, tokenBudget);
  const holdsWholeChat = layout.isHistoryComplete && history.length === layout.history.length;
  const reservedCount = takeWithinBudget(history, tokenBudget * (1 - RECALL_SHARE)).length;
  const reservedHistory = history.slice(0, Math.max(reservedCount, 1));
  const oldestMessage = reservedHistory.at(-1)?.message;
  if (!input.recall || holdsWholeChat || !oldestMessage) return { history, recalled: [] };

  const chunks = await input.recall(oldestMessage.index);
  const candidates = await input.regexGuard.run(() => createRecallSegments(chunks, input, layout));
  const recalled = takeWithinBudget(candidates, tokenBudget - sumTokens(reservedHistory)).sort(
    (a, b) => a.chunk.messageRange[1] - b.chunk.messageRange[1]
  );

  // The history takes back the unused reserve, as far as it repeats no recalled message.
  const lastRecalledIndex = recalled.at(-1)?.chunk.messageRange[1] ?? -Infinity;
  const extendedHistory = takeWithinBudget(history, tokenBudget - sumTokens(recalled)).filter(
    ({ message }, depth) => depth < reservedHistory.length || message.index > lastRecalledIndex
  );
  return { history: extendedHistory, recalled };
}
