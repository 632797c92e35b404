import { getVariableState } from "../macros";
import { resolveTokenLimits } from "../tokens";
import type { HistorySegment } from "./history";
import { createPromptLayout, type PromptLayout } from "./promptLayout";
import type { PromptInput, PromptResult, PromptTooLarge } from "./promptTypes";
import {
  createSegments,
  groupIntoParts,
  insertInjections,
  sumTokens,
  takeWithinBudget,
  type Segment
} from "./segments";

/** Of the prompt budget. */
const LORE_SHARE = 0.25;
/** Of the tokens that the fixed parts leave. */
const RECALL_SHARE = 0.25;
const MAX_RECALLED_CHUNK_COUNT = 4;
/** Large fixed parts can reduce the reply limit to this value. */
const MIN_REPLY_TOKENS = 256;
const RECALL_HEADING = "Earlier in this story:";

function listFixedSegments(layout: PromptLayout): Segment[] {
  return [...layout.leading, ...layout.historyHeading, ...layout.injections, ...layout.trailing];
}

/** The fixed segments and the newest message. */
function listRequiredSegments(layout: PromptLayout): Segment[] {
  return [...listFixedSegments(layout), ...layout.history.slice(0, 1)];
}

/** Reduces the lore budget until the required segments fit or no lore is left to drop. */
function createFittingLayout(input: PromptInput, promptBudget: number): PromptLayout {
  let loreBudget = Math.floor(promptBudget * LORE_SHARE);
  for (;;) {
    const layout = createPromptLayout(input, loreBudget);
    const excessTokens = sumTokens(listRequiredSegments(layout)) - promptBudget;
    const loreTokens = sumTokens(layout.lore.activated.filter(({ entry }) => !entry.ignoreBudget));
    if (excessTokens <= 0 || loreTokens <= 0) return layout;
    loreBudget = Math.min(loreTokens - excessTokens, Math.floor(loreTokens * 0.75));
  }
}

function describeOverflow(
  segments: Segment[],
  tokenLimit: number,
  contextSize: number
): PromptTooLarge {
  const largestPart = groupIntoParts(segments).reduce((largest, part) =>
    part.tokenCount > largest.tokenCount ? part : largest
  );
  return {
    type: "tooLarge",
    part: largestPart.type,
    partTokenCount: largestPart.tokenCount,
    tokenCount: sumTokens(segments),
    tokenLimit,
    contextSize
  };
}

/** Divides `tokenBudget` between the history, newest first, and chunks from before it. */
async function selectHistory(
  layout: PromptLayout,
  tokenBudget: number,
  recall: PromptInput["recall"]
): Promise<{ history: HistorySegment[]; recalled: Segment[] }> {
  const history = takeWithinBudget(layout.history, tokenBudget);
  const holdsWholeChat = layout.isHistoryComplete && history.length === layout.history.length;
  const reservedCount = takeWithinBudget(history, tokenBudget * (1 - RECALL_SHARE)).length;
  const reservedHistory = history.slice(0, Math.max(reservedCount, 1));
  const oldestMessage = reservedHistory.at(-1)?.message;
  if (!recall || holdsWholeChat || !oldestMessage) return { history, recalled: [] };

  const candidates = (await recall(oldestMessage.index))
    .slice(0, MAX_RECALLED_CHUNK_COUNT)
    .flatMap(({ text, messageRange: [, lastIndex] }) =>
      createSegments("recall", `${RECALL_HEADING}\n${text}`).map(item => ({ ...item, lastIndex }))
    );
  const recalled = takeWithinBudget(candidates, tokenBudget - sumTokens(reservedHistory)).sort(
    (a, b) => a.lastIndex - b.lastIndex
  );
  // The history takes back the unused reserve, as far as it repeats no recalled message.
  const lastRecalledIndex = recalled.at(-1)?.lastIndex ?? -Infinity;
  const extendedHistory = takeWithinBudget(history, tokenBudget - sumTokens(recalled)).filter(
    ({ message }, depth) => depth < reservedHistory.length || message.index > lastRecalledIndex
  );
  return { history: extendedHistory, recalled };
}

/** Builds the request of one generation. Deterministic given `input.random` and `input.now`. */
export async function assemblePrompt(input: PromptInput): Promise<PromptResult> {
  const limits = resolveTokenLimits(input.preset, input.modelLimits ?? null);
  const { contextSize } = limits;
  const layout = await input.regexGuard.run(() =>
    createFittingLayout(input, contextSize - limits.maxTokens)
  );

  const requiredSegments = listRequiredSegments(layout);
  const maxTokens = Math.min(limits.maxTokens, contextSize - sumTokens(requiredSegments));
  const minReplyTokens = Math.min(limits.maxTokens, MIN_REPLY_TOKENS);
  if (maxTokens < minReplyTokens) {
    return describeOverflow(requiredSegments, contextSize - minReplyTokens, contextSize);
  }

  const freeTokens = contextSize - maxTokens - sumTokens(listFixedSegments(layout));
  const { history, recalled } = await selectHistory(layout, freeTokens, input.recall);
  const exampleBudget = freeTokens - sumTokens(history) - sumTokens(recalled);
  const segments = [
    ...layout.leading,
    ...recalled,
    ...takeWithinBudget(layout.examples, exampleBudget),
    ...layout.historyHeading,
    ...insertInjections([...history].reverse(), layout.injections),
    ...layout.trailing
  ];
  return {
    type: "assembled",
    messages: segments.map(({ role, content }) => ({ role, content })),
    parts: groupIntoParts(segments),
    tokenCount: sumTokens(segments),
    contextSize,
    maxTokens,
    historyMessageCount: history.length,
    activatedLore: layout.lore.activated,
    overBudgetLore: layout.lore.overBudget,
    loreTimers: layout.lore.timers,
    ...getVariableState(layout.macros)
  };
}
