import { createBackendClient, createOfficialCompletionClient } from "@inkfern/core/api";
import { CancelledError } from "@inkfern/core/scheduling";
import { FakeBackend } from "./FakeBackend";

const EMAIL = "reader@example.com";
const REQUEST = {
  messages: [{ role: "user", content: "Hello" }],
  temperature: 1,
  topP: 1,
  maxTokens: 100
};

async function setUp() {
  const backend = new FakeBackend().install();
  const { token } = backend.createSession(EMAIL);
  const client = createBackendClient({
    baseUrl: "https://api.test",
    getToken: () => token,
    onUnauthorized: jest.fn()
  });
  const catalog = await client.getModels();
  await client.claimDailyGems();
  return {
    backend,
    client,
    model: createOfficialCompletionClient(client, catalog.models[1], catalog)
  };
}

test("the last code signs in", async () => {
  const { backend, client } = await setUp();
  await client.requestCode(EMAIL);
  const { account } = await client.verifyCode(EMAIL, backend.getLastCode(EMAIL));
  expect(account.email).toBe(EMAIL);
});

test("a scripted reply streams and costs the model's price", async () => {
  const { backend, client, model } = await setUp();
  const onText = jest.fn();
  backend.queueReplies({ text: ["One ", "two."] });
  await model.streamReply(REQUEST, { onText });
  expect(onText.mock.calls).toEqual([["One "], ["two."]]);
  expect(await client.getWallet()).toMatchObject({ dailyGems: 7 });
});

test("an abort before the first text is refunded", async () => {
  const { backend, client, model } = await setUp();
  const controller = new AbortController();
  backend.queueReplies({ end: "stall" });
  const options = { signal: controller.signal, onAccepted: () => controller.abort(), onText() {} };
  await expect(model.streamReply(REQUEST, options)).rejects.toThrow(CancelledError);
  const { entries } = await client.getLedgerPage();
  expect(entries.map(({ delta }) => delta)).toEqual([3, -3, 10]);
});

test("the offline switch makes the backend unreachable", async () => {
  const { backend, client } = await setUp();
  backend.isOffline = true;
  await expect(client.getWallet()).rejects.toMatchObject({ code: "unreachable" });
});

test("the refuse switch can fail a single route", async () => {
  const { backend, client } = await setUp();
  backend.refuse("rate_limited", { route: "GET /wallet" });
  await expect(client.getWallet()).rejects.toMatchObject({ code: "rate_limited", status: 429 });
  await expect(client.getAccount()).resolves.toMatchObject({ email: EMAIL });
});
