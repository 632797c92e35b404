/** @jest-environment jsdom */
import { collectReply } from "../../test/collectReply";
import { formatEvent, sendBody, sendChunks, setUpMockHttpServer } from "../../test/mockHttpServer";
import { CancelledError } from "../scheduling";
import { createProviderCompletionClient, listProviderModels, testProviderKey } from ".";

const SECRET = "sk-test-0123456789";
const server = setUpMockHttpServer();

function createCredentials(provider, fields = {}) {
  return {
    provider,
    baseUrl: `${server.url}/v1`,
    model: "test-model",
    secret: SECRET,
    contextSize: 8192,
    ...fields
  };
}

function createClient(provider, fields) {
  return createProviderCompletionClient(createCredentials(provider, fields));
}

function formatChunk(delta, finishReason = null) {
  return formatEvent({ choices: [{ delta, finish_reason: finishReason }] });
}

function formatNamedEvent(type, fields = {}) {
  return `event: ${type}\n${formatEvent({ type, ...fields })}`;
}

const openAi = {
  provider: "custom",
  formatText: content => formatChunk({ content }),
  formatReasoning: reasoning => formatChunk({ reasoning_content: reasoning }),
  formatEnd: (reason = "stop") =>
    `${formatChunk({}, reason)}${formatEvent({ choices: [] })}data: [DONE]\n\n`,
  formatError: message => `${formatEvent({ error: { message } })}data: [DONE]\n\n`,
  createWholeReply: content => ({ choices: [{ message: { content }, finish_reason: "stop" }] }),
  truncatedReason: "length",
  filteredReason: "content_filter"
};

const anthropic = {
  provider: "anthropic",
  formatText: text =>
    formatNamedEvent("content_block_delta", { delta: { type: "text_delta", text } }),
  formatReasoning: thinking =>
    formatNamedEvent("content_block_delta", { delta: { type: "thinking_delta", thinking } }),
  formatEnd: (reason = "end_turn") =>
    formatNamedEvent("message_delta", { delta: { stop_reason: reason } }) +
    formatNamedEvent("message_stop"),
  formatError: message =>
    formatNamedEvent("error", { error: { type: "overloaded_error", message } }),
  createWholeReply: text => ({
    type: "message",
    content: [{ type: "text", text }],
    stop_reason: "end_turn"
  }),
  truncatedReason: "max_tokens",
  filteredReason: "refusal"
};

describe.each([openAi, anthropic])("the protocol of provider $provider", protocol => {
  const { provider, formatText, formatReasoning, formatEnd, formatError } = protocol;

  function readReply(responder, options) {
    server.respondWith(responder);
    return collectReply(createClient(provider), options);
  }

  test("events split at every byte arrive intact", async () => {
    const bytes = Buffer.from(formatText("Café ") + formatText("灯塔 🌊") + formatEnd());
    const reply = await readReply(sendChunks([...bytes].map(byte => Buffer.of(byte))));
    expect(reply).toMatchObject({ text: "Café 灯塔 🌊", finishReason: "complete" });
  });

  test.each(["\r\n", "\r"])("the line ending %j is accepted", async lineEnding => {
    const body = (formatText("Hi") + formatEnd()).replaceAll("\n", lineEnding);
    expect(await readReply(sendChunks([body]))).toMatchObject({
      text: "Hi",
      finishReason: "complete"
    });
  });

  test("comments and unknown events are skipped", async () => {
    const chunks = [
      ": PROCESSING\n\n",
      ":\n",
      formatNamedEvent("ping"),
      formatText("Hi"),
      formatEnd()
    ];
    expect(await readReply(sendChunks(chunks))).toMatchObject({
      text: "Hi",
      finishReason: "complete"
    });
  });

  test("reasoning stays out of the text", async () => {
    const reply = await readReply(
      sendChunks([formatReasoning("Plan."), formatText("Hi"), formatEnd()])
    );
    expect(reply).toMatchObject({ text: "Hi", reasoning: "Plan." });
  });

  test("a mid-stream error follows the partial text", async () => {
    expect(
      await readReply(sendChunks([formatText("Hi"), formatError("Overloaded")]))
    ).toMatchObject({
      text: "Hi",
      error: { code: "provider_error", details: { providerMessage: "Overloaded" } }
    });
  });

  test.each(["truncated", "filtered"])("a %s reply keeps its text", async finishReason => {
    const chunks = [formatText("Hi"), formatEnd(protocol[`${finishReason}Reason`])];
    expect(await readReply(sendChunks(chunks))).toMatchObject({ text: "Hi", finishReason });
  });

  test("truncation during reasoning is a failure", async () => {
    const chunks = [formatReasoning("Plan."), formatEnd(protocol.truncatedReason)];
    expect((await readReply(sendChunks(chunks))).error.code).toBe("output_limit_reached");
  });

  test.each(["close", "disconnect"])(
    "a %s without a finish reason is an interruption",
    async end => {
      const reply = await readReply(sendChunks([formatText("Hi")], end));
      expect(reply).toMatchObject({ text: "Hi", error: { code: "interrupted" } });
    }
  );

  test.each(["stall", "disconnect"])("a %s after the last event is harmless", async end => {
    const reply = await readReply(sendChunks([formatText("Hi"), formatEnd()], end));
    expect(reply.finishReason).toBe("complete");
  });

  test("a reply that is not streamed is read whole", async () => {
    const reply = await readReply(
      sendBody(200, `\n\n${JSON.stringify(protocol.createWholeReply("Hi"))}`)
    );
    expect(reply).toMatchObject({ isAccepted: true, text: "Hi", finishReason: "complete" });
  });

  test("a 401 is reported as returned and is not retried", async () => {
    const reply = await readReply(sendBody(401, { error: { message: "<b>Bad</b> key" } }));
    expect(reply.isAccepted).toBe(false);
    expect(reply.error.details).toEqual({ status: 401, providerMessage: "<b>Bad</b> key" });
    expect(server.requests).toHaveLength(1);
  });

  test("a 429 is reported with its delay and is not retried", async () => {
    const reply = await readReply(
      sendBody(429, { error: { message: "max_tokens per minute" } }, { "Retry-After": "12" })
    );
    expect(reply.error.details).toEqual({
      status: 429,
      providerMessage: "max_tokens per minute",
      retryAfterSeconds: 12
    });
    expect(server.requests).toHaveLength(1);
  });

  test("Stop closes the connection and reports no further text", async () => {
    const chunks = [formatText("One") + formatText("Two")];
    const reply = await readReply(sendChunks(chunks, "stall"), { stopAt: "text" });
    await server.requests[0].closed;
    expect(reply).toMatchObject({ text: "One", error: expect.any(CancelledError) });
  });

  test("an echoed secret appears nowhere in the error", async () => {
    const { error } = await readReply(sendBody(401, { error: { message: `Bad key ${SECRET}.` } }));
    expect(error.details.providerMessage).toBe("Bad key [redacted].");
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(SECRET);
  });

  test("a summary holds the text without the reasoning", async () => {
    server.respondWith(sendChunks([formatText("<think>Plan.</think> They met."), formatEnd()]));
    const request = { previousSummary: "", messages: [{ name: "Mira", text: "Hello" }] };
    expect(await createClient(provider).summarize(request)).toBe("They met.");
  });

  test("a truncated summary is rejected", async () => {
    server.respondWith(sendChunks([formatText("They"), formatEnd(protocol.truncatedReason)]));
    const summary = createClient(provider).summarize({ previousSummary: "", messages: [] });
    await expect(summary).rejects.toMatchObject({ code: "output_limit_reached" });
  });

  test("the key test passes when reasoning uses up its 16 tokens", async () => {
    server.respondWith(sendChunks([formatReasoning("Plan."), formatEnd(protocol.truncatedReason)]));
    await testProviderKey(createCredentials(provider));
    expect(server.requests[0].body.max_tokens).toBe(16);
  });

  test("the key test fails on a page that is not an API", async () => {
    server.respondWith(sendBody(200, "<html>Home</html>"));
    await expect(testProviderKey(createCredentials(provider))).rejects.toMatchObject({
      details: { providerMessage: "<html>Home</html>" }
    });
  });
});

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

describe("provider differences", () => {
  function readReply(responder) {
    server.respondWith(responder);
    return collectReply(createClient("custom"));
  }

  test("content can be an array of parts", async () => {
    const content = [
      { type: "thinking", thinking: [{ type: "text", text: "Plan." }] },
      { type: "text", text: "Hi" }
    ];
    const reply = await readReply(sendChunks([formatChunk({ content }, "stop")]));
    expect(reply).toMatchObject({ text: "Hi", reasoning: "Plan.", finishReason: "complete" });
  });

  test("a refusal is a filtered reply", async () => {
    const reply = await readReply(
      sendChunks([formatChunk({ refusal: "No." }), openAi.formatEnd()])
    );
    expect(reply.error.code).toBe("filtered");
  });

  test("the finish reason error is a failure", async () => {
    const reply = await readReply(sendChunks([formatChunk({ content: "Hi" }, "error")]));
    expect(reply).toMatchObject({ text: "Hi", error: { code: "provider_error" } });
  });

  test.each([
    [400, [{ error: { message: "Refused" } }]],
    [401, { object: "error", message: "Refused" }],
    [401, { detail: { msg: "Refused" } }],
    [401, { detail: "Refused" }],
    [500, { error: "Refused" }],
    [502, "Refused"],
    [200, { error: { message: "Refused" } }]
  ])("the message of status %d is found in %j", async (status, body) => {
    expect((await readReply(sendBody(status, body))).error.details.providerMessage).toBe("Refused");
  });

  test("retry-after-ms takes priority over Retry-After", async () => {
    const { error } = await readReply(
      sendBody(429, "", { "retry-after-ms": "1500", "Retry-After": "9" })
    );
    expect(error.details.retryAfterSeconds).toBe(2);
  });

  test("Retry-After can be a date", async () => {
    const date = new Date(Date.now() + 3_600_000).toUTCString();
    const { error } = await readReply(sendBody(429, "", { "Retry-After": date }));
    expect(error.details.retryAfterSeconds).toBeCloseTo(3600, -3);
  });

  test("a browser's CORS rejection is named as a possible cause", async () => {
    server.allowsCors = false;
    // jsdom logs the rejection, as a browser's console does.
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const { error } = await readReply(sendBody(200, ""));
    consoleError.mockRestore();
    expect(error).toMatchObject({ code: "provider_unreachable", details: { mayBeCors: true } });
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
