import { saveSummary } from "@inkfern/core/memory";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openChatMenuItem } from "../../../test/openChatMenuItem";
import { pressControl, renderApp } from "../../../test/renderApp";

const SHORT_CHAT = Array.from({ length: 8 }, (_, index) => `Message ${index}`);
const LONG_CHAT = Array(120).fill("The tide turns. ".repeat(40));

async function openMemory(texts, user = { dailyGems: 10 }, summary?) {
  const app = await renderApp({
    user,
    async seed(library) {
      const { chat } = await seedChat(library, texts);
      if (summary) await saveSummary(library, chat.id, summary);
      return chat;
    }
  });
  await openChatMenuItem("Memory");
  return {
    ...app,
    readChat: async () => (await app.readLibrary()).chats.read(app.seeded.id),
    readSummary: async () => (await app.readLibrary()).chatSummaries.read(app.seeded.id)
  };
}

test("Summarize now shows the summary, its coverage and the new balance", async () => {
  const { backend } = await openMemory(SHORT_CHAT);
  await pressControl("Summarize now · 1 gem");
  expect(await screen.findByText(backend.summary)).toBeOnTheScreen();
  expect(screen.getByText("Covers messages 1–7")).toBeOnTheScreen();
  expect(await screen.findByText("Nothing new to summarize")).toBeOnTheScreen();
  await pressControl("Close");
  expect(await screen.findByRole("button", { name: /9 gems/ })).toBeOnTheScreen();
});

test("a low balance opens the Wallet without a request", async () => {
  const { backend } = await openMemory(SHORT_CHAT, { dailyGems: 0 });
  await pressControl("Summarize now · 1 gem");
  expect(await screen.findByRole("heading", { name: "Wallet & Pro" })).toBeOnTheScreen();
  expect(backend.getRequests("POST /chat/summarize")).toEqual([]);
});

test("a failed summary says why", async () => {
  const { backend } = await openMemory(SHORT_CHAT);
  await screen.findByText("Summarize now · 1 gem");
  backend.isOffline = true;
  await pressControl("Summarize now · 1 gem");
  expect(await screen.findByText(/Can’t reach Inkfern/)).toBeOnTheScreen();
});

test("catching up costs the stated total", async () => {
  const { user } = await openMemory(LONG_CHAT);
  await pressControl("Catch up · 3 gems");
  await pressControl("Catch up");
  await screen.findByText("Covers messages 1–119");
  expect(user.dailyGems).toBe(7);
});

test("Start from here skips the backlog for free", async () => {
  const { user } = await openMemory(LONG_CHAT);
  await pressControl("Start from here");
  await screen.findByText("Starts at message 117");
  expect(await screen.findByText("Summarize now · 1 gem")).toBeOnTheScreen();
  expect(user.dailyGems).toBe(10);
});

test("an edit is saved and keeps the coverage", async () => {
  const summary = { text: "Old", summaryUpToIndex: 4 };
  const { readSummary } = await openMemory(SHORT_CHAT, undefined, summary);
  await pressControl("Summary");
  fireEvent.changeText(await screen.findByDisplayValue("Old"), "Edited");
  await waitFor(async () =>
    expect(await readSummary()).toMatchObject({ text: "Edited", summaryUpToIndex: 4 })
  );
});

test("Clear summary also resets the coverage", async () => {
  const summary = { text: "Old", summaryUpToIndex: 4 };
  const { readSummary } = await openMemory(SHORT_CHAT, undefined, summary);
  await pressControl("Clear summary");
  await pressControl("Clear");
  await screen.findByText(/No summary yet/);
  expect(await readSummary()).toMatchObject({ text: "", summaryUpToIndex: 0 });
});

test("the interval is stored on the chat", async () => {
  const { readChat } = await openMemory(SHORT_CHAT);
  await pressControl(/Every/);
  await pressControl("50 messages", "radio");
  await screen.findByRole("button", { name: "50 messages" });
  expect((await readChat()).autoSummaryEvery).toBe(50);
});

test("on Free, vector memory leads to the Wallet", async () => {
  await openMemory(SHORT_CHAT);
  await pressControl(/Vector memory/);
  expect(await screen.findByRole("heading", { name: "Wallet & Pro" })).toBeOnTheScreen();
});

test("on Pro, vector memory shows its chunk count", async () => {
  await openMemory(SHORT_CHAT, { plan: "pro" });
  await pressControl(/Vector memory/, "switch");
  expect(await screen.findByText("2 chunks indexed")).toBeOnTheScreen();
});
