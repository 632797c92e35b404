import type { ProviderKey } from "@inkfern/core/providers";
import { useTranslation } from "react-i18next";
import { requestConfirmation, showToast } from "../../components";
import { useAction, type Action } from "../../hooks";
import { useAccountScope } from "../../session";
import { getProviderKeyStore } from "./providerKeys";

/** A default model that was this key stays so, because replacing it would start to spend gems. */
export function useKeyRemoval(onRemoved?: () => void): Action<[ProviderKey]> {
  const { t } = useTranslation("models");
  const keyStore = getProviderKeyStore(useAccountScope());
  return useAction(async ({ id, model }: ProviderKey) => {
    const isConfirmed = await requestConfirmation({
      title: t("removal.title", { model }),
      message: t("removal.message"),
      confirmLabel: t("removal.confirm"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await keyStore.remove(id);
    showToast(t("removal.removed"));
    onRemoved?.();
  });
}
