import { createUniqueName, MAX_NAME_LENGTH, toSafeFileName, withUniqueName } from "..";
import { exportJson, importJson } from "../../test/roundTrip";

test("appends the first free suffix, ignoring case", () => {
  expect(createUniqueName("Odile", ["ODILE", "odile (2)"])).toBe("Odile (3)");
});

test("makes room for the suffix without splitting a surrogate pair", () => {
  const name = `a${"🌿".repeat(49)}`;
  expect(createUniqueName(name, [name])).toBe(`a${"🌿".repeat(47)} (2)`);
});

test("keeps a truncated and suffixed name out of prompts and exports", () => {
  const name = "x".repeat(150);
  const item = importJson({ name, description: "" });
  expect(item.warnings).toEqual([{ code: "nameTruncated", maxLength: MAX_NAME_LENGTH }]);
  const character = withUniqueName(item.character, [item.character.name]);
  expect(character).toMatchObject({ name: `${"x".repeat(96)} (2)`, promptName: name });
  expect(exportJson({ ...item, character }).data.name).toBe(name);
});

test("exports the original name of a suffixed entity until it is renamed", () => {
  const item = importJson({ version: 2, name: "Pier", qrList: [] });
  const quickReplySet = withUniqueName(item.quickReplySet, ["Pier"]);
  expect(exportJson({ ...item, quickReplySet }).name).toBe("Pier");
  quickReplySet.name = "Dock";
  expect(exportJson({ ...item, quickReplySet }).name).toBe("Dock");
});

test.each([
  ["渡し守 🌿", "渡し守 🌿.png"],
  ["../a/b:c?\n", "a b c.png"],
  ["...", "Untitled.png"],
  ["CON", "_CON.png"],
  ["語".repeat(200), `${"語".repeat(60)}.png`]
])("makes %j a safe file name", (name, expected) => {
  expect(toSafeFileName(name, "png")).toBe(expected);
});
