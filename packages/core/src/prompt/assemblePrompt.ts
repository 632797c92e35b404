import { getVariableState } from "../macros";
import { resolveTokenLimits } from "../tokens";
import { createPromptLayout, type PromptLayout } from "./promptLayout";
import type { PromptInput, PromptResult, PromptTooLarge } from "./promptTypes";
import { selectHistoryAndRecall } from "./recall";
import {
  groupIntoParts,
  insertInjections,
  sumTokens,
  takeWithinBudget,
  type Segment
} from "./segments";

/** Of the prompt budget. */
const LORE_SHARE = 0.25;
/** Large fixed parts can reduce the reply limit to this value. */
const MIN_REPLY_TOKENS = 256;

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
  const { history, recalled } = await selectHistoryAndRecall(input, layout, freeTokens);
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
    recalledChunks: recalled.map(({ chunk }) => chunk),
    activatedLore: layout.lore.activated,
    overBudgetLore: layout.lore.overBudget,
    loreTimers: layout.lore.timers,
    ...getVariableState(layout.macros)
  };
}
