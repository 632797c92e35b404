import type { LorePosition } from "@inkfern/formats";
import { expandMacros } from "../macros";
import { estimateTokenCount } from "../tokens";
import { filterByGroups, type Candidate } from "./inclusionGroups";
import { KeyMatcher } from "./keyMatcher";
import { LoreBudget } from "./loreBudget";
import { LoreTimers } from "./loreTimers";
import type {
  ActivatedLore,
  ActivationReason,
  LoreDefaults,
  LoreInput,
  LoreResult,
  TriggeredLore
} from "./loreTypes";
import { prepareEntries, type PreparedEntry } from "./prepareLorebook";

const MAX_PASS_COUNT = 32;

const DEFAULTS: LoreDefaults = {
  caseSensitive: false,
  matchWholeWords: true,
  recursiveScanning: true,
  useGroupScoring: false
};

const POSITION_RANKS: Record<LorePosition, number> = {
  beforeCharacter: 0,
  afterCharacter: 1,
  beforeAuthorsNote: 2,
  afterAuthorsNote: 3,
  beforeExamples: 4,
  afterExamples: 5,
  atDepth: 6,
  outlet: 7
};

function compareByPromptOrder({ entry: a }: ActivatedLore, { entry: b }: ActivatedLore): number {
  return (
    POSITION_RANKS[a.position] - POSITION_RANKS[b.position] ||
    (a.position === "atDepth" ? b.depth - a.depth : 0) ||
    a.order - b.order
  );
}

/** The passes of one generation over the entries. */
class LoreScan {
  private readonly defaults: LoreDefaults;
  private readonly matcher: KeyMatcher;
  private readonly timers: LoreTimers;
  private readonly budget: LoreBudget;
  private readonly pendingEntries: Set<PreparedEntry>;
  private readonly closedGroups = new Set<string>();
  private readonly activated: ActivatedLore[] = [];
  private readonly overBudget: TriggeredLore[] = [];

  constructor(
    private readonly input: LoreInput,
    entries: PreparedEntry[]
  ) {
    this.defaults = { ...DEFAULTS, ...input.defaults };
    this.matcher = new KeyMatcher(input, this.defaults);
    this.timers = new LoreTimers(input.timers, entries, input.chatLength);
    this.budget = new LoreBudget(input.tokenBudget);
    this.pendingEntries = new Set(entries.filter(prepared => this.isEligible(prepared)));
  }

  runPasses(): LoreResult {
    const delayLevels = this.listDelayLevels();
    let openLevel = delayLevels.shift() ?? 0;
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
      const recursionSources = this.runPass(passIndex === 0 ? null : openLevel);
      if (this.budget.isExhausted) break;
      if (recursionSources.length > 0) {
        this.matcher.addRecursionSources(recursionSources);
        continue;
      }
      const nextLevel = delayLevels.shift();
      if (nextLevel === undefined) break;
      openLevel = nextLevel;
    }
    return {
      // Entries with equal `order` are sent in reverse activation order.
      activated: this.activated.reverse().sort(compareByPromptOrder),
      overBudget: this.overBudget,
      timers: this.timers.timers
    };
  }

  private isEligible(prepared: PreparedEntry): boolean {
    const { triggers, delay } = prepared.entry;
    if (triggers.length > 0 && !triggers.includes(this.input.generationType)) return false;
    if (this.input.chatLength < delay) return false;
    return (
      !this.timers.isRunning("cooldown", prepared) || this.timers.isRunning("sticky", prepared)
    );
  }

  private listDelayLevels(): number[] {
    const levels = new Set<number>();
    for (const { entry } of this.pendingEntries) {
      if (entry.delayUntilRecursion > 0) levels.add(entry.delayUntilRecursion);
    }
    return [...levels].sort((a, b) => a - b);
  }

  /** `recursionLevel` is null in the first pass. Returns the entries whose content is scanned. */
  private runPass(recursionLevel: number | null): ActivatedLore[] {
    const stickyCandidates: Candidate[] = [];
    const otherCandidates: Candidate[] = [];
    for (const prepared of this.pendingEntries) {
      const reason = this.findReason(prepared, recursionLevel);
      if (reason?.type === "sticky") stickyCandidates.push({ prepared, reason });
      else if (reason) otherCandidates.push({ prepared, reason });
    }
    const candidates = filterByGroups([...stickyCandidates, ...otherCandidates], {
      closedGroups: this.closedGroups,
      usesScoringByDefault: this.defaults.useGroupScoring,
      scoreEntry: prepared => this.matcher.scoreEntry(prepared),
      random: this.input.macros.source.random
    });

    return candidates.flatMap(candidate => {
      const { prepared } = candidate;
      this.pendingEntries.delete(prepared);
      const lore = this.passesProbability(candidate) ? this.admitCandidate(candidate) : null;
      const isScanned = !prepared.entry.preventRecursion && this.matcher.allowsRecursion(prepared);
      return lore && isScanned ? [lore] : [];
    });
  }

  private findReason(
    prepared: PreparedEntry,
    recursionLevel: number | null
  ): ActivationReason | null {
    const { entry, decorator } = prepared;
    if (decorator === "@@dont_activate") return null;
    if (this.timers.isRunning("sticky", prepared)) return { type: "sticky" };
    if (entry.delayUntilRecursion > (recursionLevel ?? 0)) return null;
    if (entry.excludeRecursion && recursionLevel !== null) return null;
    if (entry.constant || decorator === "@@activate") return { type: "constant" };
    return this.matcher.matchEntry(prepared);
  }

  private passesProbability({ prepared: { entry }, reason }: Candidate): boolean {
    if (!entry.useProbability || entry.probability >= 100 || reason.type === "sticky") return true;
    return this.input.macros.source.random() * 100 < entry.probability;
  }

  /** Returns null when the budget has no room for the entry. */
  private admitCandidate({ prepared, reason }: Candidate): ActivatedLore | null {
    const { entry, lorebook } = prepared;
    const triggered = { lorebookId: lorebook.id, lorebookName: lorebook.name, entry, reason };
    if (this.budget.isOpenFor(prepared)) {
      const expandedContent = expandMacros(prepared.content, this.input.macros);
      const text = this.input.transformContent(expandedContent, entry);
      const tokenCount = estimateTokenCount(text);
      if (this.budget.spendTokens(prepared, tokenCount)) {
        const lore = { ...triggered, text, tokenCount };
        this.activated.push(lore);
        this.timers.startTimers(prepared);
        for (const group of prepared.groups) this.closedGroups.add(group);
        return lore;
      }
    }
    this.overBudget.push(triggered);
    return null;
  }
}

/** Decides which entries are sent with one generation. Call it inside `RegexGuard.run`. */
export function activateLore(input: LoreInput): LoreResult {
  const entries = prepareEntries(input.lorebooks);
  if (entries.length === 0) return { activated: [], overBudget: [], timers: [] };
  return new LoreScan(input, entries).runPasses();
}
