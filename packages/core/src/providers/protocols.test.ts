/** @jest-environment jsdom */
import { collectReply } from "../../test/collectReply";
import { formatEvent, sendBody, sendChunks } from "../../test/mockHttpServer";
import { formatChunk, SECRET, setUpMockProvider } from "../../test/mockProvider";
import { CancelledError } from "../scheduling";
import { testProviderKey } from ".";

const { server, createCredentials, createClient } = setUpMockProvider();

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
