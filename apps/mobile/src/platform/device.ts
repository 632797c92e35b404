import type { Clipboard, Haptics, NetworkStatus } from "@inkfern/core/platform";
import SystemClipboard from "@react-native-clipboard/clipboard";
import NetInfo from "@react-native-community/netinfo";
import HapticFeedback from "react-native-haptic-feedback";

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check sends requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // An unknown state (null) counts as online, so that it never blocks a request.
    if (isOnline === (isConnected ?? true)) return;
    isOnline = !isOnline;
    for (const listener of listeners) listener();
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }
  };
}

const HAPTIC_TYPES = {
  selection: "selection",
  impact: "impactLight",
  success: "notificationSuccess"
} as const;

export const nativeHaptics: Haptics = {
  trigger: feedback => HapticFeedback.trigger(HAPTIC_TYPES[feedback])
};

export const nativeClipboard: Clipboard = {
  writeText: async text => SystemClipboard.setString(text)
};
