import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../components/overlay/confirmation";

/**
 * Asks before the screen closes while `hasChanges` is true. Call the returned function before
 * leaving after a save or a deletion, to leave without the question.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t("unsavedChanges.title"),
        message: t("unsavedChanges.message"),
        confirmLabel: t("unsavedChanges.discard"),
        cancelLabel: t("unsavedChanges.keep"),
        isDestructive: true
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
