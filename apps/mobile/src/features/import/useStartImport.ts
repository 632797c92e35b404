import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../hooks";
import { useAccountScope } from "../../session";
import { getImportStore } from "./importStore";

/** Returns a function that opens the file picker, then the Import screen for the chosen files. */
export function useStartImport(): () => void {
  const scope = useAccountScope();
  const navigation = useNavigation();
  const { run } = useAction(async () => {
    const files = await scope.services.filePicker.pickFiles("library");
    if (files.length === 0) return;
    getImportStore(scope).setState({ files });
    navigation.navigate("Import");
  });
  return run;
}
