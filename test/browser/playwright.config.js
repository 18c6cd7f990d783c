import { defineConfig } from "@playwright/test";

import { launchOptions } from "./support/chromium.js";

export default defineConfig({
  testMatch: "*.spec.js",
  globalSetup: "./support/global-setup.js",
  outputDir: "../../.cache/test-results",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  use: { launchOptions, actionTimeout: 25_000, screenshot: "only-on-failure" },
});
