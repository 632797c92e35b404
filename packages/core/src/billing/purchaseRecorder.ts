import { BackendError, type BackendClient, type Wallet } from "../api";
import type { Billing, KeyValueStore, StorePurchase } from "../platform";
import { CancelledError } from "../scheduling";

/**
 * "unrecorded": the store took the payment, and `recordInterruptedPurchases` will credit it.
 * "rejected": the backend refused the receipt, and only `restorePurchases` sends it again.
 */
export type PurchaseOutcome =
  "credited" | "pending" | "cancelled" | "failed" | "unrecorded" | "rejected";

interface RestoreResult {
  restoredCount: number;
  /** Purchases of other accounts, and receipts that the backend refused. */
  refusedCount: number;
}

interface PurchaseRecorderOptions {
  billing: Billing;
  backend: Pick<BackendClient, "recordPurchase">;
  /** The account's store, which remembers the transactions that the backend has answered. */
  store: KeyValueStore;
  accountId: string;
  /** Aborted at sign-out, after which `backend` can hold another account's token. */
  signal: AbortSignal;
  onWalletChange: (wallet: Wallet) => void;
}

function isReceiptRefusal(error: unknown): boolean {
  const code = error instanceof BackendError ? error.code : undefined;
  return code === "invalid_receipt" || code === "receipt_already_used";
}

/** Takes one account's payments from the app store to the backend, which credits them. */
export class PurchaseRecorder {
  constructor(private readonly options: PurchaseRecorderOptions) {}

  async purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    const result = await this.options.billing.purchase(productId, this.options.accountId);
    if (result.status !== "purchased") return result.status;
    return this.recordPurchase(result.purchase).catch(() => "unrecorded");
  }

  /** Sends the receipts that the backend has not answered yet. Resolves to the accepted count. */
  async recordInterruptedPurchases(): Promise<number> {
    const { billing, store } = this.options;
    let creditedCount = 0;
    for (const purchase of await billing.entitlements()) {
      if ((await store.get(this.getMarkerKey(purchase))) !== undefined) continue;
      if ((await this.recordPurchase(purchase)) === "credited") creditedCount += 1;
    }
    return creditedCount;
  }

  async restorePurchases(): Promise<RestoreResult> {
    const purchases = await this.options.billing.restore();
    let restoredCount = 0;
    for (const purchase of purchases) {
      if ((await this.recordPurchase(purchase)) === "credited") restoredCount += 1;
    }
    return { restoredCount, refusedCount: purchases.length - restoredCount };
  }

  private async recordPurchase(purchase: StorePurchase): Promise<"credited" | "rejected"> {
    const { backend, store, accountId, signal, onWalletChange } = this.options;
    if (purchase.accountId !== accountId) return "rejected";
    if (signal.aborted) throw new CancelledError();
    const wallet = await backend.recordPurchase(purchase).catch((error: unknown) => {
      if (isReceiptRefusal(error)) return undefined;
      throw error;
    });
    if (wallet) onWalletChange(wallet);
    // Without its marker, a receipt is sent once more, which credits nothing.
    await store.write([{ key: this.getMarkerKey(purchase), value: "true" }]).catch(() => undefined);
    return wallet ? "credited" : "rejected";
  }

  private getMarkerKey({ transactionId }: StorePurchase): string {
    return `purchase/${this.options.accountId}/${encodeURIComponent(transactionId)}`;
  }
}
