import type {
  GenerationType,
  Lorebook,
  LoreEntry,
  LoreScanSource,
  LoreTimer
} from "@inkfern/formats";
import type { MacroContext } from "../macros";
import type { RegexGuard } from "../regex";

/** Under the budget, chat books rank first and global books last. Duplicates count once. */
export interface LorebooksBySource {
  chat: readonly Lorebook[];
  character: readonly Lorebook[];
  global: readonly Lorebook[];
}

export interface ScanMessage {
  id: string;
  index: number;
  /** The text that keys are matched against, normally `Name: text`. */
  text: string;
}

export type MatchLocation =
  /** `depth` 0 is the newest message. */
  | { type: "message"; messageId: string; messageIndex: number; depth: number }
  | { type: "field"; field: LoreScanSource }
  /** `entry` is the activated entry whose content contains the key. */
  | { type: "recursion"; entry: LoreEntry };

export type ActivationReason =
  { type: "constant" } | { type: "sticky" } | { type: "key"; key: string; location: MatchLocation };

export interface TriggeredLore {
  lorebookId: string;
  lorebookName: string;
  entry: LoreEntry;
  reason: ActivationReason;
}

export interface ActivatedLore extends TriggeredLore {
  /** The content as it is sent: without decorators, after macros and regex scripts. */
  text: string;
  tokenCount: number;
}

/** The values that apply where an entry and its lorebook set none. */
export interface LoreDefaults {
  caseSensitive: boolean;
  matchWholeWords: boolean;
  recursiveScanning: boolean;
  useGroupScoring: boolean;
}

export interface LoreInput {
  lorebooks: LorebooksBySource;
  /** The scan window, newest first. */
  messages: readonly ScanMessage[];
  chatLength: number;
  timers: readonly LoreTimer[];
  generationType: GenerationType;
  tokenBudget: number;
  macros: MacroContext;
  guard: RegexGuard;
  /** Applied to an entry's content after its macros. */
  transformContent: (text: string, entry: LoreEntry) => string;
  defaults?: Partial<LoreDefaults>;
}

export interface LoreResult {
  /** In prompt order. */
  activated: ActivatedLore[];
  /** Entries that were triggered and did not fit the budget. */
  overBudget: TriggeredLore[];
  timers: LoreTimer[];
}
