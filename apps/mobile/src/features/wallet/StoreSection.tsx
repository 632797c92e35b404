import type { Wallet } from "@inkfern/core/api";
import { StoreUnavailableError } from "@inkfern/core/platform";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Crown from "lucide-react-native/icons/crown";
import Store from "lucide-react-native/icons/store";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import {
  Badge,
  Button,
  RetryItem,
  SettingsGroup,
  SettingsItem,
  showErrorToast,
  showToast
} from "../../components";
import { getLoadedValue, useAction, useIsOnline } from "../../hooks";
import { i18next } from "../../i18n";
import { useAccountScope } from "../../session";
import { useTheme } from "../../styles/theme";
import { describePlan } from "./describePlan";
import { GemPacks } from "./GemPacks";
import { PurchaseBanner } from "./PurchaseBanner";
import { getPurchaseStore } from "./purchaseStore";
import { useOffers } from "./useOffers";
import { hasProPlan } from "./walletStore";

function showStoreError(error: unknown): void {
  if (!(error instanceof StoreUnavailableError)) return showErrorToast(error);
  showToast(i18next.t("wallet:store.unavailableTitle"), { tone: "warning" });
}

function StoreErrorGroup(props: { error: unknown; onRetry: () => Promise<void> }): ReactElement {
  const { t } = useTranslation("wallet");
  return (
    <SettingsGroup label={t("packs.title")}>
      {props.error instanceof StoreUnavailableError ? (
        <SettingsItem
          icon={Store}
          tone="warning"
          title={t("store.unavailableTitle")}
          subtitle={t("store.unavailableMessage")}
          subtitleLineCount={0}
        />
      ) : (
        <RetryItem {...props} />
      )}
    </SettingsGroup>
  );
}

/** Gem packs, the Pro plan and Restore purchases. */
export function StoreSection({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation(["wallet", "common"]);
  const { tw, colors } = useTheme();
  const { offers, reloadOffers } = useOffers();
  const { activeProductId, notice, dismissFailure, ...actions } = useStore(
    getPurchaseStore(useAccountScope())
  );
  const purchase = useAction(actions.purchaseProduct, showStoreError);
  const completion = useAction(actions.completePurchases, showStoreError);
  const restoration = useAction(actions.restorePurchases, showStoreError);
  const isDisabled = !useIsOnline() || activeProductId !== undefined;
  const isPro = hasProPlan(wallet);
  const proOffer = getLoadedValue(offers)?.find(({ kind }) => kind === "pro");
  const priceHint = proOffer && t("pro.price", { price: proOffer.displayPrice });

  useEffect(() => dismissFailure, [dismissFailure]);

  return (
    <>
      {notice && <PurchaseBanner notice={notice} completion={completion} />}
      {offers.status === "error" ? (
        <StoreErrorGroup error={offers.error} onRetry={reloadOffers} />
      ) : (
        <GemPacks
          packs={getLoadedValue(offers)?.filter(({ kind }) => kind === "gems")}
          activeProductId={activeProductId}
          isDisabled={isDisabled}
          onPurchase={purchase.run}
        />
      )}
      <SettingsGroup hint={isPro ? t("pro.manage") : priceHint}>
        <SettingsItem
          icon={Crown}
          title={t("pro.title")}
          badge={isPro && <Badge tone="gem" label={t("pro.active")} />}
          subtitle={t("pro.benefits")}
          subtitleLineCount={0}
          accessory={
            !isPro && (
              <Button
                size="compact"
                label={t("common:actions.upgrade")}
                isLoading={proOffer !== undefined && proOffer.id === activeProductId}
                disabled={!proOffer || (isDisabled && proOffer.id !== activeProductId)}
                onPress={() => proOffer && purchase.run(proOffer)}
                style={tw`mr-1.5`}
              />
            )
          }
        />
        {isPro && <SettingsItem icon={CalendarCheck} title={describePlan(wallet)} />}
        <SettingsItem
          title={t("restore.action")}
          titleColor="accent"
          indicator={
            restoration.isPending && <ActivityIndicator aria-hidden color={colors.accent} />
          }
          disabled={isDisabled}
          onPress={restoration.run}
        />
      </SettingsGroup>
    </>
  );
}
