import { createMessageDraft } from "@inkfern/formats";
import { openChat } from "../../test/chatHarness";
import { getMessageKey } from "../storage";
import { MessageWindow } from "./messageWindow";

async function openWindow(anchorIndex?: number) {
  const { library, chat, readMessages } = await openChat(Array(100).fill("Text"));
  const messages = await readMessages();
  const messageWindow = new MessageWindow(library, chat.id);
  messageWindow.followChanges();
  await messageWindow.open(messages[anchorIndex] && getMessageKey(messages[anchorIndex]));
  const getBounds = () => {
    const { messages: loaded, hasOlder, hasNewer } = messageWindow.range;
    return [hasOlder, loaded[0].index, loaded.at(-1).index, hasNewer];
  };
  const appendMessage = () =>
    library.messages.append(createMessageDraft("New", { chatId: chat.id, index: 0, role: "user" }));
  return { library, messages, messageWindow, getBounds, appendMessage };
}

test("opens at the newest messages and pages back to the first", async () => {
  const { messageWindow, getBounds } = await openWindow();
  expect(getBounds()).toEqual([true, 80, 99, false]);
  await Promise.all([1, 2, 3].map(() => messageWindow.loadOlder()));
  expect(getBounds()).toEqual([false, 0, 99, false]);
  expect(messageWindow.range.messages).toHaveLength(100);
});

test("opens around an anchor and pages forward", async () => {
  const { messageWindow, getBounds } = await openWindow(50);
  expect(getBounds()).toEqual([true, 31, 70, true]);
  await messageWindow.loadNewer();
  expect(getBounds()).toEqual([true, 31, 99, false]);
});

test("ignores changes outside the loaded range", async () => {
  const { library, messages, getBounds, appendMessage } = await openWindow(50);
  await appendMessage();
  await library.messages.update(messages[0], { hidden: true });
  expect(getBounds()).toEqual([true, 31, 70, true]);
});

test("keeps a message that is appended while a page loads", async () => {
  const { library, messageWindow, getBounds, appendMessage } = await openWindow();
  jest.spyOn(library.messages, "getPageBefore").mockImplementationOnce(async () => {
    await appendMessage();
    return [];
  });
  await messageWindow.loadOlder();
  expect(getBounds()).toEqual([false, 80, 100, false]);
});
