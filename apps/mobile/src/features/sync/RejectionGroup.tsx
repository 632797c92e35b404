import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsItem } from "../../components";
import type { SyncStatus } from "./useSyncStatus";

const MAX_ROW_COUNT = 8;

export function RejectionGroup({ rejections }: Pick<SyncStatus, "rejections">): ReactElement {
  const { t } = useTranslation("sync");
  const hiddenCount = rejections.length - MAX_ROW_COUNT;
  return (
    <SettingsGroup label={t("rejected.label")} hint={t("rejected.hint")}>
      {rejections.slice(0, MAX_ROW_COUNT).map(({ key, kind, label, reason }) => {
        const names = {
          kind: t(`rejected.kinds.${kind}`),
          reason: t(`rejected.reasons.${reason}`)
        };
        return (
          <SettingsItem
            key={key}
            icon={CircleAlert}
            tone="warning"
            title={label || names.kind}
            subtitle={label ? t("rejected.subtitle", names) : names.reason}
          />
        );
      })}
      {hiddenCount > 0 && (
        <SettingsItem title={t("rejected.more", { count: hiddenCount })} titleColor="textMuted" />
      )}
    </SettingsGroup>
  );
}
