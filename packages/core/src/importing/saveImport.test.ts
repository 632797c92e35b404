import { createCharacterDraft, createLorebookDraft, createPersonaDraft } from "@inkfern/formats";
import { getMessageText, getPromptName, MAX_FILE_BYTES } from "@inkfern/formats";
import { createChatFile, createJsonCard, createJsonFile } from "../../test/importFixtures";
import { createPngCard, createScript, createWorldFile } from "../../test/importFixtures";
import { createPickedFile, importFiles, previewFiles } from "../../test/importHarness";
import { MemoryFileStore } from "../../test/memoryFileStore";
import { MemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { openMemoryLibrary } from "../../test/memoryLibrary";
import { CancelledError } from "../scheduling";
import { chooseChatCharacter, planImport, saveImport, scanFiles, suggestNewCharacter } from ".";
import { CHUNK_LENGTH } from "./importSource";

const LONG_CHAT_LENGTH = 6000;

const createRichCard = () =>
  createJsonCard("Mira", {
    character_book: { name: "Coast", entries: [{ keys: ["tide"], content: "It rises." }] },
    extensions: { regex_scripts: [createScript("Dashes")] }
  });

async function readOnly(repository) {
  const items = await repository.list.getAll();
  expect(items).toHaveLength(1);
  return repository.get(items[0].id);
}

describe("the preview", () => {
  test("writes nothing", async () => {
    const files = new MemoryFileStore();
    const library = await openMemoryLibrary({ files });
    await previewFiles(library, [createPngCard("Mira"), createChatFile("Mira")]);
    expect(await library.store.scanKeys({ prefix: "" })).toEqual(["schema-version"]);
    expect(files.files.size).toBe(0);
  });

  test("refuses an oversized file without reading it", async () => {
    const file = { name: "huge.png", size: MAX_FILE_BYTES + 1, readRange: jest.fn() };
    const { failures } = await scanFiles([file]);
    expect(failures[0].problem).toEqual({ cause: "tooLarge", maxBytes: MAX_FILE_BYTES });
    expect(file.readRange).not.toHaveBeenCalled();
  });

  test("refuses an oversized .jsonl file that is not a chat after one read", async () => {
    const readRange = jest.fn(async (_offset, length) => Buffer.alloc(length, '{"entries":['));
    const { failures } = await scanFiles([
      { name: "a.jsonl", size: MAX_FILE_BYTES + 1, readRange }
    ]);
    expect(failures[0].problem).toEqual({ cause: "tooLarge", maxBytes: MAX_FILE_BYTES });
    expect(readRange).toHaveBeenCalledTimes(1);
  });

  test("accepts a chat past the general limit whose header is longer than a chunk", async () => {
    const { name, bytes } = createChatFile("Mira", 2, { variables: { a: "a".repeat(300_000) } });
    const padding = Buffer.alloc(MAX_FILE_BYTES, " ");
    const { candidates } = await scanFiles([
      createPickedFile(name, Buffer.concat([bytes, padding]))
    ]);
    expect(candidates[0].details).toMatchObject({ kind: "chat", messageCount: 2 });
  });

  test("stops when it is cancelled", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(scanFiles([createPickedFile("a.json", "{}")], options)).rejects.toThrow(
      CancelledError
    );
  });

  test("frees the name of a deselected duplicate", async () => {
    const library = await openMemoryLibrary();
    const cards = [createJsonCard("Mira"), createPngCard("Mira")];
    const { scan, libraryNames, choices, plan } = await previewFiles(library, cards);
    const deselectedIds = new Set([scan.candidates[0].id]);
    expect(plan.items[1].names).toEqual(["Mira (2)"]);
    expect(planImport(scan, libraryNames, { ...choices, deselectedIds }).items[1].names).toEqual([
      "Mira"
    ]);
  });
});

describe("a card", () => {
  test("keeps its PNG as the avatar", async () => {
    const library = await openMemoryLibrary();
    const card = createPngCard("Mira");
    await importFiles(library, [card]);
    const { avatarId } = await readOnly(library.characters);
    expect(await library.images.files.read(avatarId)).toEqual(card.bytes);
  });

  test("links its embedded lorebook and scopes its scripts, which stay disallowed", async () => {
    const library = await openMemoryLibrary();
    await importFiles(library, [createRichCard()]);
    const character = await readOnly(library.characters);
    expect(character.lorebookIds).toEqual([(await readOnly(library.lorebooks)).id]);
    expect((await readOnly(library.regexScripts)).scope).toEqual({
      type: "character",
      ownerId: character.id
    });
    expect(character.allowsScopedScripts).toBe(false);
  });

  test("links the World Info file that it names", async () => {
    const library = await openMemoryLibrary();
    const card = createJsonCard("Mira", { extensions: { world: "coast" } });
    await importFiles(library, [card, createWorldFile("Coast")]);
    const lorebook = await readOnly(library.lorebooks);
    expect((await readOnly(library.characters)).lorebookIds).toEqual([lorebook.id]);
  });

  test("gets a suffix for a taken name, but not in prompts", async () => {
    const library = await openMemoryLibrary();
    await library.characters.create(createCharacterDraft({ name: "mira" }));
    const { added } = await importFiles(library, [createPngCard("Mira"), createJsonCard("Mira")]);
    const characters = await library.characters.getMany(added.map(({ candidate }) => candidate.id));
    expect(characters.map(({ name }) => name)).toEqual(["Mira (2)", "Mira (3)"]);
    expect(characters.map(getPromptName)).toEqual(["Mira", "Mira"]);
  });
});

describe("a chat", () => {
  test("prefers the character of the same import to the library's", async () => {
    const library = await openMemoryLibrary();
    await library.characters.create(createCharacterDraft({ name: "Mira" }));
    await importFiles(library, [createChatFile("Mira"), createPngCard("Mira")]);
    const { characterId } = await readOnly(library.chats);
    expect((await library.characters.get(characterId)).name).toBe("Mira (2)");
  });

  test("finds its character, persona and lorebook in the library by name", async () => {
    const library = await openMemoryLibrary();
    const character = await library.characters.create(createCharacterDraft({ name: "Mira" }));
    const persona = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
    const lorebook = await library.lorebooks.create(createLorebookDraft({ name: "Coast" }));
    await importFiles(library, [createChatFile("MIRA", 2, { world_info: "Coast" })]);
    expect(await readOnly(library.chats)).toMatchObject({
      characterId: character.id,
      personaId: persona.id,
      lorebookIds: [lorebook.id]
    });
  });

  test("is skipped while it has no character", async () => {
    const result = await importFiles(await openMemoryLibrary(), [createChatFile("Mira")]);
    expect(result).toMatchObject({ added: [], skippedCount: 1, failures: [] });
  });

  test("shares a newly created character with the other chats of its speaker", async () => {
    const library = await openMemoryLibrary();
    const chats = [createChatFile("Mira"), createChatFile("Mira", 4)];
    const { scan, libraryNames, choices, plan } = await previewFiles(library, chats);
    const [chat] = scan.candidates;
    const chosen = chooseChatCharacter(plan, choices, chat, suggestNewCharacter(chat));
    await saveImport(library, planImport(scan, libraryNames, chosen));
    const { id, name } = await readOnly(library.characters);
    expect(name).toBe("Mira");
    expect((await library.chats.list.getAll()).map(({ characterId }) => characterId)).toEqual([
      id,
      id
    ]);
  });

  test("is read in ranges when it is long", async () => {
    const library = await openMemoryLibrary();
    const { name, bytes } = createChatFile("Mira", LONG_CHAT_LENGTH);
    const file = createPickedFile(name, bytes);
    const readRange = jest.spyOn(file, "readRange");
    const insertMessages = jest.spyOn(library.messages, "insert");
    await importFiles(library, [createPngCard("Mira"), file]);
    const { id } = await readOnly(library.chats);
    const messages = await library.messages.getPageAfter(id, { limit: Infinity });
    expect(messages.map(getMessageText)).toEqual(
      Array.from({ length: LONG_CHAT_LENGTH }, (_, index) => `Message ${index + 1}: 潮の音`)
    );
    expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(CHUNK_LENGTH);
    expect(insertMessages.mock.calls[0][0].length).toBeLessThan(LONG_CHAT_LENGTH / 2);
  });

  test("leaves no message behind when it is cancelled halfway", async () => {
    const library = await openMemoryLibrary();
    const controller = new AbortController();
    library.database.subscribe("record/message/", () => controller.abort());
    const files = [createPngCard("Mira"), createChatFile("Mira", LONG_CHAT_LENGTH)];
    const result = await importFiles(library, files, { signal: controller.signal });
    expect(result).toMatchObject({ isCancelled: true, skippedCount: 1, added: [{}] });
    const keys = await library.store.scanKeys({ prefix: "" });
    expect(keys.filter(key => /chat|message/.test(key))).toEqual([]);
  });
});

test("imported global scripts run after the existing ones", async () => {
  const library = await openMemoryLibrary();
  await importFiles(library, [createJsonFile("a.json", [createScript("A"), createScript("B")])]);
  await importFiles(library, [createJsonFile("c.json", createScript("C"))]);
  const scripts = await library.regexScripts.list.getAll();
  expect(Object.fromEntries(scripts.map(({ name, order }) => [name, order]))).toEqual({
    A: 0,
    B: 1,
    C: 2
  });
});

describe("a failure", () => {
  test("to parse or read one file does not stop the others", async () => {
    const unreadable = { name: "gone.json", size: 9, readBytes: () => Promise.reject(new Error()) };
    const files = [createJsonFile("other.json", { a: 1 }), unreadable, createPngCard("Mira")];
    const { added, failures } = await importFiles(await openMemoryLibrary(), files);
    expect(added).toHaveLength(1);
    expect(failures).toEqual([
      { fileName: "other.json", problem: { cause: "unknownFormat" } },
      { fileName: "gone.json", problem: { cause: "unreadableFile" } }
    ]);
  });

  test.each([0, 1, 2, 3, 4])(
    "after %i records of a card leaves none of them",
    async recordCount => {
      const store = new MemoryKeyValueStore();
      const library = await openMemoryLibrary({ store });
      const write = store.write.bind(store);
      jest.spyOn(store, "write").mockImplementationOnce(async operations => {
        await write(operations.slice(0, recordCount));
        throw new Error("No space left on device");
      });
      const result = await importFiles(library, [createRichCard()]);
      expect(result.failures).toEqual([
        { fileName: "Mira.json", problem: { cause: "writeFailed" } }
      ]);
      expect(await store.scanKeys({ prefix: "" })).toEqual(["schema-version"]);
    }
  );

  test("to store a character removes its avatar and fails its chat, but no other item", async () => {
    const store = new MemoryKeyValueStore();
    const files = new MemoryFileStore();
    const library = await openMemoryLibrary({ store, files });
    jest.spyOn(store, "write").mockRejectedValueOnce(new Error("No space left on device"));
    const picked = [createPngCard("Mira"), createPngCard("MIRA"), createChatFile("Mira")];
    const { failures } = await importFiles(library, picked);
    expect(failures.map(({ problem }) => problem.cause)).toEqual([
      "writeFailed",
      "characterMissing"
    ]);
    expect((await readOnly(library.characters)).promptName).toBe("MIRA");
    expect(files.files.size).toBe(1);
  });
});
