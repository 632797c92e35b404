import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EntityListScreen } from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useStartImport } from "../import";
import { useSetActions } from "./useSetActions";

export function QuickReplySetListScreen({
  navigation
}: ScreenProps<"QuickReplySets">): ReactElement {
  const { t } = useTranslation("quickReplies");
  const { quickReplySets } = useLibrary();
  return (
    <EntityListScreen
      list={quickReplySets.list}
      labels={t("list", { returnObjects: true })}
      empty={{ icon: Zap, title: t("empty.title"), message: t("empty.message") }}
      onCreate={() => navigation.navigate("QuickReplySet")}
      onImport={useStartImport()}
      getActions={useSetActions()}
      getRowContent={({ id, name, items, enabled }) => ({
        title: name,
        subtitle: t("itemCount", { count: items.length }),
        icon: Zap,
        onPress: () => navigation.navigate("QuickReplySet", { setId: id }),
        toggle: {
          label: t("enabledSwitch", { name }),
          isOn: enabled,
          save: isOn => quickReplySets.update(id, { enabled: isOn })
        }
      })}
    />
  );
}
