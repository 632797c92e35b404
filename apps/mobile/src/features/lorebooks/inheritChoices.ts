import { useTranslation } from "react-i18next";
import type { Choice } from "../../components";

/** The choices of a setting whose null value inherits. */
export function useInheritChoices(): Choice<boolean | null>[] {
  const { t } = useTranslation("lorebooks");
  return [
    { value: null, title: t("inherit.default") },
    { value: true, title: t("inherit.on") },
    { value: false, title: t("inherit.off") }
  ];
}
