import {
  completeSteps,
  createCharacterDraft,
  createPersonaDraft,
  parseLibraryFile
} from "@inkfern/formats";
import { getMessageText } from "@inkfern/formats";
import { createJsonCard, createPngCard, createScript } from "../../test/importFixtures";
import { importFiles } from "../../test/importHarness";
import { identityImageResizer } from "../../test/memoryFileStore";
import { openMemoryLibrary, seedChat } from "../../test/memoryLibrary";
import { collectBytes } from "../importing/importSource";
import { iterateContentBytes } from "../platform";
import { exportItem } from ".";

async function exportAndParse(library, request, imageResizer = identityImageResizer) {
  const { name, content } = await exportItem({ library, imageResizer }, request);
  const bytes = await collectBytes(iterateContentBytes(content));
  return { name, item: completeSteps(parseLibraryFile({ name, bytes })).item };
}

async function seedJpegCharacter() {
  const library = await openMemoryLibrary();
  const avatarId = await library.images.add(Uint8Array.of(0xff, 0xd8, 0xff));
  const { id } = await library.characters.create(createCharacterDraft({ name: "Mira", avatarId }));
  return { library, request: { kind: "character", id, format: "png" } };
}

test.each(["png", "json"])(
  "a %s card holds its lorebook and scripts, and no name suffix",
  async format => {
    const library = await openMemoryLibrary();
    const card = createJsonCard("Mira", {
      character_book: { entries: [{ keys: ["tide"], content: "It rises." }] },
      extensions: { regex_scripts: [createScript("Dashes")] }
    });
    const { added } = await importFiles(library, [card, card]);
    const request = { kind: "character", id: added[1].candidate.id, format };
    expect(await exportAndParse(library, request)).toMatchObject({
      name: `Mira.${format}`,
      item: {
        character: { name: "Mira" },
        lorebook: { entries: [{ content: "It rises." }] },
        scripts: [{ name: "Dashes" }]
      }
    });
  }
);

test("an avatar that is not a PNG is re-encoded", async () => {
  const { library, request } = await seedJpegCharacter();
  const resize = jest.fn(async () => createPngCard("Picture").bytes);
  const { item } = await exportAndParse(library, request, { resize });
  expect(resize).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ format: "png" })
  );
  expect(item.character.name).toBe("Mira");
});

test("an avatar that cannot be decoded does not prevent the export", async () => {
  const { library, request } = await seedJpegCharacter();
  const resize = () => Promise.reject(new Error("Cannot decode"));
  expect((await exportAndParse(library, request, { resize })).item.character.name).toBe("Mira");
});

test("a chat of several pages keeps every message in order", async () => {
  const library = await openMemoryLibrary();
  const texts = Array.from({ length: 450 }, (_, index) => `Message ${index}`);
  const { chat } = await seedChat(library, texts);
  const { item } = await exportAndParse(library, { kind: "chat", id: chat.id });
  expect(item.messages.map(getMessageText)).toEqual(texts);
});

test("personas keep the default", async () => {
  const library = await openMemoryLibrary();
  const rowan = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
  const wren = await library.personas.create(createPersonaDraft({ name: "Wren" }));
  await library.preferences.set("defaultPersonaId", wren.id);
  const exported = await exportAndParse(library, { kind: "personas", ids: [rowan.id, wren.id] });
  expect(exported).toMatchObject({ name: "personas.json", item: { defaultIndex: 1 } });
});
