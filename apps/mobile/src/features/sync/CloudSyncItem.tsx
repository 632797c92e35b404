import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, SettingsItem, Switch } from "../../components";
import { CONDITION_STYLES } from "./conditionStyles";
import { describeStatus } from "./describeStatus";
import { useSetSyncEnabled, useSyncStatus } from "./useSyncStatus";

/** The Settings row: the switch and the status, leading to the Cloud sync screen. */
export function CloudSyncItem(): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const navigation = useNavigation();
  const status = useSyncStatus();
  const setEnabled = useSetSyncEnabled();
  const { condition, isEnabled } = status;
  const { icon, tone } = CONDITION_STYLES[condition];
  const needsPro = condition === "locked" || condition === "lapsed";
  const hasSwitch = !needsPro && condition !== "loading";
  return (
    <SettingsItem
      icon={icon}
      tone={tone}
      title={t("title")}
      badge={needsPro && <Badge tone="gem" label={t("common:pro")} />}
      subtitle={describeStatus(status)}
      subtitleColor={tone}
      onPress={() => navigation.navigate("CloudSync")}
      accessory={hasSwitch && <Switch label={t("title")} isOn={isEnabled} onChange={setEnabled} />}
    />
  );
}
