import { createLorebookDraft, createLoreEntry, createRegexScriptDraft } from "@inkfern/formats";
import { openChat, openEngine, waitUntil } from "../../test/chatHarness";
import { CompletionError } from "../completion";
import { deleteChat, StorageWriteError } from "../storage";
import { isReplyInProgress } from "./replyRecorder";

describe("sending", () => {
  test("stores the message and its reply, clears the draft and refreshes the balance", async () => {
    const { sendDraft, readTexts, getState, library, chat, environment } = await openChat();
    expect(await sendDraft("Hi, {{char}}.")).toBe(true);
    expect(await readTexts()).toEqual(["Hello.", "Hi, Mira.", "Reply."]);
    expect(getState()).toMatchObject({ draft: "", isBusy: false, liveReply: null, notice: null });
    expect(await library.drafts.get(chat.id)).toBe("");
    expect(environment.refreshBalance).toHaveBeenCalledTimes(1);
    expect(environment.onReplyComplete).toHaveBeenCalledWith(chat.id);
  });

  test("makes one request for two simultaneous calls", async () => {
    const { sendDraft, session, streamReply } = await openChat();
    await Promise.all([sendDraft("Hi."), session.generateReply({ type: "send" })]);
    expect(streamReply).toHaveBeenCalledTimes(1);
  });

  test("applies stored-text scripts to the reply and stores its reasoning", async () => {
    const { sendDraft, library, replies, readMessages } = await openChat();
    await library.regexScripts.create(
      createRegexScriptDraft({ findRegex: "/cat/g", replaceString: "fox" })
    );
    replies.push({ text: "A cat.", reasoning: "An animal." });
    await sendDraft("Which cat?");
    const [, userMessage, reply] = await readMessages();
    expect(userMessage.swipes[0].text).toBe("Which cat?");
    expect(reply.swipes).toEqual([{ text: "A fox.", reasoning: "An animal." }]);
  });

  test("sends the lore that the new message activates and stores its timer", async () => {
    const { sendDraft, library, chat, getLastPrompt } = await openChat();
    const entries = [
      createLoreEntry({ uid: 0, keys: ["key"], content: "It is brass.", sticky: 3 })
    ];
    await library.lorebooks.create(createLorebookDraft({ entries, isGlobal: true }));
    await sendDraft("The key.");
    expect(getLastPrompt()).toContain("It is brass.");
    expect((await library.chatStates.get(chat.id)).loreTimers).toHaveLength(1);
  });

  test("reads only the history that fits and recalls from before it", async () => {
    const texts = Array.from({ length: 900 }, (_, index) => `${index} ${"word ".repeat(60)}`);
    const { sendDraft, environment } = await openChat(texts);
    await sendDraft("Hi.");
    expect(environment.recall.mock.lastCall[1].messages.length).toBeLessThan(130);
  });

  test("sends when only the cached balance is too low", async () => {
    const { sendDraft, account } = await openChat();
    account.cachedBalance = 0;
    expect(await sendDraft("Hi.")).toBe(true);
  });

  test("keeps the messages of two tabs", async () => {
    const { sendDraft, store, chat, readTexts } = await openChat();
    const otherSession = (await openEngine(store.openTab())).engine.getSession(chat.id);
    await Promise.all([
      sendDraft("One."),
      otherSession.generateReply({ type: "send", text: "Two." })
    ]);
    expect((await readTexts()).sort()).toEqual(["Hello.", "One.", "Reply.", "Reply.", "Two."]);
  });
});

describe("a message that is not sent", () => {
  test.each([
    [{ isOnline: false }, { type: "offline" }],
    [
      { cachedBalance: 2, serverBalance: 2 },
      { type: "insufficientGems", requiredGems: 3 }
    ],
    [{ modelProblem: "pro_lapsed" }, { type: "modelUnavailable", reason: "pro_lapsed" }]
  ])("makes no request with account state %j", async (accountState, expectedProblem) => {
    const { sendDraft, account, streamReply, getState, readTexts } = await openChat();
    Object.assign(account, accountState);
    await sendDraft("Hi.");
    expect(getState()).toMatchObject({ draft: "Hi.", notice: { problem: expectedProblem } });
    expect(streamReply).not.toHaveBeenCalled();
    expect(await readTexts()).toEqual(["Hello."]);
  });

  test.each([
    ["unreachable", "offline"],
    ["insufficient_gems", "insufficientGems"],
    ["unauthorized", "completionFailed"]
  ])("keeps the stored draft after error code %s", async (code, expectedType) => {
    const { sendDraft, replies, getState, readTexts, library, chat } = await openChat();
    replies.push({ refusal: new CompletionError(code) });
    await sendDraft("Hi.");
    expect(getState()).toMatchObject({ draft: "Hi.", notice: { problem: { type: expectedType } } });
    expect(await library.drafts.get(chat.id)).toBe("Hi.");
    expect(await readTexts()).toEqual(["Hello."]);
  });

  test("keeps text that was typed during the request", async () => {
    const { sendDraft, session, streamReply, getState } = await openChat();
    streamReply.mockImplementationOnce(async () => {
      session.draft.setText("Second.");
      throw new CompletionError("unreachable");
    });
    await sendDraft("First.");
    expect(getState().draft).toBe("First.\nSecond.");
  });

  test("names the part that makes the prompt too large", async () => {
    const { sendDraft, library, character, getState } = await openChat();
    await library.characters.update(character.id, { description: "word ".repeat(5000) });
    await sendDraft("Hi.");
    expect(getState().notice.problem.overflow.part).toBe("character");
  });

  test.each([0, 1])("keeps the draft when storage fails after %i writes", async writeCount => {
    const { sendDraft, store, replies, getState, readTexts } = await openChat();
    replies.push({ end: "stall" });
    store.remainingWriteCount = writeCount;
    await sendDraft("Hi.");
    expect(getState().draft).toBe("Hi.");
    expect(getState().notice.problem.error).toBeInstanceOf(StorageWriteError);
    expect(await readTexts()).toEqual(["Hello."]);
  });
});

describe("a reply that ends early", () => {
  test("leaves no empty message, and Retry does not repeat the user's message", async () => {
    const { sendDraft, session, replies, getState, readTexts } = await openChat();
    replies.push({ reasoning: "Hm.", end: new CompletionError("model_failed") });
    await sendDraft("Hi.");
    expect(await readTexts()).toEqual(["Hello.", "Hi."]);
    await session.generateReply(getState().notice.retryRequest);
    expect(await readTexts()).toEqual(["Hello.", "Hi.", "Reply."]);
  });

  test("keeps the text before a dropped connection and continues it", async () => {
    const { sendDraft, session, replies, getState, readMessages, readTexts } = await openChat();
    replies.push({ text: "She opens", end: new CompletionError("interrupted") }, { text: "it." });
    await sendDraft("Hi.");
    expect((await readMessages())[2].status).toBe("error");
    await session.generateReply(getState().notice.retryRequest);
    expect(await readTexts()).toEqual(["Hello.", "Hi.", "She opens it."]);
    expect((await readMessages())[2].status).toBe("done");
  });

  test("stores partial text under a lock, and keeps it after Stop", async () => {
    const { sendDraft, session, library, replies, readMessages, getState } = await openChat();
    replies.push({ text: "She opens", end: "stall" });
    const completion = sendDraft("Hi.");
    await waitUntil(async () => (await readMessages()).length === 3);
    const { id, status } = (await readMessages())[2];
    expect([status, await isReplyInProgress(library, id)]).toEqual(["streaming", true]);

    session.stopGeneration();
    await completion;
    expect((await readMessages())[2]).toMatchObject({
      status: "done",
      swipes: [{ text: "She opens" }]
    });
    expect([getState().notice, await isReplyInProgress(library, id)]).toEqual([null, false]);
  });

  test("offers the text of a reply that storage rejects", async () => {
    const { session, store, getState } = await openChat();
    store.remainingWriteCount = 0;
    await session.generateReply({ type: "normal" });
    expect(getState().notice.problem).toEqual({ type: "replyNotSaved", text: "Reply." });
  });

  test("offers Continue after truncation", async () => {
    const { sendDraft, replies, getState } = await openChat();
    replies.push({ text: "She opens", end: "truncated" });
    await sendDraft("Hi.");
    expect(getState().notice).toEqual({
      problem: { type: "truncated" },
      retryRequest: { type: "continue" }
    });
  });

  test("stops and stores nothing more when the chat is deleted", async () => {
    const { sendDraft, library, chat, replies, readMessages } = await openChat();
    replies.push({ text: "She opens", end: "stall" });
    const completion = sendDraft("Hi.");
    await waitUntil(async () => (await readMessages()).length === 3);
    await deleteChat(library, chat.id);
    await completion;
    expect(await readMessages()).toEqual([]);
  });

  test("stops at sign-out", async () => {
    const { sendDraft, replies, signOutController, getState } = await openChat();
    replies.push({ text: "She opens", end: "stall" });
    const completion = sendDraft("Hi.");
    await waitUntil(() => getState().liveReply !== null);
    signOutController.abort();
    expect(await completion).toBe(false);
  });
});

describe("regenerating", () => {
  const TEXTS = ["Hello.", "Hi.", "First."];

  test("adds a swipe from a prompt without the replaced reply", async () => {
    const { session, readMessages, getLastPrompt } = await openChat(TEXTS);
    await session.generateReply({ type: "regenerate" });
    expect((await readMessages())[2]).toMatchObject({
      swipes: [{ text: "First." }, { text: "Reply." }],
      activeSwipe: 1
    });
    expect(getLastPrompt().at(-1)).toBe("Hi.");
  });

  test("changes nothing when it fails", async () => {
    const { session, replies, readMessages } = await openChat(TEXTS);
    const expectedMessages = await readMessages();
    replies.push({ end: new CompletionError("model_failed") });
    await session.generateReply({ type: "regenerate" });
    expect(await readMessages()).toEqual(expectedMessages);
  });

  test("is refused while another tab generates the same reply", async () => {
    const { session, store, chat, replies, getState } = await openChat(TEXTS);
    replies.push({ end: "stall" });
    const completion = session.generateReply({ type: "regenerate" });
    await waitUntil(() => getState().liveReply !== null);
    const otherSession = (await openEngine(store.openTab())).engine.getSession(chat.id);
    await otherSession.generateReply({ type: "continue" });
    expect(otherSession.store.getState().notice.problem.type).toBe("generatingElsewhere");
    session.stopGeneration();
    await completion;
  });
});

describe("quick replies", () => {
  const SET = { disableSend: false, injectInput: false, placeBeforeInput: false };

  test.each([
    [false, "Look.", "Draft"],
    [true, "Draft Look.", ""]
  ])("with injectInput %s sends %j and leaves the draft %j", async (injectInput, text, draft) => {
    const { session, readTexts, getState } = await openChat();
    session.draft.setText("Draft");
    await session.runQuickReply({ message: "Look." }, { ...SET, injectInput }, jest.fn());
    expect([(await readTexts())[1], getState().draft]).toEqual([text, draft]);
  });

  test("runs a script's commands in order and stores its variables", async () => {
    const { session, readTexts, library, chat } = await openChat();
    const message = "/setvar key=hp 7 | /sys HP is {{getvar::hp}}. | /send Go. | /trigger";
    await session.runQuickReply({ message }, SET, jest.fn());
    expect(await readTexts()).toEqual(["Hello.", "HP is 7.", "Go.", "Reply."]);
    expect((await library.chatStates.get(chat.id)).variables).toEqual({ hp: "7" });
  });

  test("runs nothing when the balance does not cover every generation", async () => {
    const { session, account, readTexts, getState } = await openChat();
    Object.assign(account, { cachedBalance: 5, serverBalance: 5 });
    await session.runQuickReply({ message: "/send Go. | /trigger | /continue" }, SET, jest.fn());
    expect(await readTexts()).toEqual(["Hello."]);
    expect(getState().notice.problem).toEqual({ type: "insufficientGems", requiredGems: 6 });
  });
});
