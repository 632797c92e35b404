import type { Draft, Entity, Extensions, GenerationType, Named, Role } from "./common";

export type LorePosition =
  | "beforeCharacter"
  | "afterCharacter"
  | "beforeAuthorsNote"
  | "afterAuthorsNote"
  | "atDepth"
  | "beforeExamples"
  | "afterExamples"
  | "outlet";

export type SecondaryKeyLogic = "andAny" | "notAll" | "notAny" | "andAll";

/** Text besides the messages that an entry's keys are matched against. */
export type LoreScanSource =
  | "personaDescription"
  | "characterDescription"
  | "characterPersonality"
  | "characterDepthPrompt"
  | "scenario"
  | "creatorNotes";

/** A null setting inherits the lorebook's value or the default. A timer of 0 is off. */
export interface LoreEntry {
  uid: number;
  /** Never sent to the model. */
  title: string;
  keys: string[];
  secondaryKeys: string[];
  content: string;
  constant: boolean;
  enabled: boolean;
  order: number;
  position: LorePosition;
  /** The injection depth, used only with the position "atDepth". */
  depth: number;
  role: Role;
  outletName: string;
  /** Whether `secondaryKeys` are evaluated. */
  selective: boolean;
  secondaryKeyLogic: SecondaryKeyLogic;
  /** A percentage. */
  probability: number;
  useProbability: boolean;
  scanDepth: number | null;
  scanSources: LoreScanSource[];
  caseSensitive: boolean | null;
  matchWholeWords: boolean | null;
  excludeRecursion: boolean;
  preventRecursion: boolean;
  /** The recursion level at which the entry can first activate; 0 is no delay. */
  delayUntilRecursion: number;
  /** Comma-separated inclusion group names. */
  group: string;
  groupOverride: boolean;
  groupWeight: number;
  useGroupScoring: boolean | null;
  sticky: number;
  cooldown: number;
  delay: number;
  ignoreBudget: boolean;
  /** Empty means every generation type. */
  triggers: GenerationType[];
  extensions: Extensions;
}

export interface Lorebook extends Entity, Named {
  entries: LoreEntry[];
  /** Whether the lorebook is active in every chat. */
  isGlobal: boolean;
  scanDepth: number | null;
  tokenBudget: number | null;
  recursiveScanning: boolean | null;
  extensions: Extensions;
}

export function createLoreEntry(fields: Partial<LoreEntry> & Pick<LoreEntry, "uid">): LoreEntry {
  return {
    title: "",
    keys: [],
    secondaryKeys: [],
    content: "",
    constant: false,
    enabled: true,
    order: 100,
    position: "beforeCharacter",
    depth: 4,
    role: "system",
    outletName: "",
    selective: true,
    secondaryKeyLogic: "andAny",
    probability: 100,
    useProbability: true,
    scanDepth: null,
    scanSources: [],
    caseSensitive: null,
    matchWholeWords: null,
    excludeRecursion: false,
    preventRecursion: false,
    delayUntilRecursion: 0,
    group: "",
    groupOverride: false,
    groupWeight: 100,
    useGroupScoring: null,
    sticky: 0,
    cooldown: 0,
    delay: 0,
    ignoreBudget: false,
    triggers: [],
    extensions: {},
    ...fields
  };
}

export function createLorebookDraft(fields: Partial<Draft<Lorebook>> = {}): Draft<Lorebook> {
  return {
    name: "",
    entries: [],
    isGlobal: false,
    scanDepth: null,
    tokenBudget: null,
    recursiveScanning: null,
    extensions: {},
    ...fields
  };
}
