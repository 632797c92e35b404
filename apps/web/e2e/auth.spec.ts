import { expect, test } from "./support/fixtures";

test("a session survives a reload", async ({ page, openApp }) => {
  await openApp();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
});

test("sign-in continues to the URL that was opened", async ({ page, openApp }) => {
  await openApp({ path: "/chats" });
  await expect(page.getByRole("heading", { name: "Chats", exact: true })).toBeVisible();
});
