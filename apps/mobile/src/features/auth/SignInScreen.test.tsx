import { createCharacterDraft } from "@inkfern/formats";
import { act, screen } from "@testing-library/react-native";
import { enterText, pressControl, renderApp, TEST_EMAIL } from "../../../test/renderApp";

async function requestCode(email = TEST_EMAIL) {
  await enterText("E-mail", email);
  await pressControl("Send code");
}

async function signIn(backend) {
  await requestCode();
  await screen.findByLabelText("Six-digit code");
  await enterText("Six-digit code", backend.getLastCode(TEST_EMAIL));
}

test("the mailed code opens the Library", async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  await signIn(backend);
  expect(await screen.findByRole("heading", { name: "Library" })).toBeOnTheScreen();
});

test("a pasted code with spaces is accepted", async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  await requestCode();
  await screen.findByLabelText("Six-digit code");
  await enterText("Six-digit code", ` ${[...backend.getLastCode(TEST_EMAIL)].join(" ")}\n`);
  expect(await screen.findByRole("heading", { name: "Library" })).toBeOnTheScreen();
});

test("a malformed address is refused without a request", async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  await requestCode("reader");
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(backend.requests).toEqual([]);
});

test("a wrong code shows an error", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  await enterText("Six-digit code", "000000");
  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});

test("an unreachable server is named beside the address", async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  backend.isOffline = true;
  await requestCode();
  expect(await screen.findByText(/Can’t reach Inkfern/)).toBeOnTheScreen();
});

test("a stored session opens offline", async () => {
  const { backend, restartApp } = await renderApp();
  backend.isOffline = true;
  await restartApp();
  expect(screen.getByRole("heading", { name: "Library" })).toBeOnTheScreen();
});

test("a revoked session returns to sign-in and keeps the library", async () => {
  const { backend, device, readLibrary } = await renderApp({
    seed: library => library.characters.create(createCharacterDraft({ name: "Mira" }))
  });
  backend.sessions.clear();
  act(() => device.setOnline(true));
  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(await (await readLibrary()).characters.list.getAll()).toHaveLength(1);
});

test("an account pending deletion opens after Restore account", async () => {
  const user = { deletionRequestedAt: Date.now() };
  const { backend } = await renderApp({ isSignedIn: false, user });
  await signIn(backend);
  await pressControl("Restore account");
  expect(await screen.findByRole("heading", { name: "Library" })).toBeOnTheScreen();
});
