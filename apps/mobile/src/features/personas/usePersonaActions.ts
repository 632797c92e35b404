import { duplicatePersona } from "@inkfern/core/editing";
import { deletePersona } from "@inkfern/core/storage";
import type { Persona } from "@inkfern/formats";
import { useTranslation } from "react-i18next";
import type { EntityActions } from "../../components/library";
import { useLibrary } from "../../session";
import { useExport } from "../import";

export function usePersonaActions(): (persona: Persona) => EntityActions {
  const { t } = useTranslation("personas");
  const library = useLibrary();
  const exporter = useExport();
  return ({ id, name }) => ({
    name,
    duplicate: async () => (await duplicatePersona(library, id))?.name,
    share: () => exporter.run({ kind: "personas", ids: [id] }),
    deletion: { message: t("deleteMessage"), run: () => deletePersona(library, id) }
  });
}
