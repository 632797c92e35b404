import type { ImportResult } from "@inkfern/core/importing";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile, Text } from "../../components";
import { formatNumber } from "../../i18n/formatting";
import { useTheme } from "../../styles/theme";

function getOutcome(result: ImportResult): "stopped" | "nothingAdded" | "partial" | "complete" {
  if (result.isCancelled) return "stopped";
  if (result.added.length === 0) return "nothingAdded";
  return result.failures.length > 0 ? "partial" : "complete";
}

export function ResultSummary({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation("importing");
  const { tw } = useTheme();
  const outcome = getOutcome(result);
  const isComplete = outcome === "complete";
  const counts = [
    { label: t("result.added"), count: result.added.length, color: "accent" },
    { label: t("result.skipped"), count: result.skippedCount, color: "text" },
    { label: t("result.failed"), count: result.failures.length, color: "danger" }
  ] as const;
  return (
    <View role="status" style={tw`items-center gap-3 pt-2`}>
      <IconTile
        icon={isComplete ? CircleCheck : CircleAlert}
        tone={isComplete ? "accent" : "warning"}
        size="large"
      />
      <Text variant="heading" role="heading" style={tw`text-center`}>
        {t(`result.${outcome}`)}
      </Text>
      <View style={tw`mt-1 flex-row flex-wrap gap-2 self-stretch`}>
        {counts.map(({ label, count, color }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={t("result.count", { count, label })}
            style={tw`grow basis-20 items-center rounded-group bg-surface px-2 py-3`}
          >
            <Text variant="title" color={count > 0 ? color : "textMuted"}>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
