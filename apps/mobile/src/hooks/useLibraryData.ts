import { toPreferences } from "@inkfern/core/storage";
import type { LiveList, Loadable, Preferences, Repository } from "@inkfern/core/storage";
import type { Entity } from "@inkfern/formats";
import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { useLibrary } from "../session";

const LOADING = { status: "loading" } as const;
const NO_ITEMS: readonly never[] = [];

/** A screen that another one covers renders the changes once, when it returns to the front. */
export function useLiveList<T>(list: LiveList<T>): Loadable<readonly T[]> {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener("focus", notify);
      const unsubscribeFromList = list.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromList();
      };
    },
    [list, navigation]
  );
  return useSyncExternalStore(subscribe, list.getSnapshot);
}

/** For secondary data: empty until the list has loaded. */
export function useListItems<T>(list: LiveList<T>): readonly T[] {
  const snapshot = useLiveList(list);
  return snapshot.status === "ready" ? snapshot.value : NO_ITEMS;
}

export function usePreferences(): Preferences {
  const records = useListItems(useLibrary().preferences.list);
  return useMemo(() => toPreferences(records), [records]);
}

/** Follows one entity. The value is undefined when `id` is absent or the entity is deleted. */
export function useEntity<T extends Entity>(
  repository: Pick<Repository<T>, "get" | "subscribe">,
  id: string | null | undefined
): Loadable<T | undefined> & { reload: () => void } {
  const [result, setResult] = useState<{ id: string; loadable: Loadable<T | undefined> }>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!id) return;
    let isSuperseded = false;
    const unsubscribe = repository.subscribe(id, value => {
      isSuperseded = true;
      setResult({ id, loadable: { status: "ready", value } });
    });
    const finishLoad = (loadable: Loadable<T | undefined>): void => {
      if (!isSuperseded) setResult({ id, loadable });
    };
    repository.get(id).then(
      value => finishLoad({ status: "ready", value }),
      (error: unknown) => finishLoad({ status: "error", error })
    );
    return () => {
      isSuperseded = true;
      unsubscribe();
    };
  }, [repository, id, attemptCount]);

  return useMemo(() => {
    const reload = (): void => setAttemptCount(count => count + 1);
    if (!id) return { status: "ready", value: undefined, reload };
    return { ...(result?.id === id ? result.loadable : LOADING), reload };
  }, [id, result]);
}

export function getLoadedValue<T>(loadable: Loadable<T>): T | undefined {
  return loadable.status === "ready" ? loadable.value : undefined;
}
