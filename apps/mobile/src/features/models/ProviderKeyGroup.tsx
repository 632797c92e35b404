import type { ModelRef } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceItem, IconButton, RetryItem, SettingsGroup, SettingsItem } from "../../components";
import { getLoadedValue } from "../../hooks";
import { useAccountScope } from "../../session";
import { toKeyRef } from "./modelRefs";
import { describeKeyTarget, getProviderKeyStore, useProviderKeys } from "./providerKeys";

interface ProviderKeyGroupProps {
  selectedRef: ModelRef | null;
  onSelect: (modelRef: ModelRef) => void;
}

export function ProviderKeyGroup({ selectedRef, onSelect }: ProviderKeyGroupProps): ReactElement {
  const { t } = useTranslation("models");
  const navigation = useNavigation();
  const { list } = getProviderKeyStore(useAccountScope());
  const keys = useProviderKeys();
  return (
    <SettingsGroup label={t("keys.title")} hint={t("keys.hint")}>
      {keys.status === "error" && <RetryItem error={keys.error} onRetry={list.load} />}
      {getLoadedValue(keys)?.map(key => (
        <ChoiceItem
          key={key.id}
          icon={KeyRound}
          title={key.model}
          subtitle={describeKeyTarget(key)}
          isSelected={toKeyRef(key.id) === selectedRef}
          onPress={() => onSelect(toKeyRef(key.id))}
          accessory={
            <IconButton
              icon={Pencil}
              iconSize={18}
              variant="muted"
              label={t("keys.edit", { model: key.model })}
              onPress={() => navigation.navigate("ProviderKey", { keyId: key.id })}
            />
          }
        />
      ))}
      <SettingsItem
        icon={Plus}
        title={t("keys.add")}
        titleColor="accent"
        onPress={() => navigation.navigate("ProviderKey")}
      />
    </SettingsGroup>
  );
}
