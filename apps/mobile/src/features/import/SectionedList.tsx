import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { GroupedRow, Text } from "../../components";
import { useTheme } from "../../styles/theme";

export interface ListSection<Item> {
  label: string;
  items: readonly Item[];
}

type Row<Item> = { label: string } | { item: Item; index: number; rowCount: number };

interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  header: ReactElement;
  renderItem: (item: Item) => ReactNode;
}

/** Labelled groups of rows in one virtualized list. A section without items is left out. */
export function SectionedList<Item>(props: SectionedListProps<Item>): ReactElement {
  const { sections, header, renderItem } = props;
  const { tw } = useTheme();
  const rows = useMemo(
    () =>
      sections
        .filter(({ items }) => items.length > 0)
        .flatMap(({ label, items }): Row<Item>[] => [
          { label },
          ...items.map((item, index) => ({ item, index, rowCount: items.length }))
        ]),
    [sections]
  );
  const columnStyle = tw`w-full max-w-content self-center px-4`;

  return (
    <FlashList
      data={rows}
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      getItemType={row => ("label" in row ? "label" : "item")}
      contentContainerStyle={tw`pb-2`}
      ListHeaderComponent={<View style={columnStyle}>{header}</View>}
      renderItem={({ item: row }) => (
        <View style={columnStyle}>
          {"label" in row ? (
            <Text variant="label" color="textMuted" role="heading" style={tw`px-1 pb-1.5 pt-4`}>
              {row.label}
            </Text>
          ) : (
            <GroupedRow index={row.index} rowCount={row.rowCount}>
              {renderItem(row.item)}
            </GroupedRow>
          )}
        </View>
      )}
    />
  );
}
