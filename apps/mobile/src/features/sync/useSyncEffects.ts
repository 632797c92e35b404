import { BackendError } from "@inkfern/core/api";
import { connectLiveUpdates } from "@inkfern/core/liveUpdates";
import { isSyncEnabled } from "@inkfern/core/sync";
import { useEffect } from "react";
import { getLoadedValue, useIsOnline, useRefreshOnResume } from "../../hooks";
import { useAccountScope } from "../../session";
import { getWalletResource, useIsPro } from "../wallet";
import { useAccountSync, useSyncState } from "./accountSync";

/** Keeps the connection's work out of the first paint. */
const CONNECT_DELAY_MS = 500;

function useSyncScheduler(): void {
  const scope = useAccountScope();
  const { scheduler } = useAccountSync();
  const isPro = useIsPro();
  const isEnabled = isSyncEnabled(getLoadedValue(useSyncState()));
  useRefreshOnResume(scheduler.requestCycle);

  useEffect(() => {
    if (isEnabled && isPro) return scheduler.start(scope.signal);
  }, [scheduler, scope, isEnabled, isPro]);

  useEffect(
    () =>
      scheduler.activity.subscribe(({ error }, previous) => {
        const hasLapsed = error instanceof BackendError && error.code === "pro_required";
        if (hasLapsed && error !== previous.error) void getWalletResource(scope).refresh();
      }),
    [scheduler, scope]
  );
}

function useLiveUpdates(): void {
  const scope = useAccountScope();
  const { scheduler } = useAccountSync();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const refreshWallet = (): void => void getWalletResource(scope).refresh();
    let disconnect: (() => void) | undefined;
    const timer = setTimeout(() => {
      disconnect = connectLiveUpdates({
        baseUrl: scope.services.apiBaseUrl,
        token: scope.token,
        onWalletChanged: refreshWallet,
        onSyncChanged: scheduler.requestCycle,
        // If the session was revoked, the request's 401 returns the user to sign-in.
        onRefused: refreshWallet
      });
    }, CONNECT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      disconnect?.();
    };
  }, [scope, scheduler, isOnline]);
}

export function useSyncEffects(): void {
  useSyncScheduler();
  useLiveUpdates();
}
