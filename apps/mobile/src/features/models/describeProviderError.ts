import { CompletionError, type CompletionErrorDetails } from "@inkfern/core/completion";
import { i18next } from "../../i18n";
import { describeError } from "../../i18n/describeError";

interface ErrorDescription {
  title: string;
  message: string;
}

function describeResponse(details: CompletionErrorDetails): ErrorDescription {
  const { status, providerMessage, retryAfterSeconds } = details;
  const lines = [providerMessage || i18next.t("models:errors.noDetails")];
  if (retryAfterSeconds) {
    lines.push(i18next.t("models:errors.retryAfter", { count: Math.ceil(retryAfterSeconds) }));
  }
  return {
    title: status
      ? i18next.t("models:errors.status", { status })
      : i18next.t("models:errors.error"),
    message: lines.join("\n")
  };
}

/** A failed request to the user's provider. The provider's own text is kept as it was returned. */
export function describeProviderError(error: unknown): ErrorDescription {
  if (!(error instanceof CompletionError)) {
    return { title: i18next.t("errors.crashTitle"), message: describeError(error) };
  }
  if (error.code === "provider_error") return describeResponse(error.details);
  if (error.code === "provider_unreachable" || error.isConnectionLost) {
    return {
      title: i18next.t("models:errors.unreachable"),
      message: i18next.t(
        error.details.mayBeCors ? "models:errors.cors" : "models:errors.connection"
      )
    };
  }
  return {
    title: i18next.t("models:errors.noReply"),
    message: i18next.t("models:errors.checkModel")
  };
}
