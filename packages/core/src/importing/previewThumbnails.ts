import pLimit from "p-limit";
import type { FileStore, ImageResizer } from "../platform";
import type { ImportSource } from "./importSource";
import { readSourceBytes } from "./parseSource";

const THUMBNAIL_OPTIONS = { maxSize: 160, format: "jpeg" } as const;

/** Resolves to JPEG bytes, or to undefined when the image cannot be decoded or `signal` aborts. */
type ThumbnailLoader = (
  source: ImportSource,
  signal: AbortSignal
) => Promise<Uint8Array | undefined>;

/**
 * Resizes one card at a time. `ImageResizer` takes only stored files, so each card passes through
 * `scratchFiles`, which is emptied after each one.
 */
export function createThumbnailLoader(
  scratchFiles: FileStore,
  imageResizer: ImageResizer
): ThumbnailLoader {
  const limit = pLimit(1);

  async function createThumbnail(source: ImportSource): Promise<Uint8Array | undefined> {
    try {
      const uri = await scratchFiles.getUri(await scratchFiles.add(await readSourceBytes(source)));
      return uri ? await imageResizer.resize(uri, THUMBNAIL_OPTIONS) : undefined;
    } finally {
      await scratchFiles.clear();
    }
  }

  return (source, signal) =>
    limit(() => (signal.aborted ? undefined : createThumbnail(source))).catch(() => undefined);
}
