import { planSummary, SummaryError, type SummaryPlan } from "@inkfern/core/memory";
import type { Loadable } from "@inkfern/core/storage";
import type { Chat } from "@inkfern/formats";
import { useCallback, useEffect } from "react";
import { useAsyncValue } from "../../hooks";
import { useAccountScope } from "../../session";
import { resolveClient } from "./chatMemory";

export interface PricedPlan extends SummaryPlan {
  gemCost: number;
}

/** Follows the chat's summary and its finished messages. */
export function useSummaryPlan(chat: Chat): Loadable<PricedPlan> & { reload: () => void } {
  const { id, modelRef, autoSummaryEvery } = chat;
  const scope = useAccountScope();
  const { library } = scope;
  const loadable = useAsyncValue(
    useCallback(
      async signal => {
        const client = await resolveClient(scope, modelRef);
        if (!client) throw new SummaryError("model_unavailable");
        const plan = await planSummary(library, { id, autoSummaryEvery }, client.limits, signal);
        return { ...plan, gemCost: plan.requestCount * client.gemCosts.summary };
      },
      [scope, library, id, modelRef, autoSummaryEvery]
    )
  );

  const { reload } = loadable;
  useEffect(() => library.chatSummaries.subscribe(id, reload), [library, id, reload]);
  useEffect(
    () =>
      library.messages.subscribe(id, changes => {
        if (changes.some(({ value }) => value?.status !== "streaming")) reload();
      }),
    [library, id, reload]
  );
  return loadable;
}
