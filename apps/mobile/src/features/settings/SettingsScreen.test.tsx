import { createCharacterDraft, createPersonaDraft } from "@inkfern/formats";
import { screen, within } from "@testing-library/react-native";
import { openSettingsItem, storeDefaultKey } from "../../../test/accountScreens";
import { pressControl, renderApp, TEST_EMAIL } from "../../../test/renderApp";

async function seedCharacter(library) {
  await library.characters.create(createCharacterDraft({ name: "Mira" }));
  return library.images.files.add(Uint8Array.of(1, 2, 3));
}

async function countCharacters({ readLibrary }) {
  return (await (await readLibrary()).characters.list.getAll()).length;
}

async function findRowValue(title, value) {
  return within(await screen.findByRole("button", { name: title })).findByText(value);
}

async function requestDeletion({ shouldErase = false } = {}) {
  await openSettingsItem("Delete account");
  if (shouldErase) await pressControl("Erase this device’s data", "switch");
  await pressControl("Delete my account");
  await pressControl(shouldErase ? "Delete and erase" : "Delete");
}

test("the rows show the account and the current choices", async () => {
  await renderApp({
    seed: async library => {
      const { id } = await library.personas.create(createPersonaDraft({ name: "Rowan" }));
      await library.preferences.set("defaultPersonaId", id);
    }
  });
  await pressControl("Settings");
  expect(await findRowValue("Personas", "Rowan")).toBeOnTheScreen();
  expect(await findRowValue("Models & Keys", "Standard")).toBeOnTheScreen();
  expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
});

test("the appearance survives a restart", async () => {
  const { restartApp } = await renderApp();
  await openSettingsItem("Appearance");
  await pressControl("Dark", "radio");
  await restartApp();
  await pressControl("Settings");
  expect(await findRowValue("Appearance", "Dark")).toBeOnTheScreen();
});

test("Privacy opens while signed out", async () => {
  await renderApp({ isSignedIn: false });
  await pressControl("Privacy");
  expect(await screen.findByText("We don’t sell your personal information.")).toBeOnTheScreen();
});

test("Sign out asks first and keeps the library", async () => {
  const app = await renderApp({ seed: seedCharacter });
  await openSettingsItem("Sign out");
  await screen.findByText(/stay on this device/);
  await pressControl("Sign out");
  await screen.findByLabelText("E-mail");
  expect(await countCharacters(app)).toBe(1);
});

test("a deletion keeps the device's data by default", async () => {
  const app = await renderApp({ seed: seedCharacter });
  await requestDeletion();
  expect(await screen.findByText("Your account will be deleted")).toBeOnTheScreen();
  expect(app.user.deletionRequestedAt).not.toBeNull();
  expect(await countCharacters(app)).toBe(1);
});

test("an erasure removes the secrets, records, files and address", async () => {
  const app = await renderApp({ seed: seedCharacter });
  const { services, device, user, seeded: fileId } = app;
  await storeDefaultKey(app);
  await requestDeletion({ shouldErase: true });
  await screen.findByText(/Your data on this device has been erased/);
  expect(device.secrets.size).toBe(0);
  expect(await services.openKeyValueStore(user.id).scanKeys({ prefix: "" })).toEqual([]);
  expect(await services.openFileStore(user.id).read(fileId)).toBeUndefined();
  expect(await services.openKeyValueStore("device").scanKeys({ prefix: "namespace/" })).toEqual([]);
});

test("a failed deletion request erases nothing", async () => {
  const app = await renderApp({ seed: seedCharacter });
  app.backend.refuse("internal_error", { route: "POST /account/delete" });
  await requestDeletion({ shouldErase: true });
  expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
  expect(await countCharacters(app)).toBe(1);
});

test("a failed erasure is reported", async () => {
  const { services, user } = await renderApp();
  jest.spyOn(services.openFileStore(user.id), "clear").mockRejectedValue(new Error("I/O error"));
  await requestDeletion({ shouldErase: true });
  expect(await screen.findByText(/couldn’t be erased/)).toBeOnTheScreen();
});
