import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "slider", "switch", "tab"];
const CONTROL_SELECTOR = `input, textarea, ${CONTROL_ROLES.map(role => `[role=${role}]`).join()}`;

export async function findSeriousViolations(page: Page) {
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

/** Lists the visible controls under 44 points in either dimension, except links within text. */
export function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.checkVisibility({ visibilityProperty: true }))
        .filter(control => getComputedStyle(control).display !== "inline")
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`
        ),
    MIN_TARGET_SIZE
  );
}
