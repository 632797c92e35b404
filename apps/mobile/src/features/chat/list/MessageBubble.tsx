import { isReplyInProgress } from "@inkfern/core/chat";
import { prepareDisplayText } from "@inkfern/core/prompt";
import { getPromptName, type Message } from "@inkfern/formats";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { Icon, Text, type IconComponent } from "../../../components";
import { useLibrary } from "../../../session";
import { useTheme } from "../../../styles/theme";
import { useChatView } from "../chatView";
import { Markdown } from "../markdown/Markdown";
import { Reasoning } from "./Reasoning";
import { TypingDots } from "./TypingDots";

const LOCK_POLL_INTERVAL_MS = 1500;
const LONG_PRESS_DELAY_MS = 350;

const BUBBLE_SHAPES = {
  assistant: "bg-surface rounded-bl-md",
  user: "bg-userBubble rounded-br-md",
  system: "bg-surfaceRaised"
} as const;

/** Whether a stored "streaming" status has no writer in any tab, as after app termination. */
function useIsAbandoned(messageId: string, isStreamingElsewhere: boolean): boolean {
  const library = useLibrary();
  const [abandonedId, setAbandonedId] = useState<string>();
  const shouldPoll = isStreamingElsewhere && abandonedId !== messageId;

  useEffect(() => {
    if (!shouldPoll) return;
    const checkLock = async (): Promise<void> => {
      if (!(await isReplyInProgress(library, messageId))) setAbandonedId(messageId);
    };
    void checkLock();
    const timer = setInterval(() => void checkLock(), LOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [library, messageId, shouldPoll]);

  return isStreamingElsewhere && abandonedId === messageId;
}

function StatusLabel({ icon, label }: { icon: IconComponent; label: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Icon icon={icon} size={14} color="textMuted" />
      <Text variant="label" color="textMuted" style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

function EmptyContent({ name, isTyping }: { name: string; isTyping: boolean }): ReactElement {
  const { t } = useTranslation("chat");
  if (isTyping) return <TypingDots label={t("message.typing", { name })} />;
  return (
    <Text variant="caption" color="textMuted">
      {t("message.empty")}
    </Text>
  );
}

interface MessageBubbleProps {
  message: Message;
  depth: number;
  isHighlighted: boolean;
  onLongPress: (() => void) | undefined;
}

/** The only component that renders again while its reply streams. */
export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { message, depth, isHighlighted, onLongPress } = props;
  const { id, role, index, name, hidden, status } = message;
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { session, setup, scriptContext } = useChatView();
  const liveReply = useStore(session.store, state =>
    state.liveReply?.messageId === id ? state.liveReply : null
  );
  const { text = "", reasoning = "" } = liveReply ?? message.swipes[message.activeSwipe] ?? {};
  const isStreaming = status === "streaming";
  const isAbandoned = useIsAbandoned(id, isStreaming && !liveReply);
  const displayText = useMemo(
    () => prepareDisplayText(text, { source: role, index, depth, isStreaming }, scriptContext),
    [text, role, index, depth, isStreaming, scriptContext]
  );
  const hasOtherSpeaker =
    role === "assistant" && name !== "" && name !== getPromptName(setup.character);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={isHighlighted ? "highlighted-message" : "message"}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLongPress}
      style={[
        tw`shrink gap-2 rounded-card px-3.5 py-2.5 ${BUBBLE_SHAPES[role]}`,
        { cursor: "auto" },
        hidden && tw`border border-dashed border-controlTrack bg-transparent`,
        isHighlighted && tw`border-2 border-accent`
      ]}
    >
      {hidden && <StatusLabel icon={EyeOff} label={t("message.hidden")} />}
      {hasOtherSpeaker && (
        <Text variant="label" color="accent">
          {name}
        </Text>
      )}
      {reasoning !== "" && (
        <Reasoning
          key={id}
          text={reasoning}
          options={{ index, depth, isStreaming }}
          isInProgress={liveReply !== null && text === ""}
        />
      )}
      <Markdown
        text={displayText}
        isStreaming={isStreaming}
        highlightsDialogue={role !== "user"}
        fallback={<EmptyContent name={name} isTyping={liveReply !== null} />}
      />
      {(status === "error" || isAbandoned) && (
        <StatusLabel icon={CircleAlert} label={t("message.interrupted")} />
      )}
    </Pressable>
  );
}
