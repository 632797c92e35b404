import { randomUUID } from "node:crypto";
import { createChatOptions, getComposer, sendMessage } from "./support/chat";
import { createTextsWithFact, openChatPanel } from "./support/chatPanels";
import { expect, test } from "./support/fixtures";
import { fetchAsUser, findModelRequests, getDateInDays } from "./support/server";

test("acceptance 10: a send in a chat of 25 messages adds a summary and advances its coverage", async ({
  page,
  email,
  openApp
}) => {
  const marker = randomUUID();
  const texts = Array.from({ length: 25 }, (_, index) => `Message ${index} of ${marker}`);
  await openApp(createChatOptions(texts, { dailyGems: 10 }));
  const sheet = await openChatPanel(page, "Memory");
  await expect(sheet.getByText("No summary yet")).toBeVisible();
  await expect(sheet.getByText("20 messages")).toBeVisible();
  await sheet.getByRole("button", { name: "Close" }).click();

  await sendMessage(page, "Onward.");
  await openChatPanel(page, "Memory");
  await expect(sheet.getByText("Covers messages 1–23")).toBeVisible();
  const [, summaryRequest] = await findModelRequests(marker);
  await expect(sheet.getByRole("button", { name: "Summary", exact: true })).toHaveText(
    summaryRequest.reply
  );
  expect(await fetchAsUser(email, "/wallet")).toMatchObject({ dailyGems: 8 });
});

test("an edited summary survives a reload and enters the next request", async ({
  page,
  openApp
}) => {
  const summary = `Rowan owes the ferryman ${randomUUID()}.`;
  await openApp(createChatOptions(["Hello."], { dailyGems: 10 }));
  const sheet = await openChatPanel(page, "Memory");
  await sheet.getByRole("button", { name: "Summary", exact: true }).click();
  await page.getByRole("textbox", { name: "Summary" }).fill(summary);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(sheet.getByRole("button", { name: "Clear summary" })).toBeVisible();

  await page.reload();
  await sendMessage(page, "What do I owe?");
  await expect.poll(() => findModelRequests(summary)).toHaveLength(1);
});

test("vector memory recalls a fact from message 12 of 1,000", async ({ page, openApp }) => {
  const fact = `The ferryman's password is ${randomUUID()}.`;
  const account = { dailyGems: 10, proExpiresAt: getDateInDays(30) };
  await openApp(createChatOptions(createTextsWithFact(1_000, 11, fact), account));
  const memorySheet = await openChatPanel(page, "Memory");
  await memorySheet.getByRole("switch", { name: "Vector memory" }).click();
  await expect(memorySheet.getByText("250 chunks indexed")).toBeVisible();
  await memorySheet.getByRole("button", { name: "Close" }).click();

  const question = "What was the ferryman's password?";
  await getComposer(page).fill(question);
  const promptSheet = await openChatPanel(page, "What Mira sees");
  await promptSheet.getByRole("button", { name: "Messages 9–12" }).click();
  const viewer = page.getByRole("dialog", { name: "Recalled messages" });
  await expect(viewer.getByText(fact)).toBeVisible();
  await viewer.getByRole("button", { name: "Back" }).click();
  await promptSheet.getByRole("button", { name: "Close" }).click();

  await sendMessage(page, question);
  await expect.poll(() => findModelRequests(fact.slice(-37))).toHaveLength(1);
});
