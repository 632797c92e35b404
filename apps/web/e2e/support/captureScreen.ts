import { fileURLToPath } from "node:url";
import { expect, type Page } from "@playwright/test";
import { findSeriousViolations, findSmallTargets } from "./accessibilityAudit";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../../screenshots", import.meta.url));
const ANIMATION_TIMEOUT_MS = 400;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  largeText: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 }
};

const ALL_VARIANTS = "phone-light,phone-dark,largeText-light,small-light,tablet-dark,desktop-light";
const variants = (process.env.SCREENSHOT_VARIANTS ?? ALL_VARIANTS).split(",");

/**
 * Approximates a font scale of 200% by doubling inline font sizes and line heights. The tab bar,
 * monograms and the balance are left out, because the app caps their scale on phones.
 */
const LARGE_TEXT_CSS = Object.entries({ "font-size": 34, "line-height": 42 })
  .flatMap(([property, maxSize]) =>
    Array.from(
      { length: maxSize + 1 },
      (_, size) =>
        `[style*="${property}: ${size}px"]:not([role=tablist] *, [aria-hidden=true] *) {
          ${property}: ${size * 2}px !important;
        }`
    )
  )
  .join("");

async function captureVariant(page: Page, variant: string, name: string) {
  const [viewportName, colorScheme] = variant.split("-");
  await page.setViewportSize(VIEWPORTS[viewportName]);
  await page.emulateMedia({ colorScheme });
  const styleTag =
    viewportName === "largeText" ? await page.addStyleTag({ content: LARGE_TEXT_CSS }) : undefined;
  // An animation starts only after the pending render has been painted.
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 }))
  );
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
  await styleTag?.evaluate(element => element.remove());
}

/** Waits for `count` portraits, whose thumbnails are rendered on first use. */
export async function waitForPortraits(page: Page, count: number) {
  await page
    .locator("img")
    .nth(count - 1)
    .waitFor({ state: "attached" });
}

/** Writes `screenshots/<viewport>-<scheme>/<name>.png` for each variant and audits the state. */
export async function captureScreen(page: Page, name: string) {
  // Ends any hover state.
  await page.mouse.move(0, 0);
  for (const variant of variants) await captureVariant(page, variant, name);
  await page.setViewportSize(VIEWPORTS.phone);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `small targets in ${name}`).toEqual([]);
}
