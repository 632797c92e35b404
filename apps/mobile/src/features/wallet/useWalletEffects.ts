import type { Wallet } from "@inkfern/core/api";
import { useEffect } from "react";
import { getLoadedValue, useRefreshOnResume } from "../../hooks";
import { useAccountScope } from "../../session";
import { getPurchaseStore } from "./purchaseStore";
import { getWalletResource, useWallet } from "./walletStore";

const CLOCK_TOLERANCE_MS = 1000;
const RETRY_INTERVAL_MS = 60_000;
const MAX_DELAY_MS = 3_600_000;

/** When the wallet changes without a request: at the next claim, or when Pro ends. */
function getNextChangeTime({ nextClaimAt, plan, proExpiresAt }: Wallet): number {
  const proEndTime = plan === "pro" && proExpiresAt ? Date.parse(proExpiresAt) : Infinity;
  return Math.min(Date.parse(nextClaimAt), proEndTime);
}

function useRefreshAt(time: number | undefined, refresh: () => unknown): void {
  useEffect(() => {
    if (time === undefined) return;
    let timer: ReturnType<typeof setTimeout>;
    // A refresh that fails, or that a fast device clock makes early, leaves `time` unchanged.
    const scheduleRefresh = (): void => {
      const remainingMs = time - Date.now();
      const delayMs = remainingMs > 0 ? remainingMs + CLOCK_TOLERANCE_MS : RETRY_INTERVAL_MS;
      timer = setTimeout(
        () => {
          refresh();
          scheduleRefresh();
        },
        Math.min(delayMs, MAX_DELAY_MS)
      );
    };
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [time, refresh]);
}

export function useWalletEffects(): void {
  const scope = useAccountScope();
  const { refresh } = getWalletResource(scope);
  const wallet = getLoadedValue(useWallet());
  useRefreshOnResume(refresh);
  useRefreshAt(wallet && getNextChangeTime(wallet), refresh);
  // Without a store or a connection, the next resume tries again.
  useRefreshOnResume(() =>
    getPurchaseStore(scope)
      .getState()
      .completePurchases()
      .catch(() => undefined)
  );
}
