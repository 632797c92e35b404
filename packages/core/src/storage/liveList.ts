import { shallow } from "zustand/vanilla/shallow";
import type { Change, Database } from "./database";

export type Loadable<T> =
  { status: "loading" } | { status: "error"; error: unknown } | { status: "ready"; value: T };

/** Every value under a key prefix, loaded on first use and kept current from then on. */
export class LiveList<T> {
  private snapshot: Loadable<readonly T[]> = { status: "loading" };
  private valuesByKey = new Map<string, T>();
  private loading: Promise<void> | undefined;
  private changesDuringLoad: Change<T>[] | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly database: Database,
    private readonly prefix: string
  ) {
    database.subscribe<T>(prefix, changes => {
      if (this.snapshot.status !== "ready") this.changesDuringLoad?.push(...changes);
      else if (changes.some(change => this.changesValue(change))) this.applyChanges(changes);
    });
  }

  /** The order is unspecified. The array is the same object until a value changes. */
  async getAll(): Promise<readonly T[]> {
    await this.load();
    if (this.snapshot.status === "error") throw this.snapshot.error;
    return this.snapshot.status === "ready" ? this.snapshot.value : [];
  }

  readonly getSnapshot = (): Loadable<readonly T[]> => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    void this.load();
    return () => this.listeners.delete(listener);
  };

  /** Starts the first load, or another one after a failure. */
  readonly load = (): Promise<void> => (this.loading ??= this.readEntries());

  private async readEntries(): Promise<void> {
    const changesDuringLoad: Change<T>[] = [];
    this.changesDuringLoad = changesDuringLoad;
    try {
      const entries = await this.database.scan<T>({ prefix: this.prefix });
      this.valuesByKey = new Map(entries.map(({ key, value }) => [key, value]));
      this.applyChanges(changesDuringLoad);
    } catch (error) {
      this.loading = undefined;
      this.publishSnapshot({ status: "error", error });
    } finally {
      this.changesDuringLoad = undefined;
    }
  }

  /** Each save of a streaming reply rewrites its chat's activity, mostly with the same fields. */
  private changesValue({ key, value }: Change<T>): boolean {
    return !shallow(this.valuesByKey.get(key) ?? null, value);
  }

  private applyChanges(changes: Change<T>[]): void {
    for (const { key, value } of changes) {
      if (value === null) this.valuesByKey.delete(key);
      else this.valuesByKey.set(key, value);
    }
    this.publishSnapshot({ status: "ready", value: [...this.valuesByKey.values()] });
  }

  private publishSnapshot(snapshot: Loadable<readonly T[]>): void {
    this.snapshot = snapshot;
    for (const listener of [...this.listeners]) listener();
  }
}
