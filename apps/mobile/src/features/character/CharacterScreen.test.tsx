import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { getMessageText } from "@inkfern/formats";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { enterText, pressControl, renderApp } from "../../../test/renderApp";

async function openMira(fields = {}) {
  const app = await renderApp({
    seed: async library => {
      const { character } = await seedChat(library, ["Hello"]);
      return library.characters.update(character.id, fields);
    }
  });
  await pressControl("Mira");
  await screen.findByRole("heading", { name: "Mira" });
  const readMira = async () => (await app.readLibrary()).characters.get(app.seeded.id);
  return { ...app, readMira };
}

async function editLongText(label, text) {
  await pressControl(label);
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await pressControl("Done");
}

async function saveCharacter() {
  await pressControl("Save");
  await screen.findByText("Saved");
}

test("a new character needs a name", async () => {
  await renderApp();
  await pressControl("New character");
  await pressControl("Save");
  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

test("a tag that is still being typed is saved", async () => {
  const { readLibrary } = await renderApp();
  await pressControl("New character");
  await enterText("Name", "Oru");
  await enterText("Tags", "Sea, Storm");
  await saveCharacter();
  const characters = await (await readLibrary()).characters.list.getAll();
  expect(characters).toMatchObject([{ name: "Oru", tags: ["Sea", "Storm"] }]);
});

test("an edit keeps the card's unknown fields", async () => {
  const extensions = { custom: { "a.b": [1, null] } };
  const { readMira } = await openMira({ extensions });
  await editLongText("Description", "A tide-pilot.");
  await saveCharacter();
  expect(await readMira()).toMatchObject({ description: "A tide-pilot.", extensions });
});

test("a rename replaces the imported name in prompts", async () => {
  const { readMira } = await openMira({ promptName: "Mira Vale" });
  await pressControl("Name, picture and tags");
  await enterText("Name", "Oru");
  await pressControl("Close");
  await saveCharacter();
  expect(await readMira()).toMatchObject({ name: "Oru", promptName: null });
});

test("leaving with unsaved changes asks first", async () => {
  await openMira();
  await editLongText("Description", "A tide-pilot.");
  await pressControl("Back");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a failed save keeps the edit on the screen", async () => {
  const { readLibrary } = await openMira();
  await editLongText("Description", "A tide-pilot.");
  (await readLibrary()).store.remainingWriteCount = 0;
  await pressControl("Save");
  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText("A tide-pilot.")).toBeOnTheScreen();
});

test("Start chat uses a greeting that was not saved yet", async () => {
  const { readLibrary } = await openMira();
  await pressControl("First message");
  await editLongText("First message", "The tide turns.");
  await pressControl("Close");
  await pressControl("Start chat");
  await waitFor(async () => {
    const library = await readLibrary();
    const chats = await library.chats.list.getAll();
    const lastMessages = await Promise.all(chats.map(({ id }) => library.messages.getLast(id)));
    expect(lastMessages.map(getMessageText)).toContain("The tide turns.");
  });
});

test("Duplicate adds a suffix that prompts do not see", async () => {
  const { readLibrary } = await openMira();
  await pressControl("More");
  await pressControl("Duplicate");
  await screen.findByRole("heading", { name: "Mira (2)" });
  expect(await (await readLibrary()).characters.list.getAll()).toContainEqual(
    expect.objectContaining({ name: "Mira (2)", promptName: "Mira" })
  );
});

test("deleting says what happens to the chats, then removes them", async () => {
  const { readLibrary } = await openMira();
  await pressControl("More");
  await pressControl("Delete");
  await screen.findByText(/Their chat is deleted too/);
  await pressControl("Delete");
  await screen.findByText("Deleted Mira");
  expect(await (await readLibrary()).chats.list.getAll()).toEqual([]);
});
