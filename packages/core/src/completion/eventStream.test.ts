/** @jest-environment jsdom */
import axios from "axios";
import { sendChunks, setUpMockHttpServer } from "../../test/mockHttpServer";
import { CancelledError } from "../scheduling";
import { postEventStream } from "./eventStream";

const server = setUpMockHttpServer();

function startStream(options) {
  const defaults = { url: server.url, body: {}, idleTimeoutMs: 30_000, onEvent: () => false };
  return postEventStream(axios.create(), { ...defaults, ...options });
}

test("a silent stream times out", async () => {
  server.respondWith(sendChunks([], "stall"));
  await expect(startStream({ idleTimeoutMs: 50 })).rejects.toMatchObject({ code: "timeout" });
});

test("each event is reported before the next one is sent", async () => {
  let openResponse;
  const received = [];
  server.respondWith(response => (openResponse = response).write("data: 0\n\n"));
  await startStream({
    onEvent(data) {
      const eventCount = received.push(data);
      if (eventCount < 3) openResponse.write(`data: ${eventCount}\n\n`);
      else openResponse.end();
      return eventCount === 3;
    }
  });
  expect(received).toEqual(["0", "1", "2"]);
});

test("multi-line data is one event", async () => {
  const onEvent = jest.fn();
  server.respondWith(sendChunks(["data:one\n", "data: two\n\n"]));
  await startStream({ onEvent });
  expect(onEvent.mock.calls).toEqual([["one\ntwo"]]);
});

test("an aborted signal sends no request", async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(startStream({ signal: controller.signal })).rejects.toThrow(CancelledError);
  expect(server.requests).toEqual([]);
});
