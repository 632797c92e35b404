import { iterateContentBytes, type OutgoingFile, type ZipArchiver } from "@inkfern/core/platform";
import { Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { downloadChunks } from "./download";

/** Yields the archive's bytes while it reads `files`, and holds one chunk of one file at a time. */
export async function* iterateZipBytes(
  files: AsyncIterable<OutgoingFile>
): AsyncIterable<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for await (const { name, content } of files) {
    // Binary content is images, which are compressed already.
    const entry = ArrayBuffer.isView(content)
      ? new ZipPassThrough(name)
      : new ZipDeflate(name, { level: 3 });
    zip.add(entry);
    for await (const chunk of iterateContentBytes(content)) {
      entry.push(chunk);
      yield* pendingChunks.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* pendingChunks;
}

export const downloadZipArchiver: ZipArchiver = {
  shareArchive: (name, files) => downloadChunks(name, "application/zip", iterateZipBytes(files))
};
