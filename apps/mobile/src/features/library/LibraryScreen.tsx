import type { CharacterListItem } from "@inkfern/core/storage";
import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import {
  Button,
  EmptyState,
  LoadableView,
  NoResultsState,
  Screen,
  SearchField,
  TabHeader
} from "../../components";
import { filterByQuery } from "../../components/library";
import { useListItems, useLiveList } from "../../hooks";
import { useLibrary } from "../../session";
import { useTheme } from "../../styles/theme";
import { useStartImport } from "../import";
import { DailyClaimCard, GemChip } from "../wallet";
import { CardFanIllustration } from "./CardFanIllustration";
import { CharacterGrid, CharacterGridSkeleton } from "./CharacterGrid";
import { createLibraryEntries } from "./libraryEntries";

/** In a shorter window, the illustration would push every action out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

function useLibraryActions() {
  const { t } = useTranslation(["library", "common"]);
  const navigation = useNavigation();
  return {
    importFiles: { icon: Download, label: t("common:actions.import"), onPress: useStartImport() },
    create: {
      icon: Plus,
      label: t("newCharacter"),
      onPress: () => navigation.navigate("Character")
    },
    generate: {
      icon: Sparkles,
      label: t("generate"),
      onPress: () => navigation.navigate("Generator")
    }
  };
}

function EmptyLibrary(): ReactElement {
  const { t } = useTranslation("library");
  const { height } = useWindowDimensions();
  const { importFiles, create, generate } = useLibraryActions();
  return (
    <EmptyState
      illustration={height >= MIN_ILLUSTRATED_HEIGHT && <CardFanIllustration />}
      title={t("empty.title")}
      message={t("empty.message")}
    >
      <Button {...importFiles} />
      <Button {...create} variant="soft" />
      <Button {...generate} variant="plain" />
    </EmptyState>
  );
}

function FilledLibrary({ characters }: { characters: readonly CharacterListItem[] }): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const { tw } = useTheme();
  const library = useLibrary();
  const { importFiles, create, generate } = useLibraryActions();
  const chats = useListItems(library.chats.list);
  const activity = useListItems(library.chatActivity);
  const [query, setQuery] = useState("");
  const entries = useMemo(
    () => createLibraryEntries(characters, chats, activity),
    [characters, chats, activity]
  );
  const matches = useMemo(
    () =>
      filterByQuery(entries, query, ({ character }) =>
        [character.name, ...character.tags].join(" ")
      ),
    [entries, query]
  );
  return (
    <>
      <View style={tw`max-w-content px-4`}>
        <SearchField placeholder={t("search")} query={query} onChange={setQuery} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={tw`shrink-0 grow-0`}
        contentContainerStyle={tw`gap-2 px-4 pb-1.5 pt-3`}
      >
        <Button {...importFiles} size="compact" />
        <Button {...create} size="compact" variant="surface" label={t("common:actions.new")} />
        <Button {...generate} size="compact" variant="surface" />
      </ScrollView>
      {matches.length > 0 ? (
        <CharacterGrid entries={matches} query={query} />
      ) : (
        <NoResultsState query={query} />
      )}
    </>
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { list } = useLibrary().characters;
  return (
    <Screen>
      <TabHeader title={t("tabs.library")}>
        <GemChip />
      </TabHeader>
      <DailyClaimCard />
      <LoadableView
        loadable={useLiveList(list)}
        onRetry={list.load}
        skeleton={<CharacterGridSkeleton />}
      >
        {characters =>
          characters.length > 0 ? <FilledLibrary characters={characters} /> : <EmptyLibrary />
        }
      </LoadableView>
    </Screen>
  );
}
