export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  productId: string;
  /** The store's id of this payment. Each renewal has its own. */
  transactionId: string;
  /** The account that `purchase` was called for, as the store kept it with the payment. */
  accountId: string;
  /** Opaque to the app; the server verifies it. */
  receipt: string;
}

export type PurchaseResult =
  { status: "purchased"; purchase: StorePurchase } | { status: "pending" | "cancelled" | "failed" };

export class StoreUnavailableError extends Error {
  override name = "StoreUnavailableError";
}

/** The app store's billing. Each method rejects with `StoreUnavailableError` without a store. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  /** `accountId` is the App Store's `appAccountToken` and Google Play's `obfuscatedAccountId`. */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Asks the store for the user's earlier purchases; it may show a store sign-in. */
  restore(): Promise<StorePurchase[]>;
  /** The purchases that the store already holds on this device, without any prompt. */
  entitlements(): Promise<StorePurchase[]>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreUnavailableError("No app store is connected to this build"));
}

/** The billing of builds that are connected to no app store. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  entitlements: rejectAsUnavailable
};
