import { sweeps } from "@fourways/backend/features/index";
import { builtPreview } from "@fourways/dev/built-preview";
import { test as base, expect } from "@playwright/test";

import { startWorld } from "#test/support/world";

import { asPhone, PHONE } from "./phone.js";

export { expect };

// Chromium reports every refused or dropped call, which tests cause on purpose, and any vibration
// before the first tap, which a phone allows.
const EXPECTED_ERRORS =
  /^Failed to load resource|^WebSocket connection to|^Blocked call to navigator\.vibrate/;

export const test = base.extend({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      const world = await startWorld({ preview: builtPreview, sweeps });
      await provide(world);
      await world.close();
    },
    { scope: "worker" },
  ],

  /**
   * `openPhone(person, path)` opens the app signed in as `person`, or signed out for null.
   * `prepare(page)` runs before the app loads. Any console error fails the test.
   */
  async openPhone({ browser, world }, provide) {
    const contexts = [];
    const errors = [];

    await provide(async (person, path = "/", { prepare, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: world.siteUrl, ...options });
      contexts.push(context);
      const page = asPhone(await context.newPage());
      page.on("pageerror", (error) => errors.push(error.stack));
      page.on("console", (message) => {
        if (message.type() === "error" && !EXPECTED_ERRORS.test(message.text()))
          errors.push(message.text());
      });
      await prepare?.(page);

      const address = new URL(path, world.siteUrl);
      if (person) address.searchParams.set("token", person.token);
      await page.goto(address.href);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await world.clearMarket();
    expect(errors).toEqual([]);
  },
});
