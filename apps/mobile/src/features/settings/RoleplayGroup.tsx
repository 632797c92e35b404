import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import KeyRound from "lucide-react-native/icons/key-round";
import Regex from "lucide-react-native/icons/regex";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import UserRound from "lucide-react-native/icons/user-round";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsItem } from "../../components";
import { useListItems, usePreferences } from "../../hooks";
import { formatNumber } from "../../i18n/formatting";
import { useLibrary } from "../../session";
import { useModelSummary } from "../models";
import { useDefaultPersona } from "./useDefaultPersona";

function formatCount({ length }: readonly unknown[]): string | undefined {
  return length > 0 ? formatNumber(length) : undefined;
}

export function RoleplayGroup(): ReactElement {
  const { t } = useTranslation(["settings", "presets"]);
  const navigation = useNavigation();
  const library = useLibrary();
  const { activePresetId } = usePreferences();
  const persona = useDefaultPersona();
  const personas = useListItems(library.personas.list);
  const lorebooks = useListItems(library.lorebooks.list);
  const preset = useListItems(library.presets.list).find(({ id }) => id === activePresetId);
  const scripts = useListItems(library.regexScripts.list);
  const setCount = useListItems(library.quickReplySets.list).length;
  const model = useModelSummary(null);

  const rows = [
    { route: "Personas", icon: UserRound, value: persona?.name ?? formatCount(personas) },
    { route: "Lorebooks", icon: BookOpen, value: formatCount(lorebooks) },
    { route: "Presets", icon: SlidersHorizontal, value: preset?.name ?? t("presets:builtInName") },
    { route: "RegexScripts", icon: Regex, value: formatCount(scripts) },
    {
      route: "QuickReplySets",
      icon: Zap,
      value: setCount > 0 ? t("roleplay.setCount", { count: setCount }) : undefined
    },
    {
      route: "Models",
      icon: KeyRound,
      value: model.availability === "available" ? model.label : undefined
    }
  ] as const;

  return (
    <SettingsGroup label={t("roleplay.title")}>
      {rows.map(({ route, icon, value }) => (
        <SettingsItem
          key={route}
          icon={icon}
          title={t(`roleplay.${route}`)}
          value={value}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </SettingsGroup>
  );
}
