import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components";
import { formatDate } from "../../i18n/formatting";
import type { SessionEnd } from "../../session";

export function SessionEndBanner({ end }: { end: SessionEnd }): ReactElement | null {
  const { t } = useTranslation("auth");
  if (end.reason === "expired") return <Banner icon={Info} tone="warning" message={t("expired")} />;
  if (end.reason !== "deleted" || !end.account.purgeAt) return null;
  const hasFailed = end.deviceData === "erasureFailed";
  const date = formatDate(end.account.purgeAt);
  return (
    <Banner
      icon={hasFailed ? Info : CircleCheck}
      tone={hasFailed ? "warning" : "accent"}
      title={t("deleted.title")}
      message={`${t("deleted.message", { date })} ${t(`deleted.${end.deviceData}`)}`}
    />
  );
}
