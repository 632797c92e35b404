import type { Account, ApiSchemas, LedgerEntry, Wallet } from "@inkfern/core/api";
import { MemorySyncServer } from "@inkfern/core/test/memorySyncServer";

export const DAY_MS = 86_400_000;

const STATUS_BY_CODE: Record<ApiSchemas["ErrorCode"], number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  invalid_image: 400,
  context_too_large: 400,
  unauthorized: 401,
  insufficient_gems: 402,
  pro_required: 403,
  deletion_pending: 403,
  not_found: 404,
  already_claimed: 409,
  duplicate_request: 409,
  receipt_already_used: 409,
  cancelled: 409,
  cloud_copy_deleted: 409,
  quota_exceeded: 409,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  upstream_failed: 502,
  store_unavailable: 503,
  service_unavailable: 503
};

/** Thrown by a route to send the backend's error shape. */
export class FakeApiError extends Error {
  readonly status: number;
  readonly body: ApiSchemas["ErrorResponse"];

  constructor(code: ApiSchemas["ErrorCode"], details?: ApiSchemas["ErrorDetails"]) {
    super(code);
    this.status = STATUS_BY_CODE[code];
    this.body = { error: { code, message: code, details } };
  }
}

interface Charge {
  dailyGems: number;
  purchasedGems: number;
  reason: "reply" | "summary" | "character";
  modelName: string | null;
}

function formatTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

function getUtcDay(): number {
  return Math.floor(Date.now() / DAY_MS);
}

/** One account of `FakeBackend`. Tests may assign its fields. Times are Unix milliseconds. */
export class FakeUser {
  dailyGems = 0;
  purchasedGems = 0;
  proExpiresAt: number | null = null;
  deletionRequestedAt: number | null = null;
  lastClaimDay: number | null = null;
  /** Newest entry first. */
  readonly ledger: LedgerEntry[] = [];
  readonly syncServer = new MemorySyncServer();
  private readonly createdAt = new Date().toISOString();
  private readonly unsettledCharges = new Map<string, Charge>();

  constructor(
    readonly id: string,
    readonly email: string
  ) {}

  get plan(): Account["plan"] {
    return (this.proExpiresAt ?? 0) > Date.now() ? "pro" : "free";
  }

  set plan(plan: Account["plan"]) {
    this.proExpiresAt = plan === "pro" ? Date.now() + 30 * DAY_MS : null;
  }

  getAccount(): Account {
    const { id, email, plan, createdAt, deletionRequestedAt } = this;
    return {
      id,
      email,
      plan,
      createdAt,
      proExpiresAt: formatTime(this.proExpiresAt),
      deletionRequestedAt: formatTime(deletionRequestedAt),
      purgeAt: formatTime(deletionRequestedAt && deletionRequestedAt + 30 * DAY_MS)
    };
  }

  getWallet(): Wallet {
    return {
      dailyGems: this.dailyGems,
      purchasedGems: this.purchasedGems,
      plan: this.plan,
      proExpiresAt: formatTime(this.proExpiresAt),
      canClaim: this.lastClaimDay !== getUtcDay(),
      dailyGrant: this.plan === "pro" ? 30 : 10,
      nextClaimAt: new Date((getUtcDay() + 1) * DAY_MS).toISOString()
    };
  }

  addLedgerEntry(
    entry: Pick<LedgerEntry, "delta" | "kind" | "reason"> & Partial<LedgerEntry>
  ): void {
    const id = String(this.ledger.length + 1);
    const createdAt = new Date().toISOString();
    this.ledger.unshift({ id, ref: id, modelName: null, createdAt, ...entry });
  }

  claimDailyGems(): void {
    const { canClaim, dailyGrant } = this.getWallet();
    if (!canClaim) throw new FakeApiError("already_claimed");
    if (this.dailyGems > 0) {
      this.addLedgerEntry({ delta: -this.dailyGems, kind: "daily", reason: "daily_expired" });
    }
    this.addLedgerEntry({ delta: dailyGrant, kind: "daily", reason: "daily_claim" });
    this.dailyGems = dailyGrant;
    this.lastClaimDay = getUtcDay();
  }

  debitRequest(
    requestId: string,
    gemCost: number,
    label: Pick<Charge, "reason" | "modelName">
  ): void {
    const missingGems = gemCost - this.dailyGems - this.purchasedGems;
    if (missingGems > 0) throw new FakeApiError("insufficient_gems", { missingGems });
    const dailyGems = Math.min(gemCost, this.dailyGems);
    const purchasedGems = gemCost - dailyGems;
    this.dailyGems -= dailyGems;
    this.purchasedGems -= purchasedGems;
    this.unsettledCharges.set(requestId, { dailyGems, purchasedGems, ...label });
    this.addLedgerEntry({ delta: -gemCost, kind: "spend", ref: requestId, ...label });
  }

  settleRequest(requestId: string): void {
    this.unsettledCharges.delete(requestId);
  }

  /** Returns whether the request was still unsettled. */
  refundRequest(requestId: string): boolean {
    const charge = this.unsettledCharges.get(requestId);
    if (!charge) return false;
    const { dailyGems, purchasedGems, reason, modelName } = charge;
    this.unsettledCharges.delete(requestId);
    this.dailyGems += dailyGems;
    this.purchasedGems += purchasedGems;
    this.addLedgerEntry({
      delta: dailyGems + purchasedGems,
      kind: "refund",
      ref: requestId,
      reason: `${reason}_refund`,
      modelName
    });
    return true;
  }
}
