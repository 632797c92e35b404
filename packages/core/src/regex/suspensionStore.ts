import { hashText } from "../macros";
import type { KeyValueStore } from "../platform";
import { parseJson } from "../text";

export interface PatternOwner {
  type: "script" | "loreKey";
  /** The name of the script or of the lorebook. */
  name: string;
  /** The pattern as the user wrote it. It identifies the suspension, so an edit lifts it. */
  source: string;
}

export type SuspensionReason = "unsafePattern" | "timeout" | "runningAtTermination";

export interface Suspension extends PatternOwner {
  reason: SuspensionReason;
}

export interface PatternRecord {
  owner: PatternOwner;
  status: SuspensionReason | "allowed";
}

const RECORD_PREFIX = "regexGuard/pattern/";
const MARKER_KEY = "regexGuard/running";

function parseRecord(json = ""): PatternRecord[] {
  const record = parseJson(json) as Partial<PatternRecord> | null | undefined;
  return typeof record?.owner?.source === "string" ? [record as PatternRecord] : [];
}

/** The device-local state of `RegexGuard`. */
export class SuspensionStore {
  constructor(
    private readonly store: Pick<
      KeyValueStore,
      "get" | "scan" | "write" | "runExclusive" | "isLocked"
    >
  ) {}

  async loadRecords(): Promise<PatternRecord[]> {
    const entries = await this.store.scan({ prefix: RECORD_PREFIX });
    return entries.flatMap(({ value }) => parseRecord(value));
  }

  /** Turns the marker that a terminated process left into a record, and returns that record. */
  async recoverMarker(): Promise<PatternRecord[]> {
    // A held lock means that another tab is running the marked pattern now.
    if (await this.store.isLocked(MARKER_KEY)) return [];
    return this.store.runExclusive(MARKER_KEY, async () => {
      const records = parseRecord(await this.store.get(MARKER_KEY));
      for (const record of records) {
        await this.saveRecord(record);
        await this.writeValue(MARKER_KEY, null);
      }
      return records;
    });
  }

  saveRecord(record: PatternRecord): Promise<void> {
    return this.writeValue(RECORD_PREFIX + hashText(record.owner.source), JSON.stringify(record));
  }

  /** Keeps a marker in storage for as long as `task` runs. */
  runWithMarker(owner: PatternOwner, task: () => void): Promise<void> {
    const marker: PatternRecord = { owner, status: "runningAtTermination" };
    return this.store.runExclusive(MARKER_KEY, async () => {
      await this.writeValue(MARKER_KEY, JSON.stringify(marker));
      task();
      await this.writeValue(MARKER_KEY, null);
    });
  }

  /** A full disk must not block the chat; the guard's state then lasts until the app exits. */
  private writeValue(key: string, value: string | null): Promise<void> {
    return this.store.write([{ key, value }]).catch(() => undefined);
  }
}
