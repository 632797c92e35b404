import type { Wallet } from "@inkfern/core/api";
import type { Loadable } from "@inkfern/core/storage";
import { useStore } from "zustand";
import { createServerResource, defineAccountSingleton, useAccountScope } from "../../session";

export const getWalletResource = defineAccountSingleton(scope =>
  createServerResource(scope, "wallet", () => scope.backend.getWallet())
);

export function getBalance(wallet: Wallet): number {
  return wallet.dailyGems + wallet.purchasedGems;
}

/** Compares the expiry with the clock, because an offline device has only its last wallet. */
export function hasProPlan(wallet: Wallet | undefined): boolean {
  return wallet?.plan === "pro" && Date.parse(wallet.proExpiresAt ?? "") > Date.now();
}

export function useWallet(): Loadable<Wallet> {
  return useStore(getWalletResource(useAccountScope()).store);
}

export function useIsPro(): boolean {
  const { store } = getWalletResource(useAccountScope());
  return useStore(store, wallet => wallet.status === "ready" && hasProPlan(wallet.value));
}
