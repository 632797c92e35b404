import { createCharacterDraft, createRegexScriptDraft } from "@inkfern/formats";
import { openMemoryLibrary, seedChat } from "../../test/memoryLibrary";
import { deleteCharacter } from "./deletion";

test("deleting a character leaves none of its records", async () => {
  const library = await openMemoryLibrary();
  const { character, chat } = await seedChat(library, Array(450).fill("text"));
  const scope = { type: "character", ownerId: character.id };
  await library.regexScripts.create(createRegexScriptDraft({ scope }));
  await library.drafts.save(chat.id, "unsent");
  await deleteCharacter(library, character.id);
  expect(await library.store.scanKeys({ prefix: "" })).toEqual(["schema-version"]);
});

test("a shared avatar is deleted with its last character", async () => {
  const library = await openMemoryLibrary();
  const avatarId = await library.images.add(new Uint8Array([1]));
  const first = await library.characters.create(createCharacterDraft({ avatarId }));
  const second = await library.characters.create(createCharacterDraft({ avatarId }));
  await deleteCharacter(library, first.id);
  expect(await library.images.files.read(avatarId)).toBeDefined();
  await deleteCharacter(library, second.id);
  expect(await library.images.files.read(avatarId)).toBeUndefined();
});
