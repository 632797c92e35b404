/** @jest-environment jsdom */
import { collectReply } from "../../test/collectReply";
import { sendBody, sendChunks } from "../../test/mockHttpServer";
import { formatChunk, setUpMockProvider } from "../../test/mockProvider";

const { server, createClient } = setUpMockProvider();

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
      sendChunks([formatChunk({ refusal: "No." }), formatChunk({}, "stop")])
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
    const { error } = await readReply(sendBody(200, ""));
    expect(error).toMatchObject({ code: "provider_unreachable", details: { mayBeCors: true } });
  });
});
