/**
 * A computation that pauses at each `yield`, so that its caller can let the UI render. A card or a
 * lorebook can have thousands of entries, and mapping them takes hundreds of milliseconds on a phone.
 */
export type Steps<Result> = Generator<void, Result, void>;

/** Like `Array.prototype.map`, with one step per item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    yield;
  }
  return results;
}

/** Runs `steps` without a pause. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
