import { createMessageDraft, getMessageText } from "@inkfern/formats";
import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { openMemoryLibrary, seedChat } from "../../test/memoryLibrary";
import { getMessageKey } from "./keys";

const TEXTS = Array.from({ length: 12 }, (_, index) => `m${index}`);

async function setUp(options = {}) {
  const library = await openMemoryLibrary(options);
  const { chat } = await seedChat(library, TEXTS);
  return { library, chatId: chat.id };
}

function createUserDraft(chatId, text) {
  return createMessageDraft(text, { chatId, index: 0, role: "user" });
}

test("pages lead backwards from the newest message", async () => {
  const { library, chatId } = await setUp();
  const newest = await library.messages.getPageBefore(chatId, { limit: 2 });
  const cursor = getMessageKey(newest[0]);
  const older = await library.messages.getPageBefore(chatId, { limit: 2, cursor });
  expect([...older, ...newest].map(getMessageText)).toEqual(["m8", "m9", "m10", "m11"]);
});

test("an unreadable message does not shorten a page", async () => {
  const { library, chatId } = await setUp();
  const last = await library.messages.getLast(chatId);
  await library.store.write([{ key: getMessageKey(last), value: "{" }]);
  const page = await library.messages.getPageBefore(chatId, { limit: 2 });
  expect(page.map(getMessageText)).toEqual(["m9", "m10"]);
});

test("concurrent appends from two tabs get consecutive indexes", async () => {
  const store = new MemoryKeyValueStore();
  const { library, chatId } = await setUp({ store });
  const otherTab = await openMemoryLibrary({ store: store.openTab() });
  const appended = await Promise.all([
    library.messages.append(createUserDraft(chatId, "first")),
    otherTab.messages.append(createUserDraft(chatId, "second"))
  ]);
  expect(appended.map(({ index }) => index)).toEqual([12, 13]);
});

test("chat activity shows the appended message", async () => {
  const { library, chatId } = await setUp();
  await library.messages.append(createUserDraft(chatId, "Hello"));
  expect(await library.chatActivity.getAll()).toMatchObject([{ excerpt: "Hello", role: "user" }]);
});

test("chat activity returns to the previous message after a deletion", async () => {
  const { library, chatId } = await setUp();
  await library.messages.remove(await library.messages.getLast(chatId));
  expect(await library.chatActivity.getAll()).toMatchObject([{ excerpt: "m10" }]);
});

test("a reply that grows past its excerpt does not notify the activity list", async () => {
  const library = await openMemoryLibrary();
  const text = "The tide rises. ".repeat(20);
  const { chat } = await seedChat(library, [text]);
  const activity = await library.chatActivity.getAll();

  const swipes = [{ text: `${text}It falls.`, reasoning: "" }];
  await library.messages.update(await library.messages.getLast(chat.id), { swipes });

  expect(await library.chatActivity.getAll()).toBe(activity);
});
