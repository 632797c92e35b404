import { exportCharacterPng, FormatError, type CharacterExport } from "@inkfern/formats";
import type { ImageResizer } from "../platform";
import { createYieldPoint, runSteps } from "../scheduling";
import type { Library } from "../storage";

const MAX_REENCODED_SIZE = 2048;

export interface ExportContext {
  library: Library;
  imageResizer: ImageResizer;
  signal?: AbortSignal;
}

/** The card's image is the avatar, as a PNG. `hasAvatar` is false when it is a plain image. */
export async function createCardPng(
  { library, imageResizer, signal }: ExportContext,
  content: CharacterExport
): Promise<{ bytes: Uint8Array; hasAvatar: boolean }> {
  const { avatarId } = content.character;
  const { files } = library.images;
  const avatar = avatarId ? await files.read(avatarId) : undefined;
  const embedCard = (png: Uint8Array | null): Promise<Uint8Array> =>
    runSteps(exportCharacterPng(content, png), createYieldPoint(signal));
  try {
    return { bytes: await embedCard(avatar ?? null), hasAvatar: avatar !== undefined };
  } catch (error) {
    const uri = error instanceof FormatError && avatarId && (await files.getUri(avatarId));
    if (!uri) throw error;
    // An avatar that cannot be decoded must not prevent the export of the character's text.
    const png = await imageResizer
      .resize(uri, { maxSize: MAX_REENCODED_SIZE, format: "png" })
      .catch(() => null);
    return { bytes: await embedCard(png), hasAvatar: png !== null };
  }
}
