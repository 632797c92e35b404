import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { i18next } from "../../i18n";
import { IconButton } from "../Button";
import { showToast } from "../feedback/toast";
import { requestConfirmation } from "../overlay/confirmation";
import { MenuSheet, type MenuAction } from "../overlay/MenuSheet";

/** What the menu of one entity offers, in its list and in its editor. */
export interface EntityActions {
  name: string;
  /** Listed before the actions that every kind has. */
  extraActions?: (MenuAction | false)[];
  /** Resolves to the name of the copy, to confirm it with a toast. */
  duplicate: () => Promise<string | undefined> | undefined;
  share?: () => unknown;
  deletion?: { message: string; run: () => unknown };
}

interface MenuOptions {
  actions: EntityActions;
  hasUnsavedChanges?: boolean;
  /** Called once a deletion is confirmed, before it starts. */
  onDelete?: () => void;
}

export function createMoveActions(
  index: number,
  itemCount: number,
  move: (offset: -1 | 1) => unknown
): (MenuAction | false)[] {
  return [
    index > 0 && { title: i18next.t("editing:moveUp"), icon: ArrowUp, onPress: () => move(-1) },
    index < itemCount - 1 && {
      title: i18next.t("editing:moveDown"),
      icon: ArrowDown,
      onPress: () => move(1)
    }
  ];
}

export function EntityMenu(
  props: MenuOptions & { isOpen: boolean; onClose: () => void }
): ReactElement {
  const { actions, hasUnsavedChanges, onDelete, ...sheetProps } = props;
  const { name, extraActions = [], duplicate, share, deletion } = actions;
  const { t } = useTranslation(["common", "editing"]);
  const subtitle = hasUnsavedChanges ? t("editing:withoutChanges") : undefined;

  async function duplicateEntity(): Promise<void> {
    const copyName = await duplicate();
    if (copyName !== undefined) showToast(t("editing:duplicated", { name: copyName }));
  }

  async function deleteEntity({ message, run }: NonNullable<typeof deletion>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("editing:deleteTitle", { name }),
      message,
      confirmLabel: t("actions.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    onDelete?.();
    await run();
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={name}
      actions={[
        ...extraActions,
        { title: t("actions.duplicate"), subtitle, icon: Copy, onPress: duplicateEntity },
        share !== undefined && {
          title: t("actions.export"),
          subtitle,
          icon: Share,
          onPress: share
        },
        deletion !== undefined && {
          title: t("actions.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteEntity(deletion)
        }
      ]}
    />
  );
}

/** The menu in the header of an entity's own screen. */
export function EntityMenuButton(props: MenuOptions): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t("actions.more")} onPress={() => setIsOpen(true)} />
      <EntityMenu {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
