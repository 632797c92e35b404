import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import Eraser from "lucide-react-native/icons/eraser";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  requestConfirmation,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  SettingsGroup,
  SwitchItem
} from "../../components";
import { useAction, useIsOnline } from "../../hooks";
import { useAccount, useSessionStore } from "../../session";
import { ExportAllItem } from "../import";
import { FactItem } from "./FactItem";

const CONSEQUENCES = [
  { name: "gracePeriod", icon: CalendarClock, tone: "accent" },
  { name: "purge", icon: Trash, tone: "danger" },
  { name: "subscription", icon: CreditCard, tone: "warning" }
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const email = useAccount()?.email ?? "";
  const isOnline = useIsOnline();
  const [shouldEraseDevice, setShouldEraseDevice] = useState(false);
  const deletion = useAction(useSessionStore().getState().deleteAccount);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("deletion.confirmTitle"),
      message: t(shouldEraseDevice ? "deletion.confirmErase" : "deletion.confirmKeep", { email }),
      confirmLabel: t(shouldEraseDevice ? "deletion.confirmEraseAction" : "deletion.confirmAction"),
      isDestructive: true
    });
    if (isConfirmed) deletion.run({ shouldEraseDevice });
  }

  return (
    <Screen>
      <ScreenHeader title={t("deletion.title")} />
      <ScreenScrollView>
        <SettingsGroup label={t("deletion.consequences")}>
          {CONSEQUENCES.map(({ name, ...iconProps }) => (
            <FactItem
              key={name}
              {...iconProps}
              title={t(`deletion.${name}.title`)}
              message={t(`deletion.${name}.message`)}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup
          label={t("deletion.beforeYouGo")}
          hint={t(shouldEraseDevice ? "deletion.eraseOnHint" : "deletion.eraseOffHint")}
        >
          <ExportAllItem />
          <SwitchItem
            icon={Eraser}
            tone="danger"
            title={t("deletion.erase")}
            isOn={shouldEraseDevice}
            onChange={setShouldEraseDevice}
          />
        </SettingsGroup>
        <Section hint={isOnline ? undefined : t("deletion.offline")}>
          <Button
            variant="danger"
            icon={Trash}
            label={t("deletion.action")}
            disabled={!isOnline}
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
