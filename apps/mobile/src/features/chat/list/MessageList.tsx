import { selectSwipe, type MessageRange, type MessageWindow } from "@inkfern/core/chat";
import { getMessageKey } from "@inkfern/core/storage";
import type { Message } from "@inkfern/formats";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { IconButton, showErrorToast } from "../../../components";
import { useAccountScope } from "../../../session";
import { useTheme } from "../../../styles/theme";
import { useChatView } from "../chatView";
import { ActionRow } from "./ActionRow";
import { MessageRow, type RowItem } from "./MessageRow";
import { useFollowScroll } from "./useFollowScroll";

const POSITION_OPTIONS = { startRenderingFromBottom: true };
/** The list starts at the top of its last row, which can be taller than the viewport. */
const END_PARAMETERS = { viewOffset: 100_000 };
const ANCHOR_PARAMETERS = { viewOffset: -80 };
const JUMP_BUTTON_ANIMATION = FadeIn.duration(200);

interface MessageListProps {
  range: MessageRange;
  /** `range.messages` with the pending ones. */
  messages: readonly Message[];
  messageWindow: MessageWindow;
  onOpenMenu: (message: Message) => void;
  onEdit: (message: Message) => void;
}

function isSameDay(first: number, second: number): boolean {
  return new Date(first).toDateString() === new Date(second).toDateString();
}

function createRowItems(messages: readonly Message[], range: MessageRange): RowItem[] {
  const lastVisibleIndex = range.hasNewer ? Infinity : messages.length - 1;
  let depth = messages.filter(({ hidden }) => !hidden).length;
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    if (!message.hidden) depth -= 1;
    return {
      message,
      depth,
      startsDay: previous ? !isSameDay(previous.createdAt, message.createdAt) : !range.hasOlder,
      isLast: index === lastVisibleIndex,
      isHighlighted: range.anchorKey !== undefined && getMessageKey(message) === range.anchorKey
    };
  });
}

const getItemKey = ({ message }: RowItem): string => message.id;
const getItemType = ({ message }: RowItem): string => message.role;

export function MessageList(props: MessageListProps): ReactElement {
  const { range, messages, messageWindow, onOpenMenu, onEdit } = props;
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { library, services } = useAccountScope();
  const { session } = useChatView();
  const listRef = useRef<FlashListRef<RowItem>>(null);
  const items = useMemo(() => createRowItems(messages, range), [messages, range]);
  const [anchorIndex] = useState(() => items.findIndex(item => item.isHighlighted));
  const startsAtEnd = range.anchorKey === undefined;
  const scroll = useFollowScroll(listRef, { startsAtEnd, canFollow: !range.hasNewer });
  /** The version of the last reply for which a swipe went past the last alternative. */
  const [offerTarget, setOfferTarget] = useState<Message>();
  const lastMessage = range.hasNewer ? undefined : messages.at(-1);

  function jumpToNewest(): void {
    if (range.hasNewer) void messageWindow.open();
    else scroll.scrollToEnd();
  }

  /**
   * In a browser, FlashList corrects its offset from the last scroll event. A page that is added
   * before the event of the previous correction, a frame later, would undo that correction.
   */
  function loadOlderMessages(): void {
    const loadPage = (): void => void messageWindow.loadOlder().catch(showErrorToast);
    requestAnimationFrame(() => requestAnimationFrame(loadPage));
  }

  const handleGenerationStart = useEffectEvent(jumpToNewest);
  useEffect(
    () =>
      session.store.subscribe(({ pendingMessages }, previous) => {
        if (pendingMessages.length > previous.pendingMessages.length) handleGenerationStart();
      }),
    [session]
  );

  const changeSwipe = useCallback(
    (message: Message, step: 1 | -1) => {
      const swipeIndex = message.activeSwipe + step;
      const isPastLast = swipeIndex === message.swipes.length;
      setOfferTarget(isPastLast ? message : undefined);
      if (swipeIndex < 0) return;
      services.haptics.trigger("selection");
      if (!isPastLast) selectSwipe(library, message, swipeIndex).catch(showErrorToast);
    },
    [library, services]
  );

  const renderItem = useCallback<ListRenderItem<RowItem>>(
    ({ item }) => <MessageRow {...item} onOpenMenu={onOpenMenu} onSwipe={changeSwipe} />,
    [onOpenMenu, changeSwipe]
  );

  return (
    <View
      role="region"
      aria-label={t("list.label")}
      onLayout={scroll.handleViewportLayout}
      style={tw`flex-1`}
    >
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        initialScrollIndex={anchorIndex >= 0 ? anchorIndex : undefined}
        initialScrollIndexParams={anchorIndex >= 0 ? ANCHOR_PARAMETERS : END_PARAMETERS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: "interactive", android: "on-drag" })}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onEndReached={() => void messageWindow.loadNewer().catch(showErrorToast)}
        onEndReachedThreshold={1}
        onScroll={scroll.handleScroll}
        scrollEventThrottle={16}
        onScrollBeginDrag={() => scroll.setIsDragging(true)}
        onScrollEndDrag={() => scroll.setIsDragging(false)}
        onContentSizeChange={scroll.handleContentResize}
        ListFooterComponent={
          lastMessage && (
            <ActionRow
              message={lastMessage}
              offersNewReply={offerTarget === lastMessage}
              onDismissOffer={() => setOfferTarget(undefined)}
              onSwipe={changeSwipe}
              onEdit={onEdit}
              onOpenMenu={onOpenMenu}
            />
          )
        }
      />
      {(scroll.isFarFromEnd || range.hasNewer) && (
        <Animated.View entering={JUMP_BUTTON_ANIMATION} style={tw`absolute bottom-3 self-center`}>
          <IconButton
            variant="raised"
            icon={ArrowDown}
            iconSize={20}
            label={t("list.jumpToNewest")}
            onPress={jumpToNewest}
            style={tw`border border-separator shadow-md`}
          />
        </Animated.View>
      )}
    </View>
  );
}
