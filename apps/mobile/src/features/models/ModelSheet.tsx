import type { ModelRef } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, SettingsGroup, SettingsItem, Sheet } from "../../components";
import { useIsPro } from "../wallet";
import { OfficialModelGroup } from "./OfficialModelGroup";
import { ProviderKeyGroup } from "./ProviderKeyGroup";
import { useModelSummary } from "./useModelSummary";

interface ModelSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Null marks the account's default model. */
  value: ModelRef | null;
  onChange: (modelRef: ModelRef) => void;
}

export function ModelSheet({ value, onChange, ...sheetProps }: ModelSheetProps): ReactElement {
  const { t } = useTranslation(["models", "common"]);
  const navigation = useNavigation();
  const isPro = useIsPro();
  const selectedRef = useModelSummary(value).modelRef;

  function selectModel(modelRef: ModelRef): void {
    sheetProps.onClose();
    onChange(modelRef);
  }

  return (
    <Sheet {...sheetProps} title={t("model")} subtitle={t("sheet.subtitle")}>
      <OfficialModelGroup selectedRef={selectedRef} onSelect={selectModel} />
      {isPro ? (
        <ProviderKeyGroup selectedRef={selectedRef} onSelect={selectModel} />
      ) : (
        <SettingsGroup label={t("keys.title")}>
          <SettingsItem
            icon={Lock}
            tone="gem"
            title={t("sheet.lockedTitle")}
            badge={<Badge tone="gem" label={t("common:pro")} />}
            subtitle={t("sheet.lockedMessage")}
            onPress={() => navigation.navigate("Wallet")}
          />
        </SettingsGroup>
      )}
    </Sheet>
  );
}
