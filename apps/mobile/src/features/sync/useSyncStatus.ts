import { NewerSchemaError } from "@inkfern/core/storage";
import { isSyncEnabled, type Rejection, type SyncProgress } from "@inkfern/core/sync";
import { useEffect, useMemo, useReducer } from "react";
import { useStore } from "zustand";
import { getLoadedValue, useAction, useIsOnline, useListItems } from "../../hooks";
import { isUnreachableError } from "../../i18n/describeError";
import { useServices } from "../../session";
import { useIsPro, useWallet } from "../wallet";
import { useAccountSync, useSyncState } from "./accountSync";

/** Keeps relative times, such as "just now", current. */
const RERENDER_INTERVAL_MS = 30_000;

export type SyncCondition =
  | "loading"
  | "locked"
  | "lapsed"
  | "off"
  | "cloudCopyDeleted"
  | "offline"
  | "outdated"
  | "failed"
  | "syncing"
  | "rejected"
  | "synced";

export interface SyncStatus {
  condition: SyncCondition;
  isEnabled: boolean;
  isRunning: boolean;
  progress: SyncProgress | undefined;
  error: unknown;
  lastSyncedAt: number | undefined;
  pendingCount: number;
  rejections: (Rejection & { key: string })[];
}

function usePeriodicRerender(): void {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, RERENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

export function useSyncStatus(): SyncStatus {
  const { engine, scheduler } = useAccountSync();
  const loadableState = useSyncState();
  const wallet = useWallet();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const { isRunning, progress, error } = useStore(scheduler.activity);
  const entries = useListItems(engine.journal);
  const rejections = useMemo(
    () => entries.flatMap(({ key, rejection }) => (rejection ? { key, ...rejection } : [])),
    [entries]
  );
  usePeriodicRerender();

  const state = getLoadedValue(loadableState);
  const isEnabled = isSyncEnabled(state);
  const lastSyncedAt = state?.lastSyncedAt ?? undefined;
  const pendingCount = entries.length - rejections.length;

  function getCondition(): SyncCondition {
    if (loadableState.status === "loading" || wallet.status === "loading") return "loading";
    if (!isPro) return isEnabled ? "lapsed" : "locked";
    if (!isEnabled) return state?.mode === "cloudCopyDeleted" ? state.mode : "off";
    if (progress) return "syncing";
    if (!isOnline || isUnreachableError(error)) return "offline";
    if (error) return error instanceof NewerSchemaError ? "outdated" : "failed";
    if (pendingCount > 0 || !lastSyncedAt || state?.mode === "starting") return "syncing";
    return rejections.length > 0 ? "rejected" : "synced";
  }

  const condition = getCondition();
  return {
    condition,
    isEnabled,
    isRunning,
    progress,
    error,
    lastSyncedAt,
    pendingCount,
    rejections
  };
}

export function useSetSyncEnabled(): (isEnabled: boolean) => void {
  const { engine } = useAccountSync();
  const { haptics } = useServices();
  return useAction((isEnabled: boolean) => {
    haptics.trigger("selection");
    return engine.setEnabled(isEnabled);
  }).run;
}
