import type { Suspension } from "@inkfern/core/regex";
import CirclePause from "lucide-react-native/icons/circle-pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, requestConfirmation } from "../../components";
import { useAction } from "../../hooks";
import { useRegexGuard } from "./regexGuard";

export function SuspensionBanner({ suspension }: { suspension: Suspension }): ReactElement {
  const { t } = useTranslation("regex", { keyPrefix: "problems" });
  const { guard } = useRegexGuard();
  const permission = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("allowTitle"),
      message: t("allowMessage"),
      confirmLabel: t("allowConfirm")
    });
    if (isConfirmed) await guard.allowPattern(suspension);
  });
  const title =
    suspension.type === "script"
      ? t("suspendedTitle")
      : t("suspendedKeyTitle", { source: suspension.source });
  return (
    <Banner icon={CirclePause} tone="warning" title={title} message={t(suspension.reason)}>
      <Button size="compact" variant="surface" label={t("allow")} onPress={permission.run} />
    </Banner>
  );
}
