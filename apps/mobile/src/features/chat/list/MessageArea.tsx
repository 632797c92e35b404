import type { MessageRange, MessageWindow } from "@inkfern/core/chat";
import type { Message } from "@inkfern/formats";
import { memo, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Avatar, Button, EmptyState, LoadableView, useSheetTarget } from "../../../components";
import { useTheme } from "../../../styles/theme";
import { appendPrice, useChatView } from "../chatView";
import { MessageEditor } from "./MessageEditor";
import { MessageList } from "./MessageList";
import { MessageMenu } from "./MessageMenu";

function EmptyChat(): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { session, setup, replyGemCost } = useChatView();
  const { name, avatarId } = setup.character;
  return (
    <EmptyState
      illustration={
        <View style={tw`mb-2`}>
          <Avatar name={name} avatarId={avatarId} size={96} />
        </View>
      }
      title={t("list.emptyTitle")}
      message={t("list.emptyMessage", { name })}
    >
      <Button
        variant="soft"
        label={appendPrice(t("list.openScene"), replyGemCost)}
        onPress={() => void session.generateReply({ type: "normal" })}
      />
    </EmptyState>
  );
}

/** Pending messages replace their stored versions, or follow the last stored message. */
function mergeMessages(range: MessageRange, pending: readonly Message[]): readonly Message[] {
  if (pending.length === 0 || range.hasNewer) return range.messages;
  const messagesById = new Map([...range.messages, ...pending].map(item => [item.id, item]));
  return [...messagesById.values()];
}

function LoadedMessages(props: {
  range: MessageRange;
  messageWindow: MessageWindow;
}): ReactElement {
  const { range, messageWindow } = props;
  const { session } = useChatView();
  const menu = useSheetTarget<Message>();
  const [editedMessage, setEditedMessage] = useState<Message>();
  const pendingMessages = useStore(session.store, state => state.pendingMessages);
  const messages = useMemo(() => mergeMessages(range, pendingMessages), [range, pendingMessages]);
  const isEmpty = messages.length === 0;
  const hasOnlyUnloadedMessages = isEmpty && (range.hasOlder || range.hasNewer);

  useEffect(() => {
    if (hasOnlyUnloadedMessages) void messageWindow.open();
  }, [hasOnlyUnloadedMessages, messageWindow]);

  return (
    <>
      {isEmpty ? (
        <EmptyChat />
      ) : (
        <MessageList
          key={range.revision}
          range={range}
          messages={messages}
          messageWindow={messageWindow}
          onOpenMenu={menu.open}
          onEdit={setEditedMessage}
        />
      )}
      {menu.target && (
        <MessageMenu
          message={menu.target}
          isOpen={menu.isOpen}
          onClose={menu.close}
          onEdit={setEditedMessage}
        />
      )}
      {editedMessage && (
        <MessageEditor message={editedMessage} onClose={() => setEditedMessage(undefined)} />
      )}
    </>
  );
}

export const MessageArea = memo(function MessageArea(props: { messageWindow: MessageWindow }) {
  const { messageWindow } = props;
  const { tw } = useTheme();
  const loadable = useStore(messageWindow.store);
  return (
    <View style={tw`flex-1`}>
      <LoadableView loadable={loadable} onRetry={() => void messageWindow.open()}>
        {range => <LoadedMessages range={range} messageWindow={messageWindow} />}
      </LoadableView>
    </View>
  );
});
