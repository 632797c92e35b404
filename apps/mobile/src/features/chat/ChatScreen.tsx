import { createChatContext, MessageWindow, type BaseChatSetup } from "@inkfern/core/chat";
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorState, NotFoundState, Screen, ScreenHeader } from "../../components";
import type { ScreenProps } from "../../navigation/routes";
import { useAccountScope, useLibrary } from "../../session";
import { useTheme } from "../../styles/theme";
import { useModelSummary } from "../models";
import { useRegexGuard } from "../regex";
import { ChatBackground } from "./ChatBackground";
import { getChatEngine } from "./chatEngine";
import { ChatHeader } from "./ChatHeader";
import { ChatSheets } from "./ChatSheets";
import { ChatViewContext, type ChatSheetName } from "./chatView";
import { ChatNoticeBar } from "./composer/ChatNoticeBar";
import { Composer } from "./composer/Composer";
import { QuickReplyBar } from "./composer/QuickReplyBar";
import { MessageArea } from "./list/MessageArea";
import { LoadingChat } from "./LoadingChat";
import { useChatSetup } from "./useChatSetup";
import { useSessionEffects } from "./useSessionEffects";

const COMPOSER_GAP = 10;

export function ChatScreen({ route }: ScreenProps<"Chat">): ReactElement {
  const { chatId, messageKey } = route.params;
  return <ChatLoader key={chatId} chatId={chatId} messageKey={messageKey} />;
}

function ChatLoader({ chatId, messageKey }: ScreenProps<"Chat">["route"]["params"]): ReactElement {
  const { t } = useTranslation("chat");
  const library = useLibrary();
  const { setup, reload } = useChatSetup(chatId);
  const [messageWindow] = useState(() => new MessageWindow(library, chatId));

  const isLoadingMessages = useStore(messageWindow.store, ({ status }) => status === "loading");

  useEffect(() => messageWindow.followChanges(), [messageWindow]);
  useEffect(() => void messageWindow.open(messageKey), [messageWindow, messageKey]);

  if (setup.status === "loading" || isLoadingMessages) return <LoadingChat />;
  if (setup.status === "ready" && setup.value) {
    return <OpenChat setup={setup.value} messageWindow={messageWindow} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      {setup.status === "error" && <ErrorState error={setup.error} onRetry={reload} />}
      {setup.status === "ready" && <NotFoundState />}
    </Screen>
  );
}

function OpenChat(props: { setup: BaseChatSetup; messageWindow: MessageWindow }): ReactElement {
  const { setup, messageWindow } = props;
  const { tw } = useTheme();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, COMPOSER_GAP);
  const session = getChatEngine(useAccountScope()).getSession(setup.chat.id);
  const { guard, revision } = useRegexGuard();
  const model = useModelSummary(setup.modelRef);
  const replyGemCost = model.replyCost;
  const [sheetName, setSheetName] = useState<ChatSheetName>();
  const isPastFirstRender = useDeferredValue(true, false);
  useSessionEffects(session);

  const view = useMemo(
    () => ({
      session,
      setup,
      scriptContext: { ...createChatContext(setup, guard), revision },
      replyGemCost,
      openSheet: setSheetName
    }),
    [session, setup, guard, revision, replyGemCost]
  );

  return (
    <ChatViewContext value={view}>
      <Screen>
        <ChatBackground name={setup.character.name} />
        <ChatHeader modelName={model.label} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={COMPOSER_GAP - bottomInset}
          style={tw`flex-1`}
        >
          <MessageArea messageWindow={messageWindow} />
          <View
            style={[tw`w-full max-w-content self-center gap-1`, { paddingBottom: bottomInset }]}
          >
            <ChatNoticeBar />
            <QuickReplyBar />
            <Composer />
          </View>
        </KeyboardAvoidingView>
        {isPastFirstRender && (
          <ChatSheets openName={sheetName} onClose={() => setSheetName(undefined)} />
        )}
      </Screen>
    </ChatViewContext>
  );
}
