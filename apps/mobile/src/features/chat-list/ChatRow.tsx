import { createSnippet, splitByMatches } from "@inkfern/core/search";
import { useNavigation } from "@react-navigation/native";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar, IconButton, Text, Touchable } from "../../components";
import { formatTimeOrDay } from "../../i18n/formatting";
import { useServices } from "../../session";
import { useTheme } from "../../styles/theme";
import { toPlainText } from "../chat";
import type { ChatEntry } from "./useChatEntries";

interface ChatRowProps extends ChatEntry {
  query: string;
  /** Makes the row a search hit, which opens the chat at this message and has no menu. */
  messageKey?: string;
  onOpenMenu: (entry: ChatEntry) => void;
}

export const ChatRow = memo(function ChatRow(props: ChatRowProps): ReactElement {
  const { query, messageKey, onOpenMenu, ...entry } = props;
  const { chatId, title, excerptPrefix } = entry;
  const { t } = useTranslation(["chatList", "common"]);
  const { tw } = useTheme();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isHit = messageKey !== undefined;
  const plainText = toPlainText(entry.excerpt);

  function highlightMatches(text: string): ReactNode[] {
    return splitByMatches(text, query).map((span, index) =>
      span.isMatch ? (
        <Text key={index} color="accent" style={tw`bg-accentSoft font-bold`}>
          {span.text}
        </Text>
      ) : (
        span.text
      )
    );
  }

  function openMenuByLongPress(): void {
    haptics.trigger("impact");
    onOpenMenu(entry);
  }

  return (
    <View style={tw`w-full max-w-content flex-row items-center`}>
      <Touchable
        feedback="tint"
        onPress={() => navigation.navigate("Chat", { chatId, messageKey })}
        onLongPress={isHit ? undefined : openMenuByLongPress}
        style={tw`flex-1 flex-row items-center gap-3 py-2.5 pl-4 ${isHit ? "pr-4" : ""}`}
      >
        <Avatar name={entry.characterName} avatarId={entry.avatarId} size={isHit ? 40 : 54} />
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Text variant="strong" numberOfLines={1} style={tw`min-w-1/2 flex-1`}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {formatTimeOrDay(entry.time)}
            </Text>
          </View>
          <Text color="textMuted" numberOfLines={isHit ? 2 : 1}>
            {excerptPrefix && (
              <Text color={excerptPrefix === "draft" ? "accent" : "textMuted"}>
                {t(excerptPrefix)}
              </Text>
            )}
            {isHit ? highlightMatches(createSnippet(plainText, query)) : plainText}
            {entry.excerpt === "" && t("noMessages")}
          </Text>
        </View>
      </Touchable>
      {!isHit && (
        <IconButton
          icon={EllipsisVertical}
          iconSize={18}
          variant="muted"
          label={t("common:actions.moreFor", { name: title })}
          onPress={() => onOpenMenu(entry)}
        />
      )}
    </View>
  );
});
