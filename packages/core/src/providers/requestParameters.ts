import { CompletionError, type ReplyRequest } from "../completion";
import type { Provider } from "./providerTable";

export interface RequestParameters {
  max_tokens?: number;
  max_completion_tokens?: number;
  temperature?: number;
  top_p?: number;
}

export function buildParameters(
  provider: Provider,
  model: string,
  { temperature, topP, maxTokens }: ReplyRequest
): RequestParameters {
  const limit = { [provider.limitParameter]: maxTokens };
  if (provider.fixedSamplingModels?.test(model)) return limit;
  return {
    ...limit,
    temperature: Math.min(Math.max(temperature, 0), provider.maxTemperature),
    top_p: topP > 0 && topP < 1 ? topP : undefined
  };
}

/** The parameters for one retry, if `error` is a validation error that names one of them. */
export function correctParameters(
  provider: Provider,
  parameters: RequestParameters,
  error: unknown
): RequestParameters | undefined {
  if (!(error instanceof CompletionError)) return undefined;
  const { status, providerMessage = "" } = error.details;
  if (status !== 400 && status !== 422) return undefined;
  const isRejected = (name: keyof RequestParameters): boolean =>
    parameters[name] !== undefined && providerMessage.toLowerCase().includes(name);

  const corrections: RequestParameters = {};
  // Providers name only the first rejected parameter, and a fixed temperature implies a fixed top_p.
  if (isRejected("temperature")) corrections.temperature = undefined;
  if (isRejected("temperature") || isRejected("top_p")) corrections.top_p = undefined;
  if (provider.protocol === "openAiCompatible" && isRejected(provider.limitParameter)) {
    corrections.max_tokens = parameters.max_completion_tokens;
    corrections.max_completion_tokens = parameters.max_tokens;
  }
  return Object.keys(corrections).length > 0 ? { ...parameters, ...corrections } : undefined;
}
