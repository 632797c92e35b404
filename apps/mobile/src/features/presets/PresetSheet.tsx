import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PickerSheet, sortByName } from "../../components/library";
import { useListItems, usePreferences } from "../../hooks";
import { useLibrary } from "../../session";
import { describePreset } from "./describePreset";

interface PresetSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Null, or the id of a deleted preset, follows the active preset. */
  value: string | null;
  onChange: (presetId: string | null) => void;
}

export function PresetSheet({ value, onChange, ...sheetProps }: PresetSheetProps): ReactElement {
  const { t } = useTranslation("presets");
  const navigation = useNavigation();
  const presets = useListItems(useLibrary().presets.list);
  const { activePresetId } = usePreferences();
  const activeName = presets.find(({ id }) => id === activePresetId)?.name ?? t("builtInName");
  return (
    <PickerSheet<string | null>
      {...sheetProps}
      title={t("sheet.title")}
      role="radio"
      choices={[
        { value: null, title: t("sheet.followActive"), subtitle: activeName },
        ...sortByName(presets).map(preset => ({
          value: preset.id,
          title: preset.name,
          subtitle: describePreset(preset)
        }))
      ]}
      selectedValues={[presets.some(({ id }) => id === value) ? value : null]}
      onPick={onChange}
      manageLabel={t("sheet.manage")}
      onManage={() => navigation.navigate("Presets")}
    />
  );
}
