import type { Entity } from "@inkfern/formats";
import { UnreadableRecordError, type Repository } from "../storage";

export class MissingEntityError extends Error {
  override name = "MissingEntityError";

  constructor(id: string) {
    super(`No entity has the id "${id}"`);
  }
}

/** Reads without caching. Rejects with `MissingEntityError` when the entity was deleted. */
export async function readEntity<T extends Entity>(
  repository: Pick<Repository<T>, "read">,
  id: string
): Promise<T> {
  const entity = await repository.read(id);
  if (!entity) throw new MissingEntityError(id);
  return entity;
}

/** For a record whose loss must not prevent an export. `Database` has already reported it. */
export function ignoreUnreadableRecord(error: unknown): undefined {
  if (error instanceof UnreadableRecordError) return undefined;
  throw error;
}
