import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconTile, ProgressBar, SkeletonRows, Text } from "../../components";
import { useAction } from "../../hooks";
import { describeError } from "../../i18n/describeError";
import { useTheme } from "../../styles/theme";
import { ProLock } from "../wallet";
import { useAccountSync } from "./accountSync";
import { CONDITION_STYLES } from "./conditionStyles";
import { describeStatus } from "./describeStatus";
import type { SyncStatus } from "./useSyncStatus";

export function StatusCard({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation("sync");
  const { tw } = useTheme();
  const { engine, scheduler } = useAccountSync();
  const syncNow = useAction(async () => {
    await engine.clearRejections();
    scheduler.requestCycle();
  });
  const { condition, progress } = status;

  if (condition === "loading") return <SkeletonRows />;
  if (condition === "locked")
    return <ProLock title={t("lock.title")} message={t("lock.message")} />;
  if (condition === "lapsed") {
    return <ProLock title={t("lock.lapsedTitle")} message={t("lock.lapsedMessage")} />;
  }
  return (
    <View style={tw`items-center gap-1.5 rounded-group bg-surface px-4 pb-5 pt-6`}>
      <IconTile {...CONDITION_STYLES[condition]} size="large" />
      <Text variant="header" role="heading" style={tw`mt-2 text-center`}>
        {condition === "off" ? t("offTitle") : describeStatus(status)}
      </Text>
      {condition === "failed" && (
        <Text color="danger" role="alert" style={tw`max-w-80 text-center`}>
          {describeError(status.error)}
        </Text>
      )}
      <Text color="textMuted" style={tw`max-w-80 text-center`}>
        {t(`explanations.${condition}`)}
      </Text>
      {status.isEnabled && (
        <View style={tw`mt-3.5 min-h-13 w-full max-w-form justify-center`}>
          {progress ? (
            <ProgressBar label={t("progressLabel")} fraction={progress.fraction} />
          ) : (
            <Button
              variant="soft"
              label={t("syncNow")}
              isLoading={status.isRunning}
              onPress={syncNow.run}
            />
          )}
        </View>
      )}
    </View>
  );
}
