import type { Lorebook } from "@inkfern/formats";
import type { PreparedEntry } from "./prepareLorebook";

/** The total budget and each lorebook's own. The first entry that exceeds one closes it. */
export class LoreBudget {
  private readonly remainingByLorebook = new Map<Lorebook, number>();

  constructor(private remainingTokens: number) {}

  get isExhausted(): boolean {
    return this.remainingTokens <= 0;
  }

  isOpenFor({ entry, lorebook }: PreparedEntry): boolean {
    return entry.ignoreBudget || (!this.isExhausted && this.getRemainingTokens(lorebook) > 0);
  }

  /** Returns whether the entry is admitted. */
  spendTokens({ entry, lorebook }: PreparedEntry, tokenCount: number): boolean {
    const lorebookTokens = this.getRemainingTokens(lorebook) - tokenCount;
    this.remainingByLorebook.set(lorebook, lorebookTokens);
    if (lorebookTokens <= 0 && !entry.ignoreBudget) return false;
    this.remainingTokens -= tokenCount;
    return entry.ignoreBudget || !this.isExhausted;
  }

  private getRemainingTokens(lorebook: Lorebook): number {
    return this.remainingByLorebook.get(lorebook) ?? (lorebook.tokenBudget || Infinity);
  }
}
