/** @jest-environment jsdom */
import { collectReply } from "../../test/collectReply";
import { sendBody } from "../../test/mockHttpServer";
import { SECRET, setUpMockProvider } from "../../test/mockProvider";
import { listProviderModels } from ".";

const { server, createCredentials, createClient } = setUpMockProvider();

describe("requests", () => {
  async function captureRequest(provider, fields, request) {
    await collectReply(createClient(provider, fields), { request });
    return server.requests[0];
  }

  test.each([
    ["custom", "local", { max_tokens: 300, temperature: 1.8, top_p: 0.9 }],
    ["mistral", "mistral-large", { max_tokens: 300, temperature: 1.5, top_p: 0.9 }],
    [
      "openai",
      "gpt-4o",
      { max_completion_tokens: 300, temperature: 1.8, top_p: 0.9, store: false }
    ],
    ["openai", "gpt-5.1", { max_completion_tokens: 300, store: false }],
    ["openrouter", "any", { max_completion_tokens: 300, temperature: 1.8, top_p: 0.9 }],
    ["gemini", "gemini-3.6-flash", { max_tokens: 300 }],
    ["anthropic", "any", { max_tokens: 300, system: "You are Mira." }]
  ])("%s with model %s gets only its own parameters", async (provider, model, expected) => {
    const { body } = await captureRequest(provider, { model });
    expect(body).toEqual({ model, stream: true, messages: expect.any(Array), ...expected });
  });

  test.each([0, 1])("top_p is omitted at %d", async topP => {
    expect((await captureRequest("custom", {}, { topP })).body).not.toHaveProperty("top_p");
  });

  test("an OpenAI-compatible request carries a bearer token", async () => {
    expect(await captureRequest("deepseek")).toMatchObject({
      url: "/v1/chat/completions",
      headers: { authorization: `Bearer ${SECRET}` }
    });
  });

  test("an empty secret sends no authorization header", async () => {
    expect((await captureRequest("custom", { secret: "" })).headers.authorization).toBeUndefined();
  });

  test("an Anthropic request has its own path, headers and turns", async () => {
    expect(await captureRequest("anthropic")).toMatchObject({
      url: "/v1/messages",
      headers: {
        "x-api-key": SECRET,
        "anthropic-version": "2026-10-21",
        "anthropic-dangerous-direct-browser-access": "true"
      },
      body: { messages: [{ role: "user", content: "Hello" }] }
    });
  });

  test.each([
    ["Unsupported value: 'temperature'", { max_tokens: 300 }],
    ["top_p is not allowed", { max_tokens: 300, temperature: 1.8 }],
    [
      "Use the newer name of max_tokens",
      { max_completion_tokens: 300, temperature: 1.8, top_p: 0.9 }
    ]
  ])("the 400 %j is retried once with other parameters", async (message, expected) => {
    const rejection = sendBody(400, { error: { message } });
    server.respondWith(rejection, rejection);
    const { body } = await captureRequest("custom");
    expect(server.requests.slice(1).map(request => request.body)).toEqual([
      { model: body.model, messages: body.messages, stream: true, ...expected }
    ]);
  });

  test("a 400 that names no parameter is not retried", async () => {
    server.respondWith(sendBody(400, { error: { message: "Unknown model" } }));
    await captureRequest("custom");
    expect(server.requests).toHaveLength(1);
  });
});

describe("model lists", () => {
  test("names are sorted and lose Gemini's prefix", async () => {
    server.respondWith(
      sendBody(200, { data: [{ id: "models/gemini-b" }, { id: "models/gemini-a" }] })
    );
    expect(await listProviderModels(createCredentials("gemini"))).toEqual(["gemini-a", "gemini-b"]);
  });

  test("Anthropic's pages are followed", async () => {
    server.respondWith(
      sendBody(200, { data: [{ id: "a" }], has_more: true, last_id: "a" }),
      sendBody(200, { data: [{ id: "b" }], has_more: false })
    );
    expect(await listProviderModels(createCredentials("anthropic"))).toEqual(["a", "b"]);
    expect(server.requests[1].url).toContain("after_id=a");
  });

  test("a refusal is reported as returned", async () => {
    server.respondWith(sendBody(401, { error: { message: "Bad key" } }));
    await expect(listProviderModels(createCredentials("openai"))).rejects.toMatchObject({
      details: { status: 401, providerMessage: "Bad key" }
    });
  });
});
