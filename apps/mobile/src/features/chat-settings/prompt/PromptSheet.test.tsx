import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createLorebookDraft, createLoreEntry } from "@inkfern/formats";
import { screen } from "@testing-library/react-native";
import { openChatMenuItem } from "../../../../test/openChatMenuItem";
import { pressControl, renderApp } from "../../../../test/renderApp";

const ENTRIES = [
  { uid: 0, title: "The lighthouse", keys: ["lighthouse"], content: "Nobody keeps it." },
  { uid: 1, title: "Saltmere", constant: true, content: "A port town." },
  { uid: 2, title: "The key", keys: ["brass"], content: "It opens the vault." }
].map(createLoreEntry);

async function openPrompt({ description = "A tide-pilot.", draft = "" } = {}) {
  const app = await renderApp({
    async seed(library) {
      const { chat, character } = await seedChat(library, ["Hello.", "And the lighthouse?"]);
      await library.characters.update(character.id, { description });
      await library.drafts.save(chat.id, draft);
      await library.lorebooks.create(
        createLorebookDraft({ name: "Coast", isGlobal: true, entries: ENTRIES })
      );
    }
  });
  await openChatMenuItem("What Mira sees");
  return app;
}

test("lists the parts, and why each lore entry is active", async () => {
  await openPrompt();
  expect(await screen.findByText("History · 2 messages")).toBeOnTheScreen();
  expect(screen.getByText("Lore · 2 entries")).toBeOnTheScreen();
  expect(screen.getByText("Matched “lighthouse” in the last message")).toBeOnTheScreen();
  expect(screen.getByText("Always on")).toBeOnTheScreen();
});

test("the draft counts as the next message", async () => {
  await openPrompt({ draft: "I show the brass key." });
  expect(await screen.findByText("Matched “brass” in the last message")).toBeOnTheScreen();
});

test("a part opens its text", async () => {
  await openPrompt();
  await pressControl(/Persona and character/);
  expect(await screen.findByText(/A tide-pilot\./)).toBeOnTheScreen();
});

test("Copy gives the full prompt in order", async () => {
  const { device } = await openPrompt();
  await pressControl("Full prompt");
  await pressControl("Copy");
  await screen.findByText("Copied");
  expect(device.clipboardText).toMatch(/A tide-pilot.*Nobody keeps it.*\[User]\nAnd the light/s);
});

test("a prompt that is too large names its largest part", async () => {
  await openPrompt({ description: "The tide turns. ".repeat(5_000) });
  expect(await screen.findByText("Too large to send")).toBeOnTheScreen();
  expect(screen.getByText("Character")).toBeOnTheScreen();
});
