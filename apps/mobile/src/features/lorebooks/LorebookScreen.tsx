import { findSuspendedKeys, updateLoreEntry } from "@inkfern/core/editing";
import type { Lorebook, LoreEntry } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, EmptyState, IconButton, Screen, ScreenHeader } from "../../components";
import {
  EntityLoader,
  EntityMenuButton,
  SearchableList,
  toExcerpt,
  type RowContent
} from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useRegexGuard } from "../regex";
import { getEntryName, useEntryActions, useLorebookActions } from "./actions";

function getSearchText({ title, keys, secondaryKeys, content }: LoreEntry): string {
  return [title, ...keys, ...secondaryKeys, content].join("\n");
}

function EntryList({ lorebook }: { lorebook: Lorebook }): ReactElement {
  const { id: lorebookId, entries, isGlobal } = lorebook;
  const { t } = useTranslation("lorebooks");
  const navigation = useNavigation();
  const library = useLibrary();
  const { guard } = useRegexGuard();
  const label = t(isGlobal ? "globalEntryCount" : "entryCount", { count: entries.length });
  const sections = useMemo(() => [{ key: "entries", label, items: entries }], [label, entries]);

  function renderBadge({ keys, secondaryKeys, constant }: LoreEntry): ReactElement | undefined {
    if (constant) return <Badge label={t("entries.constant")} />;
    if (keys.length === 0) return <Badge tone="warning" label={t("entries.noKeys")} />;
    const suspensions = findSuspendedKeys([...keys, ...secondaryKeys], lorebook.name, guard);
    return suspensions.length > 0 ? (
      <Badge tone="warning" label={t("entries.paused")} />
    ) : undefined;
  }

  function getRowContent(entry: LoreEntry): RowContent {
    const { uid, title, keys, content, enabled } = entry;
    const name = getEntryName(entry);
    const hasKeyLine = title.trim() !== "" && keys.length > 0;
    const keyLine = hasKeyLine ? t("entries.keyLine", { keys: keys.join(", ") }) : "";
    return {
      title: name,
      badge: renderBadge(entry),
      subtitle: [keyLine, content].map(toExcerpt).filter(Boolean).join("\n"),
      onPress: () => navigation.navigate("LoreEntry", { lorebookId, uid }),
      toggle: {
        label: t("entries.enabledSwitch", { name }),
        isOn: enabled,
        save: isOn => updateLoreEntry(library, lorebookId, uid, { enabled: isOn })
      }
    };
  }

  return (
    <SearchableList
      sections={sections}
      searchPlaceholder={t("entries.search")}
      getKey={entry => entry.uid}
      getSearchText={getSearchText}
      getRowContent={getRowContent}
      getActions={useEntryActions(lorebookId)}
    />
  );
}

export function LorebookScreen({ navigation, route }: ScreenProps<"Lorebook">): ReactElement {
  const { lorebookId } = route.params;
  const { t } = useTranslation("lorebooks");
  const getActions = useLorebookActions();
  const createEntry = (): void => navigation.navigate("LoreEntry", { lorebookId });
  return (
    <EntityLoader repository={useLibrary().lorebooks} id={lorebookId} title={t("list.title")}>
      {lorebook =>
        lorebook && (
          <Screen>
            <ScreenHeader title={lorebook.name}>
              <EntityMenuButton actions={getActions(lorebook)} onDelete={navigation.goBack} />
              {lorebook.entries.length > 0 && (
                <IconButton
                  icon={Plus}
                  iconSize={24}
                  variant="plain"
                  label={t("entries.create")}
                  onPress={createEntry}
                />
              )}
            </ScreenHeader>
            {lorebook.entries.length > 0 ? (
              <EntryList lorebook={lorebook} />
            ) : (
              <EmptyState
                icon={ScrollText}
                title={t("entries.emptyTitle")}
                message={t("entries.emptyMessage")}
              >
                <Button icon={Plus} label={t("entries.create")} onPress={createEntry} />
              </EmptyState>
            )}
          </Screen>
        )
      }
    </EntityLoader>
  );
}
