import {
  completeSteps,
  createCharacterDraft,
  createLorebookDraft,
  createLoreEntry,
  exportCharacterJson
} from "..";
import { exportJson, importJson } from "../../test/roundTrip";

const createCard = (data, root = {}) => ({
  spec: "chara_card_v2",
  spec_version: "2.0",
  ...root,
  data: { name: "Odile", description: "A lighthouse keeper.", ...data }
});

test("restores unknown fields to their own level after an edit", () => {
  const item = importJson(createCard({ mood: 1, extensions: { vendor: [2] } }, { origin: 3 }));
  item.character.description = "A ferry pilot.";
  expect(exportJson(item)).toMatchObject({
    origin: 3,
    description: "A ferry pilot.",
    data: { description: "A ferry pilot.", mood: 1, extensions: { vendor: [2] } }
  });
});

test("stores modelled text once, also when the root mirrors it", () => {
  const { character } = importJson(createCard({}, { description: "A lighthouse keeper." }));
  expect(JSON.stringify(character.extensions)).not.toContain("lighthouse");
});

test("prefers data to a different root value and exports both", () => {
  const item = importJson(createCard({}, { description: "Outdated." }));
  expect(item.character.description).toBe("A lighthouse keeper.");
  expect(exportJson(item).description).toBe("Outdated.");
});

test("exports a coerced value as it was until it is edited", () => {
  const item = importJson(createCard({ tags: "coast, mystery" }));
  expect(exportJson(item).data.tags).toBe("coast, mystery");
  item.character.tags.push("fog");
  expect(exportJson(item).data.tags).toEqual(["coast", "mystery", "fog"]);
});

test("exports a field that the user cleared as empty", () => {
  const item = importJson(createCard({}));
  item.character.description = "";
  expect(exportJson(item).data.description).toBe("");
});

test("reads the root fields when data is absent", () => {
  const card = { spec: "chara_card_v2", name: "Odile", system_prompt: "Be brief." };
  expect(importJson(card).character).toMatchObject({ name: "Odile", systemPrompt: "Be brief." });
});

test("keeps a __proto__ key as data", () => {
  const card = JSON.parse('{"name":"Odile","description":"","__proto__":{"tags":["x"]}}');
  const item = importJson(card);
  expect(item.character.tags).toEqual([]);
  expect(Object.hasOwn(exportJson(item), "__proto__")).toBe(true);
});

test("names a nameless card after its file", () => {
  const item = importJson(createCard({ name: " " }), "Keeper.json");
  expect(item.warnings).toEqual([{ code: "nameMissing", name: "Keeper" }]);
  expect(exportJson(item).data.name).toBe("Keeper");
});

test("omits the book and the scripts that the user removed", () => {
  const item = importJson(
    createCard({
      character_book: { entries: [{ keys: ["lens"], content: "Twelve prisms." }] },
      extensions: { regex_scripts: [{ scriptName: "Dash", findRegex: "--" }] }
    })
  );
  const { data } = exportJson({ ...item, lorebook: null, scripts: [] });
  expect(data.character_book).toBeUndefined();
  expect(data.extensions.regex_scripts).toEqual([]);
});

test("merges linked lorebooks into one embedded book with unique ids", () => {
  const lorebooks = ["atDepth", "beforeCharacter"].map(position =>
    createLorebookDraft({ entries: [createLoreEntry({ uid: 0, keys: ["pier"], position })] })
  );
  const character = createCharacterDraft({ name: "Odile" });
  const { data } = JSON.parse(
    completeSteps(exportCharacterJson({ character, lorebooks, scripts: [] }))
  );
  expect(data.character_book.entries).toMatchObject([
    { id: 0, keys: ["pier"], enabled: true, position: "after_char", extensions: { position: 4 } },
    { id: 1, keys: ["pier"], enabled: true, position: "before_char", extensions: { position: 0 } }
  ]);
});

test("takes the root name when the name under data is empty", () => {
  const card = { spec: "chara_card_v2", name: "Odile", data: { name: "" } };
  expect(importJson(card).character.name).toBe("Odile");
});
