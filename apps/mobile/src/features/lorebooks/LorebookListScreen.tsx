import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EntityListScreen } from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useStartImport } from "../import";
import { useLorebookActions } from "./actions";

export function LorebookListScreen({ navigation }: ScreenProps<"Lorebooks">): ReactElement {
  const { t } = useTranslation("lorebooks");
  const { lorebooks } = useLibrary();
  return (
    <EntityListScreen
      list={lorebooks.list}
      labels={t("list", { returnObjects: true })}
      empty={{ icon: BookOpen, title: t("empty.title"), message: t("empty.message") }}
      onCreate={() => navigation.navigate("LorebookSettings")}
      onImport={useStartImport()}
      getActions={useLorebookActions()}
      getRowContent={({ id, name, entryCount, isGlobal }) => ({
        title: name,
        subtitle: t(isGlobal ? "globalEntryCount" : "entryCount", { count: entryCount }),
        icon: BookOpen,
        onPress: () => navigation.navigate("Lorebook", { lorebookId: id }),
        toggle: {
          label: t("globalSwitch", { name }),
          isOn: isGlobal,
          save: isOn => lorebooks.update(id, { isGlobal: isOn })
        }
      })}
    />
  );
}
