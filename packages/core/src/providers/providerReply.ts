import {
  CompletionError,
  normalizeRoles,
  postEventStream,
  ReplyWriter,
  type FinishReason,
  type ReplyOptions,
  type ReplyRequest
} from "../completion";
import { parseJson } from "../text";
import type { ReplyUpdate } from "./protocol";
import { createProviderError, hasError } from "./providerErrors";
import { createProviderHttp, getProtocol } from "./providerHttp";
import type { ProviderCredentials } from "./providerKeySchema";
import { PROVIDERS } from "./providerTable";
import { buildParameters, correctParameters, type RequestParameters } from "./requestParameters";

/** Reasoning models and local servers can be silent for minutes before the first token. */
const IDLE_TIMEOUT_MS = 300_000;
const END_OF_STREAM = "[DONE]";

export async function streamProviderReply(
  credentials: ProviderCredentials,
  request: ReplyRequest,
  options: ReplyOptions
): Promise<FinishReason> {
  const { model } = credentials;
  const provider = PROVIDERS[credentials.provider];
  const prompt = getProtocol(credentials.provider).formatMessages(normalizeRoles(request.messages));
  const sendRequest = (parameters: RequestParameters): Promise<FinishReason> => {
    const body = { model, ...prompt, stream: true, ...parameters, ...provider.extraParameters };
    return readReply(credentials, body, options);
  };

  const parameters = buildParameters(provider, model, request);
  try {
    return await sendRequest(parameters);
  } catch (error) {
    const corrected = correctParameters(provider, parameters, error);
    if (!corrected) throw error;
    return sendRequest(corrected);
  }
}

async function readReply(
  credentials: ProviderCredentials,
  body: object,
  options: ReplyOptions
): Promise<FinishReason> {
  const protocol = getProtocol(credentials.provider);
  const writer = new ReplyWriter(options);
  let finishReason: FinishReason | undefined;

  const handleData = (data: string): boolean => {
    const payload = parseJson(data);
    if (hasError(payload)) throw createProviderError(data, credentials.secret);
    const update: ReplyUpdate =
      payload instanceof Object
        ? protocol.parsePayload(payload)
        : { isLastEvent: data.trim() === END_OF_STREAM };
    writer.writeReasoning(update.reasoning ?? "");
    writer.writeContent(update.text ?? "");
    if (update.finishReason === "failed") throw createProviderError(data, credentials.secret);
    finishReason ??= update.finishReason ?? (update.isLastEvent ? "complete" : undefined);
    return update.isLastEvent ?? false;
  };

  try {
    const result = await postEventStream(createProviderHttp(credentials), {
      url: protocol.chatPath,
      body,
      signal: options.signal,
      idleTimeoutMs: IDLE_TIMEOUT_MS,
      onOpen: options.onAccepted,
      onEvent: handleData
    });
    if (!result.isEventStream) {
      // A server that ignores `stream` sends the whole reply. Anything else is shown as an error.
      const payload = parseJson(result.body);
      const isReply = payload instanceof Object && ("choices" in payload || "content" in payload);
      if (!isReply) throw createProviderError(result.body, credentials.secret);
      options.onAccepted?.();
      handleData(result.body);
      finishReason ??= "complete";
    }
  } catch (error) {
    const isConnectionLost = error instanceof CompletionError && error.isConnectionLost;
    if (!finishReason || !isConnectionLost) throw error;
  }
  if (!finishReason) throw new CompletionError("interrupted");
  return writer.finish(finishReason);
}
