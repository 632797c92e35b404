import { strToU8 } from "fflate";
import { completeSteps, createChatParser, parseLibraryFile } from "..";
import { createTextFile, formatLines, importLines } from "../../test/roundTrip";

const HEADER = { user_name: "unused", character_name: "unused", chat_metadata: {} };
const GREETING = { name: "渡し守", is_user: false, mes: "足元に気をつけて 🌿" };
const REPLY = { name: "Tamsin", is_user: true, mes: "Thanks." };
const TEXT = formatLines([HEADER, GREETING, REPLY]);

const parseText = text =>
  completeSteps(parseLibraryFile(createTextFile("Sample.jsonl", text))).item;

test("gives the same result when the bytes arrive one at a time", () => {
  const text = `\ufeff${TEXT}\nbroken`.replaceAll("\n", "\r\n");
  const parser = createChatParser("Sample.jsonl");
  const messages = [...strToU8(text)].flatMap(byte => parser.push(Uint8Array.of(byte)));
  expect({ ...parser.finish().item, messages }).toEqual(parseText(text));
});

test.each(["\r", "\r\n", "\n\n \n"])("reads lines that end with %j", separator => {
  expect(parseText(TEXT.replaceAll("\n", separator))).toEqual(parseText(TEXT));
});

test("skips and counts lines that are not messages, also before the header", () => {
  const item = parseText(`// saved by hand\n${TEXT}\n{"mes":`);
  expect(item.messageCount).toBe(2);
  expect(item.warnings).toEqual([{ code: "linesSkipped", count: 2, firstLineNumber: 1 }]);
});

test("suggests the first assistant's name when the header has none", () => {
  expect(parseText(TEXT)).toMatchObject({ suggestedCharacterName: "渡し守", userName: "Tamsin" });
});

test("takes the newest memory, except the last message's, as the summary", () => {
  const messages = ["old", "new", "", "last"].map(memory => ({ ...REPLY, extra: { memory } }));
  expect(importLines([HEADER, ...messages]).summary).toEqual({ text: "new", summaryUpToIndex: 2 });
});

test("reads a narrator as the system role and is_system as hidden", () => {
  const lines = [
    HEADER,
    { ...GREETING, extra: { type: "narrator" } },
    { ...REPLY, is_system: true }
  ];
  expect(importLines(lines).messages).toMatchObject([
    { role: "system", hidden: false },
    { role: "user", hidden: true }
  ]);
});

test("unwraps Chub's texts and clamps swipe_id", () => {
  const message = { mes: { message: "B" }, swipes: [{ message: "A" }, "B"], swipe_id: 2 };
  expect(importLines([HEADER, message]).messages).toMatchObject([
    { swipes: [{ text: "A" }, { text: "B" }], activeSwipe: 1 }
  ]);
});
