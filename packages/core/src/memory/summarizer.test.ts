import { createMessageDraft } from "@inkfern/formats";
import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { openMemoryLibrary, seedChat } from "../../test/memoryLibrary";
import { CompletionError } from "../completion";
import { CancelledError } from "../scheduling";
import { deleteChat } from "../storage";
import { estimateTokenCount } from "../tokens";
import { Summarizer } from "./summarizer";
import { planSummary, skipBacklog } from "./summaryPlan";
import { readSummary, saveSummary } from "./summaryRecord";

const LIMITS = { contextTokens: 8_000, maxOutputTokens: 500, summaryInputTokens: 1_000 };

function createTexts(count, padding = "") {
  return Array.from({ length: count }, (_, index) => `Message ${index}${padding}`);
}

async function setUp(texts, { balance = 100, summaryCost = 1 } = {}) {
  const store = new MemoryKeyValueStore();
  const library = await openMemoryLibrary({ store });
  const { chat } = await seedChat(library, texts);
  const summarize = jest.fn(async () => `Summary ${summarize.mock.calls.length}`);
  const client = { limits: LIMITS, gemCosts: { reply: 1, summary: summaryCost }, summarize };
  const environment = {
    library,
    signal: new AbortController().signal,
    resolveClient: async () => client,
    refreshBalance: jest.fn(async () => balance)
  };
  return {
    store,
    library,
    chat,
    summarize,
    environment,
    summarizer: new Summarizer(environment),
    getSummary: () => readSummary(library, chat.id),
    getSentTexts: () =>
      summarize.mock.calls.flatMap(([{ messages }]) => messages.map(({ text }) => text)),
    appendMessage: (text = "New") =>
      library.messages.append(createMessageDraft(text, { chatId: chat.id, role: "user" })),
    /** Runs `task` while the next request is in flight. */
    duringRequest: task =>
      summarize.mockImplementationOnce(async (_request, signal) => {
        await task();
        if (signal.aborted) throw new CancelledError();
        return "Late summary";
      })
  };
}

describe("auto-summarize", () => {
  test("folds in all but the last four messages once the interval is reached", async () => {
    const { summarizer, chat, getSummary, getSentTexts } = await setUp(createTexts(20));
    await summarizer.summarizeIfDue(chat.id);
    expect(getSentTexts()).toEqual(createTexts(16));
    expect(await getSummary()).toMatchObject({ text: "Summary 1", summaryUpToIndex: 16 });
  });

  test.each([
    ["before the interval", 19, {}, {}],
    ["when switched off", 25, { autoSummarize: false }, {}],
    ["without gems", 25, {}, { balance: 0 }],
    ["with a backlog", 300, {}, {}]
  ])("is skipped %s", async (_title, messageCount, settings, options) => {
    const { summarizer, library, chat, summarize } = await setUp(
      createTexts(messageCount),
      options
    );
    await library.chats.update(chat.id, settings);
    await summarizer.summarizeIfDue(chat.id);
    expect(summarize).not.toHaveBeenCalled();
    expect(summarizer.jobs.getState()[chat.id]).toBeUndefined();
  });

  test("counts messages, not the gaps between their indexes", async () => {
    const { summarizer, library, chat, summarize } = await setUp(createTexts(20));
    const [first] = await library.messages.getPageAfter(chat.id, { limit: 1 });
    await library.messages.remove(first);
    await summarizer.summarizeIfDue(chat.id);
    expect(summarize).not.toHaveBeenCalled();
  });

  test("makes one request for long messages that have just become due", async () => {
    const { summarizer, chat, summarize, getSummary } = await setUp(
      createTexts(20, " wave".repeat(50))
    );
    await summarizer.summarizeIfDue(chat.id);
    expect(summarize).toHaveBeenCalledTimes(1);
    expect((await getSummary()).summaryUpToIndex).toBe(summarize.mock.calls[0][0].messages.length);
  });

  test("leaves out hidden messages", async () => {
    const { summarizer, library, chat, getSentTexts } = await setUp(createTexts(20));
    const [first] = await library.messages.getPageAfter(chat.id, { limit: 1 });
    await library.messages.update(first, { hidden: true });
    await summarizer.summarizeIfDue(chat.id);
    expect(getSentTexts()).toEqual(createTexts(16).slice(1));
  });

  test("needs no gems and no wallet on a provider key", async () => {
    const context = await setUp(createTexts(20), { balance: 0, summaryCost: 0 });
    await context.summarizer.summarizeIfDue(context.chat.id);
    expect(context.summarize).toHaveBeenCalledTimes(1);
    expect(context.environment.refreshBalance).not.toHaveBeenCalled();
  });

  test("retries a failure only after half an interval, also after a restart", async () => {
    const { summarizer, environment, chat, summarize, appendMessage } = await setUp(
      createTexts(20)
    );
    summarize.mockRejectedValueOnce(new CompletionError("model_failed"));
    await summarizer.summarizeIfDue(chat.id);
    expect(summarizer.jobs.getState()[chat.id]).toMatchObject({ status: "failed" });

    const requestCounts = [];
    for (let count = 0; count < 10; count++) {
      await appendMessage();
      await new Summarizer(environment).summarizeIfDue(chat.id);
      requestCounts.push(summarize.mock.calls.length);
    }
    expect(requestCounts).toEqual([...Array(9).fill(1), 2]);
  });

  test("makes no request when the device cannot store its result", async () => {
    const { summarizer, store, chat, summarize } = await setUp(createTexts(20));
    store.remainingWriteCount = 0;
    await summarizer.summarizeIfDue(chat.id);
    expect(summarize).not.toHaveBeenCalled();
  });

  test("makes no request after sign-out", async () => {
    const { chat, summarize, environment } = await setUp(createTexts(20));
    await new Summarizer({ ...environment, signal: AbortSignal.abort() }).summarizeIfDue(chat.id);
    expect(summarize).not.toHaveBeenCalled();
  });

  test("two tabs make one request", async () => {
    const { summarizer, environment, store, chat, summarize } = await setUp(createTexts(20));
    const library = await openMemoryLibrary({ store: store.openTab() });
    const otherTab = new Summarizer({ ...environment, library });
    await Promise.all([summarizer.summarizeIfDue(chat.id), otherTab.summarizeIfDue(chat.id)]);
    expect(summarize).toHaveBeenCalledTimes(1);
  });

  test("resumes after the backlog is skipped", async () => {
    const { summarizer, library, chat, appendMessage, getSentTexts } = await setUp(
      createTexts(300)
    );
    await skipBacklog(library, chat.id);
    for (let count = 0; count < 16; count++) await appendMessage();
    await summarizer.summarizeIfDue(chat.id);
    expect(getSentTexts()[0]).toBe("Message 296");
  });
});

describe("a manual summary", () => {
  test("catches up in the planned number of requests, each message once", async () => {
    const { summarizer, library, chat, summarize, getSentTexts } = await setUp(createTexts(300));
    const plan = await planSummary(library, chat, LIMITS);
    expect(plan).toEqual({ requestCount: 4, messageCount: 299, hasBacklog: true });

    await summarizer.summarize(chat.id, plan.requestCount);
    expect(getSentTexts()).toEqual(createTexts(299));
    expect(summarize.mock.calls[1][0].previousSummary).toBe("Summary 1");
    expect(await planSummary(library, chat, LIMITS)).toMatchObject({ requestCount: 0 });
  });

  test("never exceeds the stated number of requests", async () => {
    const { summarizer, chat, summarize } = await setUp(createTexts(300));
    await summarizer.summarize(chat.id, 2);
    expect(summarize).toHaveBeenCalledTimes(2);
  });

  test("makes no request when the balance does not cover the total", async () => {
    const { summarizer, chat, summarize } = await setUp(createTexts(300), { balance: 3 });
    await expect(summarizer.summarize(chat.id, 4)).rejects.toMatchObject({
      code: "insufficient_gems"
    });
    expect(summarize).not.toHaveBeenCalled();
  });

  test("keeps the finished parts after Cancel", async () => {
    const { summarizer, chat, summarize, duringRequest, getSummary } = await setUp(
      createTexts(300)
    );
    summarize.mockResolvedValueOnce("First part");
    duringRequest(() => summarizer.cancel(chat.id));
    await expect(summarizer.summarize(chat.id, 4)).rejects.toThrow(CancelledError);
    expect((await getSummary()).text).toBe("First part");
    expect(summarizer.jobs.getState()[chat.id]).toBeUndefined();
  });

  test("truncates a message that is larger than a request", async () => {
    const { summarizer, chat, getSentTexts } = await setUp(["灯".repeat(5_000), "Last"]);
    await summarizer.summarize(chat.id, 1);
    expect(estimateTokenCount(getSentTexts()[0])).toBeLessThan(LIMITS.summaryInputTokens);
  });

  test("is refused when the stored summary leaves no room", async () => {
    const { summarizer, library, chat } = await setUp(createTexts(5));
    await saveSummary(library, chat.id, { text: "wave ".repeat(1_000) });
    await expect(summarizer.summarize(chat.id, 1)).rejects.toMatchObject({
      code: "summary_too_long"
    });
  });
});

describe("while a request is in flight", () => {
  test("an edit of the summary is kept", async () => {
    const { summarizer, library, chat, duringRequest, getSummary } = await setUp(createTexts(20));
    duringRequest(() => saveSummary(library, chat.id, { text: "Edited" }));
    await expect(summarizer.summarize(chat.id, 1)).rejects.toMatchObject({ code: "superseded" });
    expect(await getSummary()).toMatchObject({ text: "Edited", summaryUpToIndex: 0 });
  });

  test("a second summary is refused", async () => {
    const { summarizer, chat, duringRequest } = await setUp(createTexts(20));
    let error;
    duringRequest(() => summarizer.summarize(chat.id, 1).catch(reason => (error = reason)));
    await summarizer.summarize(chat.id, 1);
    expect(error).toMatchObject({ code: "already_running" });
  });

  test("messages that reuse deleted indexes are not marked as covered", async () => {
    const context = await setUp(createTexts(10));
    const { summarizer, library, chat, appendMessage } = context;
    context.duringRequest(async () => {
      for (const message of await library.messages.getPageBefore(chat.id, { limit: 3 })) {
        await library.messages.remove(message);
      }
      for (let count = 0; count < 3; count++) await appendMessage();
    });
    await summarizer.summarize(chat.id, 1);
    expect((await context.getSummary()).summaryUpToIndex).toBe(7);
  });

  test("deleting the chat cancels the request and leaves no summary", async () => {
    const { summarizer, library, chat, duringRequest } = await setUp(createTexts(20));
    duringRequest(() => deleteChat(library, chat.id));
    await expect(summarizer.summarize(chat.id, 1)).rejects.toThrow(CancelledError);
    expect(await library.chatSummaries.read(chat.id)).toBeUndefined();
  });
});
