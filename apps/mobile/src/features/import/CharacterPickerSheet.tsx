import type { ImportPlan } from "@inkfern/core/importing";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, type SheetProps } from "../../components";
import { PickerSheet, sortByName } from "../../components/library";
import { AVATAR_SIZE } from "./CardAvatar";
import { ItemPicture } from "./itemRows";

type PickableCharacter = ImportPlan["characters"][number];

interface CharacterPickerSheetProps extends SheetProps {
  subtitle: string | undefined;
  characters: readonly PickableCharacter[];
  selectedId?: string | null;
  onPick: (character: PickableCharacter) => void;
  /** The button below the list; it also closes the sheet. */
  actionLabel: string;
  onAction?: () => void;
}

export function CharacterPickerSheet(props: CharacterPickerSheetProps): ReactElement {
  const { characters, selectedId, onPick, actionLabel, onAction, ...sheetProps } = props;
  const { t } = useTranslation("importing");
  const choices = useMemo(
    () =>
      sortByName(characters).map(({ id, name, avatarId, candidate }) => ({
        value: id,
        title: name,
        leading: candidate ? (
          <ItemPicture candidate={candidate} />
        ) : (
          <Avatar name={name} avatarId={avatarId} size={AVATAR_SIZE} />
        )
      })),
    [characters]
  );
  return (
    <PickerSheet
      {...sheetProps}
      role="radio"
      choices={choices}
      selectedValues={selectedId ? [selectedId] : []}
      emptyMessage={t("chat.noCharacters")}
      onPick={pickedId => characters.filter(({ id }) => id === pickedId).forEach(onPick)}
      manageLabel={actionLabel}
      onManage={() => {
        sheetProps.onClose();
        onAction?.();
      }}
    />
  );
}
