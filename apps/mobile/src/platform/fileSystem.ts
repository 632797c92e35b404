import { appendFile, exists, mkdir, readFile, unlink } from "@dr.pogodin/react-native-fs";
import { iterateContentBytes, type FileContent } from "@inkfern/core/platform";
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/"));
}

export function toFileUri(path: string): string {
  return `file://${path.split("/").map(encodeURIComponent).join("/")}`;
}

export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

export async function readFileBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(path, "base64"));
}

/** Creates the parent directories too. `path` must not exist. */
export async function createFile(path: string, content: FileContent): Promise<void> {
  await mkdir(getParentPath(path));
  for await (const chunk of iterateContentBytes(content)) {
    await appendFile(path, toBase64(chunk), "base64");
  }
}

/** Removes a file or a directory tree. A missing `path` is not an error. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
