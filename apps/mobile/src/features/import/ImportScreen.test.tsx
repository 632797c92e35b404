import { createChatFile, createJsonCard, createJsonFile } from "@inkfern/core/test/importFixtures";
import { createScript, createWorldFile } from "@inkfern/core/test/importFixtures";
import { createCharacterDraft } from "@inkfern/formats";
import { screen, waitFor } from "@testing-library/react-native";
import { createPickedFile } from "../../../test/memoryServices";
import { pressControl, renderApp } from "../../../test/renderApp";

const seedMira = library => library.characters.create(createCharacterDraft({ name: "Mira" }));

async function openPreview(files, seed) {
  const app = await renderApp({ seed });
  app.device.filesToPick.push(
    ...files.map(file => ("bytes" in file ? createPickedFile(file.name, file.bytes) : file))
  );
  await pressControl("Import");
  return app;
}

async function listNames(app, kind) {
  return (await (await app.readLibrary())[kind].list.getAll()).map(({ name }) => name).sort();
}

test("the result counts added, deselected and failed files", async () => {
  const app = await openPreview([
    createJsonCard("Mira"),
    createJsonCard("Oru"),
    createJsonFile("other.json", { a: 1 })
  ]);
  await pressControl(/Oru/, "checkbox");
  await pressControl("Import 1 item");
  expect(await screen.findByLabelText("1 added")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 skipped")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 failed")).toBeOnTheScreen();
  expect(await listNames(app, "characters")).toEqual(["Mira"]);
});

test("the preview shows the name that a duplicate gets", async () => {
  await openPreview([createJsonCard("Mira")], seedMira);
  expect(await screen.findByRole("checkbox", { name: /Mira \(2\)/ })).toHaveTextContent(
    /Name already used/
  );
});

test("a chat without a match asks for its character", async () => {
  const app = await openPreview([createChatFile("Oru")], seedMira);
  expect(await screen.findByRole("button", { name: "Nothing selected" })).toBeDisabled();
  await pressControl(/Chat with Oru/);
  await pressControl("Mira", "radio");
  await pressControl("Import 1 item");
  await screen.findByText("Import complete");
  expect(await (await app.readLibrary()).chats.list.getAll()).toMatchObject([
    { characterId: app.seeded.id }
  ]);
});

test("Cancel while files are read returns to the Library", async () => {
  await openPreview([
    { name: "slow.json", size: 9, readBytes: () => new Promise(() => undefined) }
  ]);
  await pressControl("Cancel");
  await waitFor(() => expect(screen.queryByText("Reading your files")).not.toBeOnTheScreen());
  expect(screen.getByText("Import a card or create one")).toBeOnTheScreen();
});

test("the result links a lorebook to a character", async () => {
  const app = await openPreview([createWorldFile("Coast")], seedMira);
  await pressControl("Import 1 item");
  await pressControl("Link to a character");
  await pressControl("Mira", "radio");
  await screen.findByText("Linked to Mira");
  expect((await (await app.readLibrary()).characters.get(app.seeded.id)).lorebookIds).toHaveLength(
    1
  );
});

test("the result makes a preset active and allows its scripts", async () => {
  const preset = { prompts: [], extensions: { regex_scripts: [createScript("Dashes")] } };
  const app = await openPreview([createJsonFile("Slow.json", preset)]);
  await pressControl("Import 1 item");
  await pressControl("Use as the active preset", "switch");
  await pressControl(/Allow its regex script/, "switch");
  await waitFor(() => expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(2));
  const library = await app.readLibrary();
  const { activePresetId } = await library.preferences.getAll();
  expect(await library.presets.get(activePresetId)).toMatchObject({
    name: "Slow",
    allowsScopedScripts: true
  });
});

test("the result offers the file's default persona", async () => {
  const backup = { personas: { "a.png": "Rowan", "b.png": "Wren" }, default_persona: "b.png" };
  const app = await openPreview([createJsonFile("personas.json", backup)]);
  await pressControl("Import 1 item");
  await pressControl("Make Wren your default persona", "switch");
  await screen.findByRole("switch", { checked: true });
  const library = await app.readLibrary();
  const { defaultPersonaId } = await library.preferences.getAll();
  expect((await library.personas.get(defaultPersonaId)).name).toBe("Wren");
});
