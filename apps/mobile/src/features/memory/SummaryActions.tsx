import { CompletionError } from "@inkfern/core/completion";
import { skipBacklog, SummaryError, type SummaryJob } from "@inkfern/core/memory";
import type { Chat } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Layers from "lucide-react-native/icons/layers";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";
import { Banner, Button, ProgressBar, requestConfirmation, showToast } from "../../components";
import { SettingsGroup, SettingsItem } from "../../components";
import { useAction } from "../../hooks";
import { useAccountScope } from "../../session";
import { useTheme } from "../../styles/theme";
import { getChatMemory } from "./chatMemory";
import { describeSummaryError } from "./describeSummaryError";
import { useSummaryPlan, type PricedPlan } from "./useSummaryPlan";

/** "Summarize now" with its price, or the backlog's choices, or the progress of a running job. */
export function SummaryActions({ chat }: { chat: Chat }): ReactElement {
  const { summarizer } = getChatMemory(useAccountScope());
  const job = useStore(summarizer.jobs, jobs => jobs[chat.id]);
  if (job?.status === "running") {
    return <SummaryProgress job={job} onCancel={() => summarizer.cancel(chat.id)} />;
  }
  return <IdleActions chat={chat} jobError={job?.error} />;
}

interface SummaryProgressProps {
  job: Extract<SummaryJob, { status: "running" }>;
  onCancel: () => void;
}

function SummaryProgress({ job, onCancel }: SummaryProgressProps): ReactElement {
  const { t } = useTranslation(["memory", "common"]);
  const { tw, colors } = useTheme();
  const { completedCount, requestCount } = job;
  const isCatchingUp = requestCount > 1;
  const title = isCatchingUp
    ? t("summary.progress", { number: completedCount + 1, total: requestCount })
    : t("summary.running");
  return (
    <SettingsGroup hint={isCatchingUp ? t("summary.progressHint") : undefined}>
      <View role="status">
        <SettingsItem
          leading={<ActivityIndicator aria-hidden color={colors.accent} />}
          title={title}
          accessory={
            <Button
              size="compact"
              variant="plain"
              label={t("common:actions.cancel")}
              onPress={onCancel}
            />
          }
        />
        {isCatchingUp && (
          <View style={tw`px-3.5 pb-3.5`}>
            <ProgressBar label={title} fraction={completedCount / requestCount} />
          </View>
        )}
      </View>
    </SettingsGroup>
  );
}

function IdleActions({ chat, jobError }: { chat: Chat; jobError: unknown }): ReactElement {
  const { t } = useTranslation(["memory", "common"]);
  const plan = useSummaryPlan(chat);
  const { summarizer } = getChatMemory(useAccountScope());
  const error = plan.status === "error" ? plan.error : jobError;
  const errorAction =
    plan.status === "error"
      ? { label: t("common:actions.retry"), onPress: plan.reload }
      : { label: t("errors.dismiss"), onPress: () => summarizer.dismissFailure(chat.id) };
  return (
    <>
      {error !== undefined && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title={t("errors.title")}
          message={describeSummaryError(error)}
        >
          <Button size="compact" variant="surface" {...errorAction} />
        </Banner>
      )}
      {plan.status === "loading" && (
        <Button variant="soft" isLoading label={t("common:loading")} onPress={plan.reload} />
      )}
      {plan.status === "ready" && <PlanActions chat={chat} plan={plan.value} />}
    </>
  );
}

function PlanActions({ chat, plan }: { chat: Chat; plan: PricedPlan }): ReactElement {
  const { t } = useTranslation(["memory", "common"]);
  const scope = useAccountScope();
  const navigation = useNavigation();
  const { requestCount, messageCount, gemCost, hasBacklog } = plan;
  const price = t("common:gems", { count: gemCost });
  const addPrice = (label: string): string =>
    gemCost > 0 ? t("summary.withPrice", { label, price }) : label;

  function confirmCatchUp(): Promise<boolean> {
    return requestConfirmation({
      title: t("backlog.confirmTitle", { price }),
      message: t("backlog.confirmMessage", { count: requestCount }),
      confirmLabel: t("backlog.catchUp")
    });
  }

  const summarize = useAction(
    async () => {
      if (requestCount > 1 && gemCost > 0 && !(await confirmCatchUp())) return;
      await getChatMemory(scope).summarizer.summarize(chat.id, requestCount);
      scope.services.haptics.trigger("success");
    },
    // The chat's job reports the other failures.
    error => {
      if (error instanceof CompletionError && error.code === "insufficient_gems") {
        navigation.navigate("Wallet", { requiredGems: gemCost });
      } else if (error instanceof SummaryError && error.code === "already_running") {
        showToast(describeSummaryError(error), { tone: "warning" });
      }
    }
  );
  const skip = useAction(() => skipBacklog(scope.library, chat.id));

  if (requestCount <= 1) {
    const isUpToDate = requestCount === 0;
    return (
      <Button
        variant="soft"
        icon={isUpToDate ? Check : Sparkles}
        disabled={isUpToDate}
        label={isUpToDate ? t("summary.upToDate") : addPrice(t("summary.now"))}
        onPress={summarize.run}
      />
    );
  }
  const explanation = t("backlog.message", { count: requestCount });
  return (
    <Banner
      icon={Layers}
      tone="accent"
      title={t("backlog.title", { count: messageCount })}
      message={
        hasBacklog && chat.autoSummarize ? `${explanation} ${t("backlog.paused")}` : explanation
      }
    >
      <Button size="compact" label={addPrice(t("backlog.catchUp"))} onPress={summarize.run} />
      <Button size="compact" variant="surface" label={t("backlog.skip")} onPress={skip.run} />
    </Banner>
  );
}
