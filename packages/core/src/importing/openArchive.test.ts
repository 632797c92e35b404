import { MAX_FILE_BYTES } from "@inkfern/formats";
import fc from "fast-check";
import { createChatFile, createJsonCard, createJsonFile } from "../../test/importFixtures";
import { createPngCard, createScript, createWorldFile } from "../../test/importFixtures";
import { createZipFile, importFiles, previewFiles } from "../../test/importHarness";
import { openMemoryLibrary } from "../../test/memoryLibrary";
import { MANIFEST_PATH } from "../exporting/manifest";

const DIRECTORY_SIGNATURE = "PK\x01\x02";
const FLAGS_OFFSET = 8;
const SIZE_OFFSET = 24;

async function scanZip(zip) {
  return (await previewFiles(await openMemoryLibrary(), [zip])).scan;
}

async function listCauses(zip) {
  return (await scanZip(zip)).failures.map(({ problem }) => problem.cause);
}

/** Overwrites a 32-bit field in the first entry's central directory header. */
function patchDirectory(zip, fieldOffset, value) {
  const bytes = Buffer.from(zip.bytes);
  bytes.writeUInt32LE(value, bytes.indexOf(DIRECTORY_SIGNATURE) + fieldOffset);
  return { ...zip, bytes };
}

describe("a SillyTavern data directory", () => {
  const avatar = { name: "", bytes: Uint8Array.of(1, 2, 3) };
  const settings = {
    power_user: {
      personas: { "me.png": "Wren" },
      persona_descriptions: { "me.png": { description: "A pilot." } },
      default_persona: "me.png"
    },
    extension_settings: { regex: [createScript("Dashes")] },
    oai_settings: { proxy_password: "hunter2" }
  };
  const bookCopy = { entries: [{ keys: ["tide"], content: "A copy." }] };
  const entries = {
    "settings.json": createJsonFile("", settings),
    "secrets.json": createJsonFile("", { api_key_openai: "hunter2" }),
    "characters/Mira.png": createPngCard("Mira"),
    "characters/Mira1.png": createPngCard("Mira", { description: "The second." }),
    "characters/Mira/joy.png": avatar,
    "characters/Oru.json": createJsonCard("Oru", {
      character_book: bookCopy,
      extensions: { world: "Coast" }
    }),
    "chats/Mira1/night.jsonl": createChatFile("Mira", 2, { persona: "me.png" }),
    "worlds/Coast.json": createWorldFile("Coast"),
    "User Avatars/me.png": avatar,
    "TextGen Settings/Default.json": createJsonFile("", { temp: 1, top_k: 0 }),
    "backups/chat_mira.jsonl": createChatFile("Mira"),
    "extensions/tool/characters/Sample.png": createPngCard("Sample")
  };

  async function importDirectory(prefix = "data/default-user/") {
    const library = await openMemoryLibrary();
    const prefixed = Object.entries(entries).map(([path, file]) => [prefix + path, file]);
    const result = await importFiles(library, [createZipFile(Object.fromEntries(prefixed))]);
    return { library, result };
  }

  test.each(["", "data/default-user/", "data\\default-user\\"])(
    "is found below %j",
    async prefix => {
      const { result } = await importDirectory(prefix);
      const kinds = result.added.map(({ candidate }) => candidate.details.kind);
      expect(kinds.join(" ")).toBe("lorebook persona regex character character character chat");
      expect(result).toMatchObject({ failures: [], skippedCount: 1 });
    }
  );

  test("gives a chat the card that its directory names, and its persona with the avatar", async () => {
    const { library } = await importDirectory();
    const chat = await library.chats.get((await library.chats.list.getAll())[0].id);
    const persona = await library.personas.get(chat.personaId);
    expect((await library.characters.get(chat.characterId)).description).toBe("The second.");
    expect(await library.images.files.read(persona.avatarId)).toEqual(avatar.bytes);
  });

  test("links a card's world instead of adding the embedded copy", async () => {
    const { library } = await importDirectory();
    const lorebooks = await library.lorebooks.list.getAll();
    const { id } = (await library.characters.list.getAll()).find(({ name }) => name === "Oru");
    expect(lorebooks).toHaveLength(1);
    expect((await library.characters.get(id)).lorebookIds).toEqual([lorebooks[0].id]);
  });

  test("reports an unreadable persona picture and keeps its persona", async () => {
    const zip = createZipFile({
      "User Avatars/me.png": avatar,
      "settings.json": entries["settings.json"]
    });
    const library = await openMemoryLibrary();
    const { failures } = await importFiles(library, [patchDirectory(zip, SIZE_OFFSET, 1)]);
    expect(failures).toEqual([{ fileName: "me.png", problem: { cause: "corruptArchive" } }]);
    expect(await library.personas.list.getAll()).toMatchObject([{ name: "Wren", avatarId: null }]);
  });

  test("stores no secret", async () => {
    const { library } = await importDirectory();
    expect(JSON.stringify(await library.store.scan({ prefix: "" }))).not.toContain("hunter2");
  });
});

describe("a zip", () => {
  test("with names in a legacy code page gives every file, and each chat its speaker", async () => {
    const { name, bytes } = createZipFile({
      "characters/@@@1.png": createPngCard("Mira"),
      "characters/@@@2.png": createPngCard("Oru"),
      "chats/@@@2/night.jsonl": createChatFile("Oru")
    });
    const content = Buffer.from(bytes).toString("latin1");
    const renamed = content
      .replaceAll("@@@1", "\xc4\xe3\xc4\xe3")
      .replaceAll("@@@2", "\xc5\xe4\xc5\xe4");
    const zip = { name, bytes: Buffer.from(renamed, "latin1") };
    const { plan } = await previewFiles(await openMemoryLibrary(), [zip]);
    expect(plan.items.map(({ names }) => names[0])).toEqual(["Mira", "Oru", "night"]);
    expect(plan.items[2].character.name).toBe("Oru");
  });

  test("with a path of more than 64 segments is reported as damaged", async () => {
    const zip = createZipFile({ [`${"a/".repeat(64)}Mira.json`]: createJsonCard("Mira") });
    expect(await listCauses(zip)).toEqual(["corruptArchive"]);
  });

  const createCardZip = () =>
    createZipFile({ "Mira.json": createJsonCard("Mira", { description: "x".repeat(999) }) });

  test("without a known layout gives its files of known types, wherever their paths point", async () => {
    const scan = await scanZip(
      createZipFile({
        "../../Mira.png": createPngCard("Mira"),
        "/packs/海/Oru.json": createJsonCard("Oru"),
        "__MACOSX/._Mira.png": createJsonFile("", 0),
        "notes.txt": createJsonFile("", 0)
      })
    );
    expect(scan.candidates.map(({ source }) => source.name)).toEqual(["Mira.png", "Oru.json"]);
    expect(scan).toMatchObject({ failures: [], ignoredCount: 1 });
  });

  test.each([
    ["inflates past its declared size", SIZE_OFFSET, 10, "corruptArchive"],
    ["ends before its declared size", SIZE_OFFSET, 5000, "corruptArchive"],
    ["declares more than the limit", SIZE_OFFSET, MAX_FILE_BYTES + 1, "tooLarge"],
    ["is encrypted", FLAGS_OFFSET, 1, "encryptedArchive"],
    ["has an unknown method", FLAGS_OFFSET, 14 << 16, "unsupportedCompression"]
  ])("entry that %s is refused", async (_description, offset, value, cause) => {
    expect(await listCauses(patchDirectory(createCardZip(), offset, value))).toEqual([cause]);
  });

  test("that is truncated is reported as damaged", async () => {
    const zip = createCardZip();
    expect(await listCauses({ ...zip, bytes: zip.bytes.subarray(0, -30) })).toEqual([
      "corruptArchive"
    ]);
  });

  test("without any item says so", async () => {
    expect(await listCauses(createZipFile({}))).toEqual(["emptyArchive"]);
  });

  test.each([
    [{ version: 2 }, "newerManifest"],
    [{ version: 1, entries: [{ kind: "chat" }] }, "invalidManifest"]
  ])("with the manifest %j reports it and still offers its items", async (manifest, cause) => {
    const scan = await scanZip(
      createZipFile({
        [MANIFEST_PATH]: createJsonFile("", manifest),
        "characters/Mira.png": createPngCard("Mira")
      })
    );
    expect(scan.failures).toEqual([{ fileName: MANIFEST_PATH, problem: { cause } }]);
    expect(scan.candidates).toHaveLength(1);
  });

  test("with mutated bytes gives an item or a failure, never an exception", async () => {
    const zip = createCardZip();
    const mutation = fc.tuple(fc.nat(zip.bytes.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 4 }), async mutations => {
        const bytes = zip.bytes.slice();
        for (const [index, value] of mutations) bytes[index] = value;
        const { candidates, failures } = await scanZip({ ...zip, bytes });
        expect(candidates.length + failures.length).toBe(1);
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});
