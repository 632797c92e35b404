import { useNavigation } from "@react-navigation/native";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, type Choice } from "../../components";
import { PickerSheet, sortByName, toExcerpt } from "../../components/library";
import { useListItems, usePreferences } from "../../hooks";
import { useLibrary } from "../../session";

interface PersonaSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Null, or the id of a deleted persona, follows the default persona. */
  value: string | null;
  onChange: (personaId: string | null) => void;
}

export function PersonaSheet({ value, onChange, ...sheetProps }: PersonaSheetProps): ReactElement {
  const { t } = useTranslation("personas");
  const navigation = useNavigation();
  const personas = useListItems(useLibrary().personas.list);
  const { defaultPersonaId } = usePreferences();
  const defaultChoice: Choice<string | null> = {
    value: null,
    icon: Star,
    title: t("sheet.followDefault"),
    subtitle: personas.find(({ id }) => id === defaultPersonaId)?.name ?? t("sheet.noDefault")
  };
  const choices = sortByName(personas).map(({ id, name, avatarId, description }) => ({
    value: id,
    title: name,
    subtitle: toExcerpt(description),
    leading: <Avatar name={name} avatarId={avatarId} size={32} />
  }));
  const isEmpty = personas.length === 0;
  return (
    <PickerSheet
      {...sheetProps}
      title={t("sheet.title")}
      role="radio"
      choices={isEmpty ? [] : [defaultChoice, ...choices]}
      selectedValues={[personas.some(({ id }) => id === value) ? value : null]}
      onPick={onChange}
      emptyMessage={t("empty.message")}
      manageLabel={t(isEmpty ? "list.create" : "sheet.manage")}
      onManage={() => (isEmpty ? navigation.navigate("Persona") : navigation.navigate("Personas"))}
    />
  );
}
