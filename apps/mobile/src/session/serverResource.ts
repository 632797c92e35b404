import type { Loadable } from "@inkfern/core/storage";
import { createStore, type StoreApi } from "zustand";
import type { AccountScope } from "./contexts";

export interface ServerResource<T> {
  store: StoreApi<Loadable<T>>;
  /** Resolves to the last known value, which is undefined when none was ever fetched. */
  refresh: () => Promise<T | undefined>;
  /** The value in memory or on the device; fetches only when neither exists. */
  get: () => Promise<T | undefined>;
  /** Stores a value that another response carried. It outranks any refresh in flight. */
  set: (value: T) => void;
}

/** A server value whose last known copy is kept on the device, for cold starts and offline use. */
export function createServerResource<T>(
  { library, accountId }: AccountScope,
  name: string,
  fetchValue: () => Promise<T>
): ServerResource<T> {
  const key = `cache/${accountId}/${name}`;
  const store = createStore<Loadable<T>>()(() => ({ status: "loading" }));
  let latestRequestNumber = 0;
  let appliedRequestNumber = 0;

  function getValue(): T | undefined {
    const state = store.getState();
    return state.status === "ready" ? state.value : undefined;
  }

  function applyValue(value: T, requestNumber: number): void {
    if (requestNumber < appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;
    const json = JSON.stringify(value);
    if (json === JSON.stringify(getValue())) return;
    store.setState({ status: "ready", value }, true);
    // The copy is only a cache: after a failed write, the next start fetches the value.
    library.store.write([{ key, value: json }]).catch(() => undefined);
  }

  const cacheLoad = library.database.read<T>(key).then(
    value => {
      if (value && !getValue()) store.setState({ status: "ready", value }, true);
    },
    () => undefined
  );

  async function refresh(): Promise<T | undefined> {
    const requestNumber = ++latestRequestNumber;
    try {
      applyValue(await fetchValue(), requestNumber);
    } catch (error) {
      await cacheLoad;
      if (!getValue()) store.setState({ status: "error", error }, true);
    }
    return getValue();
  }

  return {
    store,
    refresh,
    get: () => cacheLoad.then(() => getValue() ?? refresh()),
    set: value => applyValue(value, ++latestRequestNumber)
  };
}
