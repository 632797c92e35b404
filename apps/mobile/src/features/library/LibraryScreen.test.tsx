import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createCharacterDraft } from "@inkfern/formats";
import { screen } from "@testing-library/react-native";
import { enterText, renderApp } from "../../../test/renderApp";

async function seedCharacters(library) {
  await library.characters.create(createCharacterDraft({ name: "Oru", tags: ["Sea"] }));
  await library.characters.create(createCharacterDraft({ name: "Thorn", tags: ["Forest"] }));
}

test("an empty library offers Import and New", async () => {
  await renderApp();
  expect(await screen.findByText("Import a card or create one")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New character" })).toBeOnTheScreen();
});

test("search matches tags", async () => {
  await renderApp({ seed: seedCharacters });
  await enterText("Search characters and tags", "forest");
  expect(screen.getByText("Thorn")).toBeOnTheScreen();
  expect(screen.queryByText("Oru")).not.toBeOnTheScreen();
});

test("a search without matches says so", async () => {
  await renderApp({ seed: seedCharacters });
  await enterText("Search characters and tags", "dragon");
  expect(screen.getByText("Nothing here matches “dragon”.")).toBeOnTheScreen();
});

test("a card shows the time of its last chat", async () => {
  await renderApp({ seed: library => seedChat(library, ["Hello"]) });
  expect(await screen.findByText("Just now")).toBeOnTheScreen();
});
