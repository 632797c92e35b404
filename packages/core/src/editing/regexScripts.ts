import type { Draft, RegexScope, RegexScript } from "@inkfern/formats";
import { SCOPE_RANKS } from "../regex";
import type { Library } from "../storage";
import { duplicateEntity } from "./duplication";
import { getNextNumber, moveItem } from "./lists";

/** Equal for the scripts that share one order. */
function getScopeKey(scope: RegexScope): string {
  return scope.type === "global" ? scope.type : `${scope.type}/${scope.ownerId}`;
}

/** The scripts of `scope`, in the order in which they run. */
export function selectScopeScripts(
  scripts: readonly RegexScript[],
  scope: RegexScope
): RegexScript[] {
  const scopeKey = getScopeKey(scope);
  return scripts
    .filter(script => getScopeKey(script.scope) === scopeKey)
    .sort((a, b) => a.order - b.order);
}

/** One group for each scope that has scripts, in the order in which the scopes run. */
export function groupScriptsByScope(
  scripts: readonly RegexScript[]
): { key: string; scope: RegexScope; scripts: RegexScript[] }[] {
  const scopesByKey = new Map(scripts.map(({ scope }) => [getScopeKey(scope), scope]));
  return [...scopesByKey]
    .sort(([, a], [, b]) => SCOPE_RANKS[a.type] - SCOPE_RANKS[b.type])
    .map(([key, scope]) => ({ key, scope, scripts: selectScopeScripts(scripts, scope) }));
}

/** The `order` that runs last in `scope`. */
export function getNextOrder(scripts: readonly RegexScript[], scope: RegexScope): number {
  return getNextNumber(selectScopeScripts(scripts, scope).map(({ order }) => order));
}

/** The new script runs last in its scope. */
export async function createRegexScript(
  { regexScripts }: Library,
  draft: Draft<RegexScript>
): Promise<RegexScript> {
  const order = getNextOrder(await regexScripts.list.getAll(), draft.scope);
  return regexScripts.create({ ...draft, order });
}

export async function duplicateRegexScript(
  { regexScripts }: Library,
  scriptId: string
): Promise<RegexScript | undefined> {
  const scripts = await regexScripts.list.getAll();
  return duplicateEntity(regexScripts, scriptId, ({ scope }) => ({
    order: getNextOrder(scripts, scope)
  }));
}

/** Renumbers the whole scope, because scripts from different files can have equal `order` values. */
export async function moveRegexScript(
  { regexScripts }: Library,
  script: RegexScript,
  offset: -1 | 1
): Promise<void> {
  const siblings = selectScopeScripts(await regexScripts.list.getAll(), script.scope);
  const index = siblings.findIndex(({ id }) => id === script.id);
  if (index < 0 || !siblings[index + offset]) return;
  for (const [order, sibling] of moveItem(siblings, index, index + offset).entries()) {
    if (sibling.order !== order) await regexScripts.update(sibling.id, { order });
  }
}
