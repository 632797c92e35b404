import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Section, SettingsGroup, SettingsItem } from "../../components";
import { getLoadedValue } from "../../hooks";
import { ProLock } from "../wallet";
import { describeKeyTarget, useProviderKeys } from "./providerKeys";
import { useKeyRemoval } from "./useKeyRemoval";

/** The Free plan's view of provider keys: the lock, and the keys that remain from Pro. */
export function LockedKeys(): ReactElement {
  const { t } = useTranslation(["models", "common"]);
  const keys = getLoadedValue(useProviderKeys()) ?? [];
  const removal = useKeyRemoval();
  return (
    <>
      <Section label={t("keys.title")}>
        <ProLock title={t("keys.lockedTitle")} message={t("keys.hint")} />
      </Section>
      {keys.length > 0 && (
        <SettingsGroup label={t("keys.storedTitle")} hint={t("keys.storedHint")}>
          {keys.map(key => (
            <SettingsItem
              key={key.id}
              icon={KeyRound}
              tone="gem"
              title={key.model}
              subtitle={describeKeyTarget(key)}
              accessory={
                <IconButton
                  icon={Trash}
                  iconSize={20}
                  variant="muted"
                  label={t("common:actions.remove", { name: key.model })}
                  onPress={() => removal.run(key)}
                />
              }
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
