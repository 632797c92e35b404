import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState, useWindowDimensions } from "react-native";
import { useServices } from "../session";

const WIDE_WINDOW_WIDTH = 768;

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}

/** Calls `refresh` on mount, on each return to the foreground and on each reconnection. */
export function useRefreshOnResume(refresh: () => unknown): void {
  const { networkStatus } = useServices();
  const runRefresh = useEffectEvent(refresh);

  useEffect(() => {
    runRefresh();
    const appStateSubscription = AppState.addEventListener("change", state => {
      if (state === "active") runRefresh();
    });
    const unsubscribeFromNetwork = networkStatus.subscribe(() => {
      if (networkStatus.isOnline()) runRefresh();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [networkStatus]);
}
