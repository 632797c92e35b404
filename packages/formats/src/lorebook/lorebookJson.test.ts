import { createLoreEntry } from "..";
import { exportJson, importJson } from "../../test/roundTrip";

const createEntry = (uid, content, fields = {}) => ({ uid, key: [content], content, ...fields });
const getContents = item => item.lorebook.entries.map(entry => entry.content);
const importBook = (fields = {}) =>
  importJson({ entries: { 0: createEntry(0, "pier"), 1: createEntry(1, "bell") }, ...fields });

test("exports an unedited book without added fields", () => {
  const book = { entries: { 5: createEntry(5, "pier", { sticky: null, order: "7" }) } };
  expect(exportJson(importJson(book))).toEqual(book);
});

test("keeps both entries of a duplicated uid", () => {
  const item = importJson({ entries: [createEntry(3, "pier"), createEntry(3, "bell")] });
  expect(exportJson(item).entries).toMatchObject({
    3: { uid: 3, content: "pier" },
    4: { uid: 4, content: "bell" }
  });
});

test("keeps the editor's order after entries are added, removed and reordered", () => {
  const item = importBook();
  item.lorebook.entries = [createLoreEntry({ uid: 2, content: "lake" }), item.lorebook.entries[1]];
  expect(getContents(importJson(exportJson(item)))).toEqual(["lake", "bell"]);
});

test("converts an embedded entry so that SillyTavern matches its keys", () => {
  const entry = {
    keys: ["pier"],
    enabled: false,
    position: "after_char",
    extensions: { position: 4, scan_depth: 2, match_scenario: true }
  };
  const output = exportJson(importJson({ spec: "lorebook_v3", data: { entries: [entry] } }));
  expect(output.spec).toBeUndefined();
  expect(output.entries[0]).toMatchObject({
    uid: 0,
    key: ["pier"],
    disable: true,
    selective: false,
    position: 4,
    scanDepth: 2,
    matchScenario: true
  });
});

test("writes an edit to both dialects of an entry that has both", () => {
  const item = importJson({ entries: { 0: createEntry(0, "pier", { keys: ["pier"] }) } });
  item.lorebook.entries[0].keys = ["dock"];
  expect(exportJson(item).entries[0]).toMatchObject({ key: ["dock"], keys: ["dock"] });
});

test("keeps a string id in a card", () => {
  const character_book = { entries: [{ id: "lens", keys: ["lens"] }] };
  const item = importJson({ spec: "chara_card_v3", data: { name: "Odile", character_book } });
  expect(exportJson(item).data.character_book.entries[0].id).toBe("lens");
});

test("keeps the commas of a pattern key given as one string", () => {
  const item = importJson({ entries: [{ key: "/a{1,2}/i" }] });
  expect(item.lorebook.entries[0].keys).toEqual(["/a{1,2}/i"]);
});

test("drops originalData once an entry is edited", () => {
  const item = importBook({ originalData: { entries: [] } });
  expect(exportJson(item).originalData).toEqual({ entries: [] });
  item.lorebook.entries[0].enabled = false;
  expect(exportJson(item).originalData).toBeUndefined();
});

test("reports list items that are not entries", () => {
  const item = importJson({ entries: ["pier", createEntry(0, "bell")] });
  expect(item.warnings).toEqual([{ code: "entriesSkipped", count: 1 }]);
});

describe("an entry with the keys of both dialects and its settings under extensions", () => {
  const extensions = { position: 4, depth: 2, probability: 50 };
  const entry = { key: ["a"], keys: ["a"], content: "Lore.", position: "after_char", extensions };
  const card = {
    spec: "chara_card_v2",
    data: { name: "Odile", character_book: { entries: [entry] } }
  };

  test("applies those settings", () => {
    const [imported] = importJson(card).lorebook.entries;
    expect(imported).toMatchObject({ position: "atDepth", depth: 2, probability: 50 });
  });

  test("exports them unchanged in a card", () => {
    expect(exportJson(importJson(card)).data.character_book.entries).toMatchObject([entry]);
  });
});
