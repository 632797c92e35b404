import { createProviderCompletionClient, type ProviderId } from "../src/providers";
import { formatEvent, setUpMockHttpServer } from "./mockHttpServer";

export const SECRET = "sk-test-0123456789";

/** An OpenAI-compatible stream event. */
export function formatChunk(delta: object, finishReason: string | null = null) {
  return formatEvent({ choices: [{ delta, finish_reason: finishReason }] });
}

export function setUpMockProvider() {
  const server = setUpMockHttpServer();
  const createCredentials = (provider: ProviderId, fields = {}) => ({
    provider,
    baseUrl: `${server.url}/v1`,
    model: "test-model",
    secret: SECRET,
    contextSize: 8192,
    ...fields
  });
  const createClient = (provider: ProviderId, fields = {}) =>
    createProviderCompletionClient(createCredentials(provider, fields));
  return { server, createCredentials, createClient };
}
