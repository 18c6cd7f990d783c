import { isDeepStrictEqual } from "node:util";

import { measureControls, measureTexts, scrollToPage, waitForStableDom } from "./page-functions.js";
import {
  findContrastViolations,
  findControlViolations,
  findLayoutViolations,
  findTabBarViolations,
} from "./violations.js";

/**
 * Scrolls through the foreground screen or sheet, and saves each page as `<pathPrefix>-<n>.png`.
 * Returns its violations of the label, target size, layout and contrast rules.
 */
export async function auditScreen(page, pathPrefix) {
  const root = page.locator('body, [aria-modal="true"]').last();
  const violations = [];

  let hasNextPage = true;
  for (let pageIndex = 0; hasNextPage; pageIndex++) {
    hasNextPage = await root.evaluate(scrollToPage, pageIndex);
    await page.evaluate(waitForStableDom);
    const path = `${pathPrefix}-${pageIndex + 1}.png`;
    const { texts, screenshot } = await capturePage(page, root, path);
    violations.push(
      ...findControlViolations(await root.evaluate(measureControls)),
      ...findLayoutViolations(texts),
      ...(await findContrastViolations(texts, screenshot)),
      ...(hasNextPage ? [] : findTabBarViolations(texts)),
    );
  }
  await root.evaluate(scrollToPage, 0);
  return [...new Set(violations)];
}

/** Returns a screenshot and text measurements of the same render, even if a timer updates the app. */
async function capturePage(page, root, path) {
  const texts = await root.evaluate(measureTexts);
  const screenshot = await page.screenshot({ path });
  const isUnchanged = isDeepStrictEqual(texts, await root.evaluate(measureTexts));
  return isUnchanged ? { texts, screenshot } : capturePage(page, root, path);
}
