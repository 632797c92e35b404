import { useRef, useState } from "react";
import { showErrorToast } from "../components/feedback/toast";

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Wraps an asynchronous handler: a second call while it runs is ignored, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  handler: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast
): Action<Args> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    handler(...args)
      .catch(onError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
