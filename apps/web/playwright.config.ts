import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/chromium";
import {
  API_URL,
  MODEL_URL,
  SERVER_ENVIRONMENT,
  WEB_ENVIRONMENT,
  WEB_URL
} from "./e2e/support/addresses";

const serverOptions = {
  cwd: "../../server",
  env: SERVER_ENVIRONMENT,
  gracefulShutdown: { signal: "SIGTERM", timeout: 3000 }
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() }
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.screens.ts",
      timeout: 300_000,
      use: { deviceScaleFactor: 1.5 }
    }
  ],
  webServer: [
    { ...serverOptions, command: "poetry run python -m dev", url: `${API_URL}/health` },
    { ...serverOptions, command: "poetry run python -m dev.model", url: `${MODEL_URL}/v1/models` },
    {
      command: "npm run build:dev -- --logLevel error && npm run preview:dev",
      env: WEB_ENVIRONMENT,
      url: WEB_URL,
      timeout: 300_000
    }
  ]
});
