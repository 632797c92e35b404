import { duplicateRegexScript } from "@inkfern/core/editing";
import type { RegexScript } from "@inkfern/formats";
import { useTranslation } from "react-i18next";
import type { EntityActions } from "../../components/library";
import { useLibrary } from "../../session";
import { useExport } from "../import";

export function useScriptActions(): (script: RegexScript) => EntityActions {
  const { t } = useTranslation("regex");
  const library = useLibrary();
  const exporter = useExport();
  return ({ id, name }) => ({
    name,
    duplicate: async () => (await duplicateRegexScript(library, id))?.name,
    share: () => exporter.run({ kind: "regexScripts", ids: [id] }),
    deletion: { message: t("deleteMessage"), run: () => library.regexScripts.remove(id) }
  });
}
