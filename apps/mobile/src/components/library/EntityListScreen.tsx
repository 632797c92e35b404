import type { LiveList } from "@inkfern/core/storage";
import type { Named } from "@inkfern/formats";
import Download from "lucide-react-native/icons/download";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getLoadedValue, useLiveList } from "../../hooks";
import { useTheme } from "../../styles/theme";
import { Button, IconButton } from "../Button";
import { EmptyState } from "../feedback/EmptyState";
import { LoadableView } from "../feedback/states";
import type { IconComponent } from "../Icon";
import { Screen, ScreenHeader } from "../layout/Screen";
import { Text } from "../Text";
import { sortByName } from "./search";
import { SearchableList, type ListSection, type SearchableListProps } from "./SearchableList";

type ListItem = Named & { id: string };

interface ListLabels {
  title: string;
  create: string;
  import: string;
  search: string;
  hint: string;
}

interface EntityListScreenProps<Item> extends Pick<
  SearchableListProps<Item>,
  "getRowContent" | "getActions"
> {
  list: LiveList<Item>;
  labels: ListLabels;
  /** Absent for a list that always has a row. */
  empty?: { icon: IconComponent; title: string; message: string };
  /** Defaults to one section, sorted by name. */
  createSections?: (items: readonly Item[]) => ListSection<Item>[];
  onCreate: () => void;
  onImport: () => void;
  /** Receives the ids in the order of the rows. */
  onExportAll?: (ids: string[]) => void;
}

function createSortedSection<Item extends Named>(items: readonly Item[]): ListSection<Item>[] {
  return [{ key: "all", items: sortByName(items) }];
}

function getName({ name }: Named): string {
  return name;
}

/** The screen that lists the library's entities of one kind. */
export function EntityListScreen<Item extends ListItem>(
  props: EntityListScreenProps<Item>
): ReactElement {
  const {
    list,
    labels,
    empty,
    createSections = createSortedSection,
    onCreate,
    onImport,
    onExportAll
  } = props;
  const { t } = useTranslation("editing");
  const { tw } = useTheme();
  const loadable = useLiveList(list);
  const isEmpty = empty !== undefined && loadable.status === "ready" && loadable.value.length === 0;
  const sections = createSections(getLoadedValue(loadable) ?? []);
  const exportAll = (): void =>
    onExportAll?.(sections.flatMap(({ items }) => items.map(({ id }) => id)));
  const footer = (
    <View style={tw`gap-4 pt-2`}>
      <Text variant="caption" color="textMuted" style={tw`px-1`}>
        {labels.hint}
      </Text>
      {onExportAll && (
        <Button variant="surface" icon={Share} label={t("exportAll")} onPress={exportAll} />
      )}
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title={labels.title}>
        {!isEmpty && (
          <>
            <IconButton icon={Download} label={labels.import} onPress={onImport} />
            <IconButton
              icon={Plus}
              iconSize={24}
              variant="plain"
              label={labels.create}
              onPress={onCreate}
            />
          </>
        )}
      </ScreenHeader>
      {isEmpty ? (
        <EmptyState {...empty}>
          <Button icon={Plus} label={labels.create} onPress={onCreate} />
          <Button variant="soft" icon={Download} label={labels.import} onPress={onImport} />
        </EmptyState>
      ) : (
        <LoadableView loadable={loadable} onRetry={list.load}>
          {() => (
            <SearchableList
              sections={sections}
              searchPlaceholder={labels.search}
              getKey={item => item.id}
              getSearchText={getName}
              getRowContent={props.getRowContent}
              getActions={props.getActions}
              footer={footer}
            />
          )}
        </LoadableView>
      )}
    </Screen>
  );
}
