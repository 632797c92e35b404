import type { QuickReply } from "@inkfern/formats";
import { getNextNumber, insertItem } from "./lists";

const FIRST_ITEM_ID = 1;

/** An empty item with an id that none of `items` has. */
export function createQuickReply(items: readonly QuickReply[]): QuickReply {
  const ids = items.map(({ id }) => id);
  const id = getNextNumber(ids, FIRST_ITEM_ID);
  return { id, label: "", message: "", hidden: false, extensions: {} };
}

/** `items` with a copy of `original` after it. */
export function duplicateQuickReply(
  items: readonly QuickReply[],
  original: QuickReply
): QuickReply[] {
  const index = items.findIndex(({ id }) => id === original.id);
  return insertItem(items, index + 1, { ...original, id: createQuickReply(items).id });
}
