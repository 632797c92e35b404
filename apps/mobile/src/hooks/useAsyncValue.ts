import type { Loadable } from "@inkfern/core/storage";
import { useEffect, useState } from "react";

/**
 * Runs `load`, which must be memoized, whenever it changes. The previous value stays until the
 * next one is ready. `signal` is aborted when the result is no longer needed.
 */
export function useAsyncValue<T>(
  load: (signal: AbortSignal) => Promise<T>
): Loadable<T> & { reload: () => void } {
  const [loadable, setLoadable] = useState<Loadable<T>>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);
  const [reload] = useState(() => () => setAttemptCount(count => count + 1));

  useEffect(() => {
    const controller = new AbortController();
    const finishLoad = (result: Loadable<T>): void => {
      if (!controller.signal.aborted) setLoadable(result);
    };
    load(controller.signal).then(
      value => finishLoad({ status: "ready", value }),
      (error: unknown) => finishLoad({ status: "error", error })
    );
    return () => controller.abort();
  }, [load, attemptCount]);

  return { ...loadable, reload };
}
