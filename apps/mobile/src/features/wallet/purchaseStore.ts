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

  /** Shows no toast, which would cover the balance and the plan while they change. */
  function announceCredit({ gems }: Product): void {
    services.haptics.trigger("success");
    AccessibilityInfo.announceForAccessibility(
      gems
        ? i18next.t("wallet:purchase.gemsAdded", { count: gems })
        : i18next.t("wallet:purchase.proStarted")
    );
  }

  return createStore<PurchaseState>()((setState, getState) => ({
    async purchaseProduct(product) {
      if (getState().activeProductId) return;
      setState({ activeProductId: product.id, notice: undefined });
      const outcome = await recorder
        .purchaseProduct(product.id)
        .finally(() => setState({ activeProductId: undefined }));
      if (outcome === "cancelled") showToast(i18next.t("wallet:purchase.cancelled"));
      else if (outcome === "credited") announceCredit(product);
      else setState({ notice: outcome });
    },

    dismissFailure() {
      if (getState().notice === "failed") setState({ notice: undefined });
    },

    async completePurchases() {
      const creditedCount = await recorder.recordInterruptedPurchases();
      if (creditedCount === 0 || !getState().notice) return;
      setState({ notice: undefined });
      showToast(i18next.t("wallet:purchase.completed"));
    },

    async restorePurchases() {
      const { restoredCount, refusedCount } = await recorder.restorePurchases();
      if (restoredCount > 0) {
        if (getState().notice !== "pending") setState({ notice: undefined });
        showToast(i18next.t("wallet:restore.restored"));
      } else if (refusedCount > 0) {
        showToast(i18next.t("wallet:restore.refused"), { tone: "warning" });
      } else {
        showToast(i18next.t("wallet:restore.none"));
      }
    }
  }));
});
