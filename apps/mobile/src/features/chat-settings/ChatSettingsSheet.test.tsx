import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createPersonaDraft } from "@inkfern/formats";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openChatMenuItem } from "../../../test/openChatMenuItem";
import { enterText, pressControl, renderApp, TEST_EMAIL } from "../../../test/renderApp";

async function openSettings(chatFields = {}) {
  const app = await renderApp({
    async seed(library) {
      const { chat } = await seedChat(library, ["Hello."]);
      await library.chats.update(chat.id, chatFields);
      const persona = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
      return { chat, persona };
    }
  });
  await openChatMenuItem("Chat Settings");
  const readChat = async () => (await app.readLibrary()).chats.read(app.seeded.chat.id);
  const waitForChat = fields => waitFor(async () => expect(await readChat()).toMatchObject(fields));
  return { ...app, readChat, waitForChat };
}

test("a title is saved when the sheet closes at once", async () => {
  const { waitForChat } = await openSettings();
  await enterText("Title", "The causeway");
  await pressControl("Close");
  await waitForChat({ title: "The causeway" });
});

test("a failed save keeps the text, and Retry stores it", async () => {
  const { backend, services, waitForChat } = await openSettings();
  const store = services.openKeyValueStore(backend.getUser(TEST_EMAIL).id);
  store.remainingWriteCount = 0;
  await enterText("Title", "The causeway");
  await screen.findByText(/Couldn’t save/);
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("The causeway");

  store.remainingWriteCount = Infinity;
  await pressControl("Retry");
  await waitForChat({ title: "The causeway" });
});

test("the persona picker sets the chat's persona", async () => {
  const { seeded, waitForChat } = await openSettings();
  await pressControl("Persona");
  await pressControl(/Rowan/, "radio");
  await waitForChat({ personaId: seeded.persona.id });
});

test("the Author's Note keeps its text when its depth changes", async () => {
  const { waitForChat } = await openSettings();
  await pressControl("Author’s Note");
  fireEvent.changeText(await screen.findByPlaceholderText(/Steer the story/), "A storm nears.");
  await pressControl("Done");
  await pressControl(/Advanced/);
  await enterText("Depth", "2");
  await waitForChat({ authorsNote: { text: "A storm nears.", depth: 2 } });
});

test("an invalid depth shows an error and is not saved", async () => {
  const { readChat } = await openSettings();
  await pressControl(/Advanced/);
  await enterText("Depth", "-1");
  expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
  await pressControl("Close");
  await waitFor(() => expect(screen.queryByText("Depth", { hidden: true })).not.toBeOnTheScreen());
  expect((await readChat()).authorsNote.depth).toBe(4);
});

test("only the overrides that the chat has are shown", async () => {
  await openSettings({ overrides: { scenario: "At sea.", exampleMessages: "", systemPrompt: "" } });
  expect(await screen.findByText("At sea.")).toBeOnTheScreen();
  expect(screen.queryByText(/System prompt for this chat/)).not.toBeOnTheScreen();
});
