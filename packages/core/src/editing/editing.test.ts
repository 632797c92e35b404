import {
  createLorebookDraft,
  createLoreEntry,
  createPersonaDraft,
  createPresetDraft,
  createRegexScriptDraft,
  getPromptName
} from "@inkfern/formats";
import { openMemoryLibrary } from "../../test/memoryLibrary";
import { RegexGuard } from "../regex";
import * as editing from ".";

let library;

beforeEach(async () => {
  library = await openMemoryLibrary();
});

describe("personas", () => {
  test("only the first persona becomes the default", async () => {
    const first = await editing.createPersona(library, createPersonaDraft({ name: "Rowan" }));
    await editing.createPersona(library, createPersonaDraft({ name: "Ash" }));
    expect((await library.preferences.getAll()).defaultPersonaId).toBe(first.id);
  });

  test.each([
    [{ name: "Ash" }, "Ash"],
    [{ description: "Tall." }, "Rowan"]
  ])("after the change %j, the name in prompts is %s", async (changes, expected) => {
    const { id } = await library.personas.create(
      createPersonaDraft({ name: "Rowan (2)", promptName: "Rowan" })
    );
    await editing.updatePersona(library, id, changes);
    expect(getPromptName(await library.personas.get(id))).toBe(expected);
  });

  test("a copy has a new id and a suffix that stays out of prompts", async () => {
    const { id } = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
    const copy = await editing.duplicatePersona(library, id);
    expect(copy).toMatchObject({ name: "Rowan (2)", promptName: "Rowan" });
    expect(copy.id).not.toBe(id);
  });

  test("duplicating a deleted persona stores nothing", async () => {
    expect(await editing.duplicatePersona(library, "deleted")).toBeUndefined();
    expect(await library.personas.list.getAll()).toEqual([]);
  });
});

test("a preset's copy gets its own copies of the scoped scripts", async () => {
  const { id } = await library.presets.create(createPresetDraft({ name: "Slow Burn" }));
  await library.regexScripts.create(createRegexScriptDraft({ name: "Global" }));
  await library.regexScripts.create(
    createRegexScriptDraft({ name: "Plan", scope: { type: "preset", ownerId: id } })
  );
  const copy = await editing.duplicatePreset(library, id);
  const scripts = await library.regexScripts.list.getAll();
  expect(editing.selectScopeScripts(scripts, { type: "preset", ownerId: copy.id })).toMatchObject([
    { name: "Plan (2)" }
  ]);
  expect(scripts).toHaveLength(3);
});

describe("lore entries", () => {
  let lorebookId;
  const readEntries = async () => (await library.lorebooks.get(lorebookId)).entries;

  beforeEach(async () => {
    const entries = [
      createLoreEntry({ uid: 9, title: "Bell", extensions: { vendor: 1 } }),
      createLoreEntry({ uid: 2, title: "Lake" })
    ];
    lorebookId = (await library.lorebooks.create(createLorebookDraft({ entries }))).id;
  });

  test("concurrent additions get different uids", async () => {
    await Promise.all([
      editing.addLoreEntry(library, lorebookId, {}),
      editing.addLoreEntry(library, lorebookId, {})
    ]);
    expect((await readEntries()).map(({ uid }) => uid)).toEqual([9, 2, 10, 11]);
  });

  test("concurrent changes to different entries both survive", async () => {
    await Promise.all([
      editing.updateLoreEntry(library, lorebookId, 9, { enabled: false }),
      editing.updateLoreEntry(library, lorebookId, 2, { order: 5 })
    ]);
    expect(await readEntries()).toMatchObject([
      { enabled: false, extensions: { vendor: 1 } },
      { order: 5 }
    ]);
  });

  test("a copy follows its original", async () => {
    await editing.duplicateLoreEntry(library, lorebookId, 9);
    expect(await readEntries()).toMatchObject([
      { uid: 9 },
      { uid: 10, title: "Bell (2)", extensions: { vendor: 1 } },
      { uid: 2 }
    ]);
  });

  test("deletion removes only that uid", async () => {
    await editing.deleteLoreEntry(library, lorebookId, 9);
    expect(await readEntries()).toMatchObject([{ uid: 2 }]);
  });

  test("only an unsafe pattern key is reported as suspended", () => {
    const keys = ["bell", "/bells?/i", " /(a+)+(?=b)/ "];
    expect(editing.findSuspendedKeys(keys, "Harrow", new RegexGuard(library.store))).toEqual([
      { type: "loreKey", name: "Harrow", source: "/(a+)+(?=b)/", reason: "unsafePattern" }
    ]);
  });
});

describe("regex scripts", () => {
  const createScript = (name, fields = {}) =>
    editing.createRegexScript(library, createRegexScriptDraft({ name, ...fields }));
  const readGroups = async () =>
    editing
      .groupScriptsByScope(await library.regexScripts.list.getAll())
      .map(({ scripts }) => scripts.map(({ name }) => name));

  test("groups are in the order in which scopes run", async () => {
    await createScript("card", { scope: { type: "character", ownerId: "1" } });
    await createScript("preset", { scope: { type: "preset", ownerId: "2" } });
    await createScript("global");
    expect(await readGroups()).toEqual([["global"], ["preset"], ["card"]]);
  });

  test.each([
    [-1, ["A", "B"]],
    [1, ["B", "A"]]
  ])("moving the first script by %d gives %j", async (offset, expected) => {
    const first = await createScript("A");
    await createScript("B");
    await editing.moveRegexScript(library, first, offset);
    expect(await readGroups()).toEqual([expected]);
  });

  test("a copy runs last", async () => {
    const first = await createScript("A");
    await createScript("B");
    await editing.duplicateRegexScript(library, first.id);
    expect(await readGroups()).toEqual([["A", "B", "A (2)"]]);
  });
});

test("a quick reply's copy follows it and has an unused id", () => {
  const items = [4, 1].map(id => ({ ...editing.createQuickReply([]), id, label: `Reply ${id}` }));
  expect(editing.duplicateQuickReply(items, items[0])).toMatchObject([
    { id: 4 },
    { id: 5, label: "Reply 4" },
    { id: 1 }
  ]);
});
