import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { enterText, pressControl, renderApp } from "../../../test/renderApp";

const SEARCH_LABEL = "Search chats and messages";

async function openChats(seed?) {
  const app = await renderApp({ seed });
  await pressControl(/Chats/, "tab");
  return app;
}

const seedHarbour = library => seedChat(library, ["*She nods.* Bring the **brass** key."]);

test("an empty list leads to the Library", async () => {
  await openChats();
  await pressControl("Choose a character");
  expect(await screen.findByText("Import a card or create one")).toBeVisible();
});

test("a row shows the last message without markup", async () => {
  await openChats(seedHarbour);
  expect(await screen.findByText("She nods. Bring the brass key.")).toBeOnTheScreen();
});

test("a row marks the user's own message", async () => {
  await openChats(library => seedChat(library, ["Hello.", "Then we sail."]));
  expect(await screen.findByText("You: Then we sail.")).toBeOnTheScreen();
});

test("a draft replaces the excerpt", async () => {
  await openChats(async library => {
    const { chat } = await seedHarbour(library);
    await library.drafts.save(chat.id, "I tip my hat and");
  });
  expect(await screen.findByText("Draft: I tip my hat and")).toBeOnTheScreen();
});

test("a long press opens the menu, and Rename changes the title", async () => {
  await openChats(seedHarbour);
  fireEvent(await screen.findByText("She nods. Bring the brass key."), "longPress");
  await pressControl("Rename");
  await enterText("Title", " The causeway ");
  await pressControl("Save");
  expect(await screen.findByRole("button", { name: "More for The causeway" })).toBeOnTheScreen();
});

test("Export shares a JSONL file", async () => {
  const { device } = await openChats(seedHarbour);
  await pressControl("More for Mira");
  await pressControl("Export JSONL");
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0].content.toString()).toContain("Bring the **brass** key.");
});

test("Delete removes the chat and its messages after a confirmation", async () => {
  const { readLibrary, seeded } = await openChats(seedHarbour);
  await pressControl("More for Mira");
  await pressControl("Delete");
  await screen.findByText("Delete “Mira”?");
  await pressControl("Delete");
  await screen.findByText("Deleted “Mira”");
  expect(screen.getByText("No chats yet")).toBeOnTheScreen();
  expect(await (await readLibrary()).messages.getLast(seeded.chat.id)).toBeUndefined();
});

test("search matches a renamed chat by its character's name at once", async () => {
  await openChats(async library => {
    await library.chats.update((await seedHarbour(library)).chat.id, { title: "The causeway" });
  });
  await enterText(SEARCH_LABEL, "mira");
  expect(screen.getByText("The causeway")).toBeOnTheScreen();
});

test("search highlights a word of an older message", async () => {
  await openChats(library => seedChat(library, ["The Lighthouse is dark.", "Why?"]));
  await enterText(SEARCH_LABEL, "lighthouse");
  expect(await screen.findByText("Lighthouse")).toHaveStyle({ fontWeight: "bold" });
});

test("a search without matches says so", async () => {
  await openChats(seedHarbour);
  await enterText(SEARCH_LABEL, "dragon");
  expect(await screen.findByText("Nothing here matches “dragon”.")).toBeOnTheScreen();
});
