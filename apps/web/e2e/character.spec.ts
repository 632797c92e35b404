import { expect, test } from "./support/fixtures";
import { fetchAsUser } from "./support/server";

test("a generated character costs 5 gems and is stored by Save", async ({
  page,
  openApp,
  email
}) => {
  await openApp({ account: { dailyGems: 7 }, path: "/generate" });
  await page.getByRole("button", { name: "Noir detective" }).click();
  await page.getByRole("button", { name: "Generate · 5 gems" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Inspector Lark");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Inspector Lark" })).toBeVisible();
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Inspector Lark" })).toBeVisible();
  expect(await fetchAsUser(email, "/wallet")).toMatchObject({ dailyGems: 2 });
});

test("a cancelled generation is refunded", async ({ page, openApp, email }) => {
  const getDailyGems = async () => (await fetchAsUser(email, "/wallet")).dailyGems;
  await openApp({ account: { dailyGems: 7 }, path: "/generate" });
  await page.getByRole("textbox", { name: "Your idea" }).fill("A ghost [stand-in: silent]");
  await page.getByRole("button", { name: "Generate · 5 gems" }).click();
  await expect.poll(getDailyGems).toBe(2);
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect.poll(getDailyGems).toBe(7);
});

test("a file that is not a picture is refused as an avatar", async ({ page, openApp }) => {
  await openApp({ path: "/character" });
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose picture" }).click();
  await (
    await chooser
  ).setFiles({ name: "photo.png", mimeType: "image/png", buffer: Buffer.from("text") });
  await expect(page.getByText("isn’t a picture")).toBeVisible();
});
