import FileSearch from "lucide-react-native/icons/file-search";
import LibraryBig from "lucide-react-native/icons/library-big";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, ProgressBar, Text } from "../../components";
import { useTheme } from "../../styles/theme";
import { useImportStore } from "./importStore";

interface ImportProgressViewProps {
  status: "scanning" | "saving";
  onCancel: () => void;
}

export function ImportProgressView({ status, onCancel }: ImportProgressViewProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const { tw } = useTheme();
  const progress = useImportStore(state => state.progress);
  const title = t(`progress.${status}`);
  const message = progress
    ? t("progress.position", { number: progress.fileIndex + 1, total: progress.fileCount })
    : t("progress.opening");
  return (
    <EmptyState
      icon={status === "scanning" ? FileSearch : LibraryBig}
      title={title}
      message={message}
    >
      <ProgressBar label={title} fraction={progress?.fraction ?? 0} />
      <Text variant="caption" color="textMuted" numberOfLines={1} style={tw`min-h-5 text-center`}>
        {progress?.fileName}
      </Text>
      <Button variant="soft" label={t("common:actions.cancel")} onPress={onCancel} />
    </EmptyState>
  );
}
