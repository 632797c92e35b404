import { exportLibrary, type ExportProgress, type OmittedRecord } from "@inkfern/core/exporting";
import { CancelledError } from "@inkfern/core/scheduling";
import Archive from "lucide-react-native/icons/archive";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  ProgressBar,
  SettingsItem,
  Sheet,
  showToast,
  Text
} from "../../components";
import { useSheetTarget } from "../../components";
import { useAccountScope } from "../../session";
import { joinNames } from "./describeItem";
import { throttleProgress } from "./throttleProgress";

type ExportPhase =
  | { status: "running"; progress?: ExportProgress }
  | { status: "incomplete"; omitted: OmittedRecord[] }
  | { status: "failed" };

interface ExportStatusProps {
  phase: ExportPhase;
  onRetry: () => void;
  onClose: () => void;
}

function ExportStatus({ phase, onRetry, onClose }: ExportStatusProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  switch (phase.status) {
    case "running": {
      const { finishedCount = 0, totalCount = 0 } = phase.progress ?? {};
      return (
        <>
          <Text color="textMuted">{t("exportAll.preparing")}</Text>
          <ProgressBar label={t("exportAll.progressLabel")} fraction={finishedCount / totalCount} />
          <Button variant="soft" label={t("common:actions.cancel")} onPress={onClose} />
        </>
      );
    }
    case "incomplete": {
      const names = phase.omitted.map(({ kind, name }) => {
        const kindName = t(`exportAll.kinds.${kind}`);
        return name ? t("exportAll.namedRecord", { kind: kindName, name }) : kindName;
      });
      return (
        <>
          <Banner
            icon={CircleAlert}
            tone="warning"
            title={t("exportAll.omittedTitle", { count: names.length })}
            message={t("exportAll.omittedMessage", { names: joinNames(names) })}
          />
          <Button label={t("common:actions.done")} onPress={onClose} />
        </>
      );
    }
    case "failed":
      return (
        <>
          <Banner
            icon={CircleAlert}
            tone="danger"
            title={t("exportAll.failedTitle")}
            message={t("exportAll.failed")}
          />
          <Button label={t("common:actions.retry")} onPress={onRetry} />
        </>
      );
  }
}

/** A settings row that exports the whole library as one zip. Closing its sheet cancels. */
export function ExportAllItem(): ReactElement {
  const { t } = useTranslation("importing");
  const { library, services } = useAccountScope();
  const sheet = useSheetTarget<ExportPhase>();
  const currentJob = useRef<AbortController>(undefined);

  useEffect(() => () => currentJob.current?.abort(), []);

  function closeSheet(): void {
    currentJob.current?.abort();
    sheet.close();
  }

  async function startExport(): Promise<void> {
    currentJob.current?.abort();
    const { signal } = (currentJob.current = new AbortController());
    const showPhase = (phase: ExportPhase): void => {
      if (!signal.aborted) sheet.open(phase);
    };
    showPhase({ status: "running" });
    try {
      const { outcome, omitted } = await exportLibrary({
        library,
        imageResizer: services.imageResizer,
        zipArchiver: services.zipArchiver,
        signal,
        onProgress: throttleProgress(progress => showPhase({ status: "running", progress }))
      });
      if (outcome === "shared" && omitted.length > 0) {
        return sheet.open({ status: "incomplete", omitted });
      }
      sheet.close();
      if (outcome === "shared") showToast(t("exportAll.done"));
    } catch (error) {
      if (!(error instanceof CancelledError)) showPhase({ status: "failed" });
    }
  }

  return (
    <>
      <SettingsItem
        icon={Archive}
        title={t("exportAll.title")}
        subtitle={t("exportAll.subtitle")}
        onPress={startExport}
      />
      {sheet.target && (
        <Sheet isOpen={sheet.isOpen} onClose={closeSheet} title={t("exportAll.title")}>
          <ExportStatus phase={sheet.target} onRetry={startExport} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
