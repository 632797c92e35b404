import { groupScriptsByScope, moveRegexScript, selectScopeScripts } from "@inkfern/core/editing";
import { getScriptProblem } from "@inkfern/core/regex";
import type { RegexScope, RegexScript } from "@inkfern/formats";
import Regex from "lucide-react-native/icons/regex";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components";
import {
  createMoveActions,
  EntityListScreen,
  toExcerpt,
  type EntityActions,
  type ListSection,
  type RowContent
} from "../../components/library";
import { useListItems } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { useExport, useStartImport } from "../import";
import { useRegexGuard } from "./regexGuard";
import { ScopePermissionItem } from "./ScopePermissionItem";
import { useScriptActions } from "./useScriptActions";

export function RegexScriptListScreen({ navigation }: ScreenProps<"RegexScripts">): ReactElement {
  const { t } = useTranslation("regex");
  const library = useLibrary();
  const { guard } = useRegexGuard();
  const exporter = useExport();
  const getScriptActions = useScriptActions();
  const scripts = useListItems(library.regexScripts.list);
  const owners = {
    character: useListItems(library.characters.list),
    preset: useListItems(library.presets.list)
  };

  function describeScope(scope: RegexScope): Pick<ListSection<RegexScript>, "label" | "headerRow"> {
    if (scope.type === "global") return { label: t("groups.global") };
    const name = owners[scope.type].find(({ id }) => id === scope.ownerId)?.name;
    return {
      label: t(`groups.${scope.type}`, { name: name ?? t("groups.deletedOwner") }),
      headerRow: <ScopePermissionItem key={scope.ownerId} scope={scope} />
    };
  }

  function getActions(script: RegexScript): EntityActions {
    const siblingIds = selectScopeScripts(scripts, script.scope).map(({ id }) => id);
    const extraActions = createMoveActions(
      siblingIds.indexOf(script.id),
      siblingIds.length,
      offset => moveRegexScript(library, script, offset)
    );
    return { ...getScriptActions(script), extraActions };
  }

  function getRowContent(script: RegexScript): RowContent {
    const { id, name, findRegex, disabled } = script;
    const problem = getScriptProblem(script, guard);
    const isSuspended = problem?.type === "suspended";
    return {
      title: name,
      badge: problem && (
        <Badge tone={isSuspended ? "warning" : "danger"} label={t(`problems.${problem.type}`)} />
      ),
      subtitle: isSuspended ? t(`problems.${problem.suspension.reason}`) : toExcerpt(findRegex),
      subtitleLineCount: isSuspended ? 5 : 1,
      onPress: () => navigation.navigate("RegexScript", { scriptId: id }),
      toggle: {
        label: t("enabledSwitch", { name }),
        isOn: !disabled,
        save: isOn => library.regexScripts.update(id, { disabled: !isOn })
      }
    };
  }

  return (
    <EntityListScreen
      list={library.regexScripts.list}
      labels={t("list", { returnObjects: true })}
      empty={{ icon: Regex, title: t("empty.title"), message: t("empty.message") }}
      createSections={items =>
        groupScriptsByScope(items).map(group => ({
          key: group.key,
          items: group.scripts,
          ...describeScope(group.scope)
        }))
      }
      onCreate={() => navigation.navigate("RegexScript")}
      onImport={useStartImport()}
      onExportAll={ids => exporter.run({ kind: "regexScripts", ids })}
      getActions={getActions}
      getRowContent={getRowContent}
    />
  );
}
