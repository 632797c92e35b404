import type { PickedFile } from "@inkfern/core/platform";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components";
import { useAction } from "../../hooks";
import { useAccountScope, useServices } from "../../session";
import { getImportStore } from "./importStore";

function useImportFiles(): (files: PickedFile[]) => void {
  const { t } = useTranslation("importing");
  const scope = useAccountScope();
  const navigation = useNavigation();
  return files => {
    if (files.length === 0) return;
    const { phase, startScan } = getImportStore(scope).getState();
    if (phase.status === "saving") return showToast(t("busy"), { tone: "warning" });
    void startScan(files);
    navigation.navigate("Import", undefined, { pop: true });
  };
}

/** Returns a function that opens the file picker, then the Import screen for the chosen files. */
export function useStartImport(): () => void {
  const { filePicker } = useServices();
  const importFiles = useImportFiles();
  return useAction(async () => importFiles(await filePicker.pickFiles("library"))).run;
}

/** Starts an import of the files that are dropped on the window. */
export function useFileDropEffects(): void {
  const { filePicker } = useServices();
  const importFiles = useEffectEvent(useImportFiles());
  useEffect(() => filePicker.subscribeToDrops(files => importFiles(files)), [filePicker]);
}
