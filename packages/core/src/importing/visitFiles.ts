import { CancelledError, createYieldPoint } from "../scheduling";
import type { ImportSource } from "./importSource";
import type { JobOptions } from "./importTypes";
import type { ParseOptions } from "./parseSource";
import { toImportProblem, type ImportFailure } from "./problems";

// Small files mostly wait for storage, so a few overlap. A larger file is in memory alone.
const MAX_BATCH_COUNT = 12;
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

interface FileVisitor<File, Result> {
  visitFile(file: File, finishStep: ParseOptions["finishStep"]): Promise<Result>;
  /** Whether the two files can be visited at the same time, in either order. */
  canOverlap(first: File, second: File): boolean;
}

function splitIntoBatches<File extends { source: ImportSource }>(
  files: readonly File[],
  canOverlap: (first: File, second: File) => boolean
): File[][] {
  const batches: File[][] = [];
  for (const file of files) {
    const batch = batches.at(-1);
    const fitsBatch =
      batch !== undefined &&
      batch.length < MAX_BATCH_COUNT &&
      batch.reduce((sum, { source }) => sum + source.size, file.source.size) <= MAX_BATCH_BYTES &&
      batch.every(other => canOverlap(other, file));
    if (fitsBatch) batch.push(file);
    else batches.push([file]);
  }
  return batches;
}

/**
 * Visits the files with progress and yield points, and gives the outcomes in the files' order. A
 * rejected visit becomes a failure, and the others continue. A cancellation starts no other file.
 */
export async function visitFiles<File extends { source: ImportSource }, Result>(
  files: readonly File[],
  { signal, onProgress }: JobOptions,
  { visitFile, canOverlap }: FileVisitor<File, Result>
): Promise<{ results: Result[]; failures: ImportFailure[]; isCancelled: boolean }> {
  const yieldToUi = createYieldPoint(signal);
  const results: Result[] = [];
  const failures: ImportFailure[] = [];
  let isCancelled = false;

  for (const batch of splitIntoBatches(files, canOverlap)) {
    const fileIndex = results.length + failures.length;
    const fileName = batch[0]?.source.name ?? "";
    const finishStep = (fileFraction: number): Promise<void> => {
      const fraction = (fileIndex + (batch.length === 1 ? fileFraction : 0)) / files.length;
      onProgress?.({ fileName, fileIndex, fileCount: files.length, fraction });
      return yieldToUi();
    };
    const outcomes = await Promise.all(
      batch.map(file =>
        finishStep(0)
          .then(async () => ({ result: await visitFile(file, finishStep) }))
          .catch((error: unknown) => ({ error, fileName: file.source.name }))
      )
    );
    for (const outcome of outcomes) {
      if ("result" in outcome) results.push(outcome.result);
      else if (outcome.error instanceof CancelledError) isCancelled = true;
      else failures.push({ fileName: outcome.fileName, problem: toImportProblem(outcome.error) });
    }
    if (isCancelled) break;
  }
  return { results, failures, isCancelled };
}
