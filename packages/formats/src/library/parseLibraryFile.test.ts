import { checkFileSize, MAX_CHAT_BYTES, MAX_FILE_BYTES, parseLibraryFile } from "..";
import { importJson } from "../../test/roundTrip";

const parseText = (text, name = "Sample.json") => parseLibraryFile({ name, text });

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
