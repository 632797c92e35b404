import { DocumentDirectoryPath, exists, hash, mkdir, moveFile } from "@dr.pogodin/react-native-fs";
import { createProcessLocks, type FileStore } from "@inkfern/core/platform";
import { createFile, readFileBytes, removePath, toFileUri } from "./fileSystem";
import type { TemporaryStorage } from "./temporaryStorage";

const FILE_ID_PATTERN = /^[0-9a-f]{64}$/;

/** Records hold only file ids. Paths are derived at each launch, because iOS moves the container. */
export function createDiskFileStore(
  namespace: string,
  temporaryStorage: TemporaryStorage
): FileStore {
  const directory = `${DocumentDirectoryPath}/files/${namespace}`;
  const locks = createProcessLocks();

  // On iOS, `Image` appends ".png" to a path without an extension. Decoders detect the format.
  const getPath = (fileId: string): string => `${directory}/${fileId}.img`;

  /** Ids also arrive in synced and imported records, so only a hash may become a path. */
  async function findPath(fileId: string): Promise<string | undefined> {
    return FILE_ID_PATTERN.test(fileId) && (await exists(getPath(fileId)))
      ? getPath(fileId)
      : undefined;
  }

  return {
    // The final move is atomic, so termination never leaves a partial file under a valid id.
    add: bytes =>
      temporaryStorage.runInDirectory(async stagingDirectory => {
        const stagingPath = `${stagingDirectory}/content`;
        await createFile(stagingPath, bytes);
        const fileId = await hash(stagingPath, "sha256");
        await mkdir(directory);
        // iOS rejects a move onto an existing file.
        await locks.runExclusive(fileId, async () => {
          if (!(await findPath(fileId))) await moveFile(stagingPath, getPath(fileId));
        });
        await removePath(stagingDirectory);
        return fileId;
      }),

    async read(fileId) {
      const path = await findPath(fileId);
      return path === undefined ? undefined : readFileBytes(path);
    },

    async getUri(fileId) {
      const path = await findPath(fileId);
      return path && toFileUri(path);
    },

    async remove(fileId) {
      const path = await findPath(fileId);
      if (path) await removePath(path);
    },

    clear: () => removePath(directory)
  };
}
