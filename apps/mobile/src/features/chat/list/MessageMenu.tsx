import { branchChat, deleteMessage } from "@inkfern/core/chat";
import { getMessageText, type Message } from "@inkfern/formats";
import { StackActions, useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import GitBranch from "lucide-react-native/icons/git-branch";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet, showErrorToast, showToast } from "../../../components";
import { useAction } from "../../../hooks";
import { formatDayAndTime } from "../../../i18n/formatting";
import { useLibrary } from "../../../session";
import { useChatView } from "../chatView";
import { useCopyText } from "../useCopyText";
import { getSpeakerLabel } from "./speakerLabel";

interface MessageMenuProps {
  message: Message;
  isOpen: boolean;
  onClose: () => void;
  onEdit: (message: Message) => void;
}

export function MessageMenu({ message, isOpen, onClose, onEdit }: MessageMenuProps): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const library = useLibrary();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const { session, setup } = useChatView();
  const { chat, character } = setup;
  const otherSwipeCount = message.swipes.length - 1;

  const openBranch = useAction(async () => {
    showToast(t("actions.branching"));
    const title = t("actions.branchTitle", { title: chat.title || character.name });
    const branch = await branchChat(library, chat, message, title);
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.push("Chat", { chatId: branch.id }));
    showToast(t("actions.branched"));
  });

  async function deleteWithUndo(): Promise<void> {
    const undoDeletion = await deleteMessage(library, message);
    // The notice's action can refer to the deleted message.
    session.dismissNotice();
    const onPress = (): void => void undoDeletion().catch(showErrorToast);
    showToast(t("actions.deleted"), { action: { label: t("common:actions.undo"), onPress } });
  }

  return (
    <MenuSheet
      title={getSpeakerLabel(message, character)}
      subtitle={formatDayAndTime(message.createdAt)}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        { title: t("actions.copy"), icon: Copy, onPress: () => copyText(getMessageText(message)) },
        { title: t("common:actions.edit"), icon: Pencil, onPress: () => onEdit(message) },
        {
          title: t(message.hidden ? "actions.unhide" : "actions.hide"),
          subtitle: message.hidden ? undefined : t("actions.hideHint", { name: character.name }),
          icon: message.hidden ? Eye : EyeOff,
          onPress: () => library.messages.update(message, { hidden: !message.hidden })
        },
        {
          title: t("actions.branch"),
          subtitle: t("actions.branchHint"),
          icon: GitBranch,
          onPress: openBranch.run
        },
        {
          title: t("common:actions.delete"),
          subtitle:
            otherSwipeCount > 0 ? t("actions.deleteHint", { count: otherSwipeCount }) : undefined,
          icon: Trash,
          isDestructive: true,
          onPress: deleteWithUndo
        }
      ]}
    />
  );
}
