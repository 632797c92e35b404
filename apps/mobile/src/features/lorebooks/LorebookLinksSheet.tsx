import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PickerSheet, sortByName } from "../../components/library";
import { useListItems } from "../../hooks";
import { useLibrary } from "../../session";

interface LorebookLinksSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The ids of the linked lorebooks. */
  value: readonly string[];
  /** Called on every tap; the sheet stays open. */
  onChange: (lorebookIds: string[]) => void;
}

export function LorebookLinksSheet(props: LorebookLinksSheetProps): ReactElement {
  const { value, onChange, ...sheetProps } = props;
  const { t } = useTranslation("lorebooks");
  const navigation = useNavigation();
  const lorebooks = useListItems(useLibrary().lorebooks.list);
  return (
    <PickerSheet
      {...sheetProps}
      title={t("links.title")}
      role="checkbox"
      choices={sortByName(lorebooks).map(({ id, name, entryCount, isGlobal }) => ({
        value: id,
        title: name,
        subtitle: t(isGlobal ? "globalEntryCount" : "entryCount", { count: entryCount }),
        icon: BookOpen
      }))}
      selectedValues={value}
      onPick={pickedId =>
        onChange(
          value.includes(pickedId) ? value.filter(id => id !== pickedId) : [...value, pickedId]
        )
      }
      emptyMessage={t("links.empty")}
      manageLabel={t("links.manage")}
      onManage={() => navigation.navigate("Lorebooks")}
    />
  );
}
