import { usePreventRemove } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, requestConfirmation, Screen, ScreenHeader } from "../../components";
import type { ScreenProps } from "../../navigation/routes";
import { ImportPreview } from "./ImportPreview";
import { ImportProgressView } from "./ImportProgressView";
import { ImportResultView } from "./ImportResultView";
import { useImportStore } from "./importStore";
import { useStartImport } from "./useStartImport";

function NoFilesState(): ReactElement {
  const { t } = useTranslation("importing");
  const startImport = useStartImport();
  return (
    <EmptyState icon={Download} title={t("empty.title")} message={t("empty.message")}>
      <Button label={t("empty.choose")} onPress={startImport} />
    </EmptyState>
  );
}

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactElement {
  const { t } = useTranslation("importing");
  const phase = useImportStore(state => state.phase);
  const stopSaving = useImportStore(state => state.stopSaving);
  const reset = useImportStore(state => state.reset);

  useEffect(() => reset, [reset]);

  usePreventRemove(phase.status === "saving", async ({ data }) => {
    const shouldLeave = await requestConfirmation({
      title: t("progress.stopTitle"),
      message: t("progress.stopMessage"),
      confirmLabel: t("progress.stop"),
      cancelLabel: t("progress.keepGoing")
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });

  function renderPhase(): ReactElement {
    if (phase.status === "preview") return <ImportPreview {...phase} />;
    if (phase.status === "result") return <ImportResultView result={phase.result} />;
    return (
      <>
        <ScreenHeader title={t("title")} />
        {phase.status === "idle" ? (
          <NoFilesState />
        ) : (
          <ImportProgressView
            status={phase.status}
            onCancel={phase.status === "saving" ? stopSaving : navigation.goBack}
          />
        )}
      </>
    );
  }

  return <Screen>{renderPhase()}</Screen>;
}
