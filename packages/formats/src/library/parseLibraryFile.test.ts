import { checkFileSize, completeSteps, MAX_CHAT_BYTES, MAX_FILE_BYTES, parseLibraryFile } from "..";
import { createTextFile, importJson } from "../../test/roundTrip";
import { MAX_ITEM_COUNT } from "./limits";

const parseText = (text, name = "Sample.json") =>
  completeSteps(parseLibraryFile(createTextFile(name, text)));

test.each([
  ["lorebook", { name: "Coast", description: "", entries: [] }],
  ["character", { spec: "other", data: { name: "Odile" } }],
  ["preset", { name: "Plain", content: "Narrate." }],
  ["chat", { user_name: "Tamsin" }],
  ["chat", [{ user_name: "Tamsin" }, { mes: "Hello" }]]
])("detects a %s in %j whatever the extension", (kind, value) => {
  expect(importJson(value, "Sample.png").kind).toBe(kind);
});

test.each([
  ["instructTemplate", { name: "A", input_sequence: "", output_sequence: "" }],
  ["contextTemplate", { name: "A", story_string: "" }],
  ["reasoningTemplate", { name: "A", prefix: "", suffix: "", separator: "" }],
  ["masterExport", { instruct: {} }],
  ["koboldLiteChat", { savedsettings: {} }],
  ["characterAiChat", { histories: {} }],
  ["oobaboogaChat", { data_visible: [] }],
  ["agnaiChat", { name: "A", scenario: "", messages: [] }],
  ["risuChat", { type: "risuChat", data: {} }]
])("names the unsupported kind %s", (kind, value) => {
  expect(parseText(JSON.stringify(value)).error).toEqual({ cause: "unsupported", kind });
});

test.each([
  ["charx", "Odile.CHARX", "PK\u0003\u0004"],
  ["yamlCard", "Odile.yaml", "name: Odile"]
])("names the unsupported container %s", (kind, name, text) => {
  expect(parseText(text, name).error).toEqual({ cause: "unsupported", kind });
});

test("rejects deep nesting", () => {
  expect(parseText("[".repeat(1_000_000)).error.cause).toBe("tooDeeplyNested");
});

test("does not count brackets in strings as nesting", () => {
  const description = `\\"${"[".repeat(200)}\\`;
  expect(importJson({ name: "Odile", description }).character.description).toBe(description);
});

test("applies the chat limit to JSONL files only", () => {
  expect(checkFileSize({ name: "a.JSONL", size: MAX_CHAT_BYTES })).toBeNull();
  expect(checkFileSize({ name: "a.png", size: MAX_FILE_BYTES + 1 })).toEqual({
    cause: "tooLarge",
    maxBytes: MAX_FILE_BYTES
  });
});

test("refuses a .jsonl file past the general limit when it is not a chat", () => {
  const text = JSON.stringify({ name: "Odile", description: "a".repeat(MAX_FILE_BYTES) });
  expect(parseText(text, "a.jsonl").error).toEqual({ cause: "tooLarge", maxBytes: MAX_FILE_BYTES });
});

test.each([
  ["lore entries", items => ({ entries: items })],
  ["lore entries by uid", items => ({ entries: { ...items } })],
  ["personas", items => ({ personas: { ...items } })],
  ["prompts", items => ({ prompts: items })],
  ["regex scripts", items => [{ findRegex: "a" }, ...items]],
  ["quick replies", items => ({ qrList: items })]
])("refuses too many %s", (_kind, createSource) => {
  const text = JSON.stringify(createSource(Array(MAX_ITEM_COUNT + 1).fill({})));
  expect(parseText(text).error).toEqual({ cause: "tooManyItems", maxCount: MAX_ITEM_COUNT });
});

describe.each([
  ["card", '{\r\n  "name": "渡し守 🌿",\r\n  "description": ""\r\n}'],
  ["chat", '{"user_name":"Tamsin"}\r\n{"mes":"渡し守 🌿"}\r\n']
])("a %s saved as UTF-16", (_kind, text) => {
  const littleEndianBytes = Buffer.from(`\ufeff${text}`, "utf16le");

  test.each([
    ["little-endian", littleEndianBytes],
    ["big-endian", Buffer.from(littleEndianBytes).swap16()]
  ])("reads like UTF-8 when it is %s", (_byteOrder, bytes) => {
    const { item } = parseText(text);
    expect(completeSteps(parseLibraryFile({ name: "Sample.json", bytes }))).toEqual({
      ok: true,
      item
    });
  });
});
