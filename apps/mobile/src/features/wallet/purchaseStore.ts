import type { Product } from "@inkfern/core/api";
import { PurchaseRecorder, type PurchaseOutcome } from "@inkfern/core/billing";
import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand";
import { showToast } from "../../components";
import { i18next } from "../../i18n";
import { defineAccountSingleton } from "../../session";
import { getWalletResource } from "./walletStore";

export type PurchaseNotice = Exclude<PurchaseOutcome, "credited" | "cancelled">;

interface PurchaseState {
  /** The product whose purchase is in progress. */
  activeProductId?: string;
  /** Why the last purchase is not credited. */
  notice?: PurchaseNotice;
  purchaseProduct: (product: Product) => Promise<void>;
  /** Credits the payments that were interrupted, approved later or renewed. */
  completePurchases: () => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Clears a "failed" notice. The other notices concern a payment, so they stay. */
  dismissFailure: () => void;
}

export const getPurchaseStore = defineAccountSingleton(scope => {
  const { services, backend, library, accountId, signal } = scope;
  const recorder = new PurchaseRecorder({
    billing: services.billing,
    backend,
    store: library.store,
    accountId,
    signal,
    onWalletChange: getWalletResource(scope).set
  });

  function announceSuccess(message: string): void {
    services.haptics.trigger("success");
    showToast(message);
  }

  /** Shows no toast, which would cover the balance while it counts up. */
  function announceGems(count: number): void {
    services.haptics.trigger("success");
    AccessibilityInfo.announceForAccessibility(i18next.t("wallet:purchase.gemsAdded", { count }));
  }

  return createStore<PurchaseState>()((setState, getState) => ({
    async purchaseProduct({ id, gems }) {
      if (getState().activeProductId) return;
      setState({ activeProductId: id, notice: undefined });
      const outcome = await recorder
        .purchaseProduct(id)
        .finally(() => setState({ activeProductId: undefined }));
      if (outcome === "cancelled") showToast(i18next.t("wallet:purchase.cancelled"));
      else if (outcome !== "credited") setState({ notice: outcome });
      else if (gems) announceGems(gems);
      else announceSuccess(i18next.t("wallet:purchase.proStarted"));
    },

    dismissFailure() {
      if (getState().notice === "failed") setState({ notice: undefined });
    },

    async completePurchases() {
      const creditedCount = await recorder.recordInterruptedPurchases();
      if (creditedCount === 0 || !getState().notice) return;
      setState({ notice: undefined });
      announceSuccess(i18next.t("wallet:purchase.completed"));
    },

    async restorePurchases() {
      const { restoredCount, refusedCount } = await recorder.restorePurchases();
      if (restoredCount > 0) {
        if (getState().notice !== "pending") setState({ notice: undefined });
        announceSuccess(i18next.t("wallet:restore.restored"));
      } else if (refusedCount > 0) {
        showToast(i18next.t("wallet:restore.refused"), { tone: "warning" });
      } else {
        showToast(i18next.t("wallet:restore.none"));
      }
    }
  }));
});
