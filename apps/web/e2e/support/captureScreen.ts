import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../../screenshots", import.meta.url));
const ANIMATION_TIMEOUT_MS = 400;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 }
};

const ALL_VARIANTS = "phone-light,phone-dark,small-light,tablet-dark,desktop-light";
const variants = (process.env.SCREENSHOT_VARIANTS ?? ALL_VARIANTS).split(",");

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // react-native-web removes the role of a modal that another one covers.
    .exclude("[aria-modal]:not([role])")
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`)
    );
}

/** Writes `screenshots/<viewport>-<scheme>/<name>.png` for each variant and audits the state. */
export async function captureScreen(page: Page, name: string) {
  for (const variant of variants) {
    const [viewportName, colorScheme] = variant.split("-");
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
}
