import { StoreUnavailableError } from "@inkfern/core/platform";
import type {
  Billing,
  KeyValueStore,
  PurchaseResult,
  StoreProduct,
  StorePurchase
} from "@inkfern/core/platform";
import { createId } from "@inkfern/core/storage";

const PAYMENT_PREFIX = "fake-billing/";

const PRODUCTS: StoreProduct[] = [
  { id: "gems_100", displayPrice: "$1.99" },
  { id: "gems_550", displayPrice: "$9.99" },
  { id: "gems_1200", displayPrice: "$19.99" },
  { id: "pro_monthly", displayPrice: "$7.99" }
];

interface Payment {
  purchase: StorePurchase;
  isPending: boolean;
}

/** An app store that charges nothing. Only the development server accepts its receipts. */
export class FakeBilling implements Billing {
  /** The result of every later `purchase` call. */
  outcome: PurchaseResult["status"] = "purchased";
  /** When false, every method rejects with `StoreUnavailableError`. */
  isAvailable = true;

  /** Payments are kept in `store`, so they survive a reload as a real store's do. */
  constructor(private readonly store: KeyValueStore) {}

  async getProducts(): Promise<StoreProduct[]> {
    this.checkAvailability();
    return PRODUCTS;
  }

  async purchase(productId: string, accountId: string): Promise<PurchaseResult> {
    this.checkAvailability();
    const status = this.outcome;
    if (status === "cancelled" || status === "failed") return { status };
    const transactionId = createId();
    const receipt = JSON.stringify({ transactionId, productId });
    const purchase = { productId, transactionId, accountId, receipt };
    await this.savePayment({ purchase, isPending: status === "pending" });
    return status === "pending" ? { status } : { status, purchase };
  }

  restore(): Promise<StorePurchase[]> {
    return this.entitlements();
  }

  async entitlements(): Promise<StorePurchase[]> {
    this.checkAvailability();
    const payments = await this.readPayments();
    return payments.filter(({ isPending }) => !isPending).map(({ purchase }) => purchase);
  }

  /** Completes the pending payments, as a parent's or a bank's approval would. */
  async approvePendingPurchases(): Promise<void> {
    for (const { purchase } of await this.readPayments()) {
      await this.savePayment({ purchase, isPending: false });
    }
  }

  private checkAvailability(): void {
    if (!this.isAvailable) throw new StoreUnavailableError("FakeBilling.isAvailable is false");
  }

  private async readPayments(): Promise<Payment[]> {
    const entries = await this.store.scan({ prefix: PAYMENT_PREFIX });
    return entries.map(({ value }) => JSON.parse(value) as Payment);
  }

  private savePayment(payment: Payment): Promise<void> {
    const key = PAYMENT_PREFIX + payment.purchase.transactionId;
    return this.store.write([{ key, value: JSON.stringify(payment) }]);
  }
}
