import { expect, type Page } from "@playwright/test";
import { readSignInCode } from "./server";

/** Completes the sign-in screen that `page` shows. */
export async function submitSignIn(page: Page, email: string) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  const codeInput = page.getByRole("textbox", { name: "Six-digit code" });
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(email));
  await expect(codeInput).toBeHidden();
}
