import { CancelledError, createYieldPoint } from "../scheduling";
import type { ImportSource } from "./importSource";
import type { JobOptions } from "./importTypes";
import type { ParseOptions } from "./parseSource";
import { toImportProblem, type ImportFailure } from "./problems";

/**
 * Visits one file at a time, with progress and yield points. A file whose visit rejects is added to
 * the result's failures, and the others continue. A cancellation stops at the current file.
 */
export async function visitFiles<File extends { source: ImportSource }>(
  files: readonly File[],
  { signal, onProgress }: JobOptions,
  visitFile: (file: File, finishStep: ParseOptions["finishStep"]) => Promise<void>
): Promise<{ failures: ImportFailure[]; isCancelled: boolean }> {
  const yieldToUi = createYieldPoint(signal);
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
      await visitFile(file, finishStep);
    } catch (error) {
      if (error instanceof CancelledError) return { failures, isCancelled: true };
      failures.push({ fileName, problem: toImportProblem(error) });
    }
  }
  return { failures, isCancelled: false };
}
