// Stands in for react-native-fs on a real directory, with the stricter behavior of the two systems.
import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";

const containerDirectory = fs.mkdtempSync(`${os.tmpdir()}/inkfern container-`);

export const CachesDirectoryPath = `${containerDirectory}/Caches`;
export const DocumentDirectoryPath = `${containerDirectory}/Documents`;

export const exists = async path => fs.existsSync(path);
export const mkdir = async path => void fs.mkdirSync(path, { recursive: true });
export const unlink = async path => fs.rmSync(path, { recursive: true });
export const stat = async path => fs.statSync(path);
export const readFile = async (path, encoding) => fs.readFileSync(path, encoding);
export const appendFile = jest.fn(async (path, text, encoding) =>
  fs.appendFileSync(path, text, encoding)
);
export const hash = async (path, algorithm) =>
  createHash(algorithm).update(fs.readFileSync(path)).digest("hex");

export async function moveFile(sourcePath, targetPath) {
  if (fs.existsSync(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
  fs.renameSync(sourcePath, targetPath);
}

export async function read(path, length, position, encoding) {
  const bytes = fs.readFileSync(path);
  if (position >= bytes.length) throw new Error(`Cannot read ${path} at position ${position}`);
  return bytes.subarray(position, length > 0 ? position + length : undefined).toString(encoding);
}

/** Returns the sorted paths of the files under `directory`, relative to it. */
export function listFiles(directory) {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(path => fs.statSync(`${directory}/${path}`).isFile())
    .sort();
}

export function removeContainer() {
  fs.rmSync(containerDirectory, { recursive: true, force: true });
}
