import type { LoreTimer } from "@inkfern/formats";
import type { PreparedEntry } from "./prepareLorebook";

/** The sticky and cooldown periods that are running at one chat length. */
export class LoreTimers {
  readonly timers: LoreTimer[];
  private readonly runningKeys: Set<string>;

  /** Drops a timer that has ended, whose entry changed, or whose starting turn is being redone. */
  constructor(
    previousTimers: readonly LoreTimer[],
    entries: PreparedEntry[],
    private readonly chatLength: number
  ) {
    const entryKeys = new Set(previousTimers.length > 0 ? entries.map(item => item.timerKey) : []);
    this.timers = previousTimers.filter(
      ({ entryKey, start, end }) =>
        start < chatLength && chatLength < end && entryKeys.has(entryKey)
    );
    this.runningKeys = new Set(this.timers.map(({ type, entryKey }) => `${type}:${entryKey}`));
  }

  isRunning(type: LoreTimer["type"], { timerKey }: PreparedEntry): boolean {
    return timerKey !== null && this.runningKeys.has(`${type}:${timerKey}`);
  }

  /** Both timers share their `start`, so that redoing the turn drops both. */
  startTimers(prepared: PreparedEntry): void {
    const { timerKey: entryKey, entry } = prepared;
    if (entryKey === null || this.isRunning("sticky", prepared)) return;
    const start = this.chatLength;
    const stickyEnd = start + Math.max(entry.sticky, 0);
    if (entry.sticky > 0) this.timers.push({ type: "sticky", entryKey, start, end: stickyEnd });
    if (entry.cooldown > 0) {
      this.timers.push({ type: "cooldown", entryKey, start, end: stickyEnd + entry.cooldown });
    }
  }
}
