import { MAX_HIT_COUNT, type MessageHit } from "@inkfern/core/search";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Platform, View } from "react-native";
import { NoResultsState, Text } from "../../components";
import { filterByQuery } from "../../components/library";
import { useTheme } from "../../styles/theme";
import { ChatRow } from "./ChatRow";
import type { ChatEntry } from "./useChatEntries";
import { useMessageSearch } from "./useMessageSearch";

type Row =
  | { type: "label"; key: "chats" | "messages" }
  | { type: "chat" | "hit"; key: string; entry: ChatEntry };

function createHitRows(hits: readonly MessageHit[], entries: readonly ChatEntry[]): Row[] {
  const entriesById = new Map(entries.map(entry => [entry.chatId, entry]));
  return hits.flatMap(({ chatId, messageKey, role, text, createdAt }): Row[] => {
    const chatEntry = entriesById.get(chatId);
    if (!chatEntry) return [];
    const excerptPrefix = role === "user" ? "you" : undefined;
    const entry: ChatEntry = { ...chatEntry, time: createdAt, excerpt: text, excerptPrefix };
    return [{ type: "hit", key: messageKey, entry }];
  });
}

function createRows(
  entries: readonly ChatEntry[],
  query: string,
  hits: readonly MessageHit[]
): Row[] {
  const chatRows = filterByQuery(
    entries,
    query,
    entry => `${entry.title} ${entry.characterName}`
  ).map((entry): Row => ({ type: "chat", key: entry.chatId, entry }));
  if (query === "") return chatRows;
  const addLabel = (key: "chats" | "messages", rows: Row[]): Row[] =>
    rows.length > 0 ? [{ type: "label", key }, ...rows] : [];
  return [...addLabel("chats", chatRows), ...addLabel("messages", createHitRows(hits, entries))];
}

interface ChatResultsProps {
  entries: readonly ChatEntry[];
  /** Trimmed. Empty lists every chat. */
  query: string;
  onOpenMenu: (entry: ChatEntry) => void;
}

/** The chats whose names match at once, followed by matching messages as they are found. */
export function ChatResults({ entries, query, onOpenMenu }: ChatResultsProps): ReactElement {
  const { t } = useTranslation("chatList");
  const { tw, colors } = useTheme();
  const { hits, isSearching } = useMessageSearch(query);
  const rows = useMemo(() => createRows(entries, query, hits), [entries, query, hits]);
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (rows.length === 0 && !isSearching) return <NoResultsState query={query} />;

  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.type === "label") {
      return (
        <Text variant="label" color="textMuted" role="heading" style={tw`px-4 pb-1 pt-3`}>
          {t(`results.${item.key}`)}
        </Text>
      );
    }
    const messageKey = item.type === "hit" ? item.key : undefined;
    return (
      <ChatRow {...item.entry} query={query} messageKey={messageKey} onOpenMenu={onOpenMenu} />
    );
  }

  const footer = (isSearching || hits.length === MAX_HIT_COUNT) && (
    <View role="status" style={tw`max-w-content flex-row items-center justify-center gap-2 p-4`}>
      {isSearching && <ActivityIndicator aria-hidden size="small" color={colors.textMuted} />}
      <Text variant="caption" color="textMuted" style={tw`shrink text-center`}>
        {isSearching ? t("results.searching") : t("results.capped", { count: MAX_HIT_COUNT })}
      </Text>
    </View>
  );
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      // A chat that moves to the top must show there, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // In a browser, any scroll would blur the search field.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      ListFooterComponent={footer || null}
      contentContainerStyle={tw`pb-4 pt-1`}
    />
  );
}
