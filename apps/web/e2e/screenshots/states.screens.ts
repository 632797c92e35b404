import { seedChat } from "@inkfern/core/test/memoryLibrary";
import { createCharacterDraft } from "@inkfern/formats";
import type { Page } from "@playwright/test";
import { API_URL } from "../support/addresses";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const STORED_SCREENS = [
  { name: "library", keyPrefix: "list/character/", path: () => "/" },
  { name: "chats", keyPrefix: "list/chat/", path: () => "/chats" },
  { name: "chat", keyPrefix: "record/message/", path: ({ chat }) => `/chat/${chat.id}` },
  { name: "lorebooks", keyPrefix: "list/lorebook/", path: () => "/lorebooks" }
];

const SERVER_SCREENS = [
  { name: "wallet", apiPath: "/wallet" },
  { name: "models", apiPath: "/models" }
];

const SERVER_ERROR = { error: { code: "internal_error", message: "Injected server fault" } };

/** From the next page load, IndexedDB range reads under `keyPrefix` never settle, or throw. */
function injectReadFault(page: Page, keyPrefix: string, fault: "stall" | "throw") {
  return page.addInitScript(
    ({ keyPrefix, fault }) => {
      const { getAll } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.getAll = function (keyRange, count) {
        const request = getAll.call(this, keyRange, count);
        if (!keyRange?.lower.startsWith(keyPrefix)) return request;
        if (fault === "throw") throw new DOMException("Injected read fault", "UnknownError");
        request.addEventListener("success", event => event.stopImmediatePropagation());
        return request;
      };
    },
    { keyPrefix, fault }
  );
}

async function captureLoading(page: Page, name: string) {
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
}

async function captureError(page: Page, name: string) {
  await expect(page.getByRole("button", { name: "Retry" }).first()).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

for (const { name, keyPrefix, path } of STORED_SCREENS) {
  test(`${name} while storage stalls, then fails`, async ({ page, openApp }) => {
    await injectReadFault(page, keyPrefix, "stall");
    await openApp({ seed: library => seedChat(library, ["Welcome, traveller."]), path });
    await page.getByRole("heading").first().waitFor();
    await captureLoading(page, name);

    await injectReadFault(page, keyPrefix, "throw");
    await page.reload();
    await captureError(page, name);
  });
}

for (const { name, apiPath } of SERVER_SCREENS) {
  test(`${name} while the server stalls, then fails`, async ({ page, openApp }) => {
    let failRequests;
    const failure = new Promise(resolve => (failRequests = resolve));
    await page.route(
      url => url.origin === API_URL && url.pathname.startsWith(apiPath),
      route => failure.then(() => route.fulfill({ status: 500, json: SERVER_ERROR }))
    );
    await openApp({ path: `/${name}` });
    await page.getByRole("heading").first().waitFor();
    await captureLoading(page, name);

    failRequests();
    await captureError(page, name);
  });
}

test("crash", async ({ page, openApp }) => {
  // React throws when it renders an object as text.
  const draft = createCharacterDraft({ name: { isCorrupt: true } });
  await openApp({ seed: library => library.characters.create(draft) });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "crash");
});

test("unsaved changes", async ({ page, openApp }) => {
  await openApp({ path: "/persona" });
  await page.getByRole("textbox", { name: "Name" }).fill("Rowan");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("Discard your changes?")).toBeVisible();
  await captureScreen(page, "unsaved-changes");
});
