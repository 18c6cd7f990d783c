import { expect, test } from "#test/browser/support/fixtures";

import { auditScreen } from "./audit-screen.js";
import { waitForStableDom } from "./page-functions.js";
import { findAxeViolations } from "./violations.js";

export async function expectAccessiblePage(page, fileStem) {
  const pathPrefix = `${test.info().project.outputDir}/${fileStem}`;
  expect.soft(await auditScreen(page, pathPrefix), fileStem).toEqual([]);
  expect.soft(await findAxeViolations(page), fileStem).toEqual([]);
}

/** Returns a function that waits until the page has no request under way, and no skeleton. */
export function trackLoading(page) {
  let pendingCount = 0;
  page.on("request", () => pendingCount++);
  page.on("requestfinished", () => pendingCount--).on("requestfailed", () => pendingCount--);
  async function countPending() {
    await page.evaluate(waitForStableDom);
    return pendingCount + (await page.getByRole("status", { name: "Loading" }).count());
  }
  return () => expect.poll(countPending).toBe(0);
}
