import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { BackendError } from "../api";
import { PurchaseRecorder } from "./purchaseRecorder";

const WALLET = { purchasedGems: 100 };

function createPurchase(transactionId, accountId = "account-1") {
  return { productId: "gems_100", transactionId, accountId, receipt: `receipt-${transactionId}` };
}

function setUp(storedPurchases = []) {
  const controller = new AbortController();
  const billing = {
    purchase: jest.fn(async (_productId, accountId) => {
      storedPurchases.push(createPurchase("new", accountId));
      return { status: "purchased", purchase: storedPurchases.at(-1) };
    }),
    entitlements: async () => storedPurchases,
    restore: async () => storedPurchases
  };
  const recordPurchase = jest.fn().mockResolvedValue(WALLET);
  const onWalletChange = jest.fn();
  const store = new MemoryKeyValueStore();
  const recorder = new PurchaseRecorder({
    billing,
    backend: { recordPurchase },
    store,
    accountId: "account-1",
    signal: controller.signal,
    onWalletChange
  });
  return { recorder, billing, recordPurchase, onWalletChange, controller, store };
}

test("a credited purchase reports the new wallet and is not sent again", async () => {
  const { recorder, recordPurchase, onWalletChange } = setUp();
  expect(await recorder.purchaseProduct("gems_100")).toBe("credited");
  await recorder.recordInterruptedPurchases();
  expect(onWalletChange).toHaveBeenCalledWith(WALLET);
  expect(recordPurchase).toHaveBeenCalledTimes(1);
});

test("a purchase that the backend did not answer is recorded later", async () => {
  const { recorder, recordPurchase } = setUp();
  recordPurchase.mockRejectedValueOnce(new BackendError("unreachable"));
  expect(await recorder.purchaseProduct("gems_100")).toBe("unrecorded");
  expect(await recorder.recordInterruptedPurchases()).toBe(1);
});

test("a refused receipt is sent again only by a restore", async () => {
  const { recorder, recordPurchase } = setUp();
  recordPurchase.mockRejectedValueOnce(new BackendError("invalid_receipt", 400));
  expect(await recorder.purchaseProduct("gems_100")).toBe("rejected");
  expect(await recorder.recordInterruptedPurchases()).toBe(0);
  expect(await recorder.restorePurchases()).toEqual({ restoredCount: 1, refusedCount: 0 });
});

test("a refused receipt does not block the next one", async () => {
  const { recorder, recordPurchase } = setUp([createPurchase("1"), createPurchase("2")]);
  recordPurchase.mockRejectedValueOnce(new BackendError("receipt_already_used", 409));
  expect(await recorder.recordInterruptedPurchases()).toBe(1);
});

test("another account's purchase is never sent", async () => {
  const { recorder, recordPurchase } = setUp([createPurchase("1", "account-2")]);
  await recorder.recordInterruptedPurchases();
  expect(await recorder.restorePurchases()).toEqual({ restoredCount: 0, refusedCount: 1 });
  expect(recordPurchase).not.toHaveBeenCalled();
});

test("a payment that finishes after sign-out is not sent", async () => {
  const { recorder, recordPurchase, controller } = setUp();
  const outcome = recorder.purchaseProduct("gems_100");
  controller.abort();
  expect(await outcome).toBe("unrecorded");
  expect(recordPurchase).not.toHaveBeenCalled();
});

test("a failed storage write does not hide a credited purchase", async () => {
  const { recorder, store } = setUp();
  store.remainingWriteCount = 0;
  expect(await recorder.purchaseProduct("gems_100")).toBe("credited");
});
