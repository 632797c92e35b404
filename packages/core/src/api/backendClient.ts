import type { AxiosInstance } from "axios";
import type { StorePurchase } from "../platform";
import { GENERATION_TIMEOUT_MS, sendBilledRequest } from "./billedRequest";
import { createBackendHttp, getJson, postJson, type BackendOptions } from "./http";
import type {
  Account,
  ApiSchemas,
  GeneratedCharacter,
  LedgerPage,
  ModelCatalog,
  Product,
  Wallet
} from "./types";

/** Every method rejects with `BackendError`, or with `CancelledError` after an abort. */
export interface BackendClient {
  /** The authenticated axios instance, for `getJson` and `postJson`. */
  http: AxiosInstance;
  requestCode(email: string): Promise<ApiSchemas["CodeResponse"]>;
  verifyCode(email: string, code: string): Promise<ApiSchemas["SignInResponse"]>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  /** Also revokes every session of the account. */
  deleteAccount(): Promise<Account>;
  restoreAccount(): Promise<Account>;
  getWallet(): Promise<Wallet>;
  claimDailyGems(): Promise<Wallet>;
  /** `cursor` is the `nextCursor` of the previous page. */
  getLedgerPage(cursor?: string): Promise<LedgerPage>;
  getModels(): Promise<ModelCatalog>;
  getProducts(): Promise<Product[]>;
  recordPurchase(purchase: StorePurchase): Promise<Wallet>;
  generateCharacter(
    request: Omit<ApiSchemas["CharacterRequest"], "requestId">,
    signal?: AbortSignal
  ): Promise<GeneratedCharacter>;
}

export function createBackendClient(options: BackendOptions): BackendClient {
  const http = createBackendHttp(options);
  return {
    http,
    requestCode: email => postJson(http, "/auth/code", { email }),
    verifyCode: (email, code) => postJson(http, "/auth/verify", { email, code }),
    signOut: async () => void (await postJson(http, "/auth/sign-out")),
    getAccount: () => getJson(http, "/account"),
    deleteAccount: () => postJson(http, "/account/delete"),
    restoreAccount: () => postJson(http, "/account/restore"),
    getWallet: () => getJson(http, "/wallet"),
    claimDailyGems: () => postJson(http, "/wallet/claim"),
    getLedgerPage: cursor => getJson(http, "/wallet/ledger", { params: { cursor } }),
    getModels: () => getJson(http, "/models"),
    getProducts: async () => (await getJson(http, "/billing/products")).products,
    recordPurchase: ({ productId, receipt }) =>
      // The store can report any id; the backend rejects those that it does not sell.
      postJson(http, "/billing/purchases", { productId: productId as Product["id"], receipt }),
    generateCharacter: (request, signal) =>
      sendBilledRequest(http, requestId =>
        postJson(
          http,
          "/generate/character",
          { ...request, requestId },
          { signal, timeout: GENERATION_TIMEOUT_MS }
        )
      )
  };
}
