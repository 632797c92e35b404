export interface Throttle {
  /** Runs the task after the interval, unless a run is already scheduled. */
  schedule(): void;
  cancel(): void;
}

export function createThrottle(task: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  const runTask = (): void => {
    timer = undefined;
    task();
  };
  return { schedule: () => void (timer ??= setTimeout(runTask, intervalMs)), cancel };
}
