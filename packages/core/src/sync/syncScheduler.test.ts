import { createMessageDraft } from "@inkfern/formats";
import { openMemoryLibrary } from "../../test/memoryLibrary";
import { SyncScheduler } from "./syncScheduler";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startScheduler(runCycle = jest.fn().mockResolvedValue(undefined)) {
  const library = await openMemoryLibrary();
  const scheduler = new SyncScheduler({ runCycle }, library.database);
  const controller = new AbortController();
  scheduler.start(controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  const appendMessage = (status: "done" | "streaming") =>
    library.messages.append(
      createMessageDraft("", { chatId: "a", index: 0, role: "user", status })
    );
  return { scheduler, controller, runCycle, appendMessage };
}

test("changes in quick succession start one cycle", async () => {
  const { runCycle, appendMessage } = await startScheduler();

  await appendMessage("done");
  await appendMessage("done");
  await jest.advanceTimersByTimeAsync(1000);

  expect(runCycle).toHaveBeenCalledTimes(2);
});

test("a streaming message starts no cycle", async () => {
  const { runCycle, appendMessage } = await startScheduler();

  await appendMessage("streaming");
  await jest.advanceTimersByTimeAsync(1000);

  expect(runCycle).toHaveBeenCalledTimes(1);
});

test("requests during a cycle start exactly one more", async () => {
  const { scheduler, runCycle } = await startScheduler();

  for (let count = 0; count < 5; count += 1) scheduler.requestCycle();
  await jest.advanceTimersByTimeAsync(0);

  expect(runCycle).toHaveBeenCalledTimes(3);
});

test("failures back off exponentially until a cycle succeeds", async () => {
  const error = new Error("Unreachable");
  const { scheduler, runCycle } = await startScheduler(jest.fn().mockRejectedValue(error));

  await jest.advanceTimersByTimeAsync(62_000);
  expect([6, 7]).toContain(runCycle.mock.calls.length);
  expect(scheduler.activity.getState().error).toBe(error);

  runCycle.mockResolvedValue(undefined);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(scheduler.activity.getState().error).toBeUndefined();
});

test("the parent signal aborts the cycle's signal and leaves no timer", async () => {
  const { controller, runCycle } = await startScheduler();

  controller.abort();

  expect(runCycle.mock.calls[0][0].aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
