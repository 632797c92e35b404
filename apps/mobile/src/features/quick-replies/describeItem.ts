import { resolveQuickReply } from "@inkfern/core/quickReplies";
import type { QuickReply } from "@inkfern/formats";
import { toExcerpt } from "../../components/library";
import { i18next } from "../../i18n";

export function getItemName({ label, message }: QuickReply): string {
  return (
    toExcerpt(label) || toExcerpt(message.slice(0, 40)) || i18next.t("quickReplies:item.untitled")
  );
}

/** Undefined unless the item is a script with an unsupported command. */
export function describeUnsupportedCommand(
  item: QuickReply,
  disableSend: boolean
): string | undefined {
  const reply = resolveQuickReply(
    item,
    { disableSend, injectInput: false, placeBeforeInput: false },
    ""
  );
  if (reply.type !== "unsupported") return undefined;
  return i18next.t("quickReplies:item.unsupported", { command: reply.command });
}
