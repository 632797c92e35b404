import { createMessageDraft } from "@inkfern/formats";
import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { openMemoryLibrary, seedChat } from "../../test/memoryLibrary";
import { createPromptInput } from "../../test/promptFixtures";
import { createSeededRandom } from "../macros";
import { assemblePrompt, formatChunk } from "../prompt";
import { CancelledError } from "../scheduling";
import { deleteChat, getMessageKey, StorageWriteError } from "../storage";
import { VectorMemory } from "./vectorMemory";

const FACT = "I buried the astrolabe under the chapel.";
const FACT_INDEX = 12;

function createTexts(length, textsByIndex = { [FACT_INDEX]: FACT }) {
  return Array.from({ length }, (_, index) => textsByIndex[index] ?? "The tide rises.");
}

async function setUp(texts = createTexts(100)) {
  const store = new MemoryKeyValueStore();
  const library = await openMemoryLibrary({ store });
  const memory = new VectorMemory(library);
  const chatId = (await seedChat(library, texts)).chat.id;
  await library.chats.update(chatId, { vectorMemory: true });
  const messages = await library.messages.getPageAfter(chatId, { limit: texts.length });
  async function recallFrom(instance, question, options = {}) {
    const chunks = await instance.recall(chatId, {
      messages: [createMessageDraft(question, { chatId, index: texts.length, role: "user" })],
      firstHistoryIndex: texts.length,
      ...options
    });
    return chunks.map(chunk => ({
      text: formatChunk(chunk),
      messageRange: [chunk[0].index, chunk.at(-1).index]
    }));
  }
  return {
    store,
    library,
    memory,
    chatId,
    messages,
    recall: (question, options) => recallFrom(memory, question, options),
    async restart(storeView = store) {
      const restarted = new VectorMemory(await openMemoryLibrary({ store: storeView }));
      return { recall: question => recallFrom(restarted, question) };
    }
  };
}

async function setUpIndexed(texts) {
  const context = await setUp(texts);
  await context.recall("astrolabe");
  return context;
}

function createSwipes(...texts) {
  return texts.map(text => ({ text, reasoning: "" }));
}

function watchUntilSettled(memory, chatId) {
  return new Promise(resolve => {
    const statuses = [];
    const stopWatching = memory.watchIndex(chatId, status => {
      statuses.push(status);
      if (status.state === "indexing") return;
      stopWatching();
      resolve(statuses);
    });
  });
}

describe("recall", () => {
  test.each([
    {
      language: "English",
      words:
        "the my sister old harbour tide name boat lantern storm rope gull was hid market rain pet walked watches under chapel remember".split(
          " "
        ),
      separator: " ",
      fact: "My sister keeps a pet ferret, and its name is Quillon.",
      question: "Do you remember the name of my sister's ferret?"
    },
    {
      language: "Chinese",
      words:
        "我 的 妹妹 港口 潮水 名字 小船 灯笼 暴风 绳子 海鸥 什么 市场 下雨 记得 看着 你 了 ， 。".split(
          " "
        ),
      separator: "",
      fact: "我妹妹养了一只雪貂，它的名字叫墨团。",
      question: "你还记得我妹妹的雪貂叫什么名字吗？"
    }
  ])("a fact in message 12 of 1,000 reaches the prompt in $language", async sample => {
    const { words, separator, fact, question } = sample;
    const random = createSeededRandom(sample.language);
    const pickWord = () => words[Math.floor(random() * words.length)];
    const texts = Array.from({ length: 1000 }, () =>
      Array.from({ length: 60 }, pickWord).join(separator)
    );
    Object.assign(texts, { 11: `${texts[11]} ${fact}`, 999: question });
    const { memory, chatId, messages } = await setUp(texts);

    const prompt = await assemblePrompt(
      createPromptInput({
        messages,
        recall: firstHistoryIndex => memory.recall(chatId, { messages, firstHistoryIndex })
      })
    );

    expect(prompt.messages.filter(({ content }) => content.includes(fact))).toHaveLength(1);
  });

  test("a chunk has one line per message", async () => {
    const { recall } = await setUp();
    expect(await recall("Where are the astrolabes?")).toEqual([
      {
        text: `Mira: ${FACT}\nUser: The tide rises.\nMira: The tide rises.\nUser: The tide rises.`,
        messageRange: [12, 15]
      }
    ]);
  });

  test("the four best chunks are returned, a rare term first", async () => {
    const chunks = await (await setUp()).recall("tide astrolabe");
    expect(chunks.map(({ messageRange }) => messageRange[0])).toEqual([12, 96, 92, 88]);
  });

  test("a chunk that reaches into the history is skipped", async () => {
    const { recall } = await setUp();
    expect(await recall("astrolabe", { firstHistoryIndex: 15 })).toEqual([]);
  });

  test("the messages before a question without terms are searched", async () => {
    const { recall, messages } = await setUp(
      createTexts(100, { 12: FACT, 98: "An astrolabe.", 99: "Where?" })
    );
    const [best] = await recall("", { messages, firstHistoryIndex: 96 });
    expect(best.text).toContain(FACT);
  });

  test("a long reply does not outweigh a short question", async () => {
    const reply = Array.from({ length: 100 }, (_, index) => `word${index}`).join(" ");
    const texts = createTexts(100, { 12: FACT, 40: reply, 98: reply, 99: "The astrolabe?" });
    const { recall, messages } = await setUp(texts);
    const [best] = await recall("", { messages, firstHistoryIndex: 96 });
    expect(best.text).toContain(FACT);
  });
});

describe("a changed message", () => {
  test.each([
    ["edit", { swipes: createSwipes("I sold the sextant.") }],
    ["swipe", { swipes: createSwipes(FACT, "I sold the sextant."), activeSwipe: 1 }]
  ])("is recalled only in its new form after a %s", async (_name, patch) => {
    const { library, messages, recall } = await setUpIndexed();
    await library.messages.update(messages[FACT_INDEX], patch);
    expect(await recall("astrolabe")).toEqual([]);
    expect(await recall("sextant")).toHaveLength(1);
  });

  test("is not recalled while it is hidden", async () => {
    const { library, messages, recall } = await setUpIndexed();
    await library.messages.update(messages[FACT_INDEX], { hidden: true });
    expect(await recall("astrolabe")).toEqual([]);
    await library.messages.update(messages[FACT_INDEX], { hidden: false });
    expect(await recall("astrolabe")).toHaveLength(1);
  });

  test("is not recalled after its deletion", async () => {
    const { library, messages, recall } = await setUpIndexed();
    await library.messages.remove(messages[FACT_INDEX]);
    expect(await recall("astrolabe")).toEqual([]);
  });

  test("is indexed after a sync and a restart", async () => {
    const { library, messages, restart } = await setUpIndexed();
    const value = { ...messages[50], swipes: createSwipes("I sold the sextant.") };
    await library.database.write(() => [{ key: getMessageKey(value), value }], "sync");
    expect(await (await restart()).recall("sextant")).toMatchObject([{ messageRange: [48, 51] }]);
  });

  test("is indexed for another tab", async () => {
    const { store, library, messages, restart } = await setUpIndexed();
    const otherTab = await restart(store.openTab());
    await otherTab.recall("astrolabe");
    await library.messages.update(messages[50], { swipes: createSwipes("I sold the sextant.") });
    expect(await otherTab.recall("sextant")).toHaveLength(1);
  });
});

describe("the index", () => {
  test("is reopened without reading the messages again", async () => {
    const { store, restart } = await setUpIndexed();
    const scan = jest.spyOn(store, "scan");
    await (await restart()).recall("astrolabe");
    const pages = await Promise.all(scan.mock.results.map(({ value }) => value));
    expect(pages.flat().filter(({ key }) => key.startsWith("record/message/"))).toHaveLength(4);
  });

  test.each([10, 26, 41])("is completed after a termination at write %d", async writeCount => {
    const { store, recall, restart } = await setUp();
    store.remainingWriteCount = writeCount;
    await expect(recall("astrolabe")).rejects.toThrow(StorageWriteError);
    store.remainingWriteCount = Infinity;
    expect(await (await restart()).recall("astrolabe")).toHaveLength(1);
  });

  test("covers a chat whose chunks are marked in several writes", async () => {
    const { recall } = await setUp(createTexts(1000, { 990: FACT }));
    expect((await recall("astrolabe"))[0].text).toContain(FACT);
  });

  test("stops building when the signal is aborted", async () => {
    const { recall } = await setUp();
    await expect(recall("astrolabe", { signal: AbortSignal.abort() })).rejects.toThrow(
      CancelledError
    );
  });

  test("reports its progress and then its chunk count", async () => {
    const { memory, chatId } = await setUp(createTexts(80));
    expect(await watchUntilSettled(memory, chatId)).toEqual([
      { state: "indexing", chunkCount: 0, progress: 0 },
      { state: "indexing", chunkCount: 8, progress: 0.4 },
      { state: "ready", chunkCount: 20 }
    ]);
  });

  test("follows an appended message while it is watched", async () => {
    const { library, memory, chatId } = await setUpIndexed();
    let stopWatching;
    const chunkCounts = [];
    await new Promise(resolve => {
      stopWatching = memory.watchIndex(chatId, ({ chunkCount }) => {
        if (chunkCounts.push(chunkCount) === 2) return resolve();
        void library.messages.append(createMessageDraft("Ahoy.", { chatId, role: "user" }));
      });
    });
    stopWatching();
    expect(chunkCounts).toEqual([25, 26]);
  });

  test("reports a failed write", async () => {
    const { store, memory, chatId } = await setUp();
    store.remainingWriteCount = 0;
    expect(await watchUntilSettled(memory, chatId)).toEqual([
      { state: "error", error: expect.any(StorageWriteError) }
    ]);
  });

  test.each([
    ["deleted", deleteChat],
    ["switched off", (library, chatId) => library.chats.update(chatId, { vectorMemory: false })]
  ])("is removed when the chat is %s", async (_name, changeChat) => {
    const { store, library, chatId, recall } = await setUpIndexed();
    await changeChat(library, chatId);
    expect(await recall("astrolabe")).toEqual([]);
    expect(await store.scanKeys({ prefix: "vector-memory/" })).toEqual([]);
  });
});
