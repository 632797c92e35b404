import type { LedgerEntry } from "@inkfern/core/api";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { memo, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import {
  Button,
  RetryItem,
  SettingsGroup,
  SettingsItem,
  SkeletonRows,
  Text
} from "../../components";
import { getLoadedValue, useAction, useRefreshOnResume } from "../../hooks";
import { formatDayAndTime, formatNumber } from "../../i18n/formatting";
import { useAccountScope } from "../../session";
import { createLedgerStore } from "./ledgerStore";
import { getWalletResource } from "./walletStore";

const LedgerRow = memo(function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation("wallet");
  const { reason, modelName, delta, createdAt } = entry;
  const label = t(`history.reasons.${reason}`);
  return (
    <SettingsItem
      title={modelName && delta < 0 ? t("history.withModel", { label, modelName }) : label}
      subtitle={formatDayAndTime(createdAt)}
      trailing={
        <Text variant="strong" color={delta > 0 ? "accent" : "text"}>
          {(delta > 0 ? "+" : "−") + formatNumber(Math.abs(delta))}
        </Text>
      }
    />
  );
});

export function LedgerSection(): ReactElement {
  const { t } = useTranslation("wallet");
  const scope = useAccountScope();
  const [ledgerStore] = useState(() => createLedgerStore(scope.backend));
  const { ledger, refreshLedger, loadNextPage } = useStore(ledgerStore);
  const nextPage = useAction(loadNextPage);
  const loaded = getLoadedValue(ledger);

  useRefreshOnResume(refreshLedger);
  useEffect(() => getWalletResource(scope).store.subscribe(refreshLedger), [scope, refreshLedger]);

  return (
    <SettingsGroup label={t("history.title")}>
      {ledger.status === "loading" && <SkeletonRows rowCount={3} />}
      {ledger.status === "error" && <RetryItem error={ledger.error} onRetry={refreshLedger} />}
      {loaded?.entries.length === 0 && (
        <SettingsItem
          icon={ReceiptText}
          tone="gem"
          title={t("history.emptyTitle")}
          subtitle={t("history.emptyMessage")}
        />
      )}
      {loaded?.entries.map(entry => (
        <LedgerRow key={entry.id} entry={entry} />
      ))}
      {loaded?.nextCursor && (
        <Button
          variant="plain"
          label={t("history.showEarlier")}
          isLoading={nextPage.isPending}
          onPress={nextPage.run}
        />
      )}
    </SettingsGroup>
  );
}
