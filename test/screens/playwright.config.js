import { defineConfig } from "@playwright/test";

import browserConfig from "../browser/playwright.config.js";

export default defineConfig(browserConfig, {
  globalSetup: "../browser/support/global-setup.js",
  outputDir: "../../.cache/screens",
  reporter: "dot",
});
