import { withUniqueName, type Draft, type Entity, type NameSet } from "@inkfern/formats";
import type { Extensions, Named } from "@inkfern/formats";
import { deleteAvatarIfUnused, deleteChat, StorageWriteError, toDeletions } from "../storage";
import type { Change, Identity, Library, Repository } from "../storage";
import type { NamedKind } from "./libraryNames";
import type { LinkIndex } from "./linkIndex";
import type { ImportFailure } from "./problems";

export interface SaveContext {
  library: Library;
  nameSets: Record<NamedKind, NameSet>;
  links: LinkIndex;
  /** The ids of the blank characters that were created for chats, by name key. */
  createdCharacterIds: Map<string, string>;
  /** The pictures that could not be read, although their personas were stored. */
  imageFailures: ImportFailure[];
}

/** Collects the records of one item for a single write, and can undo everything that it stored. */
export class ItemWriter {
  private readonly changes: Change[] = [];
  private readonly imageIds: string[] = [];
  private chatId: string | undefined;

  constructor(private readonly context: SaveContext) {}

  /** Add what an entity refers to before the entity: a write can stop between any two records. */
  addEntity<T extends Entity>(
    repository: Pick<Repository<T>, "prepareCreate">,
    draft: Draft<T> & Identity,
    id?: string
  ): T {
    const { entity, change } = repository.prepareCreate(draft, { id, createdAt: draft.createdAt });
    this.changes.push(change);
    return entity;
  }

  /** Returns `draft` with a name that no entity of `kind` has, and reserves that name. */
  reserveName<T extends Named & { extensions: Extensions }>(kind: NamedKind, draft: T): T {
    const nameSet = this.context.nameSets[kind];
    const renamed = withUniqueName(draft, nameSet);
    nameSet.addUnique(renamed.name);
    return renamed;
  }

  async storeImage(bytes: Uint8Array): Promise<string> {
    const imageId = await this.context.library.images.add(bytes).catch((cause: unknown) => {
      throw new StorageWriteError(cause);
    });
    this.imageIds.push(imageId);
    return imageId;
  }

  /** Declares that messages and a draft are stored under `chatId` ahead of the commit. */
  beginChat(chatId: string): void {
    this.chatId = chatId;
  }

  commit(): Promise<void> {
    return this.context.library.database.write(() => this.changes);
  }

  /** Never rejects: when storage refuses the deletions too, nothing more can be done. */
  async rollBack(): Promise<void> {
    const { library } = this.context;
    const deletions = toDeletions(this.changes.map(({ key }) => key).reverse());
    await Promise.allSettled([library.database.write(() => deletions)]);
    await Promise.allSettled([
      this.chatId && deleteChat(library, this.chatId),
      ...this.imageIds.map(imageId => deleteAvatarIfUnused(library, imageId))
    ]);
  }
}
