import type { AssembledPrompt, PromptPart, PromptPartType } from "@inkfern/core/prompt";
import { i18next } from "../../../i18n";
import { PROMPT_GROUP_COLORS } from "../../../styles/palette";

type GroupName = keyof typeof PROMPT_GROUP_COLORS;

const GROUP_OF_PART: Record<PromptPartType, GroupName> = {
  systemPrompt: "system",
  persona: "speakers",
  character: "speakers",
  examples: "speakers",
  lore: "lore",
  summary: "memory",
  recall: "memory",
  history: "history",
  authorsNote: "instructions",
  depthPrompt: "instructions",
  postHistory: "instructions",
  continueInstruction: "instructions"
};

export interface PromptGroup {
  title: string;
  color: string;
  parts: PromptPart[];
  tokenCount: number;
}

/** The groups that are not empty, in prompt order. */
export function groupPromptParts(prompt: AssembledPrompt): PromptGroup[] {
  return (Object.keys(PROMPT_GROUP_COLORS) as GroupName[]).flatMap(name => {
    const parts = prompt.parts.filter(({ type }) => GROUP_OF_PART[type] === name);
    if (parts.length === 0) return [];
    const count = name === "lore" ? prompt.activatedLore.length : prompt.historyMessageCount;
    return {
      title: i18next.t(`chatSettings:prompt.groups.${name}`, { count }),
      color: PROMPT_GROUP_COLORS[name],
      parts,
      tokenCount: parts.reduce((sum, { tokenCount }) => sum + tokenCount, 0)
    };
  });
}
