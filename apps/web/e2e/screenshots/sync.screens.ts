import type { Library } from "@inkfern/core/storage";
import { createCharacterDraft } from "@inkfern/formats";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { loadSampleCharacters } from "../support/sampleCharacters";
import { setAccountState } from "../support/server";
import { PRO_ACCOUNT } from "../support/sync";

async function seedRejectedRecords(library: Library) {
  const avatarId = await library.images.add(Uint8Array.of(1, 2, 3));
  const name = "Her Serene Highness Seraphina of the Drowned Observatory";
  await library.characters.create(createCharacterDraft({ name, avatarId }));
  const description = "a".repeat(11 * 1024 * 1024);
  await library.characters.create(createCharacterDraft({ name: "灯台の守り人", description }));
}

test("cloud sync", async ({ page, context, openApp, email }) => {
  async function captureState(heading: string | RegExp, name: string) {
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
    await captureScreen(page, name);
  }
  await openApp({ seed: loadSampleCharacters, path: "/sync" });
  await captureState("Sync your library with Pro", "sync-locked");

  await setAccountState(email, PRO_ACCOUNT);
  await captureState("Sync is off", "sync-off");

  let resumeUploads;
  const uploadGate = new Promise(resolve => (resumeUploads = resolve));
  let uploadCount = 0;
  await page.route("**/sync/avatar", async route => {
    if (++uploadCount > 3) await uploadGate;
    await route.continue();
  });
  await page.getByRole("switch", { name: "Sync this device" }).click();
  await captureState(/^Uploading/, "sync-progress");
  resumeUploads();
  await captureState("Synced just now", "sync-synced");

  await context.setOffline(true);
  await captureState("Offline", "sync-offline");
  const json = { error: { code: "service_unavailable", message: "" } };
  await page.route("**/sync/pull*", route => route.fulfill({ status: 503, json }));
  await context.setOffline(false);
  await captureState("Couldn’t sync", "sync-failed");

  await setAccountState(email, { proExpiresAt: null });
  await captureState("Sync is paused", "sync-lapsed");
  await page.getByRole("button", { name: "Delete cloud copy" }).click();
  await captureScreen(page, "sync-delete");
});

test("rejected records", async ({ page, openApp }) => {
  await openApp({ account: PRO_ACCOUNT, seed: seedRejectedRecords, path: "/settings" });
  await page.getByRole("switch", { name: "Cloud sync" }).click();
  const row = page.getByRole("button", { name: /2 items couldn’t sync/ });
  await row.scrollIntoViewIfNeeded();
  await captureScreen(page, "sync-settings-row");

  await row.click();
  await captureScreen(page, "sync-rejected");
});
