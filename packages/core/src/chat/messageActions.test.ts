import { createPersonaDraft, getMessageText } from "@inkfern/formats";
import { openChat } from "../../test/chatHarness";
import { RegexGuard } from "../regex";
import { branchChat, createChatContext, deleteMessage, editMessage } from ".";
import { previewPrompt, resolveChatSetup, startChat } from ".";

const TEXTS = ["A", "B", "C", "D"];

async function openSummarizedChat(summaryUpToIndex: number) {
  const harness = await openChat(TEXTS);
  const { library, chat } = harness;
  await library.chatSummaries.create({ text: "Summary", summaryUpToIndex }, { id: chat.id });
  const readSummaryIndex = async (chatId = chat.id) =>
    (await library.chatSummaries.get(chatId))?.summaryUpToIndex;
  return { ...harness, readSummaryIndex, messages: await harness.readMessages() };
}

test("startChat stores the greetings as swipes, with the default persona's name", async () => {
  const { library, character, store } = await openChat();
  const persona = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
  await library.preferences.set("defaultPersonaId", persona.id);
  await library.characters.update(character.id, {
    firstMessage: "Hi, {{user}}.",
    alternateGreetings: ["Well met."]
  });
  const chat = await startChat(library, character.id, new RegexGuard(store));
  const { swipes } = await library.messages.getLast(chat.id);
  expect(swipes.map(({ text }) => text)).toEqual(["Hi, Rowan.", "Well met."]);
});

test("previewPrompt includes the draft and writes nothing", async () => {
  const { library, chat, store } = await openChat();
  store.remainingWriteCount = 0;
  const options = { regexGuard: new RegexGuard(store), draft: "{{setvar::hp::7}}Hi." };
  expect((await previewPrompt(library, chat.id, options)).messages.at(-1).content).toBe("Hi.");
});

test("editMessage replaces only the active swipe", async () => {
  const { library, chat, store, readMessages } = await openChat();
  const swipes = ["A", "B"].map(text => ({ text, reasoning: "" }));
  const message = await library.messages.update((await readMessages())[0], {
    swipes,
    activeSwipe: 1
  });
  const context = createChatContext(
    await resolveChatSetup(library, chat.id),
    new RegexGuard(store)
  );
  await editMessage(library, message, "{{char}}", context);
  expect((await readMessages())[0].swipes.map(({ text }) => text)).toEqual(["A", "Mira"]);
});

test("deleting a summarized message in the middle keeps summaryUpToIndex", async () => {
  const { library, messages, readSummaryIndex } = await openSummarizedChat(3);
  await deleteMessage(library, messages[1]);
  expect(await readSummaryIndex()).toBe(3);
});

test("deleting the summarized tail lowers summaryUpToIndex, and Undo restores both", async () => {
  const { library, messages, readSummaryIndex, readTexts } = await openSummarizedChat(4);
  await deleteMessage(library, messages[2]);
  const undoDeletion = await deleteMessage(library, messages[3]);
  expect(await readSummaryIndex()).toBe(2);
  await undoDeletion();
  expect([await readTexts(), await readSummaryIndex()]).toEqual([["A", "B", "D"], 4]);
});

test.each([
  [2, 2],
  [3, undefined]
])("branching at index 1 with summaryUpToIndex %i gives %s", async (stored, expected) => {
  const { library, chat, messages, readSummaryIndex, readTexts } = await openSummarizedChat(stored);
  const branch = await branchChat(library, chat, messages[1], "Branch");
  const copies = await library.messages.getPageAfter(branch.id, { limit: 10 });
  expect(copies.map(getMessageText)).toEqual(["A", "B"]);
  expect(await readSummaryIndex(branch.id)).toBe(expected);
  expect(await readTexts()).toEqual(TEXTS);
});
