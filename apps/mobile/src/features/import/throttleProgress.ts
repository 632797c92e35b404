const INTERVAL_MS = 100;

/** Jobs report once per file or chunk; rendering each report would slow them down. */
export function throttleProgress<T>(listener: (progress: T) => void): (progress: T) => void {
  let lastTime = 0;
  return progress => {
    if (Math.abs(Date.now() - lastTime) < INTERVAL_MS) return;
    lastTime = Date.now();
    listener(progress);
  };
}
