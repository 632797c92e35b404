import type { Entity, RegexScript } from "@inkfern/formats";
import type { Library, Repository } from "../storage";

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

/** The scripts of a character or a preset, in ascending `order`. */
export async function listScopedScripts(library: Library, ownerId: string): Promise<RegexScript[]> {
  return (await library.regexScripts.list.getAll())
    .filter(({ scope }) => scope.type !== "global" && scope.ownerId === ownerId)
    .sort((left, right) => left.order - right.order);
}
