import type { ImageResizer } from "@inkfern/core/platform";
import type { ResizeRequest, ResizeResponse } from "./imageResizer.worker";

/** Decodes, scales and encodes in a worker, which starts on first use. */
export function createWorkerImageResizer(): ImageResizer {
  let worker: Worker | undefined;
  return {
    resize(uri, options) {
      worker ??= new Worker(new URL("./imageResizer.worker.ts", import.meta.url), {
        type: "module"
      });
      const activeWorker = worker;
      const { port1, port2 } = new MessageChannel();
      const controller = new AbortController();
      return new Promise<Uint8Array>((resolve, reject) => {
        function handleLoadError(): void {
          worker = undefined;
          reject(new Error("The image worker failed to load"));
        }
        activeWorker.addEventListener("error", handleLoadError, { signal: controller.signal });
        port1.onmessage = ({ data }: MessageEvent<ResizeResponse>) => {
          if (typeof data === "string") reject(new Error(`Cannot resize ${uri}: ${data}`));
          else resolve(new Uint8Array(data));
        };
        activeWorker.postMessage({ uri, ...options } satisfies ResizeRequest, [port2]);
      }).finally(() => {
        controller.abort();
        port1.close();
      });
    }
  };
}
