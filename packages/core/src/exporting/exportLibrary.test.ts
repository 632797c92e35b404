import {
  createCharacterDraft,
  createChatDraft,
  createLorebookDraft,
  createLoreEntry,
  createMessageDraft,
  createPersonaDraft,
  createPresetDraft,
  createQuickReplySetDraft,
  createRegexScriptDraft
} from "@inkfern/formats";
import { createChatFile, createPngCard } from "../../test/importFixtures";
import { createZipFile, importFiles } from "../../test/importHarness";
import { identityImageResizer } from "../../test/memoryFileStore";
import { openMemoryLibrary, seedChat } from "../../test/memoryLibrary";
import { collectBytes } from "../importing/importSource";
import { iterateContentBytes } from "../platform";
import { CancelledError } from "../scheduling";
import { RECORD_PREFIX } from "../storage";
import { exportLibrary } from ".";
import { MANIFEST_PATH } from "./manifest";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function exportEntries(library, options = {}) {
  const entries = {};
  const zipArchiver = {
    async shareArchive(_name, files) {
      for await (const { name, content } of files) {
        entries[name] = { name, bytes: await collectBytes(iterateContentBytes(content)) };
      }
      return "shared";
    }
  };
  const context = { library, imageResizer: identityImageResizer, zipArchiver, ...options };
  return { entries, ...(await exportLibrary(context)) };
}

async function restoreLibrary(library, target) {
  const restored = target ?? (await openMemoryLibrary());
  const result = await importFiles(restored, [
    createZipFile((await exportEntries(library)).entries)
  ]);
  expect(result).toMatchObject({ failures: [], skippedCount: 0 });
  return restored;
}

/** Every record, with names for ids, and without what an import assigns anew. */
async function describeLibrary(library) {
  const records = await library.database.scan({ prefix: RECORD_PREFIX });
  const names = new Map(
    records
      .filter(({ key }) => !/^record\/(message|chatState|chatSummary)/.test(key))
      .map(({ value }) => [value.id, value.name ?? value.title])
  );
  const rows = records.map(({ key, value }) => {
    const kind = key.split("/")[1];
    const hasOwnDate = !["chatState", "chatSummary", "preference"].includes(kind);
    const createdAt = hasOwnDate ? value.createdAt : undefined;
    const json = JSON.stringify({ ...value, createdAt, kind }, (field, fieldValue) => {
      if (field === "avatarId") return fieldValue !== null;
      return field === "extensions" || field === "updatedAt" ? undefined : fieldValue;
    });
    return JSON.parse(json.replace(UUID_PATTERN, id => names.get(id) ?? ""));
  });
  const getSortKey = row => `${row.kind} ${row.id} ${row.chatId} ${row.index}`;
  return rows.sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}

async function seedFullLibrary() {
  let time = 1_700_000_000_000;
  const library = await openMemoryLibrary({ getTime: () => (time += 1000) });
  const createLorebook = (name, isGlobal) => {
    const entries = [createLoreEntry({ uid: 0, keys: [name], content: `About ${name}` })];
    return library.lorebooks.create(createLorebookDraft({ name, isGlobal, entries }));
  };
  const coast = await createLorebook("Coast", true);
  const guild = await createLorebook("Guild: a/b", false);
  const avatarId = await library.images.add(createPngCard("Picture").bytes);
  const character = await library.characters.create(
    createCharacterDraft({
      name: "Mira (2)",
      promptName: "Mira",
      description: "潮の音",
      avatarId,
      lorebookIds: [guild.id, coast.id],
      allowsScopedScripts: true,
      source: "ai"
    })
  );
  await library.characters.create(createCharacterDraft({ name: "No picture" }));
  await library.personas.create(createPersonaDraft({ name: "Rowan" }));
  const persona = await library.personas.create(createPersonaDraft({ name: "Wren", avatarId }));
  const preset = await library.presets.create(
    createPresetDraft({
      name: "Slow",
      temperature: 0.4,
      postHistory: "Be brief.",
      allowsScopedScripts: true
    })
  );
  const scopes = [
    { type: "global" },
    { type: "global" },
    { type: "character", ownerId: character.id },
    { type: "preset", ownerId: preset.id }
  ];
  for (const [index, scope] of scopes.entries()) {
    const fields = { name: `Script ${index}`, findRegex: "/a/g", scope, order: 9 - index };
    await library.regexScripts.create(createRegexScriptDraft(fields));
  }
  const items = [{ id: 1, label: "Go", message: "Go on.", hidden: false, extensions: {} }];
  await library.quickReplySets.create(
    createQuickReplySetDraft({ name: "Moves", items, enabled: false })
  );

  const { id: chatId } = await library.chats.create(
    createChatDraft({
      characterId: character.id,
      title: "Night?",
      personaId: persona.id,
      presetId: preset.id,
      modelRef: "official:large",
      lorebookIds: [coast.id, guild.id],
      autoSummarize: false,
      autoSummaryEvery: 30,
      vectorMemory: true
    })
  );
  const swipes = [
    { text: "One", reasoning: "" },
    { text: "Two", reasoning: "Hm" }
  ];
  await library.messages.insert([
    createMessageDraft("", {
      chatId,
      index: 0,
      role: "assistant",
      name: "Mira",
      swipes,
      activeSwipe: 1
    }),
    createMessageDraft("Hi", { chatId, index: 1, role: "user", name: "Wren", hidden: true }),
    createMessageDraft("Cut", {
      chatId,
      index: 2,
      role: "assistant",
      name: "Mira",
      status: "error"
    })
  ]);
  const loreTimers = [{ type: "sticky", entryKey: "key", start: 1, end: 4 }];
  await library.chatStates.create({ variables: { mood: "calm" }, loreTimers }, { id: chatId });
  await library.chatSummaries.create({ text: "They met.", summaryUpToIndex: 3 }, { id: chatId });
  await library.drafts.save(chatId, "Unsent");
  await library.preferences.set("defaultPersonaId", persona.id);
  await library.preferences.set("activePresetId", preset.id);
  await library.preferences.set("defaultModelRef", "official:standard");
  await library.preferences.set("globalVariables", { gold: "3" });
  return library;
}

test("export then import into an empty library gives an equal library", async () => {
  const library = await seedFullLibrary();
  const restored = await restoreLibrary(library);
  expect(await describeLibrary(restored)).toEqual(await describeLibrary(library));
  expect(await restored.drafts.list.getAll()).toMatchObject([{ text: "Unsent" }]);
});

test("a restored library exports the imported files byte for byte", async () => {
  const library = await openMemoryLibrary();
  await importFiles(library, [createPngCard("Mira"), createChatFile("Mira", 500, { custom: 1 })]);
  const { entries } = await exportEntries(await restoreLibrary(library));
  expect(entries).toEqual((await exportEntries(library)).entries);
});

test("the archive has SillyTavern's layout", async () => {
  const { entries } = await exportEntries(await seedFullLibrary());
  expect(Object.keys(entries).sort()).toEqual([
    "OpenAI Settings/Slow.json",
    "QuickReplies/Moves.json",
    "User Avatars/Wren.png",
    "characters/Mira (2).png",
    "characters/No picture.png",
    "chats/Mira (2)/Night.jsonl",
    MANIFEST_PATH,
    "personas.json",
    "regex/scripts.json",
    "worlds/Coast.json",
    "worlds/Guild a b.json"
  ]);
});

test("file names are safe and differ without case", async () => {
  const library = await openMemoryLibrary();
  for (const name of ["../mira", "Mira?", "MIRA"]) {
    await library.characters.create(createCharacterDraft({ name }));
  }
  const paths = Object.keys((await exportEntries(library)).entries).map(path => path.toLowerCase());
  expect(paths.sort()).toEqual([
    "characters/mira (2).png",
    "characters/mira (3).png",
    "characters/mira.png",
    MANIFEST_PATH
  ]);
});

test("the archive holds nothing from outside the library's records", async () => {
  const library = await seedFullLibrary();
  await library.database.write(() => [{ key: "providerKey/1", value: { baseUrl: "hunter2" } }]);
  const { entries } = await exportEntries(library);
  expect(Buffer.concat(Object.values(entries).map(({ bytes }) => bytes)).includes("hunter2")).toBe(
    false
  );
});

test("a summary covers the same messages after deletions left gaps", async () => {
  const library = await openMemoryLibrary();
  const { chat } = await seedChat(library, ["a", "b", "c", "d"]);
  await library.messages.remove((await library.messages.getPageAfter(chat.id, { limit: 1 }))[0]);
  await library.chatSummaries.create({ text: "a to c", summaryUpToIndex: 3 }, { id: chat.id });
  const restored = await restoreLibrary(library);
  expect(await restored.chatSummaries.list.getAll()).toMatchObject([{ summaryUpToIndex: 2 }]);
});

test("restoring replaces no choice that the account has made", async () => {
  const target = await seedFullLibrary();
  await target.preferences.set("globalVariables", { gold: "9" });
  const preferences = await target.preferences.getAll();
  await restoreLibrary(await seedFullLibrary(), target);
  expect(await target.preferences.getAll()).toEqual(preferences);
});

test.each([
  ["character", "Mira"],
  ["chat", "Mira"],
  ["message", "Mira"],
  ["persona", undefined]
])("an unreadable %s is reported and the rest is exported", async (kind, name) => {
  const library = await openMemoryLibrary();
  await seedChat(library, ["a", "b"]);
  await library.personas.create(createPersonaDraft({ name: "Wren" }));
  await library.lorebooks.create(createLorebookDraft({ name: "Coast" }));
  const [key] = await library.store.scanKeys({ prefix: `record/${kind}/` });
  await library.store.write([{ key, value: "{" }]);
  const { omitted, entries } = await exportEntries(library);
  expect(omitted).toEqual([{ kind, name }]);
  expect(Object.keys(entries)).toEqual(
    expect.arrayContaining(["worlds/Coast.json", MANIFEST_PATH])
  );
});

test.each(["record/chatSummary/", "record/chatState/", "draft/"])(
  "an unreadable record under %s does not keep the chat's messages out",
  async prefix => {
    const library = await openMemoryLibrary();
    const { chat } = await seedChat(library, ["a", "b"]);
    await library.store.write([{ key: prefix + chat.id, value: "{" }]);
    const { entries } = await exportEntries(library);
    expect(Object.keys(entries)).toContain("chats/Mira/Mira.jsonl");
  }
);

test("a cancelled export offers no archive", async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportEntries(await seedFullLibrary(), options)).rejects.toThrow(CancelledError);
});
