import { getMessageKey, type Library } from "@inkfern/core/storage";
import { seedChat } from "@inkfern/core/test/memoryLibrary";
import type { Page } from "@playwright/test";
import { createChatOptions, getMessageList, sendMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";

const TEXTS = Array.from(
  { length: 301 },
  (_, index) => `Line ${index}. ${"The tide rises over the causeway. ".repeat(1 + (index % 5))}`
);

const getJumpButton = (page: Page) => page.getByRole("button", { name: /^Jump to the newest/ });

function readScrollState(page: Page) {
  return getMessageList(page).evaluate(({ scrollTop, scrollHeight, clientHeight }) => ({
    scrollTop,
    scrollHeight,
    distanceFromEnd: scrollHeight - clientHeight - scrollTop
  }));
}

async function expectScrolledToEnd(page: Page) {
  await expect.poll(async () => (await readScrollState(page)).distanceFromEnd).toBeLessThan(2);
}

async function waitForGrowth(page: Page, height: number) {
  const { scrollHeight } = await readScrollState(page);
  await expect
    .poll(async () => (await readScrollState(page)).scrollHeight)
    .toBeGreaterThan(scrollHeight + height);
}

/** Scrolls by `distance` and returns how far the row in the viewport's middle moved. */
function scrollAndMeasure(page: Page, distance: number) {
  return getMessageList(page).evaluate(async (list, distance) => {
    const listRows = () => [...list.querySelectorAll("[data-testid$=message]")];
    const getTop = row => row.getBoundingClientRect().top;
    const [row] = listRows().sort((a, b) => Math.abs(getTop(a) - 400) - Math.abs(getTop(b) - 400));
    const [text, initialTop] = [row.textContent, getTop(row)];
    list.scrollBy(0, distance);
    for (let frame = 0; frame < 12; frame++) await new Promise(requestAnimationFrame);
    return getTop(listRows().find(({ textContent }) => textContent === text)) - initialTop;
  }, distance);
}

test("opens at the end of a last message that is taller than the screen", async ({
  page,
  openApp
}) => {
  await openApp(createChatOptions([...TEXTS, `${"A long paragraph.\n\n".repeat(60)}The end.`]));
  await expect(page.getByText("The end.")).toBeInViewport();
  await expectScrolledToEnd(page);
  await expect(getJumpButton(page)).toBeHidden();
});

test("follows a growing reply, stays still after a scroll up, and jumps back", async ({
  page,
  openApp
}) => {
  await openApp(createChatOptions(TEXTS));
  await expect(page.getByText("Line 300.")).toBeInViewport();
  await sendMessage(page, "[stand-in: chunks=5000 rate=40]");
  await waitForGrowth(page, 600);
  await expectScrolledToEnd(page);

  await expect(async () => {
    await scrollAndMeasure(page, -60);
    expect((await readScrollState(page)).distanceFromEnd).toBeGreaterThan(50);
  }).toPass();
  const { scrollTop } = await readScrollState(page);
  await waitForGrowth(page, 400);
  expect((await readScrollState(page)).scrollTop).toBe(scrollTop);

  await getJumpButton(page).click();
  await waitForGrowth(page, 100);
  await expectScrolledToEnd(page);
});

test("stays at the end when the viewport is resized", async ({ page, openApp }) => {
  await openApp(createChatOptions(TEXTS.slice(0, 5)));
  await expect(page.getByText("Line 4.")).toBeInViewport();
  for (const [width, height] of [
    [320, 568],
    [844, 390],
    [390, 844],
    [390, 480]
  ]) {
    await page.setViewportSize({ width, height });
    await scrollAndMeasure(page, 0);
    await expectScrolledToEnd(page);
  }
});

test("pages back without a jump", async ({ page, openApp }) => {
  await openApp(createChatOptions(TEXTS));
  await expect(page.getByText("Line 300.")).toBeInViewport();
  await scrollAndMeasure(page, 0);
  for (let step = 0; step < 36; step++) {
    expect(Math.abs((await scrollAndMeasure(page, -300)) - 300), `step ${step}`).toBeLessThan(3);
  }
  await expect(page.getByText(/^Line 2[0-3]\d\./).first()).toBeAttached();
});

test("opens at a search hit and pages forward", async ({ page, openApp }) => {
  await openApp({
    seed: async (library: Library) => {
      const { chat } = await seedChat(library, TEXTS);
      const hit = (await library.messages.getPageAfter(chat.id, { limit: 101 }))[100];
      return `/chat/${chat.id}?${new URLSearchParams({ messageKey: getMessageKey(hit) })}`;
    },
    path: path => path
  });
  await expect(page.getByTestId("highlighted-message")).toContainText("Line 100.");
  await expect(page.getByTestId("highlighted-message")).toBeInViewport({ ratio: 1 });

  await scrollAndMeasure(page, 0);
  for (let step = 0; step < 14; step++) {
    expect(Math.abs((await scrollAndMeasure(page, 300)) + 300), `step ${step}`).toBeLessThan(3);
  }
  await expect(page.getByText(/^Line 1[34]\d\./).first()).toBeAttached();
  await getJumpButton(page).click();
  await expect(page.getByText("Line 300.")).toBeInViewport();
});
