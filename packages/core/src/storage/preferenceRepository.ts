import type { Entity, ModelRef, Variables } from "@inkfern/formats";
import type { Database } from "./database";
import type { Clock } from "./entity";
import type { LiveList } from "./liveList";
import { Repository } from "./repository";

/**
 * The account's choices. Each is one record, so two devices can never end up with two default
 * personas or two active presets. An id can refer to a deleted entity.
 */
export interface Preferences {
  defaultPersonaId: string | null;
  activePresetId: string | null;
  defaultModelRef: ModelRef | null;
  globalVariables: Variables;
}

interface PreferenceRecord extends Entity {
  value: Preferences[keyof Preferences];
}

const DEFAULT_PREFERENCES: Preferences = {
  defaultPersonaId: null,
  activePresetId: null,
  defaultModelRef: null,
  globalVariables: {}
};

export function toPreferences(records: readonly PreferenceRecord[]): Preferences {
  const stored = Object.fromEntries(records.map(({ id, value }) => [id, value]));
  return { ...DEFAULT_PREFERENCES, ...stored };
}

export class PreferenceRepository {
  readonly list: LiveList<PreferenceRecord>;
  private readonly records: Repository<PreferenceRecord>;

  constructor(database: Database, getTime: Clock) {
    this.records = new Repository(database, getTime, "preference");
    this.list = this.records.list;
  }

  async getAll(): Promise<Preferences> {
    return toPreferences(await this.list.getAll());
  }

  async set<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): Promise<void> {
    await this.records.update(name, { value }, { value });
  }
}
