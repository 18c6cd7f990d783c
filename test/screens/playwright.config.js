import { defineConfig } from "@playwright/test";

import { baseConfig } from "../browser/playwright.config.js";

export default defineConfig(baseConfig, {
  globalSetup: "../browser/support/global-setup.js",
  outputDir: "../../.cache/screens",
  reporter: "dot",
  workers: 3,
});
