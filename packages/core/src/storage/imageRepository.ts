import pLimit from "p-limit";
import type { FileStore, ImageResizer } from "../platform";
import type { Database } from "./database";

const THUMBNAIL_PREFIX = "thumbnail/";
const THUMBNAIL_SIZE = 640;
const CONCURRENT_RESIZE_COUNT = 2;

/** Avatars by content hash. A thumbnail is created when it is first shown. */
export class ImageRepository {
  private readonly thumbnailUris = new Map<string, string>();
  private readonly limitResizes = pLimit(CONCURRENT_RESIZE_COUNT);
  private readonly addListeners = new Set<(imageId: string) => void>();

  constructor(
    private readonly database: Database,
    readonly files: FileStore,
    private readonly resizer: ImageResizer
  ) {}

  async add(bytes: Uint8Array): Promise<string> {
    const imageId = await this.files.add(bytes);
    for (const listener of this.addListeners) listener(imageId);
    return imageId;
  }

  /** Reports each added image: a synced avatar can arrive after its character. */
  subscribeToAdditions(listener: (imageId: string) => void): () => void {
    this.addListeners.add(listener);
    return () => this.addListeners.delete(listener);
  }

  getCachedThumbnailUri(imageId: string): string | undefined {
    return this.thumbnailUris.get(imageId);
  }

  /**
   * Resolves to undefined when the image is missing. While no thumbnail exists, it resolves to the
   * original at once and creates the thumbnail for later calls.
   */
  async getThumbnailUri(imageId: string): Promise<string | undefined> {
    const thumbnailUri = await this.findThumbnail(imageId);
    if (thumbnailUri) return thumbnailUri;
    // After a failure, the original keeps serving and the next call tries again.
    this.limitResizes(() => this.createThumbnail(imageId)).catch(() => undefined);
    return this.files.getUri(imageId);
  }

  async remove(imageId: string): Promise<void> {
    const thumbnailId = await this.database.read<string>(THUMBNAIL_PREFIX + imageId);
    await this.database.write(() => [{ key: THUMBNAIL_PREFIX + imageId, value: null }]);
    await this.files.remove(imageId);

    // Cards with the same picture share one thumbnail file; the others recreate it on demand.
    if (thumbnailId) await this.files.remove(thumbnailId);
    this.thumbnailUris.clear();
  }

  private async findThumbnail(imageId: string): Promise<string | undefined> {
    if (this.thumbnailUris.has(imageId)) return this.thumbnailUris.get(imageId);
    const thumbnailId = await this.database.read<string>(THUMBNAIL_PREFIX + imageId);
    const uri = thumbnailId && (await this.files.getUri(thumbnailId));
    if (uri) this.thumbnailUris.set(imageId, uri);
    return uri;
  }

  private async createThumbnail(imageId: string): Promise<void> {
    const originalUri = await this.files.getUri(imageId);
    if (!originalUri || (await this.findThumbnail(imageId))) return;
    const options = { maxSize: THUMBNAIL_SIZE, format: "jpeg" } as const;
    const thumbnailId = await this.files.add(await this.resizer.resize(originalUri, options));
    await this.database.write(() => [{ key: THUMBNAIL_PREFIX + imageId, value: thumbnailId }]);
  }
}
