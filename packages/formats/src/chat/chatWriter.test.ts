import { createChatDraft, createChatWriter, createMessageDraft } from "..";
import {
  createTextFile,
  exportChat,
  exportJson,
  importLines,
  parseOrThrow
} from "../../test/roundTrip";

const HEADER = { user_name: "unused", character_name: "unused", chat_metadata: {} };
const SWIPED = {
  name: "Odile",
  mes: "B",
  extra: { model: "b", reasoning: "why B" },
  swipes: ["A", "B", "C"],
  swipe_id: 1,
  swipe_info: ["A", "B", "C"].map(text => ({
    extra: { model: text.toLowerCase(), reasoning: `why ${text}` }
  }))
};

const CONTENT = {
  settings: createChatDraft({ characterId: "character" }),
  variables: { tide: "low" },
  summary: null,
  characterName: "Odile",
  userName: "Tamsin"
};

const createMessages = indexes =>
  indexes.map(index => ({
    ...createMessageDraft(`Line\n${index}`, {
      chatId: "chat",
      index,
      role: ["assistant", "user", "system"][index % 3]
    }),
    createdAt: 1_700_000_000_000 + index
  }));

const reimport = text => parseOrThrow(createTextFile("Sample.jsonl", text));

function exportAfterEdit(source, editMessage) {
  const item = importLines([HEADER, source]);
  editMessage(item.messages[0]);
  return exportJson(item)[1];
}

test("exports a chat made in the app so that it imports with matching messages", () => {
  const messages = createMessages([0, 1, 2]);
  messages[0].swipes.push({ text: "Other", reasoning: "Because." });
  expect(reimport(exportChat(CONTENT, messages))).toMatchObject({
    variables: CONTENT.variables,
    suggestedCharacterName: "Odile",
    messages: messages.map(({ role, swipes, createdAt }) => ({ role, swipes, createdAt }))
  });
});

test("writes the same file in steps", () => {
  const content = { ...CONTENT, summary: { text: "So far.", summaryUpToIndex: 2 } };
  const messages = createMessages([0, 1, 2, 3, 4]);
  const writer = createChatWriter(content);
  const lines = messages.map(message => writer.write([message])).join("");
  expect(writer.header + lines + writer.finish()).toBe(exportChat(content, messages));
});

test.each([
  ["after deleted messages", 6, 2],
  ["before the last message", 99, 3]
])("places the summary %s", (_, summaryUpToIndex, expectedIndex) => {
  const content = { ...CONTENT, summary: { text: "So far.", summaryUpToIndex } };
  const { summary } = reimport(exportChat(content, createMessages([0, 4, 7, 8])));
  expect(summary).toEqual({ text: "So far.", summaryUpToIndex: expectedIndex });
});

test("removes imported memories when the summary was cleared", () => {
  const item = importLines([HEADER, { mes: "A", extra: { memory: "So far." } }, { mes: "B" }]);
  expect(exportJson({ ...item, summary: null })[1].extra).toEqual({});
});

test("keeps the types of the variables that did not change", () => {
  const item = importLines([{ chat_metadata: { variables: { gold: 5, day: 1 } } }, { mes: "A" }]);
  item.variables.day = "2";
  expect(exportJson(item)[0].chat_metadata.variables).toEqual({ gold: 5, day: "2" });
});

test("keeps swipe_info aligned when one swipe is removed and another added", () => {
  const output = exportAfterEdit(SWIPED, message => {
    message.swipes = [...message.swipes.slice(1), { text: "D", reasoning: "why D" }];
    message.activeSwipe = 0;
  });
  expect(output).toMatchObject({ mes: "B", swipes: ["B", "C", "D"], swipe_id: 0 });
  expect(output.swipe_info.map(({ extra }) => extra)).toEqual([
    { model: "b", reasoning: "why B" },
    { model: "c", reasoning: "why C" },
    { reasoning: "why D" }
  ]);
});

test("keeps the swipe_info of an edited swipe", () => {
  const output = exportAfterEdit(SWIPED, message => (message.swipes[1].text = "Edited"));
  expect(output).toEqual({ ...SWIPED, mes: "Edited", swipes: ["A", "Edited", "C"] });
});

test("takes the root fields from the swipe that became active", () => {
  const output = exportAfterEdit(SWIPED, message => (message.activeSwipe = 2));
  expect(output).toMatchObject({ mes: "C", swipe_id: 2, extra: SWIPED.swipe_info[2].extra });
});

test("shows mes where it differs from the active swipe, and exports both", () => {
  const source = { ...SWIPED, mes: "Shown" };
  const item = importLines([HEADER, source]);
  expect(item.messages[0].swipes[1].text).toBe("Shown");
  expect(exportJson(item)[1]).toEqual(source);
});

test("removes display_text from an edited message", () => {
  const source = { mes: "Hello", extra: { display_text: "Bonjour" } };
  expect(exportAfterEdit(source, () => undefined)).toEqual(source);
  expect(exportAfterEdit(source, message => (message.swipes[0].text = "Bye")).extra).toEqual({});
});

test("fills a null mes from the active swipe", () => {
  expect(exportAfterEdit({ ...SWIPED, mes: null }, () => undefined)).toEqual(SWIPED);
});
