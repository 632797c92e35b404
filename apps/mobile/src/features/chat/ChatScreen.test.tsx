import type { Library } from "@inkfern/core/storage";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createQuickReplySetDraft, createRegexScriptDraft, getMessageText } from "@inkfern/formats";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { enterText, pressControl, renderApp } from "../../../test/renderApp";

const COMPLETION_ROUTE = "POST /chat/complete";

async function renderChat(
  texts: string[],
  seedMore?: (library: Library, chat) => Promise<unknown>
) {
  const app = await renderApp({
    user: { dailyGems: 10 },
    seed: async library => {
      const { chat } = await seedChat(library, texts);
      await seedMore?.(library, chat);
      return chat;
    }
  });
  await pressControl(/^Chats/, "tab");
  await pressControl(/^Mira/);
  await screen.findByRole("button", { name: "Chat menu" });
  const readMessages = async () =>
    (await app.readLibrary()).messages.getPageAfter(app.seeded.id, { limit: 100 });
  return { ...app, readMessages };
}

async function sendMessage(text: string) {
  await enterText("Message Mira", text);
  await pressControl("Send");
}

function swipeReply(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId("reply-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX }
    ])
  );
}

const seedQuickReply = (message: string) => (library: Library) =>
  library.quickReplySets.create(
    createQuickReplySetDraft({
      items: [{ id: 1, label: "Look", message, hidden: false, extensions: {} }]
    })
  );

test("shows the reply, its collapsed reasoning and the new balance", async () => {
  const { backend } = await renderChat(["Hello."]);
  backend.queueReplies({ text: "Well met.", reasoning: "Be polite." });
  await sendMessage("Hi.");
  expect(await screen.findByText("Well met.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /\b9 gems/ })).toBeOnTheScreen();
  expect(screen.queryByText("Be polite.")).not.toBeOnTheScreen();
  await pressControl("Reasoning");
  expect(screen.getByText("Be polite.")).toBeOnTheScreen();
});

test("a swipe past the last reply offers a priced one and makes no request", async () => {
  const { backend } = await renderChat(["Hello."]);
  await screen.findByText("1 / 1");
  swipeReply(-120);
  await screen.findByRole("button", { name: "New reply · 1 gem" });
  expect(backend.getRequests(COMPLETION_ROUTE)).toHaveLength(0);

  await pressControl("New reply · 1 gem");
  await screen.findByText("2 / 2");
  swipeReply(120);
  expect(await screen.findByText("Hello.")).toBeOnTheScreen();
});

test("a long press opens the menu, and Undo restores a deleted message", async () => {
  await renderChat(["Hello.", "Hi."]);
  fireEvent(await screen.findByText("Hi."), "longPress");
  await pressControl("Delete");
  await waitFor(() => expect(screen.queryByText("Hi.")).not.toBeOnTheScreen());
  await pressControl("Undo");
  expect(await screen.findByText("Hi.")).toBeOnTheScreen();
});

test("a hidden message is labelled and left out of the request", async () => {
  const { backend } = await renderChat(["A secret."]);
  await pressControl("Options for the message from Mira");
  await pressControl(/^Hide from prompt/);
  await screen.findByText("Hidden from prompt");
  await sendMessage("Hi.");
  await waitFor(() => expect(backend.getRequests(COMPLETION_ROUTE)).toHaveLength(1));
  expect(JSON.stringify(backend.getRequests(COMPLETION_ROUTE)[0].body)).not.toContain("A secret.");
});

test("the editor refuses empty text and saves other text", async () => {
  await renderChat(["Hello."]);
  await pressControl("Edit");
  fireEvent.changeText(await screen.findByDisplayValue("Hello."), " ");
  await pressControl("Done");
  await screen.findByText(/can’t be empty/);
  fireEvent.changeText(screen.getByDisplayValue(" ", { normalizer: text => text }), "Good day.");
  await pressControl("Done");
  expect(await screen.findByText("Good day.")).toBeOnTheScreen();
});

test("Branch from here opens a new chat without the later messages", async () => {
  await renderChat(["Hello.", "Later."]);
  await pressControl("Options for the message from Mira");
  await pressControl(/^Branch from here/);
  await screen.findByText("Mira (branch)");
  expect(await screen.findByText("Hello.")).toBeOnTheScreen();
  expect(screen.queryByText("Later.")).not.toBeOnTheScreen();
});

test("a display script changes the shown text and not the stored text", async () => {
  const script = { findRegex: "/Hello/", replaceString: "Ahoy", displayOnly: true };
  const { readMessages } = await renderChat(["Hello."], library =>
    library.regexScripts.create(createRegexScriptDraft(script))
  );
  expect(await screen.findByText("Ahoy.")).toBeOnTheScreen();
  expect((await readMessages()).map(getMessageText)).toEqual(["Hello."]);
});

test("a remote image loads only after a tap", async () => {
  const getSize = jest.spyOn(Image, "getSize").mockImplementation((_url, onSize) => onSize(4, 3));
  await renderChat(["![A chart](https://example.com/chart.png)"]);
  await screen.findByText("Show image from example.com");
  expect(getSize).not.toHaveBeenCalled();
  await pressControl("Show image from example.com");
  await waitFor(() =>
    expect(screen.queryByText("Show image from example.com")).not.toBeOnTheScreen()
  );
  expect(getSize).toHaveBeenCalledTimes(1);
});

test("a quick reply shows its price and sends", async () => {
  await renderChat(["Hello."], seedQuickReply("I look around."));
  await pressControl("Look · 1 gem");
  expect(await screen.findByText("I look around.")).toBeOnTheScreen();
});

test("an unsupported quick reply names its command", async () => {
  await renderChat(["Hello."], seedQuickReply("/send Hi | /imagine a ship"));
  await pressControl("Look");
  expect(await screen.findByText(/uses \/imagine/)).toBeOnTheScreen();
});

test("a key without Pro offers an official model or Upgrade and spends nothing", async () => {
  const { backend } = await renderChat(["Hello."], (library, chat) =>
    library.chats.update(chat.id, { modelRef: "byok:removed" })
  );
  await sendMessage("Hi.");
  expect(await screen.findByRole("button", { name: "Choose a model" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Upgrade" })).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Hi.")).toBeOnTheScreen();
  expect(backend.getRequests(COMPLETION_ROUTE)).toHaveLength(0);
});
