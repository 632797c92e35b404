import { moveFile, read, stat } from "@dr.pogodin/react-native-fs";
import type { FilePicker, PickedFile } from "@inkfern/core/platform";
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse
} from "@react-native-documents/picker";
import { fromBase64 } from "@exodus/bytes/base64.js";
import { Platform } from "react-native";
import { fromFileUri, getParentPath, readFileBytes, removePath } from "./fileSystem";
import type { TemporaryStorage } from "./temporaryStorage";

// Neither system has a dependable type for .jsonl, so the library picker accepts every file.
// On iOS, "public.data" excludes directories and packages, which `types.allFiles` includes.
const getLibraryType = (): string => (Platform.OS === "ios" ? "public.data" : types.allFiles);

/** Returns the path of a seekable copy. A content URI is not a path, and can be a one-way stream. */
async function copyDocument(uri: string, directory: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: "content" }],
    destination: "cachesDirectory"
  });
  if (copy.status === "error") throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  const copyPath = fromFileUri(copy.localUri);
  const path = `${directory}/content`;
  try {
    await moveFile(copyPath, path);
  } finally {
    await removePath(getParentPath(copyPath));
  }
  return path;
}

async function toPickedFile(
  document: DocumentPickerResponse,
  temporaryStorage: TemporaryStorage
): Promise<PickedFile> {
  let localPath: Promise<string> | undefined;
  const getPath = (): Promise<string> =>
    (localPath ??= temporaryStorage.runInDirectory(directory =>
      copyDocument(document.uri, directory)
    ));

  // Android copies on the first read, so an oversized file is refused without a copy. iOS has
  // copied the file already, to an inbox that it empties. A failed copy rejects this file's reads.
  if (Platform.OS === "ios") await Promise.allSettled([getPath()]);
  const size =
    document.size ??
    (
      await getPath()
        .then(stat)
        .catch(() => undefined)
    )?.size;
  // Android's copy rejects an empty file.
  const isEmpty = size === 0;

  return {
    name: document.name ?? "file",
    size: size ?? 0,
    readBytes: async () => (isEmpty ? new Uint8Array() : readFileBytes(await getPath())),
    async readRange(offset, length) {
      // A length of 0 reads the whole file on iOS, and a read at the end throws on Android.
      const byteCount = Math.min(length, (size ?? Infinity) - offset);
      if (byteCount <= 0) return new Uint8Array();
      return fromBase64(await read(await getPath(), byteCount, offset, "base64"));
    }
  };
}

export function createFilePicker(temporaryStorage: TemporaryStorage): FilePicker {
  return {
    async pickFiles(content) {
      try {
        const documents = await pick({
          mode: "import",
          type: content === "library" ? getLibraryType() : types.images,
          allowMultiSelection: content === "library"
        });
        return await Promise.all(
          documents.map(document => toPickedFile(document, temporaryStorage))
        );
      } catch (error) {
        // IN_PROGRESS is a second tap while the picker opens; the first call gets the result.
        const dismissalCodes: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
        if (isErrorWithCode(error) && dismissalCodes.includes(error.code)) return [];
        throw error;
      }
    },

    // React Native reports no drag and drop from other apps.
    subscribeToDrops: () => () => undefined
  };
}
