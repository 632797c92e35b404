import { addProviderKey, fillKeyForm, STAND_IN_BASE_URL } from "../support/account";
import { captureScreen } from "../support/captureScreen";
import { createChatOptions } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { getDateInDays, setAccountState } from "../support/server";

const PRO_ACCOUNT = { proExpiresAt: getDateInDays(30) };
const KEY = { secret: "sk-screenshot", model: "community/storyteller-70b-instruct-extended-物語" };

test("free plan", async ({ page, openApp }) => {
  await openApp({ path: "/models" });
  await expect(page.getByRole("radio", { name: /Large/ })).toBeVisible();
  await captureScreen(page, "models-free");
});

test("model picker", async ({ page, openApp }) => {
  await openApp(createChatOptions());
  await page.getByRole("button", { name: /^Model: / }).click();
  await expect(page.getByRole("radio", { name: /Large/ })).toBeVisible();
  await captureScreen(page, "models-picker");
});

test("key form", async ({ page, openApp }) => {
  await openApp({ account: PRO_ACCOUNT, path: "/key" });
  await expect(page.getByLabel("Base URL")).toBeVisible();
  await captureScreen(page, "key-new");

  await page.getByLabel("Base URL").fill("http://models.inkfern.test/v1");
  await page.getByRole("button", { name: "Save" }).click();
  await captureScreen(page, "key-invalid");

  await fillKeyForm(page, KEY);
  await page.getByRole("button", { name: "Browse models" }).click();
  await page.getByRole("searchbox", { name: "Search models" }).fill("a");
  await captureScreen(page, "key-model-list");
  await page.getByRole("button", { name: "Close" }).last().click();

  await page.getByRole("button", { name: "Test key" }).click();
  await expect(page.getByText("The key works")).toBeVisible();
  await captureScreen(page, "key-test-passed");

  const json = { error: { message: "Incorrect API key provided. Find yours in your dashboard." } };
  await page.route(`${STAND_IN_BASE_URL}/**`, route => route.fulfill({ status: 401, json }));
  await page.getByRole("button", { name: "Test key" }).click();
  await expect(page.getByText(json.error.message)).toBeVisible();
  await captureScreen(page, "key-test-failed");
});

test("saved keys", async ({ page, email, openApp }) => {
  await openApp({ account: PRO_ACCOUNT, path: "/models" });
  await addProviderKey(page, KEY);
  await page.getByRole("button", { name: "Make default" }).click();
  await captureScreen(page, "models-pro");

  await page.getByRole("button", { name: /^Edit/ }).click();
  await captureScreen(page, "key-edit");

  await setAccountState(email, { proExpiresAt: getDateInDays(-1) });
  await page.goto("/models");
  await expect(page.getByText("Choose a default model")).toBeVisible();
  await captureScreen(page, "models-lapsed");
});
