import type { Role } from "@inkfern/formats";
import { estimateMessageTokenCount } from "../tokens";
import {
  PROMPT_PART_TYPES,
  type PromptMessage,
  type PromptPart,
  type PromptPartType
} from "./promptTypes";

const DEFAULT_INJECTION_ORDER = 100;
const ROLE_RANKS: Record<Role, number> = { assistant: 0, user: 1, system: 2 };

/** One message of the prompt and the part that it belongs to. */
export interface Segment extends PromptMessage {
  part: PromptPartType;
  tokenCount: number;
}

/** A segment inside the history. `depth` 0 follows the last message. */
export interface Injection extends Segment {
  depth: number;
  order: number;
}

/** Returns no segment for blank `text`. */
export function createSegments(
  part: PromptPartType,
  text: string,
  role: Role = "system"
): Segment[] {
  const content = text.trim();
  if (content === "") return [];
  return [{ part, role, content, tokenCount: estimateMessageTokenCount(content) }];
}

export function toInjections(
  segments: Segment[],
  depth: number,
  order = DEFAULT_INJECTION_ORDER
): Injection[] {
  return segments.map(segment => ({ ...segment, depth, order }));
}

export function sumTokens(items: readonly { tokenCount: number }[]): number {
  return items.reduce((sum, { tokenCount }) => sum + tokenCount, 0);
}

/** The longest prefix of `items` that fits `tokenBudget`. */
export function takeWithinBudget<T extends { tokenCount: number }>(
  items: readonly T[],
  tokenBudget: number
): T[] {
  let remainingTokens = tokenBudget;
  const overflowIndex = items.findIndex(({ tokenCount }) => (remainingTokens -= tokenCount) < 0);
  return items.slice(0, overflowIndex < 0 ? items.length : overflowIndex);
}

/** `history` is oldest first. An injection deeper than the history precedes it. */
export function insertInjections(history: Segment[], injections: Injection[]): Segment[] {
  const segments = [...history];
  const sortedInjections = [...injections].sort(
    (a, b) => b.depth - a.depth || a.order - b.order || ROLE_RANKS[a.role] - ROLE_RANKS[b.role]
  );
  for (const injection of sortedInjections) {
    segments.splice(segments.length - Math.min(injection.depth, history.length), 0, injection);
  }
  return segments;
}

export function groupIntoParts(segments: Segment[]): PromptPart[] {
  return PROMPT_PART_TYPES.map(type => {
    const members = segments.filter(({ part }) => part === type);
    return {
      type,
      text: members.map(({ content }) => content).join("\n\n"),
      tokenCount: sumTokens(members),
      messageCount: members.length
    };
  }).filter(({ messageCount }) => messageCount > 0);
}
