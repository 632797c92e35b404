import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { startTransition, useMemo, useRef, useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../styles/theme";
import { NoResultsState } from "../feedback/states";
import { SearchField } from "../form/SearchField";
import { GroupedRow } from "../layout/SettingsGroup";
import { useSheetTarget } from "../overlay/useSheetTarget";
import { Text } from "../Text";
import { EntityMenu, type EntityActions } from "./EntityMenu";
import { EntityRow, type RowContent } from "./EntityRow";
import { filterByQuery, MIN_SEARCHABLE_COUNT } from "./search";

export interface ListSection<Item> {
  key: string;
  label?: string;
  /** The first row of the section's surface. */
  headerRow?: ReactElement;
  items: readonly Item[];
}

export interface SearchableListProps<Item> {
  sections: readonly ListSection<Item>[];
  searchPlaceholder: string;
  getKey: (item: Item) => string | number;
  /** Must keep its identity between renders. */
  getSearchText: (item: Item) => string;
  getRowContent: (item: Item) => RowContent;
  getActions: (item: Item) => EntityActions;
  footer?: ReactElement;
}

type Row<Item> = { key: string } & (
  | { type: "label"; label: string }
  | { type: "header"; element: ReactElement; index: number; rowCount: number }
  | { type: "item"; item: Item; index: number; rowCount: number }
);

function flattenSection<Item>({ key, label, headerRow, items }: ListSection<Item>): Row<Item>[] {
  if (items.length === 0) return [];
  const firstIndex = headerRow ? 1 : 0;
  const rowCount = firstIndex + items.length;
  const rows = items.map<Row<Item>>((item, index) => ({
    type: "item",
    key,
    item,
    index: firstIndex + index,
    rowCount
  }));
  if (headerRow) rows.unshift({ type: "header", key, element: headerRow, index: 0, rowCount });
  if (label !== undefined) rows.unshift({ type: "label", key, label });
  return rows;
}

/** A keystroke renders only this field at once; the rows follow in an interruptible render. */
function DeferredSearchField(props: {
  placeholder: string;
  onChange: (query: string) => void;
}): ReactElement {
  const [text, setText] = useState("");
  return (
    <SearchField
      placeholder={props.placeholder}
      query={text}
      onChange={nextText => {
        setText(nextText);
        startTransition(() => props.onChange(nextText));
      }}
    />
  );
}

/** Virtualized, grouped rows with a search field and one menu for all of them. */
export function SearchableList<Item>(props: SearchableListProps<Item>): ReactElement {
  const { sections, searchPlaceholder, getKey, getSearchText, getRowContent, getActions } = props;
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Row<Item>>>(null);
  const menu = useSheetTarget<EntityActions>();
  const [query, setQuery] = useState("");
  const itemCount = sections.reduce((count, { items }) => count + items.length, 0);
  const rows = useMemo(
    () =>
      sections.flatMap(section =>
        flattenSection({
          ...section,
          items: filterByQuery(section.items, query, getSearchText)
        })
      ),
    [sections, query, getSearchText]
  );

  function renderRow(row: Row<Item>, isFirst: boolean): ReactElement {
    if (row.type === "label") {
      return (
        <Text
          variant="label"
          color="textMuted"
          numberOfLines={2}
          style={tw`px-1 pb-1.5 ${isFirst ? "" : "pt-5"}`}
        >
          {row.label}
        </Text>
      );
    }
    return (
      <GroupedRow index={row.index} rowCount={row.rowCount}>
        {row.type === "header" ? (
          row.element
        ) : (
          <EntityRow
            {...getRowContent(row.item)}
            onOpenMenu={() => menu.open(getActions(row.item))}
          />
        )}
      </GroupedRow>
    );
  }

  return (
    <View style={tw`flex-1 w-full max-w-content self-center`}>
      {(itemCount >= MIN_SEARCHABLE_COUNT || query !== "") && (
        <View style={tw`px-4 pb-2 pt-1`}>
          <DeferredSearchField
            placeholder={searchPlaceholder}
            onChange={nextQuery => {
              setQuery(nextQuery);
              listRef.current?.scrollToOffset({ offset: 0, animated: false });
            }}
          />
        </View>
      )}
      {rows.length === 0 ? (
        <NoResultsState query={query} />
      ) : (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={row => `${row.key}/${row.type === "item" ? getKey(row.item) : row.type}`}
          getItemType={row => row.type}
          renderItem={({ item, index }) => renderRow(item, index === 0)}
          ListFooterComponent={props.footer}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // In a browser, "on-drag" also blurs the search field when the results scroll to the top.
          keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
          contentContainerStyle={{ ...tw`px-4 pt-1`, paddingBottom: bottom + 24 }}
        />
      )}
      {menu.target && (
        <EntityMenu actions={menu.target} isOpen={menu.isOpen} onClose={menu.close} />
      )}
    </View>
  );
}
