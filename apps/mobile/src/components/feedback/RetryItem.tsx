import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { describeError, isUnreachableError } from "../../i18n/describeError";
import { Button } from "../Button";
import { SettingsItem } from "../layout/SettingsItem";

interface RetryItemProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

/** The row of a `SettingsGroup` whose content failed to load. */
export function RetryItem({ error, onRetry }: RetryItemProps): ReactElement {
  const { t } = useTranslation();
  const retry = useAction(onRetry);
  const isOffline = isUnreachableError(error);
  return (
    <SettingsItem
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? "warning" : "danger"}
      title={t(isOffline ? "errors.offlineTitle" : "errors.title")}
      subtitle={describeError(error)}
      accessory={
        <Button
          size="compact"
          variant="soft"
          label={t("actions.retry")}
          isLoading={retry.isPending}
          onPress={retry.run}
        />
      }
    />
  );
}
