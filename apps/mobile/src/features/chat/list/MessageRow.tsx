import type { Message } from "@inkfern/formats";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon, Text, Touchable } from "../../../components";
import { formatDay } from "../../../i18n/formatting";
import { useServices } from "../../../session";
import { useTheme } from "../../../styles/theme";
import { useChatView } from "../chatView";
import { MessageBubble } from "./MessageBubble";
import { getSpeakerLabel } from "./speakerLabel";
import { SwipeableReply } from "./SwipeableReply";

export interface RowItem {
  message: Message;
  /** The number of later messages that are not hidden. */
  depth: number;
  startsDay: boolean;
  isLast: boolean;
  isHighlighted: boolean;
}

interface MessageRowProps extends RowItem {
  onOpenMenu: (message: Message) => void;
  onSwipe: (message: Message, step: 1 | -1) => void;
}

const ROW_LAYOUTS = {
  assistant: "flex-row pl-3",
  user: "flex-row-reverse pr-3",
  system: "flex-row justify-center pl-11"
} as const;

function DaySeparator({ time }: { time: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`mb-2.5 mt-1 self-center rounded-full bg-surface px-3 py-1`}>
      <Text variant="label" color="textMuted">
        {formatDay(time)}
      </Text>
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, depth, startsDay, isLast, isHighlighted, onOpenMenu, onSwipe } = props;
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { haptics } = useServices();
  const { session, setup } = useChatView();
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isPending = useStore(session.store, ({ pendingMessages }) =>
    pendingMessages.some(({ id }) => id === message.id)
  );

  function handleLongPress(): void {
    haptics.trigger("impact");
    onOpenMenu(message);
  }

  const content = (
    <View
      style={tw`items-end ${ROW_LAYOUTS[message.role]}`}
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === "mouse")}
      onPointerLeave={() => setIsHovered(false)}
    >
      <MessageBubble
        message={message}
        depth={depth}
        isHighlighted={isHighlighted}
        onLongPress={isPending ? undefined : handleLongPress}
      />
      {/* The long press's equivalent for a mouse, a keyboard and a screen reader. */}
      <Touchable
        aria-label={t("message.options", { name: getSpeakerLabel(message, setup.character) })}
        disabled={isPending}
        onPress={() => onOpenMenu(message)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={tw`h-11 w-11 items-center justify-center rounded-full`}
      >
        {(isHovered || isFocused) && <Icon icon={Ellipsis} color="textMuted" />}
      </Touchable>
    </View>
  );

  return (
    <View style={tw`w-full max-w-content self-center overflow-hidden pt-2.5`}>
      {startsDay && <DaySeparator time={message.createdAt} />}
      {isLast && message.role === "assistant" ? (
        <SwipeableReply
          key={message.id}
          activeSwipe={message.activeSwipe}
          isEnabled={!isPending}
          onSwipe={step => onSwipe(message, step)}
        >
          {content}
        </SwipeableReply>
      ) : (
        content
      )}
    </View>
  );
});
