import { duplicateEntity } from "@inkfern/core/editing";
import type { QuickReplySet } from "@inkfern/formats";
import { useTranslation } from "react-i18next";
import type { EntityActions } from "../../components/library";
import { useLibrary } from "../../session";
import { useExport } from "../import";

export function useSetActions(): (set: QuickReplySet) => EntityActions {
  const { t } = useTranslation("quickReplies");
  const { quickReplySets } = useLibrary();
  const exporter = useExport();
  return ({ id, name }) => ({
    name,
    duplicate: async () => (await duplicateEntity(quickReplySets, id))?.name,
    share: () => exporter.run({ kind: "quickReplySet", id }),
    deletion: { message: t("deleteMessage"), run: () => quickReplySets.remove(id) }
  });
}
