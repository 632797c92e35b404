import type { ChatListItem } from "@inkfern/core/storage";
import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import LibraryIcon from "lucide-react-native/icons/library";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, EmptyState, LoadableView, Screen, SearchField } from "../../components";
import { SkeletonRows, TabHeader, useSheetTarget } from "../../components";
import { useLiveList } from "../../hooks";
import { useLibrary } from "../../session";
import { useTheme } from "../../styles/theme";
import { useStartImport } from "../import";
import { GemChip } from "../wallet";
import { ChatMenu } from "./ChatMenu";
import { ChatResults } from "./ChatResults";
import { useChatEntries, type ChatEntry } from "./useChatEntries";

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { chats, characters, chatActivity } = useLibrary();
  const chatList = useLiveList(chats.list);
  // Rows that appear before their names and times would change their text and order.
  const details = [useLiveList(characters.list), useLiveList(chatActivity)];
  const loadingDetail = details.find(detail => detail.status === "loading");
  const menu = useSheetTarget<ChatEntry>();
  return (
    <Screen>
      <TabHeader title={t("tabs.chats")}>
        <GemChip />
      </TabHeader>
      <LoadableView
        loadable={loadingDetail ?? chatList}
        onRetry={chats.list.load}
        skeleton={
          <View style={tw`max-w-content`}>
            <SkeletonRows />
          </View>
        }
      >
        {items =>
          items.length > 0 ? <FilledChatList chats={items} onOpenMenu={menu.open} /> : <NoChats />
        }
      </LoadableView>
      {menu.target && <ChatMenu entry={menu.target} isOpen={menu.isOpen} onClose={menu.close} />}
    </Screen>
  );
}

function NoChats(): ReactElement {
  const { t } = useTranslation("chatList");
  const navigation = useNavigation();
  const startImport = useStartImport();
  return (
    <EmptyState icon={MessagesSquare} title={t("empty.title")} message={t("empty.message")}>
      <Button
        icon={LibraryIcon}
        label={t("empty.openLibrary")}
        onPress={() => navigation.navigate("Tabs", { screen: "Library" })}
      />
      <Button variant="soft" icon={Download} label={t("importChat")} onPress={startImport} />
    </EmptyState>
  );
}

interface FilledChatListProps {
  chats: readonly ChatListItem[];
  onOpenMenu: (entry: ChatEntry) => void;
}

function FilledChatList({ chats, onOpenMenu }: FilledChatListProps): ReactElement {
  const { t } = useTranslation("chatList");
  const { tw } = useTheme();
  const startImport = useStartImport();
  const entries = useChatEntries(chats);
  const [query, setQuery] = useState("");
  return (
    <>
      <View style={tw`max-w-content gap-3 px-4 pb-1.5`}>
        <SearchField placeholder={t("search")} query={query} onChange={setQuery} />
        {query === "" && (
          <Button
            size="compact"
            variant="surface"
            icon={Download}
            label={t("importChat")}
            onPress={startImport}
            style={tw`self-start`}
          />
        )}
      </View>
      <ChatResults entries={entries} query={query.trim()} onOpenMenu={onOpenMenu} />
    </>
  );
}
