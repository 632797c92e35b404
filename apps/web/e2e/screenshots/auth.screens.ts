import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getDateInDays } from "../support/server";

test("sign-in", async ({ page, email }) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Inkfern" })).toBeVisible();
  await captureScreen(page, "sign-in");

  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-offline");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: "Six-digit code" }).fill("482");
  await captureScreen(page, "sign-in-code");

  await page.getByRole("textbox", { name: "Six-digit code" }).fill("000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-code-error");
});

test("pending deletion", async ({ page, openApp }) => {
  await openApp({ account: { deletionRequestedAt: getDateInDays(-5) } });
  await captureScreen(page, "sign-in-restore");
});
