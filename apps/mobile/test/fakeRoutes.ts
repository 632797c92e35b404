import type { ApiSchemas, ModelCatalog, OfficialModel, Product } from "@inkfern/core/api";
import type { FakeBackend, RouteContext, ScriptedReply } from "./FakeBackend";
import { DAY_MS, FakeApiError } from "./FakeUser";

const LEDGER_PAGE_SIZE = 30;

const CATALOG: ModelCatalog = {
  models: [
    {
      id: "standard",
      name: "Standard",
      description: "Quick, everyday scenes",
      gemCost: 1,
      contextTokens: 16_384,
      maxOutputTokens: 2_048
    },
    {
      id: "large",
      name: "Large",
      description: "Richer prose, longer memory",
      gemCost: 3,
      contextTokens: 32_768,
      maxOutputTokens: 4_096
    }
  ],
  summaryGemCost: 1,
  characterGemCost: 5,
  summaryInputTokens: 12_000
};

const PRODUCTS: Product[] = [
  { id: "gems_100", kind: "gems", gems: 100, durationDays: null },
  { id: "gems_550", kind: "gems", gems: 550, durationDays: null },
  { id: "gems_1200", kind: "gems", gems: 1200, durationDays: null },
  { id: "pro_monthly", kind: "pro", gems: null, durationDays: 30 }
];

export function addAccountRoutes(backend: FakeBackend): void {
  backend.addRoute<ApiSchemas["CodeRequest"], ApiSchemas["CodeResponse"]>(
    "POST /auth/code",
    ({ body }) => {
      backend.issueCode(body.email);
      return { resendAfterSeconds: 30 };
    }
  );
  backend.addRoute<ApiSchemas["VerifyRequest"]>("POST /auth/verify", ({ body }) => {
    if (body.code !== backend.getLastCode(body.email)) throw new FakeApiError("invalid_code");
    return backend.createSession(body.email);
  });
  backend.addRoute("POST /auth/sign-out", ({ token }) => void backend.sessions.delete(token));
  backend.addRoute("GET /account", ({ authenticate }) => authenticate("anyAccount").getAccount());
  backend.addRoute("POST /account/delete", ({ authenticate }) => {
    const user = authenticate();
    user.deletionRequestedAt = Date.now();
    for (const [token, owner] of backend.sessions) {
      if (owner === user) backend.sessions.delete(token);
    }
    return user.getAccount();
  });
  backend.addRoute("POST /account/restore", ({ authenticate }) => {
    const user = authenticate("anyAccount");
    user.deletionRequestedAt = null;
    return user.getAccount();
  });
}

export function addWalletRoutes(backend: FakeBackend): void {
  const usedReceipts = new Set<string>();
  backend.addRoute("GET /wallet", ({ authenticate }) => authenticate().getWallet());
  backend.addRoute("POST /wallet/claim", ({ authenticate }) => {
    const user = authenticate();
    user.claimDailyGems();
    return user.getWallet();
  });
  backend.addRoute("GET /wallet/ledger", ({ authenticate, query }): ApiSchemas["LedgerPage"] => {
    const cursor = Number(query.cursor ?? Infinity);
    const older = authenticate().ledger.filter(({ id }) => Number(id) < cursor);
    const entries = older.slice(0, LEDGER_PAGE_SIZE);
    return { entries, nextCursor: older.length > entries.length ? entries.at(-1)!.id : null };
  });
  backend.addRoute("GET /billing/products", (): ApiSchemas["ProductList"] => ({
    products: PRODUCTS
  }));
  backend.addRoute<ApiSchemas["PurchaseRequest"]>(
    "POST /billing/purchases",
    ({ authenticate, body }) => {
      const user = authenticate();
      const product = PRODUCTS.find(({ id }) => id === body.productId);
      if (!product) throw new FakeApiError("invalid_request");
      if (usedReceipts.has(body.receipt)) return user.getWallet();
      usedReceipts.add(body.receipt);
      if (product.gems) {
        user.purchasedGems += product.gems;
        user.addLedgerEntry({ delta: product.gems, kind: "purchase", reason: "gem_pack" });
      }
      if (product.durationDays) user.proExpiresAt = Date.now() + product.durationDays * DAY_MS;
      return user.getWallet();
    }
  );
}

export function addCompletionRoutes(backend: FakeBackend): void {
  backend.addRoute("GET /models", () => CATALOG);
  backend.addRoute<ApiSchemas["CompletionRequest"]>("POST /chat/complete", context => {
    const { requestId, modelId } = context.body;
    const { gemCost, name: modelName } = getModel(modelId);
    context.authenticate().debitRequest(requestId, gemCost, { reason: "reply", modelName });
    return { status: 200, body: streamReply(backend.takeReply(), context) };
  });
  backend.addRoute<ApiSchemas["SummaryRequest"], ApiSchemas["SummaryResponse"]>(
    "POST /chat/summarize",
    ({ authenticate, body }) => {
      const label = { reason: "summary", modelName: getModel("standard").name } as const;
      authenticate().debitRequest(body.requestId, CATALOG.summaryGemCost, label);
      authenticate().settleRequest(body.requestId);
      return { summary: backend.summary };
    }
  );
  backend.addRoute<ApiSchemas["CharacterRequest"]>(
    "POST /generate/character",
    ({ authenticate, body }) => {
      const label = { reason: "character", modelName: getModel(body.modelId).name } as const;
      authenticate().debitRequest(body.requestId, CATALOG.characterGemCost, label);
      authenticate().settleRequest(body.requestId);
      return backend.generatedCharacter;
    }
  );
  backend.addRoute("POST /requests/{requestId}/cancel", ({ authenticate, params }) => {
    authenticate().refundRequest(params.requestId!);
    return authenticate().getWallet();
  });
}

function getModel(modelId: OfficialModel["id"]): OfficialModel {
  return CATALOG.models.find(({ id }) => id === modelId)!;
}

function formatEvent(event: ApiSchemas["StreamEvent"]): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}

async function* streamReply(
  { text = [], reasoning, end = "complete" }: ScriptedReply,
  { authenticate, body, signal, waitForLatency }: RouteContext<ApiSchemas["CompletionRequest"]>
): AsyncIterable<string> {
  const user = authenticate();
  yield ": keep-alive\n\n";
  if (reasoning) yield formatEvent({ type: "reasoning", text: reasoning });
  for (const delta of [text].flat()) {
    await waitForLatency();
    user.settleRequest(body.requestId);
    yield formatEvent({ type: "text", text: delta });
  }
  if (end === "disconnect") throw new Error("The scripted reply closed the connection");
  if (end === "stall") {
    await new Promise(resolve => signal.addEventListener("abort", resolve));
  } else if (end === "error") {
    const refunded = user.refundRequest(body.requestId);
    yield formatEvent({ type: "error", code: "upstream_failed", refunded });
  } else {
    yield formatEvent({ type: "done", finishReason: end });
  }
}
