import { copyPreset } from "@inkfern/core/editing";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Button,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  SettingsGroup,
  SettingsItem,
  Text
} from "../../components";
import { EntityMenuButton } from "../../components/library";
import { useAction } from "../../hooks";
import { formatNumber } from "../../i18n/formatting";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useTheme } from "../../styles/theme";
import { createBuiltInCopy, createBuiltInPreset } from "./builtInPreset";
import { useActivePresetId, usePresetActions } from "./usePresetActions";

export function BuiltInPresetView({
  navigation
}: Pick<ScreenProps<"Preset">, "navigation">): ReactElement {
  const { t } = useTranslation("presets");
  const { tw } = useTheme();
  const library = useLibrary();
  const getActions = usePresetActions();
  const preset = createBuiltInPreset();
  const isActive = useActivePresetId() === preset.id;
  const activation = useAction(() => library.preferences.set("activePresetId", null));
  const customization = useAction(async () => {
    const { id } = await copyPreset(library, createBuiltInCopy());
    navigation.replace("Preset", { presetId: id });
  });
  const renderValue = (
    name: "temperature" | "topP" | "maxTokens" | "contextSize"
  ): ReactElement => (
    <SettingsItem
      title={t(`editor.${name}`)}
      subtitle={t(`editor.${name}Hint`)}
      value={formatNumber(preset[name])}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={preset.name}>
        {isActive && <Badge label={t("active")} />}
        <EntityMenuButton actions={getActions(preset)} />
      </ScreenHeader>
      <ScreenScrollView>
        <SettingsGroup label={t("editor.samplers")}>
          {renderValue("temperature")}
          {renderValue("topP")}
        </SettingsGroup>
        <SettingsGroup label={t("editor.sizes")}>
          {renderValue("maxTokens")}
          {renderValue("contextSize")}
        </SettingsGroup>
        <SettingsGroup label={t("editor.promptTemplate")} hint={t("builtInMessage")}>
          <Text selectable style={tw`px-3.5 py-3`}>
            {preset.promptTemplate}
          </Text>
        </SettingsGroup>
        {!isActive && <Button variant="soft" label={t("activate")} onPress={activation.run} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon={Copy}
          label={t("customize")}
          isLoading={customization.isPending}
          onPress={customization.run}
          style={tw`flex-1`}
        />
      </ScreenFooter>
    </Screen>
  );
}
