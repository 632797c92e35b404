import { FormatError, type ImportError } from "@inkfern/formats";
import { StorageWriteError } from "../storage";

/** The reason why a file added nothing. The app translates `cause`. */
export type ImportProblem =
  | ImportError
  | {
      cause:
        | "unreadableFile"
        | "writeFailed"
        | "characterMissing"
        | "corruptArchive"
        | "emptyArchive"
        | "encryptedArchive"
        | "unsupportedCompression"
        | "invalidManifest"
        | "newerManifest";
    }
  | { cause: "tooManyEntries"; maxCount: number };

export interface ImportFailure {
  fileName: string;
  problem: ImportProblem;
}

export class ImportProblemError extends Error {
  override name = "ImportProblemError";

  constructor(readonly problem: ImportProblem) {
    super(`The file cannot be imported: ${JSON.stringify(problem)}`);
  }
}

export function toImportProblem(error: unknown): ImportProblem {
  if (error instanceof ImportProblemError) return error.problem;
  if (error instanceof FormatError) return error.detail;
  return { cause: error instanceof StorageWriteError ? "writeFailed" : "unreadableFile" };
}
