import { createJsonCard } from "@inkfern/core/test/importFixtures";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { getMessageText } from "@inkfern/formats";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform } from "react-native";
import { createPickedFile } from "../../test/memoryServices";
import { enterText, pressControl, renderApp, TEST_EMAIL } from "../../test/renderApp";

// This file runs twice: with iOS modules, and through jest.android.config.js with Android's.
const testOnAndroid = Platform.OS === "android" ? test : test.skip;

function pressHardwareBack() {
  act(() => void DeviceEventEmitter.emit("hardwareBackPress"));
}

/** Android's Back button, or VoiceOver's escape gesture. */
async function closeOverlay(title: string | RegExp) {
  const heading = await screen.findByRole("heading", { name: title });
  if (Platform.OS === "android") pressHardwareBack();
  else fireEvent(heading, "accessibilityEscape");
}

async function leaveScreen() {
  if (Platform.OS === "android") pressHardwareBack();
  else await pressControl("Back");
}

function changeAppState(state: "background" | "active") {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

async function requestCode() {
  const app = await renderApp({ isSignedIn: false });
  await enterText("E-mail", TEST_EMAIL);
  await pressControl("Send code");
  await screen.findByLabelText("Six-digit code");
  return app;
}

async function startStalledReply() {
  const app = await renderApp({
    user: { dailyGems: 10 },
    seed: library => seedChat(library, ["Hello."])
  });
  app.backend.queueReplies({ text: ["The tide", " turns"], end: "stall" });
  await pressControl(/^Chats/, "tab");
  await pressControl(/^Mira/);
  await enterText("Message Mira", "Hi.");
  await pressControl("Send");
  await screen.findByText("The tide turns");
  return app;
}

/** The composer ignores Stop right after Send, as the second tap of a double tap. */
async function stopReply() {
  await waitFor(() => {
    const button = screen.queryByRole("button", { name: "Stop" });
    if (button) fireEvent.press(button);
    expect(screen.getByRole("button", { name: "Send" })).toBeOnTheScreen();
  });
}

test("a new user signs in, claims gems, imports a card and gets a reply", async () => {
  const { backend, device } = await requestCode();
  await enterText("Six-digit code", backend.getLastCode(TEST_EMAIL));
  await pressControl("Claim daily");
  await screen.findByRole("button", { name: /\b10 gems/ });

  const card = createJsonCard("Mira", { first_mes: "Ahoy." });
  device.filesToPick.push(createPickedFile(card.name, card.bytes));
  await pressControl("Import");
  await pressControl("Import 1 item");
  await pressControl("Start chat");
  await screen.findByText("Ahoy.");

  backend.queueReplies("Well met.");
  await enterText("Message Mira", "Hi.");
  await pressControl("Send");
  expect(await screen.findByText("Well met.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /\b9 gems/ })).toBeOnTheScreen();
});

test("going back closes a sheet before it asks about unsaved changes", async () => {
  await renderApp();
  await pressControl("New character");
  await enterText("Name", "Oru");
  await pressControl(/^First message/);

  await closeOverlay("First message");
  await screen.findByDisplayValue("Oru");
  expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();

  await leaveScreen();
  await pressControl("Discard");
  await waitFor(() => expect(screen.queryByDisplayValue("Oru")).not.toBeOnTheScreen());
});

test("only the topmost of two overlays is accessible, and it closes first", async () => {
  await renderApp();
  await pressControl("New character");
  await pressControl(/^First message/);
  await pressControl(/^Add/);
  await pressControl("Alternate greeting 1");
  fireEvent.changeText(screen.getAllByLabelText("Alternate greeting 1").at(-1), "Ahoy.");
  await pressControl("Done");
  await pressControl(/^Remove/);
  await screen.findByRole("heading", { name: /^Remove/ });
  expect(screen.queryByRole("heading", { name: "First message" })).not.toBeOnTheScreen();

  await closeOverlay(/^Remove/);
  expect(await screen.findByRole("heading", { name: "First message" })).toBeOnTheScreen();
});

testOnAndroid("Back returns from the code to the e-mail address", async () => {
  await requestCode();
  pressHardwareBack();
  expect(await screen.findByDisplayValue(TEST_EMAIL)).toBeOnTheScreen();
});

test("moving to the background stores the reply and the draft at once", async () => {
  const { readLibrary, seeded } = await startStalledReply();
  await enterText("Message Mira", "And then");
  changeAppState("background");
  await act(async () => undefined);

  const library = await readLibrary();
  const messages = await library.messages.getPageAfter(seeded.chat.id, { limit: 10 });
  expect(messages.map(getMessageText)).toEqual(["Hello.", "Hi.", "The tide turns"]);
  expect(await library.drafts.get(seeded.chat.id)).toBe("And then");
  await stopReply();
});

test("a reply still streams after a return from the background", async () => {
  const { backend } = await startStalledReply();
  changeAppState("background");
  changeAppState("active");
  expect(await screen.findByRole("button", { name: "Stop" })).toBeOnTheScreen();
  expect(backend.getRequests("POST /chat/complete")).toHaveLength(1);
  await stopReply();
});
