import { createChatOptions, getMessageList } from "./support/chat";
import { createTextsWithFact } from "./support/chatPanels";
import { expect, test } from "./support/fixtures";

test("search jumps to an old message and keeps its results on return", async ({
  page,
  openApp
}) => {
  const fact = "The brass key lies under the 灯塔 stairs.";
  await openApp({ ...createChatOptions(createTextsWithFact(2_000, 40, fact)), path: "/chats" });
  await page.getByRole("searchbox").fill("BRASS 灯塔");
  const hit = page.getByRole("button", { name: fact });
  await hit.click();
  await expect(getMessageList(page).getByText(fact)).toBeInViewport();

  await page.goBack();
  await expect(hit).toBeVisible();
});

test("a chat is renamed with the keyboard alone", async ({ page, openApp }) => {
  await openApp({ ...createChatOptions(["Hello."]), path: "/chats" });
  await page.getByRole("button", { name: "More for Mira" }).press("Enter");
  await page.getByRole("button", { name: "Rename" }).press("Enter");
  const titleInput = page.getByRole("textbox", { name: "Title" });
  await titleInput.fill("The causeway");
  await titleInput.press("Enter");
  await expect(page.getByRole("button", { name: "More for The causeway" })).toBeVisible();
});
