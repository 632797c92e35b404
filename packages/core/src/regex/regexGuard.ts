import { hashText } from "../macros";
import type { Pattern } from "./compilePattern";
import type { PatternMatch } from "./engines";
import {
  SuspensionStore,
  type PatternOwner,
  type PatternRecord,
  type Suspension,
  type SuspensionReason
} from "./suspensionStore";

/** A search may take this long, plus `ALLOWED_MS_PER_CHARACTER`, without counting as slow. */
const ALLOWED_MS_PER_SEARCH = 10;
const ALLOWED_MS_PER_CHARACTER = 0.02;
/** The excess time, accumulated over consecutive searches, at which a pattern is suspended. */
const TIMEOUT_MS = 500;

/** The "unbounded" and "unsafe" patterns that passed a probe, and those that wait for one. */
interface ProbeState {
  /** The hashes of the texts that each pattern source was probed on. */
  probedTexts: Map<string, Set<number>>;
  pendingProbes: Map<string, { pattern: Pattern; owner: PatternOwner; texts: Set<string> }>;
}

function createProbeState(): ProbeState {
  return { probedTexts: new Map(), pendingProbes: new Map() };
}

/**
 * The circuit breaker of regex scripts and lore keys.
 *
 * A search on the built-in engine cannot be interrupted. A pattern that could block it is
 * therefore first probed on the same texts while a marker is in storage, and a marker that is
 * found at start-up suspends its pattern.
 */
export class RegexGuard {
  private readonly store: SuspensionStore;
  private readonly records = new Map<string, PatternRecord>();
  private readonly excessTimes = new Map<string, number>();
  private readonly listeners = new Set<() => void>();
  private readonly renderState = createProbeState();
  private taskState: ProbeState | null = null;
  private notices: Suspension[] = [];
  private revision = 0;

  constructor(
    store: ConstructorParameters<typeof SuspensionStore>[0],
    private readonly getTime: () => number = Date.now
  ) {
    this.store = new SuspensionStore(store);
  }

  /** Restores the stored suspensions. Await it before the first use. */
  async load(): Promise<void> {
    const terminatedRecords = await this.store.recoverMarker();
    for (const record of [...(await this.store.loadRecords()), ...terminatedRecords]) {
      this.records.set(record.owner.source, record);
    }
    for (const { owner } of terminatedRecords) {
      this.notices.push({ ...owner, reason: "runningAtTermination" });
    }
    this.notifyListeners();
  }

  /** Reports a new revision. Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Changes whenever the same search could give another result, so rendered text depends on it. */
  readonly getRevision = (): number => this.revision;

  /** Returns each new suspension once, for a notice to the user. */
  takeNotices(): Suspension[] {
    const { notices } = this;
    this.notices = [];
    return notices;
  }

  getSuspensionReason(source: string, pattern: Pattern): SuspensionReason | null {
    const status = this.records.get(source)?.status;
    if (status === "allowed") return null;
    return status ?? (pattern.risk === "unsafe" ? "unsafePattern" : null);
  }

  /** Allows an unsafe pattern or re-enables a suspended one. The timeout still applies. */
  async allowPattern({ type, name, source }: PatternOwner): Promise<void> {
    const record: PatternRecord = { owner: { type, name, source }, status: "allowed" };
    this.records.set(source, record);
    this.excessTimes.delete(source);
    this.renderState.probedTexts.delete(source);
    this.notifyListeners();
    await this.store.saveRecord(record);
  }

  /**
   * Runs `task` with every pattern that is not suspended. `task` must be pure: it is repeated
   * after a probe. Nothing is written unless it uses a pattern that needs a probe.
   */
  async run<T>(task: () => T): Promise<T> {
    const state = createProbeState();
    for (;;) {
      let result: T;
      this.taskState = state;
      try {
        result = task();
      } finally {
        this.taskState = null;
      }
      if (state.pendingProbes.size === 0) return result;
      await this.runProbes(state);
    }
  }

  /**
   * Returns no matches while `pattern` is suspended or waits for a probe. Outside `run`, as in a
   * render, the probe starts by itself and ends with a new revision. Renders probe a pattern at
   * its first use, and again on each text that may block it.
   *
   * With `isTransient`, as for a reply in progress, such a text gets no probe and no matches.
   */
  findMatches(
    pattern: Pattern,
    owner: PatternOwner,
    text: string,
    isTransient = false
  ): PatternMatch[] {
    const reason = this.getSuspensionReason(owner.source, pattern);
    if (reason) {
      if (!this.records.has(owner.source)) this.suspendPattern(owner, reason);
      return [];
    }
    const state = this.taskState ?? this.renderState;
    if (pattern.risk === "bounded") return this.searchWithTimeout(pattern, owner, text);
    const probedHashes = state.probedTexts.get(owner.source);
    if (probedHashes) {
      // A repeated task can produce new random texts, so a probe for each would never end.
      const isSafe =
        state === this.taskState || !pattern.mayBlock(text) || probedHashes.has(hashText(text));
      if (isSafe) return this.searchWithTimeout(pattern, owner, text);
      if (isTransient) return [];
    }

    const startsProbes = state === this.renderState && state.pendingProbes.size === 0;
    const probe = state.pendingProbes.get(owner.source) ?? { pattern, owner, texts: new Set() };
    probe.texts.add(text);
    state.pendingProbes.set(owner.source, probe);
    if (startsProbes) void this.runProbes(state).then(() => this.notifyListeners());
    return [];
  }

  private async runProbes({ pendingProbes, probedTexts }: ProbeState): Promise<void> {
    for (const [source, { pattern, owner, texts }] of pendingProbes) {
      await this.store.runWithMarker(owner, () => {
        const probedHashes = probedTexts.get(source) ?? new Set();
        for (const text of texts) {
          if (this.getSuspensionReason(source, pattern)) break;
          this.searchWithTimeout(pattern, owner, text);
          probedHashes.add(hashText(text));
        }
        probedTexts.set(source, probedHashes);
      });
      pendingProbes.delete(source);
    }
  }

  private searchWithTimeout(pattern: Pattern, owner: PatternOwner, text: string): PatternMatch[] {
    const startTime = this.getTime();
    let matches: PatternMatch[];
    try {
      matches = pattern.findMatches(text);
    } catch {
      // The engine throws when its backtracking stack overflows.
      this.suspendPattern(owner, "timeout");
      return [];
    }
    const allowedTime = ALLOWED_MS_PER_SEARCH + ALLOWED_MS_PER_CHARACTER * text.length;
    const excessTime =
      (this.excessTimes.get(owner.source) ?? 0) + this.getTime() - startTime - allowedTime;
    if (excessTime > 0) this.excessTimes.set(owner.source, excessTime);
    else this.excessTimes.delete(owner.source);
    if (excessTime > TIMEOUT_MS) this.suspendPattern(owner, "timeout");
    return matches;
  }

  private suspendPattern(owner: PatternOwner, reason: SuspensionReason): void {
    const record: PatternRecord = { owner, status: reason };
    this.records.set(owner.source, record);
    this.notices.push({ ...owner, reason });
    // A search can be part of a render, during which listeners must not be called.
    void this.store.saveRecord(record).then(() => this.notifyListeners());
  }

  private notifyListeners(): void {
    this.revision += 1;
    for (const listener of this.listeners) listener();
  }
}
