import type { BackendClient, LedgerPage } from "@inkfern/core/api";
import type { Loadable } from "@inkfern/core/storage";
import { createStore, type StoreApi } from "zustand";
import { getLoadedValue } from "../../hooks";

interface LedgerState {
  /** Every loaded page, joined, newest entry first. */
  ledger: Loadable<LedgerPage>;
  /** Fetches the newest entries. A failure keeps the entries that are loaded. */
  refreshLedger: () => Promise<void>;
  loadNextPage: () => Promise<void>;
}

/** Keeps the `loaded` pages only when `newest` reaches them, so the result has no gap. */
function mergeNewestPage(loaded: LedgerPage | undefined, newest: LedgerPage): LedgerPage {
  const overlapIndex = newest.entries.findIndex(({ id }) => id === loaded?.entries[0]?.id);
  if (!loaded || overlapIndex === -1) return newest;
  return { ...loaded, entries: [...newest.entries.slice(0, overlapIndex), ...loaded.entries] };
}

export function createLedgerStore(backend: BackendClient): StoreApi<LedgerState> {
  let latestRequestNumber = 0;

  return createStore<LedgerState>()((setState, getState) => {
    const getLoaded = (): LedgerPage | undefined => getLoadedValue(getState().ledger);
    const setLoaded = (value: LedgerPage): void => setState({ ledger: { status: "ready", value } });
    return {
      ledger: { status: "loading" },

      async refreshLedger() {
        const requestNumber = ++latestRequestNumber;
        try {
          const newest = await backend.getLedgerPage();
          if (requestNumber !== latestRequestNumber) return;
          setLoaded(mergeNewestPage(getLoaded(), newest));
        } catch (error) {
          if (!getLoaded()) setState({ ledger: { status: "error", error } });
        }
      },

      async loadNextPage() {
        const cursor = getLoaded()?.nextCursor;
        if (!cursor) return;
        const { entries, nextCursor } = await backend.getLedgerPage(cursor);
        const loaded = getLoaded();
        if (loaded?.nextCursor !== cursor) return;
        setLoaded({ entries: [...loaded.entries, ...entries], nextCursor });
      }
    };
  });
}
