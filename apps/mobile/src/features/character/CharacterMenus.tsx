import { deleteCharacter, listCharacterChats } from "@inkfern/core/storage";
import { StackActions, useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileBraces from "lucide-react-native/icons/file-braces";
import FileImage from "lucide-react-native/icons/file-image";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, MenuSheet, requestConfirmation, showToast } from "../../components";
import { useAction } from "../../hooks";
import { useLibrary } from "../../session";
import { useExport } from "../import";
import { duplicateCharacter } from "./duplicateCharacter";

interface CharacterMenusProps {
  characterId: string;
  name: string;
  /** Runs `followUp` once the character is stored with every edit. */
  saveThen: (followUp: () => void) => void;
  /** Closes the screen without asking about unsaved changes. */
  onDelete: () => void;
}

/** The Export and More buttons of a stored character, with their sheets. */
export function CharacterMenus(props: CharacterMenusProps): ReactElement {
  const { characterId, name, saveThen, onDelete } = props;
  const { t } = useTranslation(["character", "common"]);
  const navigation = useNavigation();
  const library = useLibrary();
  const exportFile = useExport();
  const [openMenu, setOpenMenu] = useState<"export" | "more">();
  const closeMenu = (): void => setOpenMenu(undefined);

  function exportCharacter(format: "png" | "json"): void {
    saveThen(() => exportFile.run({ kind: "character", id: characterId, format }));
  }

  const duplicate = useAction(async () => {
    const copy = await duplicateCharacter(library, characterId);
    if (!copy) return;
    showToast(t("duplicated", { name: copy.name }));
    navigation.dispatch(StackActions.push("Character", { characterId: copy.id }));
  });

  async function confirmAndDelete(): Promise<void> {
    const chats = await listCharacterChats(library, characterId);
    const isConfirmed = await requestConfirmation({
      title: t("deletion.title", { name }),
      message: t("deletion.message", { count: chats.length }),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    onDelete();
    await deleteCharacter(library, characterId);
    showToast(t("deletion.done", { name }));
  }

  return (
    <>
      <IconButton
        variant="overlay"
        icon={Share}
        iconSize={20}
        label={t("common:actions.export")}
        onPress={() => setOpenMenu("export")}
      />
      <IconButton
        variant="overlay"
        icon={Ellipsis}
        iconSize={20}
        label={t("common:actions.more")}
        onPress={() => setOpenMenu("more")}
      />
      <MenuSheet
        title={t("common:actions.export")}
        isOpen={openMenu === "export"}
        onClose={closeMenu}
        actions={[
          {
            icon: FileImage,
            title: t("export.png"),
            subtitle: t("export.pngHint"),
            onPress: () => exportCharacter("png")
          },
          {
            icon: FileBraces,
            title: t("export.json"),
            subtitle: t("export.jsonHint"),
            onPress: () => exportCharacter("json")
          }
        ]}
      />
      <MenuSheet
        title={name}
        isOpen={openMenu === "more"}
        onClose={closeMenu}
        actions={[
          {
            icon: Copy,
            title: t("common:actions.duplicate"),
            onPress: () => saveThen(duplicate.run)
          },
          {
            icon: Trash,
            title: t("common:actions.delete"),
            isDestructive: true,
            onPress: confirmAndDelete
          }
        ]}
      />
    </>
  );
}
