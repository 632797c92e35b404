import { CachesDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { removePath } from "./fileSystem";

export interface TemporaryStorage {
  /** Runs `task` with a new, empty directory, which is removed when `task` rejects. */
  runInDirectory<T>(task: (directory: string) => Promise<T>): Promise<T>;
}

/**
 * Starts by removing the previous launch's files. Picked and shared files stay until then, because
 * an import preview or a receiving app can read them at any time.
 */
export function createTemporaryStorage(): TemporaryStorage {
  const rootDirectory = `${CachesDirectoryPath}/temporary`;
  // The timestamp keeps the names unique when the removal fails; the next launch retries it.
  const cleanup = Promise.allSettled([removePath(rootDirectory)]);
  const launchTime = Date.now();
  let directoryCount = 0;
  return {
    async runInDirectory(task) {
      directoryCount += 1;
      const directory = `${rootDirectory}/${launchTime}-${directoryCount}`;
      await cleanup;
      await mkdir(directory);
      try {
        return await task(directory);
      } catch (error) {
        await removePath(directory);
        throw error;
      }
    }
  };
}
