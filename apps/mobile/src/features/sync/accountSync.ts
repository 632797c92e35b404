import { createSyncApi, SyncEngine, SyncScheduler, type SyncState } from "@inkfern/core/sync";
import type { Loadable } from "@inkfern/core/storage";
import { useLiveList } from "../../hooks";
import { defineAccountSingleton, useAccountScope } from "../../session";

interface AccountSync {
  engine: SyncEngine;
  scheduler: SyncScheduler;
}

const getAccountSync = defineAccountSingleton(({ library, backend, accountId }): AccountSync => {
  const engine = new SyncEngine({ library, api: createSyncApi(backend.http), accountId });
  return { engine, scheduler: new SyncScheduler(engine, library.database) };
});

export function useAccountSync(): AccountSync {
  return getAccountSync(useAccountScope());
}

/** The value is undefined until sync is first turned on. */
export function useSyncState(): Loadable<SyncState | undefined> {
  const states = useLiveList(useAccountSync().engine.states);
  return states.status === "ready" ? { status: "ready", value: states.value[0] } : states;
}
