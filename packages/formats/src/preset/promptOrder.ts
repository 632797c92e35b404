import type { PromptBlock } from "../entities";
import { boolean, text } from "../fields/codecs";
import { isObject, toArray, toObject, type JsonObject } from "../fields/json";

/** The only list in `prompt_order` that SillyTavern uses. */
const ACTIVE_LIST_ID = 100001;

export const BUILT_IN_IDENTIFIERS = [
  "main",
  "worldInfoBefore",
  "personaDescription",
  "charDescription",
  "charPersonality",
  "scenario",
  "enhanceDefinitions",
  "nsfw",
  "worldInfoAfter",
  "dialogueExamples",
  "chatHistory",
  "jailbreak"
];

export function getIdentifier(item: unknown): string | undefined {
  return text.decode(toObject(item).identifier);
}

/** Maps each identifier to the first item that has it. */
export function indexByIdentifier(items: unknown): Map<string, JsonObject> {
  const index = new Map<string, JsonObject>();
  for (const item of toArray(items).filter(isObject)) {
    const identifier = getIdentifier(item);
    if (identifier !== undefined && !index.has(identifier)) index.set(identifier, item);
  }
  return index;
}

export function isOrderItemEnabled(item: JsonObject | undefined): boolean {
  return boolean.decode(item?.enabled) ?? false;
}

function isActiveList(list: unknown): boolean {
  return text.decode(toObject(list).character_id) === String(ACTIVE_LIST_ID);
}

/** Without the active list, takes a flat order, then any other list, then the default order. */
export function getOrderItems(source: JsonObject): unknown[] {
  const lists = toArray(source.prompt_order);
  const candidates = [
    toObject(lists.find(isActiveList)).order,
    lists.filter(item => getIdentifier(item) !== undefined),
    ...lists.map(list => toObject(list).order)
  ];
  return (
    candidates.map(toArray).find(items => items.length > 0) ??
    BUILT_IN_IDENTIFIERS.map(identifier => ({
      identifier,
      enabled: identifier !== "enhanceDefinitions"
    }))
  );
}

/**
 * Returns `prompt_order` with `blocks` in the active list. An item that had no block on import
 * keeps its index, and a prompt that the order did not list is added only once it is enabled.
 */
export function writePromptOrder(
  source: JsonObject,
  blocks: PromptBlock[],
  importedIdentifiers: Set<string>
): unknown[] {
  const sourceItems = getOrderItems(source);
  const itemsByIdentifier = indexByIdentifier(sourceItems);
  const pendingItems = blocks.flatMap(({ identifier, enabled }) => {
    const item = itemsByIdentifier.get(identifier);
    if (item) return isOrderItemEnabled(item) === enabled ? item : { ...item, enabled };
    return enabled || !importedIdentifiers.has(identifier) ? { identifier, enabled } : [];
  });
  const blockIdentifiers = new Set([
    ...importedIdentifiers,
    ...blocks.map(block => block.identifier)
  ]);
  const isBlockItem = (item: unknown): boolean => blockIdentifiers.has(getIdentifier(item) ?? "");
  const isFirstItem = (item: unknown): boolean =>
    itemsByIdentifier.get(getIdentifier(item) ?? "") === item;
  const keepsSequence = sourceItems
    .filter(item => isBlockItem(item) && isFirstItem(item))
    .every((item, index) => getIdentifier(item) === getIdentifier(pendingItems[index]));
  let pendingIndex = 0;
  const order = sourceItems.flatMap((item): unknown => {
    if (!isBlockItem(item)) return [item];
    if (isFirstItem(item)) return pendingItems[pendingIndex++] ?? [];
    // A repeated item would take precedence over a block that moved behind it.
    return keepsSequence ? [item] : [];
  });
  order.push(...pendingItems.slice(pendingIndex));

  const lists = toArray(source.prompt_order).filter(list => getIdentifier(list) === undefined);
  const activeList = lists.find(isActiveList);
  if (!activeList) return [...lists, { character_id: ACTIVE_LIST_ID, order }];
  return lists.map(list => (list === activeList ? { ...toObject(list), order } : list));
}
