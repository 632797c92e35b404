import type { Loadable } from "@inkfern/core/storage";
import type { CloudCopy } from "@inkfern/core/sync";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  ProgressBar,
  requestConfirmation,
  SettingsGroup,
  SettingsItem,
  showToast
} from "../../components";
import { getLoadedValue, useAction, useIsOnline } from "../../hooks";
import { useTheme } from "../../styles/theme";
import { useAccountSync } from "./accountSync";
import { formatByteCount } from "./describeStatus";
import type { SyncStatus } from "./useSyncStatus";

/** The server's storage use and the deletion of the cloud copy, which need no Pro plan. */
export function CloudCopyGroup({ status }: { status: SyncStatus }): ReactElement | null {
  const { t } = useTranslation(["sync", "common"]);
  const { tw } = useTheme();
  const { engine } = useAccountSync();
  const isOnline = useIsOnline();
  const [loadable, setLoadable] = useState<Loadable<CloudCopy>>({ status: "loading" });

  useEffect(() => {
    let isCurrent = true;
    engine.getCloudCopy().then(
      value => isCurrent && setLoadable({ status: "ready", value }),
      (error: unknown) => isCurrent && setLoadable({ status: "error", error })
    );
    return () => {
      isCurrent = false;
    };
  }, [engine, status.lastSyncedAt, isOnline]);

  const deleteCloudCopy = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("cloudCopy.confirmTitle"),
      message: t("cloudCopy.confirmMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    setLoadable({ status: "ready", value: await engine.deleteCloudCopy() });
    showToast(t("cloudCopy.deleted"));
  });

  const cloudCopy = getLoadedValue(loadable);
  if (!status.isEnabled && !cloudCopy?.usedBytes) return null;
  const usage = cloudCopy
    ? t("cloudCopy.usage", {
        used: formatByteCount(cloudCopy.usedBytes),
        quota: formatByteCount(cloudCopy.quotaBytes)
      })
    : t(loadable.status === "loading" ? "status.loading" : "cloudCopy.unavailable");
  return (
    <SettingsGroup label={t("cloudCopy.label")} hint={t("cloudCopy.deleteHint")}>
      <View>
        <SettingsItem title={t("cloudCopy.storage")} subtitle={usage} />
        <View style={tw`px-3.5 pb-3.5`}>
          <ProgressBar
            label={t("cloudCopy.storage")}
            fraction={cloudCopy ? cloudCopy.usedBytes / cloudCopy.quotaBytes : 0}
          />
        </View>
      </View>
      <SettingsItem
        title={t("cloudCopy.delete")}
        titleColor="danger"
        indicator={null}
        disabled={deleteCloudCopy.isPending}
        onPress={deleteCloudCopy.run}
      />
    </SettingsGroup>
  );
}
