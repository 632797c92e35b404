import { mkdir } from "@dr.pogodin/react-native-fs";
import type { ShareSheet, ZipArchiver } from "@inkfern/core/platform";
import Share from "react-native-share";
import { zip } from "react-native-zip-archive";
import { createFile, removePath, toFileUri } from "./fileSystem";
import type { TemporaryStorage } from "./temporaryStorage";

function resolveInside(directory: string, relativePath: string): string {
  if (relativePath.split("/").some(segment => ["", ".", ".."].includes(segment))) {
    throw new Error(`The file name "${relativePath}" is not a relative path inside its directory`);
  }
  return `${directory}/${relativePath}`;
}

async function openShareSheet(path: string, mimeType: string): Promise<"shared" | "cancelled"> {
  const { success } = await Share.open({
    url: toFileUri(path),
    type: mimeType,
    failOnCancel: false,
    // Saving to Photos needs a permission, and a card is useful only as a file.
    excludedActivityTypes: ["com.apple.UIKit.activity.SaveToCameraRoll"]
  });
  return success ? "shared" : "cancelled";
}

export function createShareSheet(temporaryStorage: TemporaryStorage): ShareSheet {
  return {
    shareFile: ({ name, content }, mimeType) =>
      temporaryStorage.runInDirectory(async directory => {
        const path = resolveInside(directory, name);
        await createFile(path, content);
        return openShareSheet(path, mimeType);
      })
  };
}

export function createZipArchiver(temporaryStorage: TemporaryStorage): ZipArchiver {
  return {
    shareArchive: (name, files) =>
      temporaryStorage.runInDirectory(async directory => {
        const entryDirectory = `${directory}/entries`;
        const archivePath = resolveInside(directory, name);
        await mkdir(entryDirectory);
        for await (const file of files) {
          await createFile(resolveInside(entryDirectory, file.name), file.content);
        }
        await zip(entryDirectory, archivePath);
        await removePath(entryDirectory);
        return openShareSheet(archivePath, "application/zip");
      })
  };
}
