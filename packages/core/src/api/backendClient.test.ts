/** @jest-environment jsdom */
import { collectReply } from "../../test/collectReply";
import { formatEvent, sendBody, sendChunks, setUpMockHttpServer } from "../../test/mockHttpServer";
import { CancelledError } from "../scheduling";
import { createBackendClient, createOfficialCompletionClient } from ".";

const KEEP_ALIVE = ": keep-alive\n\n";
const MODEL = { id: "standard", gemCost: 1, contextTokens: 4096, maxOutputTokens: 200 };
const CATALOG = { models: [MODEL], summaryGemCost: 1, summaryInputTokens: 3000 };

const server = setUpMockHttpServer();

function setUp(...responders) {
  server.respondWith(...responders);
  const session = { token: "token-1", onUnauthorized: jest.fn() };
  const backend = createBackendClient({
    baseUrl: server.url,
    getToken: () => session.token,
    onUnauthorized: session.onUnauthorized
  });
  return { session, backend, model: createOfficialCompletionClient(backend, MODEL, CATALOG) };
}

function sendError(status, code, details) {
  return sendBody(status, { error: { code, message: code, details } });
}

function expectCancellation() {
  const [request, cancellation] = server.requests;
  expect(cancellation.url).toBe(`/requests/${request.body.requestId}/cancel`);
}

describe("the backend client", () => {
  test("sends the token that was current at the call", async () => {
    const { session, backend } = setUp(sendBody(204, ""));
    const signOut = backend.signOut();
    session.token = undefined;
    await signOut;
    expect(server.requests[0].headers.authorization).toBe("Bearer token-1");
  });

  test("reports the code, status and details of a refusal", async () => {
    const { backend } = setUp(sendError(429, "rate_limited", { retryAfterSeconds: 30 }));
    await expect(backend.requestCode("reader@example.com")).rejects.toMatchObject({
      code: "rate_limited",
      status: 429,
      details: { retryAfterSeconds: 30 }
    });
  });

  test.each([200, 401, 502])(
    "treats a foreign page with status %d as unreachable",
    async status => {
      const { session, backend } = setUp(sendBody(status, "<html>Sign in to Wi-Fi</html>"));
      await expect(backend.getWallet()).rejects.toMatchObject({ code: "unreachable" });
      expect(session.onUnauthorized).not.toHaveBeenCalled();
    }
  );

  test("reports a rejected session", async () => {
    const { session, backend } = setUp(sendError(401, "unauthorized"));
    await expect(backend.getAccount()).rejects.toMatchObject({ code: "unauthorized" });
    expect(session.onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test("ignores the rejection of an earlier session", async () => {
    const { session, backend } = setUp(sendError(401, "unauthorized"));
    const account = backend.getAccount();
    session.token = "token-2";
    await expect(account).rejects.toMatchObject({ code: "unauthorized" });
    expect(session.onUnauthorized).not.toHaveBeenCalled();
  });

  test("cancels an aborted character generation by its request id", async () => {
    const controller = new AbortController();
    const { backend } = setUp(() => controller.abort());
    const generation = backend.generateCharacter(
      { idea: "A pilot", modelId: "standard" },
      controller.signal
    );
    await expect(generation).rejects.toThrow(CancelledError);
    expectCancellation();
  });
});

describe("an official model", () => {
  test("streams reasoning, text and the finish reason", async () => {
    const events = [
      { type: "reasoning", text: "Plan." },
      { type: "text", text: "Hi" },
      { type: "done", finishReason: "truncated" }
    ];
    const { model } = setUp(sendChunks([KEEP_ALIVE, ...events.map(formatEvent)]));
    expect(await collectReply(model)).toEqual({
      isAccepted: true,
      reasoning: "Plan.",
      text: "Hi",
      finishReason: "truncated"
    });
  });

  test("gets normalized roles and its own output limit", async () => {
    const { model } = setUp(sendError(500, "internal_error"));
    await collectReply(model, { request: { messages: [{ role: "assistant", content: "Hi" }] } });
    expect(server.requests[0].body).toMatchObject({
      maxTokens: 200,
      messages: [{ role: "user" }, { role: "assistant" }, { role: "user" }]
    });
  });

  test("reports a low balance as not accepted", async () => {
    const { model } = setUp(sendError(402, "insufficient_gems", { missingGems: 2 }));
    expect(await collectReply(model)).toMatchObject({
      isAccepted: false,
      error: { code: "insufficient_gems", details: { missingGems: 2 } }
    });
  });

  test("reports a foreign page as not accepted", async () => {
    const { model } = setUp(sendBody(200, "<html>Sign in to Wi-Fi</html>"));
    expect(await collectReply(model)).toMatchObject({
      isAccepted: false,
      error: { code: "unreachable" }
    });
  });

  test("reports whether a failure was refunded", async () => {
    const { model } = setUp(
      sendChunks([formatEvent({ type: "error", code: "upstream_failed", refunded: true })])
    );
    expect(await collectReply(model)).toMatchObject({
      isAccepted: true,
      error: { code: "model_failed", details: { isRefunded: true } }
    });
  });

  test("is cancelled by request id on Stop", async () => {
    const { model } = setUp(sendChunks([KEEP_ALIVE], "stall"));
    expect((await collectReply(model, { stopAt: "accepted" })).error).toBeInstanceOf(
      CancelledError
    );
    expectCancellation();
  });

  test("is cancelled by request id when the connection is lost", async () => {
    const { model } = setUp(sendChunks([KEEP_ALIVE], "disconnect"));
    expect((await collectReply(model)).error.code).toBe("interrupted");
    expectCancellation();
  });

  test("uses a new request id for each summary", async () => {
    const { model } = setUp(sendBody(200, { summary: "One" }), sendBody(200, { summary: "Two" }));
    const request = { previousSummary: "", messages: [{ name: "Mira", text: "Hi" }] };
    expect([await model.summarize(request), await model.summarize(request)]).toEqual([
      "One",
      "Two"
    ]);
    expect(server.requests[0].body.requestId).not.toBe(server.requests[1].body.requestId);
  });
});
