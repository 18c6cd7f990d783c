import { defineConfig } from "@playwright/test";

import { launchOptions } from "./support/chromium.js";

// The main path of each feature. `npm test` runs these, and CI also runs the rest.
const JOURNEYS = [
  "acceptance",
  "request-to-paid",
  "console",
  "disputes",
  "inquiries",
  "tracking",
  "trust",
].map((name) => `${name}.spec.js`);

export const baseConfig = defineConfig({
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

export default defineConfig(baseConfig, {
  projects: [
    { name: "journeys", testMatch: JOURNEYS },
    { name: "edge-cases", testIgnore: JOURNEYS },
  ],
});
