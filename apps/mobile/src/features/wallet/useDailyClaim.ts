import { BackendError } from "@inkfern/core/api";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { showToast } from "../../components";
import { useAction, type Action } from "../../hooks";
import { useAccountScope } from "../../session";
import { getWalletResource } from "./walletStore";

export function useDailyClaim(): Action<[]> {
  const { t } = useTranslation("wallet");
  const scope = useAccountScope();
  return useAction(async () => {
    const walletResource = getWalletResource(scope);
    try {
      const wallet = await scope.backend.claimDailyGems();
      walletResource.set(wallet);
      scope.services.haptics.trigger("success");
      // A toast would cover the balance, which counts up.
      AccessibilityInfo.announceForAccessibility(t("claim.claimed", { count: wallet.dailyGems }));
    } catch (error) {
      if (!(error instanceof BackendError && error.code === "already_claimed")) throw error;
      showToast(t("claim.refused"), { tone: "warning" });
      await walletResource.refresh();
    }
  });
}
