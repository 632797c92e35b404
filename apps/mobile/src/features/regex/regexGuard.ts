import { RegexGuard } from "@inkfern/core/regex";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "../../components";
import { defineAccountSingleton, useAccountScope, type AccountScope } from "../../session";

const getGuardState = defineAccountSingleton(({ library }) => {
  const guard = new RegexGuard(library.store);
  return { guard, loading: guard.load().catch(showErrorToast) };
});

/** The guard gets a new revision once its stored suspensions have loaded. */
function getRegexGuard(scope: AccountScope): RegexGuard {
  return getGuardState(scope).guard;
}

export async function loadRegexGuard(scope: AccountScope): Promise<RegexGuard> {
  const { guard, loading } = getGuardState(scope);
  await loading;
  return guard;
}

/** Renders again whenever a pattern is suspended, allowed or probed. */
export function useRegexGuard(): { guard: RegexGuard; revision: number } {
  const guard = getRegexGuard(useAccountScope());
  return { guard, revision: useSyncExternalStore(guard.subscribe, guard.getRevision) };
}

/** Loads the guard and shows each new suspension once. */
export function useRegexEffects(): void {
  const { t } = useTranslation("regex");
  const navigation = useNavigation();
  const { guard, revision } = useRegexGuard();

  useEffect(() => {
    const notices = guard.takeNotices();
    const [notice] = notices;
    if (!notice) return;
    const message =
      notices.length > 1
        ? t("notice.several", { count: notices.length })
        : t(`notice.${notice.type}`, { name: notice.name });
    const onPress = (): void =>
      notice.type === "script"
        ? navigation.navigate("RegexScripts")
        : navigation.navigate("Lorebooks");
    showToast(message, { tone: "warning", action: { label: t("notice.review"), onPress } });
  }, [guard, revision, navigation, t]);
}
