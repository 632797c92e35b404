import { createHash } from "node:crypto";
import type { FileStore, ImageResizer } from "../src/platform";

const URI_PREFIX = "data:application/octet-stream;base64,";

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();

  async add(bytes: Uint8Array) {
    const fileId = createHash("sha256").update(bytes).digest("hex");
    this.files.set(fileId, bytes);
    return fileId;
  }

  async read(fileId: string) {
    return this.files.get(fileId);
  }

  async getUri(fileId: string) {
    const bytes = this.files.get(fileId);
    return bytes && URI_PREFIX + Buffer.from(bytes).toString("base64");
  }

  async remove(fileId: string) {
    this.files.delete(fileId);
  }

  async clear() {
    this.files.clear();
  }
}

/** Returns the bytes behind a `MemoryFileStore` URI unchanged. */
export const identityImageResizer: ImageResizer = {
  resize: async uri => new Uint8Array(Buffer.from(uri.slice(URI_PREFIX.length), "base64"))
};
