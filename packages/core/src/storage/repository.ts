import type { Draft, Entity } from "@inkfern/formats";
import { filterChanges, type Change, type Database } from "./database";
import { applyPatch, createEntity, type Clock, type Identity, type Patch } from "./entity";
import { getRecordPrefix, type RecordKind } from "./keys";
import { LiveList } from "./liveList";

/** The entities of one kind. With `toListItem`, `list` reads small derived records. */
export class Repository<T extends Entity, ListItem = T> {
  readonly list: LiveList<ListItem>;
  private readonly prefix: string;
  private readonly cache = new Map<string, Promise<T | undefined>>();

  constructor(
    private readonly database: Database,
    private readonly getTime: Clock,
    kind: RecordKind,
    toListItem?: (entity: T) => ListItem
  ) {
    this.prefix = getRecordPrefix(kind);
    const listPrefix = toListItem ? `list/${kind}/` : this.prefix;
    this.list = new LiveList(database, listPrefix);
    if (toListItem) this.maintainListItems(listPrefix, toListItem);
    database.subscribe<T>(this.prefix, changes => {
      for (const { key, value } of changes) {
        if (value && this.cache.has(key)) this.cache.set(key, Promise.resolve(value));
        else this.cache.delete(key);
      }
    });
  }

  /** Resolves to the same object until the entity changes. Callers must not mutate it. */
  get(id: string): Promise<T | undefined> {
    const key = this.prefix + id;
    const entity = this.cache.get(key) ?? this.read(id);
    this.cache.set(key, entity);
    entity.catch(() => this.cache.delete(key));
    return entity;
  }

  /** Skips the ids of deleted entities. */
  async getMany(ids: readonly string[]): Promise<T[]> {
    const entities = await Promise.all(ids.map(id => this.get(id)));
    return entities.filter(entity => entity !== undefined);
  }

  /** Bypasses the cache, for jobs that visit many entities once. */
  read(id: string): Promise<T | undefined> {
    return this.database.read<T>(this.prefix + id);
  }

  /** Builds an entity and its change, for a `Database.write` that stores several together. */
  prepareCreate(draft: Draft<T>, identity?: Identity): { entity: T; change: Change } {
    const entity = createEntity(draft, this.getTime(), identity);
    return { entity, change: { key: this.prefix + entity.id, value: entity } };
  }

  async create(draft: Draft<T>, identity?: Identity): Promise<T> {
    const { entity, change } = this.prepareCreate(draft, identity);
    await this.database.write(() => [change]);
    return entity;
  }

  /**
   * Applies `patch` to the stored entity. When none exists, it applies to `initial`; without
   * `initial`, nothing is written and the result is undefined.
   */
  async update(id: string, patch: Patch<T>, initial?: Draft<T>): Promise<T | undefined> {
    let updated: T | undefined;
    await this.database.write(async () => {
      const now = this.getTime();
      const stored = (await this.read(id)) ?? (initial && createEntity(initial, now, { id }));
      updated = stored && applyPatch(stored, patch, now);
      return updated ? [{ key: this.prefix + id, value: updated }] : [];
    });
    return updated;
  }

  remove(id: string): Promise<void> {
    return this.database.write(async () => {
      const key = this.prefix + id;
      const exists = (await this.database.store.get(key)) !== undefined;
      return exists ? [{ key, value: null }] : [];
    });
  }

  /** Reports each later version of one entity, or undefined once it is deleted. */
  subscribe(id: string, listener: (entity: T | undefined) => void): () => void {
    const entityKey = this.prefix + id;
    return this.database.subscribe<T>(entityKey, changes => {
      const change = changes.findLast(({ key }) => key === entityKey);
      if (change) listener(change.value ?? undefined);
    });
  }

  /** A list item is removed before its entity and written after it, so it never refers to a missing one. */
  private maintainListItems(listPrefix: string, toListItem: (entity: T) => ListItem): void {
    this.database.addWriteHook(changes => {
      const itemChanges = filterChanges<T>(changes, this.prefix).map(({ key, value }) => ({
        key: listPrefix + key.slice(this.prefix.length),
        value: value && toListItem(value)
      }));
      return Promise.resolve({
        before: itemChanges.filter(({ value }) => value === null),
        after: itemChanges.filter(({ value }) => value !== null)
      });
    });
  }
}
