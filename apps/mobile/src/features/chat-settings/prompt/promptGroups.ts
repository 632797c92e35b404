import type { AssembledPrompt, PromptPart, PromptPartType } from "@inkfern/core/prompt";
import { i18next } from "../../../i18n";
import type { ColorRole } from "../../../styles/palette";

const GROUP_COLORS = {
  system: "accent",
  speakers: "info",
  lore: "warning",
  memory: "gem",
  history: "controlTrack",
  instructions: "danger"
} as const satisfies Record<string, ColorRole>;

type GroupName = keyof typeof GROUP_COLORS;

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
  color: ColorRole;
  parts: PromptPart[];
  tokenCount: number;
}

/** The groups that are not empty, in prompt order. */
export function groupPromptParts(prompt: AssembledPrompt): PromptGroup[] {
  return (Object.keys(GROUP_COLORS) as GroupName[]).flatMap(name => {
    const parts = prompt.parts.filter(({ type }) => GROUP_OF_PART[type] === name);
    if (parts.length === 0) return [];
    const count = name === "lore" ? prompt.activatedLore.length : prompt.historyMessageCount;
    return {
      title: i18next.t(`chatSettings:prompt.groups.${name}`, { count }),
      color: GROUP_COLORS[name],
      parts,
      tokenCount: parts.reduce((sum, { tokenCount }) => sum + tokenCount, 0)
    };
  });
}
