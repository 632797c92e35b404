import { deleteLoreEntry, duplicateEntity, duplicateLoreEntry } from "@inkfern/core/editing";
import type { Lorebook, LoreEntry } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useTranslation } from "react-i18next";
import { toExcerpt, type EntityActions } from "../../components/library";
import { i18next } from "../../i18n";
import { useLibrary } from "../../session";
import { useExport } from "../import";

export function getEntryName({ title, keys, content }: LoreEntry): string {
  const name = [title, keys.join(", "), content.slice(0, 40)].map(toExcerpt).find(Boolean);
  return name ?? i18next.t("lorebooks:entries.untitled");
}

export function useLorebookActions(): (lorebook: Pick<Lorebook, "id" | "name">) => EntityActions {
  const { t } = useTranslation("lorebooks");
  const navigation = useNavigation();
  const { lorebooks } = useLibrary();
  const exporter = useExport();
  return ({ id, name }) => ({
    name,
    extraActions: [
      {
        title: t("settings.title"),
        icon: Settings2,
        onPress: () => navigation.navigate("LorebookSettings", { lorebookId: id })
      }
    ],
    // A second global copy would put every entry into the prompt twice.
    duplicate: async () =>
      (await duplicateEntity(lorebooks, id, () => ({ isGlobal: false })))?.name,
    share: () => exporter.run({ kind: "lorebook", id }),
    deletion: { message: t("deleteMessage"), run: () => lorebooks.remove(id) }
  });
}

export function useEntryActions(lorebookId: string): (entry: LoreEntry) => EntityActions {
  const { t } = useTranslation("lorebooks");
  const library = useLibrary();
  return entry => ({
    name: getEntryName(entry),
    duplicate: async () => {
      const copy = await duplicateLoreEntry(library, lorebookId, entry.uid);
      return copy && getEntryName(copy);
    },
    deletion: {
      message: t("entries.deleteMessage"),
      run: () => deleteLoreEntry(library, lorebookId, entry.uid)
    }
  });
}
