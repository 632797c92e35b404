import type { Steps } from "@inkfern/formats";

const TIME_SLICE_MS = 16;

/**
 * Returns a function for a long job to await between steps. It lets the UI render once a time
 * slice has elapsed, and throws when `signal` is aborted.
 */
export function createYieldPoint(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}

/** Runs `steps` with a yield point before, between and after them. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  yieldToUi: () => Promise<void>
): Promise<Result> {
  await yieldToUi();
  for (;;) {
    const step = steps.next();
    await yieldToUi();
    if (step.done) return step.value;
  }
}

export class CancelledError extends Error {
  override name = "CancelledError";

  constructor() {
    super("The operation's AbortSignal was aborted");
  }
}
