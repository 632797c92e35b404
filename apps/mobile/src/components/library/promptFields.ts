import type { GenerationType, Role } from "@inkfern/formats";
import { useTranslation } from "react-i18next";
import { createIntegerSchema } from "../form/fieldSchemas";
import type { Choice } from "../overlay/ChoiceSheet";

const GENERATION_TYPES = [
  "normal",
  "continue",
  "swipe",
  "regenerate",
  "impersonate",
  "quiet"
] as const;

/** A depth, or another number of messages. */
export const countSchema = createIntegerSchema({ min: 0, max: 10_000 });
export const orderSchema = createIntegerSchema({ min: -1_000_000, max: 1_000_000 });

/** One choice for each key of `titles`, a group of translations, in its order. */
export function createChoices<Value extends string>(
  titles: Record<Value, string>
): Choice<Value>[] {
  return (Object.keys(titles) as Value[]).map(value => ({ value, title: titles[value] }));
}

export function useRoleChoices(): Choice<Role>[] {
  const { t } = useTranslation();
  return createChoices<Role>(t("roles", { returnObjects: true }));
}

export function useTriggerChoices(): Choice<GenerationType>[] {
  const { t } = useTranslation("editing");
  return GENERATION_TYPES.map(value => ({ value, title: t(`triggers.${value}`) }));
}
