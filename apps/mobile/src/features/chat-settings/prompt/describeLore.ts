import type { ActivationReason } from "@inkfern/core/lore";
import type { LoreEntry } from "@inkfern/formats";
import { i18next } from "../../../i18n";

export function getEntryTitle({ title, keys }: LoreEntry): string {
  return title.trim() || keys.join(", ") || i18next.t("chatSettings:prompt.lore.untitled");
}

export function describeActivation(reason: ActivationReason): string {
  const t = i18next.getFixedT(null, "chatSettings", "prompt.lore");
  if (reason.type !== "key") return t(reason.type);
  const { key, location } = reason;
  switch (location.type) {
    case "message":
      return location.depth === 0
        ? t("inLastMessage", { key })
        : t("inMessage", { key, number: location.messageIndex + 1 });
    case "field":
      return t("inField", { key, field: t(`fields.${location.field}`) });
    case "recursion":
      return t("inEntry", { key, title: getEntryTitle(location.entry) });
  }
}
