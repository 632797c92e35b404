import type { Patch } from "@inkfern/core/storage";
import type { Chat } from "@inkfern/formats";
import BookOpen from "lucide-react-native/icons/book-open";
import Cpu from "lucide-react-native/icons/cpu";
import SlidersVertical from "lucide-react-native/icons/sliders-vertical";
import User from "lucide-react-native/icons/user";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsItem, showErrorToast } from "../../components";
import { useListItems, usePreferences } from "../../hooks";
import { useLibrary } from "../../session";
import { LorebookLinksSheet } from "../lorebooks";
import { ModelSheet, useModelSummary } from "../models";
import { PersonaSheet } from "../personas";
import { PresetSheet } from "../presets";

type Picker = "persona" | "preset" | "model" | "lorebooks";

function findName(
  items: readonly { id: string; name: string }[],
  id: string | null
): string | undefined {
  return items.find(item => item.id === id)?.name;
}

/** The chat's persona, preset, model and lorebooks, each with its picker. */
export function ChatSetupGroup({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(["chatSettings", "presets"]);
  const library = useLibrary();
  const [openPicker, setOpenPicker] = useState<Picker>();
  const { defaultPersonaId, activePresetId } = usePreferences();
  const personas = useListItems(library.personas.list);
  const presets = useListItems(library.presets.list);
  const lorebooks = useListItems(library.lorebooks.list);
  const model = useModelSummary(chat.modelRef);
  const personaName = findName(personas, chat.personaId);
  const presetName = findName(presets, chat.presetId);
  const lorebookNames = chat.lorebookIds.flatMap(id => findName(lorebooks, id) ?? []);

  function updateChat(patch: Patch<Chat>): void {
    library.chats.update(chat.id, patch).catch(showErrorToast);
  }

  function getSheetProps(picker: Picker): { isOpen: boolean; onClose: () => void } {
    return { isOpen: openPicker === picker, onClose: () => setOpenPicker(undefined) };
  }

  return (
    <>
      <SettingsGroup>
        <SettingsItem
          icon={User}
          title={t("persona")}
          subtitle={personaName ? undefined : t("followsDefault")}
          value={personaName ?? findName(personas, defaultPersonaId) ?? t("none")}
          onPress={() => setOpenPicker("persona")}
        />
        <SettingsItem
          icon={SlidersVertical}
          title={t("preset")}
          subtitle={presetName ? undefined : t("followsDefault")}
          value={presetName ?? findName(presets, activePresetId) ?? t("presets:builtInName")}
          onPress={() => setOpenPicker("preset")}
        />
        <SettingsItem
          icon={Cpu}
          title={t("model")}
          subtitle={chat.modelRef ? undefined : t("followsDefault")}
          value={model.label}
          onPress={() => setOpenPicker("model")}
        />
        <SettingsItem
          icon={BookOpen}
          title={t("lorebooks")}
          subtitle={lorebookNames.join(", ") || t("lorebooksHint")}
          subtitleLineCount={2}
          value={lorebookNames.length > 0 ? String(lorebookNames.length) : t("none")}
          onPress={() => setOpenPicker("lorebooks")}
        />
      </SettingsGroup>
      <PersonaSheet
        {...getSheetProps("persona")}
        value={chat.personaId}
        onChange={personaId => updateChat({ personaId })}
      />
      <PresetSheet
        {...getSheetProps("preset")}
        value={chat.presetId}
        onChange={presetId => updateChat({ presetId })}
      />
      <ModelSheet
        {...getSheetProps("model")}
        value={chat.modelRef}
        onChange={modelRef => updateChat({ modelRef })}
      />
      <LorebookLinksSheet
        {...getSheetProps("lorebooks")}
        value={chat.lorebookIds}
        onChange={lorebookIds => updateChat({ lorebookIds })}
      />
    </>
  );
}
