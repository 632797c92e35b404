import { toPresetListItem } from "@inkfern/core/storage";
import CircleCheck from "lucide-react-native/icons/circle-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components";
import { EntityListScreen, sortByName } from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useStartImport } from "../import";
import { BUILT_IN_PRESET_ID, createBuiltInPreset } from "./builtInPreset";
import { describePreset } from "./describePreset";
import { useActivePresetId, usePresetActions } from "./usePresetActions";

export function PresetListScreen({ navigation }: ScreenProps<"Presets">): ReactElement {
  const { t } = useTranslation("presets");
  const { presets, preferences } = useLibrary();
  const activePresetId = useActivePresetId();
  const getActions = usePresetActions();
  return (
    <EntityListScreen
      list={presets.list}
      labels={t("list", { returnObjects: true })}
      createSections={items => [
        { key: "builtIn", label: t("builtIn"), items: [toPresetListItem(createBuiltInPreset())] },
        { key: "own", label: t("own"), items: sortByName(items) }
      ]}
      onCreate={() => navigation.navigate("Preset")}
      onImport={useStartImport()}
      getActions={preset => ({
        ...getActions(preset),
        extraActions: [
          preset.id !== activePresetId && {
            title: t("activate"),
            icon: CircleCheck,
            onPress: () =>
              preferences.set("activePresetId", preset.id === BUILT_IN_PRESET_ID ? null : preset.id)
          }
        ]
      })}
      getRowContent={preset => ({
        title: preset.name,
        badge: preset.id === activePresetId && <Badge label={t("active")} />,
        subtitle: describePreset(preset),
        icon: SlidersHorizontal,
        onPress: () => navigation.navigate("Preset", { presetId: preset.id })
      })}
    />
  );
}
