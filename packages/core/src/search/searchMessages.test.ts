import { createMessageDraft } from "@inkfern/formats";
import { openMemoryLibrary, seedChat } from "../../test/memoryLibrary";
import { CancelledError } from "../scheduling";
import { getMessageKey } from "../storage";
import { MAX_HIT_COUNT, searchMessages } from "./searchMessages";

async function searchTexts(texts, query) {
  const library = await openMemoryLibrary();
  await seedChat(library, texts);
  return (await searchMessages(library, query)).map(({ text }) => text);
}

test.each([
  ["ignores case", "BRASS", "Bring the brass key."],
  ["ignores case outside ASCII", "маяк", "Старый МАЯК погас."],
  ["matches Chinese inside a sentence", "灯塔", "没有人看守那座灯塔。"],
  ["matches words in any order", "key brass", "Bring the brass key."],
  ["matches characters that JSON escapes", '"no\\', 'She said "no\\yes".']
])("%s", async (_title, query, text) => {
  expect(await searchTexts(["The tide turns.", text], query)).toEqual([text]);
});

test("does not match a record's field names or its speaker", async () => {
  expect(await searchTexts(["The tide turns."], "swipes")).toEqual([]);
  expect(await searchTexts(["The tide turns."], "Mira")).toEqual([]);
});

test("searches only the active swipe", async () => {
  const library = await openMemoryLibrary();
  const { chat } = await seedChat(library, ["A lighthouse."]);
  await library.messages.update(await library.messages.getLast(chat.id), ({ swipes }) => ({
    swipes: [...swipes, { text: "A causeway.", reasoning: "" }],
    activeSwipe: 1
  }));
  expect(await searchMessages(library, "lighthouse")).toEqual([]);
});

test("finds the first message of a long chat and gives its key", async () => {
  const library = await openMemoryLibrary();
  const { chat } = await seedChat(library, ["The brass key.", ...Array(1_000).fill("Waves.")]);
  const [first] = await library.messages.getPageAfter(chat.id, { limit: 1 });
  expect(await searchMessages(library, "brass")).toMatchObject([
    { chatId: chat.id, messageKey: getMessageKey(first) }
  ]);
});

test("keeps the newest hits of all chats, newest first", async () => {
  const library = await openMemoryLibrary();
  for (const offset of [0, 1]) {
    const { chat } = await seedChat(library);
    await library.messages.insert(
      Array.from({ length: 500 }, (_, index) => ({
        ...createMessageDraft("Waves.", { chatId: chat.id, index, role: "user" }),
        createdAt: index * 2 + offset
      }))
    );
  }
  const times = (await searchMessages(library, "waves")).map(({ createdAt }) => createdAt);
  expect(times).toEqual(Array.from({ length: MAX_HIT_COUNT }, (_, index) => 999 - index));
});

test("reports early hits, then stops when cancelled", async () => {
  const library = await openMemoryLibrary();
  await seedChat(library, ["Old key.", ...Array(1_000).fill("Waves."), "New key."]);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    searchMessages(library, "key", { signal: controller.signal, onProgress })
  ).rejects.toThrow(CancelledError);
  expect(onProgress.mock.calls).toMatchObject([[[{ text: "New key." }]]]);
});

test("skips messages whose chat is deleted", async () => {
  const library = await openMemoryLibrary();
  const { chat } = await seedChat(library, ["The brass key."]);
  await library.chats.remove(chat.id);
  expect(await searchMessages(library, "brass")).toEqual([]);
});
