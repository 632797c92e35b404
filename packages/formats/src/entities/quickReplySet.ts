import type { Draft, Entity, Extensions, Named } from "./common";

export interface QuickReply {
  /** Unique within the set. */
  id: number;
  label: string;
  message: string;
  hidden: boolean;
  extensions: Extensions;
}

export interface QuickReplySet extends Entity, Named {
  /** In display order. */
  items: QuickReply[];
  /** Whether the set appears in the quick-reply bar. */
  enabled: boolean;
  /** Whether an item fills the composer without sending. */
  disableSend: boolean;
  /** Whether an item is joined with the draft instead of replacing it. */
  injectInput: boolean;
  placeBeforeInput: boolean;
  extensions: Extensions;
}

export function createQuickReplySetDraft(
  fields: Partial<Draft<QuickReplySet>> = {}
): Draft<QuickReplySet> {
  return {
    name: "",
    items: [],
    enabled: true,
    disableSend: false,
    injectInput: false,
    placeBeforeInput: false,
    extensions: {},
    ...fields
  };
}
