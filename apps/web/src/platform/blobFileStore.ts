import type { FileStore } from "@inkfern/core/platform";
import type { DBSchema } from "idb";
import { createDatabaseConnector } from "./database";

interface FileSchema extends DBSchema {
  files: { key: string; value: Blob };
}

/** An `img` element detects the image format itself, and no browser renders this type as a page. */
const BLOB_TYPE = "application/octet-stream";

async function computeFileId(bytes: BufferSource): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, "0")).join("");
}

function ignoreExistingKey(error: unknown): void {
  if (!(error instanceof DOMException && error.name === "ConstraintError")) throw error;
}

export function createBlobFileStore(namespace: string): FileStore {
  const getDatabase = createDatabaseConnector<FileSchema>(`inkfern/${namespace}/files`, database =>
    database.createObjectStore("files")
  );
  const objectUrls = new Map<string, string>();

  async function readBlob(fileId: string): Promise<Blob | undefined> {
    return (await getDatabase()).get("files", fileId);
  }

  function revokeObjectUrl(fileId: string): void {
    const url = objectUrls.get(fileId);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(fileId);
  }

  return {
    async add(bytes) {
      const content = bytes as Uint8Array<ArrayBuffer>;
      const [fileId, blob] = await Promise.all([
        computeFileId(content),
        new Blob([content], { type: BLOB_TYPE })
      ]);
      // `put` would replace a stored blob, which invalidates its object URLs in Safari.
      await (await getDatabase()).add("files", blob, fileId).catch(ignoreExistingKey);
      return fileId;
    },

    async read(fileId) {
      const blob = await readBlob(fileId);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },

    async getUri(fileId) {
      const blob = objectUrls.has(fileId) ? undefined : await readBlob(fileId);
      // A concurrent call may have created the URL during the read.
      if (blob && !objectUrls.has(fileId)) objectUrls.set(fileId, URL.createObjectURL(blob));
      return objectUrls.get(fileId);
    },

    async remove(fileId) {
      await (await getDatabase()).delete("files", fileId);
      revokeObjectUrl(fileId);
    },

    async clear() {
      await (await getDatabase()).clear("files");
      for (const fileId of objectUrls.keys()) revokeObjectUrl(fileId);
    }
  };
}
