import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createCharacterDraft } from "@inkfern/formats";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openSockets } from "../../../test/fakeSockets";
import type { FakeUser } from "../../../test/FakeUser";
import { pressControl, renderApp } from "../../../test/renderApp";

async function openSettings(user: Partial<FakeUser> = { plan: "pro" }) {
  const app = await renderApp({ user, seed: library => seedChat(library, ["Hello"]) });
  await pressControl("Settings");
  return app;
}

async function enableSync() {
  const app = await openSettings();
  await pressControl("Cloud sync", "switch");
  await screen.findByText("Synced just now");
  return app;
}

async function emitSocketEvent(name: string) {
  await waitFor(() => expect(openSockets.size).toBe(1));
  act(() => openSockets.forEach(socket => socket.emit(name)));
}

function storeRemoteCharacter(user: FakeUser, schemaVersion = 1) {
  const entity = { ...createCharacterDraft({ name: "Oru" }), id: "a", createdAt: 1, updatedAt: 1 };
  const version = { updatedAt: 1, schemaVersion, avatarId: null };
  user.syncServer.storeRecord({
    key: "record/character/a",
    data: JSON.stringify(entity),
    ...version
  });
}

test("a Free user sees the lock instead of the switch", async () => {
  await openSettings({});

  await pressControl(/Your library on every device/);

  expect(await screen.findByText("Sync your library with Pro")).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
});

test("the switch in Settings uploads the library, and stays on after a restart", async () => {
  const { user, restartApp } = await enableSync();
  expect(user.syncServer.records.size).toBe(3);

  await restartApp();
  await pressControl("Settings");

  expect(await screen.findByRole("switch", { name: "Cloud sync" })).toBeChecked();
});

test("changes wait while offline and upload on reconnection", async () => {
  const { backend, device, user } = await openSettings();
  await screen.findByRole("switch", { name: "Cloud sync" });
  backend.refuse("service_unavailable", { route: "POST /sync/push" });
  await pressControl("Cloud sync", "switch");
  await screen.findByText("Couldn’t sync");
  act(() => device.setOnline(false));
  await screen.findByText("Offline · 3 changes waiting");

  backend.stopRefusing();
  act(() => device.setOnline(true));

  await screen.findByText("Synced just now");
  expect(user.syncServer.records.size).toBe(3);
});

test("records over the quota are listed until Sync now succeeds", async () => {
  const { user } = await openSettings();
  user.syncServer.quotaBytes = 1;
  await pressControl("Cloud sync", "switch");
  await pressControl(/3 items couldn’t sync/);
  expect(await screen.findByText("Character · Cloud storage is full")).toBeOnTheScreen();

  user.syncServer.quotaBytes = 1_000_000;
  await pressControl("Sync now");

  expect(await screen.findByRole("heading", { name: "Synced just now" })).toBeOnTheScreen();
});

test("a Pro lapse pauses sync and keeps the library", async () => {
  const { user, readLibrary } = await enableSync();
  user.plan = "free";

  await emitSocketEvent("sync_changed");

  expect(await screen.findByText("Paused because Pro ended")).toBeOnTheScreen();
  expect(await (await readLibrary()).characters.list.getAll()).toHaveLength(1);
});

test("a record from a newer app asks for an update", async () => {
  const { user } = await enableSync();
  storeRemoteCharacter(user, 99);

  await emitSocketEvent("sync_changed");

  expect(await screen.findByText("Update the app to sync")).toBeOnTheScreen();
});

test("deleting the cloud copy asks first and turns sync off", async () => {
  const { user } = await enableSync();
  await pressControl(/Synced just now/);

  await pressControl("Delete cloud copy");
  expect(user.syncServer.records.size).toBe(3);
  await pressControl("Delete");

  await screen.findByRole("heading", { name: "Off · cloud copy deleted" });
  expect(user.syncServer.records.size).toBe(0);
});

test.each(["sync_changed", "connect"])("the socket event %s pulls", async name => {
  const { user } = await enableSync();
  await pressControl("Back");
  storeRemoteCharacter(user);

  await emitSocketEvent(name);

  expect(await screen.findByRole("button", { name: /^Oru/ })).toBeOnTheScreen();
});

test.each(["wallet_changed", "connect"])("the socket event %s refreshes the wallet", async name => {
  const { user } = await openSettings();
  await screen.findByRole("switch", { name: "Cloud sync" });
  user.purchasedGems = 77;

  await emitSocketEvent(name);

  expect(await screen.findByText("77")).toBeOnTheScreen();
});
