import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Skeleton } from "../../components";
import { useTheme } from "../../styles/theme";
import { CARD_ASPECT_RATIO, CharacterCard } from "./CharacterCard";
import type { LibraryEntry } from "./libraryEntries";

const TARGET_COLUMN_WIDTH = 200;
const SKELETON_ROW_COUNT = 3;

function useColumnCount(): number {
  return Math.max(2, Math.floor(useWindowDimensions().width / TARGET_COLUMN_WIDTH));
}

export function CharacterGrid(props: {
  entries: readonly LibraryEntry[];
  query: string;
}): ReactElement {
  const { tw } = useTheme();
  const columnCount = useColumnCount();
  const listRef = useRef<FlashListRef<LibraryEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.query]);

  return (
    <FlashList
      ref={listRef}
      data={props.entries}
      numColumns={columnCount}
      keyExtractor={({ character }) => character.id}
      renderItem={({ item }) => (
        <CharacterCard character={item.character} lastChatAt={item.lastChatAt} />
      )}
      // A character that was just added or chatted with moves to the top and must show there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`px-2.5 pb-3`}
    />
  );
}

export function CharacterGridSkeleton(): ReactElement {
  const { tw } = useTheme();
  const columnCount = useColumnCount();
  return (
    <Skeleton style={tw`flex-1 flex-row flex-wrap overflow-hidden px-2.5`}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={{ width: `${100 / columnCount}%` }}>
          <View
            style={[tw`m-1.5 rounded-card bg-surfaceRaised`, { aspectRatio: CARD_ASPECT_RATIO }]}
          />
        </View>
      ))}
    </Skeleton>
  );
}
