import { CompletionError } from "@inkfern/core/completion";
import { SummaryError } from "@inkfern/core/memory";
import { i18next } from "../../i18n";
import { describeError } from "../../i18n/describeError";
import { describeProviderError } from "../models";

export function describeSummaryError(error: unknown): string {
  if (error instanceof SummaryError) return i18next.t(`memory:errors.${error.code}`);
  if (!(error instanceof CompletionError)) return describeError(error);
  switch (error.code) {
    case "unreachable":
      return i18next.t("errors.unreachable");
    case "rate_limited":
      return i18next.t("errors.rateLimited");
    case "provider_error":
    case "provider_unreachable": {
      const { title, message } = describeProviderError(error);
      return `${title}\n${message}`;
    }
    default:
      return i18next.t("memory:errors.failed");
  }
}
