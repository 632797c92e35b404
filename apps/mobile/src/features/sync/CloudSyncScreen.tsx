import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SettingsGroup,
  SettingsItem,
  SwitchItem
} from "../../components";
import { formatDayAndTime, formatNumber } from "../../i18n/formatting";
import { CloudCopyGroup } from "./CloudCopyGroup";
import { RejectionGroup } from "./RejectionGroup";
import { StatusCard } from "./StatusCard";
import { useSetSyncEnabled, useSyncStatus } from "./useSyncStatus";

export function CloudSyncScreen(): ReactElement {
  const { t } = useTranslation("sync");
  const status = useSyncStatus();
  const setEnabled = useSetSyncEnabled();
  const { condition, isEnabled, lastSyncedAt, pendingCount, rejections } = status;
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenScrollView>
        <StatusCard status={status} />
        {isEnabled && rejections.length > 0 && <RejectionGroup rejections={rejections} />}
        {condition !== "loading" && condition !== "locked" && (
          <SettingsGroup hint={t("switchHint")}>
            <SwitchItem title={t("switchLabel")} isOn={isEnabled} onChange={setEnabled} />
            {isEnabled && (
              <SettingsItem
                title={t("lastSynced")}
                value={lastSyncedAt ? formatDayAndTime(lastSyncedAt) : t("never")}
              />
            )}
            {isEnabled && (
              <SettingsItem title={t("pendingChanges")} value={formatNumber(pendingCount)} />
            )}
          </SettingsGroup>
        )}
        <CloudCopyGroup status={status} />
      </ScreenScrollView>
    </Screen>
  );
}
