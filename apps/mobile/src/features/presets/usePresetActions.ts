import { copyPreset, duplicatePreset } from "@inkfern/core/editing";
import { deletePreset } from "@inkfern/core/storage";
import { exportPreset, toSafeFileName, type Preset } from "@inkfern/formats";
import { useTranslation } from "react-i18next";
import type { EntityActions } from "../../components/library";
import { useListItems, usePreferences } from "../../hooks";
import { useLibrary, useServices } from "../../session";
import { useExport } from "../import";
import { BUILT_IN_PRESET_ID, createBuiltInCopy, createBuiltInPreset } from "./builtInPreset";

/** The built-in preset is active while the preference is null or names a deleted preset. */
export function useActivePresetId(): string {
  const { activePresetId } = usePreferences();
  const presets = useListItems(useLibrary().presets.list);
  return presets.find(({ id }) => id === activePresetId)?.id ?? BUILT_IN_PRESET_ID;
}

export function usePresetActions(): (preset: Pick<Preset, "id" | "name">) => EntityActions {
  const { t } = useTranslation("presets");
  const library = useLibrary();
  const { shareSheet } = useServices();
  const exporter = useExport();
  return ({ id, name }) => {
    if (id === BUILT_IN_PRESET_ID) {
      return {
        name,
        duplicate: async () => (await copyPreset(library, createBuiltInCopy())).name,
        share: () => {
          const content = exportPreset(createBuiltInPreset(), []);
          return shareSheet.shareFile(
            { name: toSafeFileName(name, "json"), content },
            "application/json"
          );
        }
      };
    }
    return {
      name,
      duplicate: async () => (await duplicatePreset(library, id))?.name,
      share: () => exporter.run({ kind: "preset", id }),
      deletion: { message: t("deleteMessage"), run: () => deletePreset(library, id) }
    };
  };
}
