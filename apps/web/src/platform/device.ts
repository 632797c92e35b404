import type { Clipboard, Haptics, NetworkStatus } from "@inkfern/core/platform";

export const browserNetworkStatus: NetworkStatus = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ["online", "offline"]) {
      window.addEventListener(type, () => listener(), { signal: controller.signal });
    }
    return () => controller.abort();
  }
};

export const browserClipboard: Clipboard = {
  writeText: text => navigator.clipboard.writeText(text)
};

/** Browsers offer only a vibration motor, which is too coarse for touch feedback. */
export const silentHaptics: Haptics = { trigger: () => undefined };
