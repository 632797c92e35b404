import type { Wallet } from "@inkfern/core/api";
import { i18next } from "../../i18n";
import { formatDate } from "../../i18n/formatting";
import { hasProPlan } from "./walletStore";

export function describePlan(wallet: Wallet): string {
  return wallet.proExpiresAt && hasProPlan(wallet)
    ? i18next.t("wallet:pro.until", { date: formatDate(wallet.proExpiresAt) })
    : i18next.t("wallet:freePlan");
}
