import { createStore } from "zustand/vanilla";
import { CancelledError } from "../scheduling";
import { RECORD_PREFIX, type Database } from "../storage";
import type { SyncedEntity } from "./records";
import type { SyncProgress } from "./syncContext";
import type { SyncEngine } from "./syncEngine";

/** Joins the writes of one action, such as a message and its chat's state, into one push. */
const CHANGE_DELAY_MS = 250;
/** Covers the changes that arrive while no socket is connected. */
const POLL_INTERVAL_MS = 120_000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

interface SyncActivity {
  isRunning: boolean;
  /** Only reported for work of more than one page or with avatars. */
  progress?: SyncProgress;
  /** The failure of the last cycle. */
  error?: unknown;
}

/** Exponential backoff with jitter, so that devices do not retry in step after an outage. */
function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Decides when cycles run: after local changes, on request, periodically and after failures. */
export class SyncScheduler {
  readonly activity = createStore<SyncActivity>()(() => ({ isRunning: false }));
  /** Defined while the scheduler is started. */
  private signal: AbortSignal | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextCycleTime = Infinity;
  private isCycleRequested = false;
  private failureCount = 0;

  constructor(
    private readonly engine: Pick<SyncEngine, "runCycle">,
    private readonly database: Database
  ) {}

  /** Runs cycles until `parentSignal` is aborted or the returned function is called. */
  start(parentSignal: AbortSignal): () => void {
    const controller = new AbortController();
    this.signal = controller.signal;
    const unsubscribe = this.database.subscribe<SyncedEntity>(RECORD_PREFIX, (changes, origin) => {
      const hasFinishedChange = changes.some(({ value }) => value?.status !== "streaming");
      if (origin === "local" && hasFinishedChange) this.handleLocalChange();
    });
    const stop = (): void => {
      parentSignal.removeEventListener("abort", stop);
      unsubscribe();
      controller.abort();
      this.signal = undefined;
      this.failureCount = 0;
      this.cancelTimer();
      this.activity.setState({ error: undefined });
    };
    parentSignal.addEventListener("abort", stop);
    this.requestCycle();
    return stop;
  }

  /** Starts a cycle at once, or after the running one, regardless of any backoff. */
  readonly requestCycle = (): void => {
    if (this.activity.getState().isRunning) this.isCycleRequested = true;
    else if (this.signal) void this.runCycle(this.signal);
  };

  private handleLocalChange(): void {
    if (this.failureCount === 0) this.scheduleCycle(CHANGE_DELAY_MS);
  }

  /** Keeps an earlier timer. */
  private scheduleCycle(delay: number): void {
    if (Date.now() + delay >= this.nextCycleTime) return;
    this.cancelTimer();
    this.nextCycleTime = Date.now() + delay;
    this.timer = setTimeout(() => {
      this.cancelTimer();
      this.requestCycle();
    }, delay);
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.nextCycleTime = Infinity;
  }

  private async runCycle(signal: AbortSignal): Promise<void> {
    this.cancelTimer();
    this.isCycleRequested = false;
    this.activity.setState({ isRunning: true });
    let error: unknown;
    try {
      await this.engine.runCycle(signal, progress => this.activity.setState({ progress }));
    } catch (cause) {
      if (!signal.aborted && !(cause instanceof CancelledError)) error = cause;
    }
    this.activity.setState({ isRunning: false, error }, true);
    if (!this.signal) return;

    if (this.isCycleRequested) this.requestCycle();
    else this.scheduleCycle(error ? getRetryDelay(this.failureCount) : POLL_INTERVAL_MS);
    this.failureCount = error ? this.failureCount + 1 : 0;
  }
}
