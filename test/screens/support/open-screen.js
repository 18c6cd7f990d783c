import { expect } from "@playwright/test";

import { PHONE } from "#test/browser/support/phone";

import { waitForStableDom } from "./page-functions.js";
import { TYPICAL_DATA } from "./sample-data.js";
import { createFixture } from "./setup.js";

function trackPendingRequests(page, pendingRequests) {
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));
}

function storeDeviceSettings(settings) {
  for (const [key, value] of Object.entries(settings)) {
    sessionStorage.setItem(`dev/${key}`, JSON.stringify(value));
  }
}

/**
 * Runs the setup of `screenCase` (see cases/index.js) and opens its path. Returns the `phone`,
 * `waitUntilIdle()`, and `runActions(actions)`, which resolves when the app is idle again.
 */
export async function openScreen({ world, openPhone }, screenCase, options = {}) {
  const { data = TYPICAL_DATA, viewport = PHONE.viewport, beforeLoad } = options;
  const fixture = await createFixture(world, data);
  for (const setUp of screenCase.setup) await setUp(fixture);

  const pendingRequests = new Set();
  const path = screenCase.path.replace(/:(request|quote)/g, (_, name) => fixture[name].id);
  const phone = await openPhone(fixture[screenCase.user], path, {
    viewport,
    async prepare(page) {
      trackPendingRequests(page, pendingRequests);
      await page.clock.setSystemTime(world.clock.now());
      await page.addInitScript(storeDeviceSettings, screenCase.device);
      await beforeLoad?.(page);
    },
  });

  async function isIdle() {
    await phone.evaluate(waitForStableDom);
    return (await phone.getByRole("progressbar").count()) === 0 && pendingRequests.size === 0;
  }

  const waitUntilIdle = () => expect.poll(isIdle, { intervals: [50] }).toBe(true);

  async function runActions(actions) {
    for (const action of actions) await action(phone, fixture);
    await waitUntilIdle();
  }

  await phone.control(/./).first().waitFor();
  return { phone, runActions, waitUntilIdle };
}
