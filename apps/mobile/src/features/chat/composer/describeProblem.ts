import type { ChatProblem } from "@inkfern/core/chat";
import type { CompletionError } from "@inkfern/core/completion";
import { i18next } from "../../../i18n";
import { describeError } from "../../../i18n/describeError";
import { describeProviderError } from "../../models";

interface ProblemDescription {
  title?: string;
  message: string;
}

function describeCompletionError(error: CompletionError): ProblemDescription {
  const t = i18next.getFixedT(null, "chat");
  const { code, details } = error;
  if (code === "provider_error" || code === "provider_unreachable") {
    return describeProviderError(error);
  }
  const sentences = [
    t(`completionErrors.${code}`),
    details.retryAfterSeconds &&
      i18next.t("models:errors.retryAfter", { count: Math.ceil(details.retryAfterSeconds) }),
    details.isRefunded && t("notice.refunded")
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
