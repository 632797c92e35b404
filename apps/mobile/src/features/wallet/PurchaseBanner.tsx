import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button } from "../../components";
import type { Action } from "../../hooks";
import type { PurchaseNotice } from "./purchaseStore";

interface PurchaseBannerProps {
  notice: PurchaseNotice;
  completion: Action<[]>;
}

export function PurchaseBanner({ notice, completion }: PurchaseBannerProps): ReactElement {
  const { t } = useTranslation("wallet");
  const isWaiting = notice === "pending" || notice === "unrecorded";
  return (
    <Banner
      icon={isWaiting ? Clock : CircleAlert}
      tone={isWaiting ? "warning" : "danger"}
      title={t(`purchase.${notice}.title`)}
      message={t(`purchase.${notice}.message`)}
    >
      {isWaiting && (
        <Button
          size="compact"
          variant="surface"
          label={t("purchase.checkAgain")}
          isLoading={completion.isPending}
          onPress={completion.run}
        />
      )}
    </Banner>
  );
}
