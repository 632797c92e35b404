import { CancelledError, createYieldPoint } from "../scheduling";
import type { ImportSource } from "./importSource";
import type { JobOptions } from "./importTypes";
import type { ParseOptions } from "./parseSource";
import { toImportProblem, type ImportFailure } from "./problems";

/**
 * Visits one file at a time, with progress and yield points. A rejected visit becomes a failure,
 * and the others continue. A cancellation starts no other file.
 */
export async function visitFiles<File extends { source: ImportSource }, Result>(
  files: readonly File[],
  { signal, onProgress }: JobOptions,
  visitFile: (file: File, finishStep: ParseOptions["finishStep"]) => Promise<Result>
): Promise<{ results: Result[]; failures: ImportFailure[]; isCancelled: boolean }> {
  const yieldToUi = createYieldPoint(signal);
  const results: Result[] = [];
  const failures: ImportFailure[] = [];

  for (const [fileIndex, file] of files.entries()) {
    const fileName = file.source.name;
    const finishStep = (fileFraction: number): Promise<void> => {
      const fraction = (fileIndex + fileFraction) / files.length;
      onProgress?.({ fileName, fileIndex, fileCount: files.length, fraction });
      return yieldToUi();
    };
    try {
      await finishStep(0);
      results.push(await visitFile(file, finishStep));
    } catch (error) {
      if (error instanceof CancelledError) return { results, failures, isCancelled: true };
      failures.push({ fileName, problem: toImportProblem(error) });
    }
  }
  return { results, failures, isCancelled: false };
}
