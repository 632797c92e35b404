import type { Character, Preset, RegexScope } from "@inkfern/formats";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchItem } from "../../components";
import { getLoadedValue, useAction, useEntity } from "../../hooks";
import { useLibrary } from "../../session";

/** The switch that allows the scripts of one character or preset. */
export function ScopePermissionItem({
  scope
}: {
  scope: Exclude<RegexScope, { type: "global" }>;
}): ReactElement {
  const { t } = useTranslation("regex", { keyPrefix: "groups" });
  const { characters, presets } = useLibrary();
  const repository = scope.type === "character" ? characters : presets;
  const owner = getLoadedValue(useEntity<Character | Preset>(repository, scope.ownerId));
  const isAllowed = owner?.allowsScopedScripts ?? false;
  const permission = useAction((allowsScopedScripts: boolean) =>
    repository.update(scope.ownerId, { allowsScopedScripts })
  );
  return (
    <SwitchItem
      icon={isAllowed ? ShieldCheck : ShieldOff}
      tone={isAllowed ? "accent" : "warning"}
      title={t(`allow.${scope.type}`)}
      subtitle={t(isAllowed ? "allowed" : "blocked")}
      disabled={!owner}
      isOn={isAllowed}
      onChange={permission.run}
    />
  );
}
