import {
  createPersonaDraft,
  createQuickReplySetDraft,
  createRegexScriptDraft
} from "@inkfern/formats";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openSettingsItem } from "../../../test/accountScreens";
import { createPickedFile } from "../../../test/memoryServices";
import { enterText, pressControl, renderApp } from "../../../test/renderApp";

/** Opens a list through Settings. `store` is the account's key-value store. */
async function openList(title, seed) {
  let store;
  const app = await renderApp({
    seed: library => {
      store = library.store;
      return seed(library);
    }
  });
  await openSettingsItem(title);
  return { ...app, store };
}

const seedPersona = library => library.personas.create(createPersonaDraft({ name: "Rowan" }));

test("a failed save is shown and keeps the edit", async () => {
  const { store } = await openList("Personas", seedPersona);
  await pressControl(/^Rowan/);
  await enterText("Name", "Ash");
  store.remainingWriteCount = 0;
  await pressControl("Save");
  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ash");
});

test("Save without changes writes nothing", async () => {
  const { seeded, readLibrary } = await openList("Personas", seedPersona);
  await pressControl(/^Rowan/);
  await pressControl("Save");
  await screen.findByRole("heading", { name: "Personas" });
  expect(await (await readLibrary()).personas.get(seeded.id)).toEqual(seeded);
});

test("a chosen picture is saved as the persona's avatar", async () => {
  const { device, seeded, readLibrary } = await openList("Personas", seedPersona);
  await pressControl(/^Rowan/);
  device.filesToPick.push(createPickedFile("portrait.jpg", "picture"));
  await pressControl(/^Choose/);
  await screen.findByRole("button", { name: /^Change/ });
  await pressControl("Save");
  await screen.findByRole("heading", { name: "Personas" });
  const library = await readLibrary();
  const { avatarId } = await library.personas.get(seeded.id);
  expect(await library.images.files.getUri(avatarId)).toBeDefined();
});

test("a row's switch moves back when its write fails", async () => {
  const { store } = await openList("Regex scripts", library =>
    library.regexScripts.create(createRegexScriptDraft({ name: "Notes", findRegex: "note" }))
  );
  store.remainingWriteCount = 0;
  await pressControl("Notes is on", "switch");
  await screen.findByText(/^Couldn’t save/);
  await waitFor(() => expect(screen.getByRole("switch", { name: "Notes is on" })).toBeChecked());
});

test("closing a quick reply's sheet keeps its text for Save", async () => {
  const { seeded, readLibrary } = await openList("Quick replies", library =>
    library.quickReplySets.create(createQuickReplySetDraft({ name: "Travel" }))
  );
  await pressControl(/^Travel/);
  await pressControl("Add a reply");
  await enterText("Label", "Go");
  await enterText("Text", "Onward.");
  await pressControl("Close");
  await pressControl("Save");
  await screen.findByRole("heading", { name: "Quick replies" });
  const { items } = await (await readLibrary()).quickReplySets.get(seeded.id);
  expect(items).toMatchObject([{ id: 1, label: "Go", message: "Onward." }]);
});

test("a slider's value is saved without floating-point noise", async () => {
  const { readLibrary } = await openList("Presets", async () => undefined);
  await pressControl("New preset");
  await enterText("Name", "Wild");
  fireEvent(screen.getByLabelText("Temperature"), "valueChange", 1.3000000715255737);
  await pressControl("Save");
  await screen.findByRole("heading", { name: "Presets" });
  expect(await (await readLibrary()).presets.list.getAll()).toMatchObject([{ temperature: 1.3 }]);
});

test("a pattern that was running at termination is reported at the next start", async () => {
  const owner = { type: "script", name: "Speakers", source: "/(a+)+(?=b)/" };
  const value = JSON.stringify({ owner, status: "runningAtTermination" });
  await renderApp({ seed: ({ store }) => store.write([{ key: "regexGuard/running", value }]) });
  await screen.findByText(/^Paused the script “Speakers”/);
  await pressControl("Review");
  expect(await screen.findByRole("heading", { name: "Regex scripts" })).toBeOnTheScreen();
});
