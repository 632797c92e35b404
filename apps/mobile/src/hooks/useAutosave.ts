import { useEffect, useEffectEvent, useRef, useState } from "react";
import { showToast } from "../components/feedback/toast";
import { i18next } from "../i18n";
import { describeError } from "../i18n/describeError";

const SAVE_DELAY_MS = 400;

/**
 * The state of an input that has no Save button. A change is saved after a pause in typing, or on
 * unmount. After a failed save the input keeps the value, and a toast offers Retry.
 */
export function useAutosave<T>(
  storedValue: T,
  save: (value: T) => Promise<unknown>
): [T, (value: T) => void] {
  const [edit, setEdit] = useState<{ value: T }>();
  const unsavedEdit = useRef<{ value: T }>(undefined);

  function saveEdit(savedEdit: { value: T }): void {
    save(savedEdit.value).then(
      () => setEdit(current => (current === savedEdit ? undefined : current)),
      (error: unknown) => {
        unsavedEdit.current ??= savedEdit;
        const action = { label: i18next.t("actions.retry"), onPress: flushEdit };
        showToast(describeError(error), { tone: "danger", action });
      }
    );
  }

  function flushEdit(): void {
    if (unsavedEdit.current) saveEdit(unsavedEdit.current);
    unsavedEdit.current = undefined;
  }

  const flushLatestEdit = useEffectEvent(flushEdit);
  useEffect(() => {
    const timeout = setTimeout(() => flushLatestEdit(), SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [edit]);
  useEffect(() => () => flushLatestEdit(), []);

  function changeValue(value: T): void {
    unsavedEdit.current = { value };
    setEdit(unsavedEdit.current);
  }

  return [edit ? edit.value : storedValue, changeValue];
}
