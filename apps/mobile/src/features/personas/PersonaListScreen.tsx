import Star from "lucide-react-native/icons/star";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Badge } from "../../components";
import { EntityListScreen, toExcerpt } from "../../components/library";
import { usePreferences } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useExport, useStartImport } from "../import";
import { usePersonaActions } from "./usePersonaActions";

export function PersonaListScreen({ navigation }: ScreenProps<"Personas">): ReactElement {
  const { t } = useTranslation("personas");
  const { personas, preferences } = useLibrary();
  const { defaultPersonaId } = usePreferences();
  const getActions = usePersonaActions();
  const exporter = useExport();
  return (
    <EntityListScreen
      list={personas.list}
      labels={t("list", { returnObjects: true })}
      empty={{ icon: UserRound, title: t("empty.title"), message: t("empty.message") }}
      onCreate={() => navigation.navigate("Persona")}
      onImport={useStartImport()}
      onExportAll={ids => exporter.run({ kind: "personas", ids })}
      getActions={persona => ({
        ...getActions(persona),
        extraActions: [
          persona.id !== defaultPersonaId && {
            title: t("makeDefault"),
            icon: Star,
            onPress: () => preferences.set("defaultPersonaId", persona.id)
          }
        ]
      })}
      getRowContent={({ id, name, avatarId, description }) => ({
        title: name,
        badge: id === defaultPersonaId && <Badge label={t("default")} />,
        subtitle: toExcerpt(description) || t("noDescription"),
        leading: <Avatar name={name} avatarId={avatarId} size={48} />,
        onPress: () => navigation.navigate("Persona", { personaId: id })
      })}
    />
  );
}
