import type { Draft, Entity } from "@inkfern/formats";
import { v4 as createUuid } from "uuid";

export type Clock = () => number;

/** The fields to change, or a function that derives them from the stored entity. */
export type Patch<T extends Entity> = Partial<Draft<T>> | ((stored: T) => Partial<Draft<T>>);

/** Values that replace the generated ones, such as an imported message's date. */
export type Identity = Partial<Pick<Entity, "id" | "createdAt">>;

export function createId(): string {
  return createUuid();
}

export function createEntity<T extends Entity>(
  draft: Draft<T>,
  now: number,
  { id = createId(), createdAt = now }: Identity = {}
): T {
  return { ...draft, id, createdAt, updatedAt: now } as T;
}

/** `updatedAt` always increases, so an edit outranks the version that it replaces in sync. */
export function applyPatch<T extends Entity>(stored: T, patch: Patch<T>, now: number): T {
  return {
    ...stored,
    ...(typeof patch === "function" ? patch(stored) : patch),
    id: stored.id,
    createdAt: stored.createdAt,
    updatedAt: Math.max(now, stored.updatedAt + 1)
  };
}
