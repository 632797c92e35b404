import type { Locator } from "@playwright/test";
import { createChatOptions, getComposer, getMessageList } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { readSignInCode } from "./support/server";
import { getButton } from "./support/locators";

const MAX_TAB_COUNT = 40;

/** Presses Tab until `control` has the focus, and expects a focus ring on it. */
async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate(element => element === document.activeElement)) break;
    await control.page().keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS("outline-style", "solid");
}

async function pressControl(control: Locator, key = "Enter") {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function typeInto(input: Locator, text: string) {
  await tabTo(input);
  await input.page().keyboard.type(text);
}

test("a new user reaches a reply by keyboard alone", async ({ page, email }) => {
  await page.goto("/");
  await typeInto(page.getByRole("textbox", { name: "E-mail" }), `${email}\n`);
  await expect(page.getByRole("textbox", { name: "Six-digit code" })).toBeFocused();
  await page.keyboard.type(await readSignInCode(email));

  await pressControl(getButton(page, "Claim daily"));
  await expect(getButton(page, "Wallet, 10 gems")).toBeVisible();

  await pressControl(getButton(page, "New character"));
  await typeInto(page.getByRole("textbox", { name: "Name" }), "Mira");
  await pressControl(getButton(page, "Start chat"));

  await typeInto(getComposer(page), "Hello there\n");
  await expect(getButton(page, "Regenerate · 1 gem")).toBeVisible();
  await expect(getMessageList(page).getByTestId("message")).toHaveCount(2);
  await expect(getComposer(page)).toBeFocused();

  const modelChip = getButton(page, /^Model: /);
  await pressControl(modelChip);
  await pressControl(page.getByRole("radio", { name: /Large/ }), "Space");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(modelChip).toHaveAccessibleName(/Large/);
  await expect(modelChip).toBeFocused();

  const menuButton = getButton(page, "Chat menu");
  await pressControl(menuButton);
  await pressControl(getButton(page, "Memory"));
  await tabTo(page.getByRole("switch", { name: /Auto-summarize/ }));
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(menuButton).toBeFocused();
});

test("an editor opened from a menu keeps the focus in its input", async ({ page, openApp }) => {
  await openApp(createChatOptions());
  await pressControl(getButton(page, "More"));
  await pressControl(page.getByRole("dialog").getByRole("button", { name: "Edit" }));
  await expect(page.getByText("Branch from here")).toHaveCount(0);
  await expect(page.getByRole("textbox", { name: "Edit message" })).toBeFocused();
});
