import type { ModelRef } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, ChoiceItem, SettingsGroup, SettingsItem, Sheet } from "../../components";
import { getLoadedValue } from "../../hooks";
import { useIsPro } from "../wallet";
import { toKeyRef } from "./modelRefs";
import { OfficialModelGroup } from "./OfficialModelGroup";
import { describeKeyTarget, useProviderKeys } from "./providerKeys";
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
  const keys = getLoadedValue(useProviderKeys()) ?? [];
  const selectedRef = useModelSummary(value).modelRef;

  function selectModel(modelRef: ModelRef): void {
    sheetProps.onClose();
    onChange(modelRef);
  }

  return (
    <Sheet {...sheetProps} title={t("model")} subtitle={t("sheet.subtitle")}>
      <OfficialModelGroup selectedRef={selectedRef} onSelect={selectModel} />
      <SettingsGroup label={t("keys.title")}>
        {isPro &&
          keys.map(key => (
            <ChoiceItem
              key={key.id}
              icon={KeyRound}
              title={key.model}
              subtitle={t("sheet.keyTarget", { target: describeKeyTarget(key) })}
              isSelected={toKeyRef(key.id) === selectedRef}
              onPress={() => selectModel(toKeyRef(key.id))}
            />
          ))}
        {isPro ? (
          <SettingsItem
            icon={Plus}
            title={t("keys.add")}
            onPress={() => navigation.navigate("ProviderKey")}
          />
        ) : (
          <SettingsItem
            icon={Lock}
            tone="gem"
            title={t("sheet.lockedTitle")}
            badge={<Badge tone="gem" label={t("common:pro")} />}
            subtitle={t("sheet.lockedMessage")}
            onPress={() => navigation.navigate("Wallet")}
          />
        )}
      </SettingsGroup>
      <Button variant="soft" label={t("title")} onPress={() => navigation.navigate("Models")} />
    </Sheet>
  );
}
