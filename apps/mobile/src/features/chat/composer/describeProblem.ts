import type { ChatProblem } from "@inkfern/core/chat";
import type { CompletionError } from "@inkfern/core/completion";
import { i18next } from "../../../i18n";
import { describeError } from "../../../i18n/describeError";

interface ProblemDescription {
  title?: string;
  message: string;
}

function describeCompletionError({ code, details }: CompletionError): ProblemDescription {
  const t = i18next.getFixedT(null, "chat");
  const { status, providerMessage, retryAfterSeconds, mayBeCors, isRefunded } = details;
  if (code === "provider_error") {
    return {
      title: status ? t("notice.providerStatusTitle", { status }) : t("notice.providerTitle"),
      message: providerMessage || t("completionErrors.provider_error")
    };
  }
  const sentences = [
    t(`completionErrors.${code}`),
    mayBeCors && t("notice.cors"),
    retryAfterSeconds && t("notice.retryAfter", { count: Math.ceil(retryAfterSeconds) }),
    isRefunded && t("notice.refunded")
  ];
  return { message: sentences.filter(Boolean).join(" ") };
}

export function describeProblem(problem: ChatProblem): ProblemDescription {
  const t = i18next.getFixedT(null, "chat");
  switch (problem.type) {
    case "completionFailed":
      return describeCompletionError(problem.error);
    case "unexpected":
      return { message: describeError(problem.error) };
    case "modelUnavailable":
      return { message: t(`notice.${problem.reason}`) };
    case "insufficientGems": {
      const price = i18next.t("gems", { count: problem.requiredGems });
      return { message: t("notice.insufficientGems", { price }) };
    }
    case "promptTooLarge": {
      const { part, partTokenCount, tokenLimit } = problem.overflow;
      const values = { part: t(`promptParts.${part}`), partTokenCount, tokenLimit };
      return { message: t("notice.promptTooLarge", values) };
    }
    default:
      return { message: t(`notice.${problem.type}`) };
  }
}
