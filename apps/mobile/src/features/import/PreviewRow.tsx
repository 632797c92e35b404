import type { PlannedItem } from "@inkfern/core/importing";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ChoiceItem, SettingsItem } from "../../components";
import { useTheme } from "../../styles/theme";
import { describeDetails, getPlannedTitle, listNotices } from "./describeItem";
import { ItemPicture } from "./itemRows";

interface PreviewRowProps {
  item: PlannedItem;
  onToggle: (item: PlannedItem) => void;
  onChooseCharacter: (item: PlannedItem) => void;
}

export function PreviewRow({ item, onToggle, onChooseCharacter }: PreviewRowProps): ReactElement {
  const { t } = useTranslation("importing");
  const { tw } = useTheme();
  const { candidate, character, isIncluded } = item;
  const isChat = candidate.details.kind === "chat";
  const title = getPlannedTitle(item);
  const rowProps = {
    title,
    subtitle: describeDetails(candidate.details, isChat ? candidate.names[0] : undefined),
    subtitleLineCount: 2,
    warning: listNotices(item).join("\n"),
    leading: <ItemPicture candidate={candidate} />
  };
  if (isChat && !character) {
    return <SettingsItem {...rowProps} onPress={() => onChooseCharacter(item)} />;
  }
  return (
    <>
      <ChoiceItem
        {...rowProps}
        role="checkbox"
        isSelected={isIncluded}
        onPress={() => onToggle(item)}
      />
      {isChat && (
        <Button
          variant="raised"
          size="chip"
          icon={UserRoundSearch}
          label={t("chat.changeCharacter")}
          aria-label={t("chat.changeCharacterOf", { name: title })}
          onPress={() => onChooseCharacter(item)}
          style={tw`mb-0.5 ml-14.5 mr-3.5 self-start`}
        />
      )}
    </>
  );
}
