import { isDeepStrictEqual } from "node:util";

import {
  listEmphasizedTexts,
  measureControls,
  measureTexts,
  scrollToPage,
  waitForStableDom,
} from "./page-functions.js";
import {
  findContrastViolations,
  findControlViolations,
  findEmphasisViolations,
  findLayoutViolations,
  findTabBarViolations,
} from "./violations.js";

/**
 * Scrolls through the foreground screen or sheet, and saves each page as `<pathPrefix>-<n>.png`.
 * Returns its violations of the label, target size, layout, contrast and emphasis rules.
 */
export async function auditScreen(page, pathPrefix) {
  const root = page.locator('body, [aria-modal="true"]').last();
  const violations = [];

  await page.evaluate(waitForStableDom);
  let hasNextPage = true;
  for (let pageIndex = 0; hasNextPage; pageIndex++) {
    await root.evaluate(scrollToPage, pageIndex);
    await page.evaluate(waitForStableDom);
    const path = `${pathPrefix}-${pageIndex + 1}.png`;
    const { texts, contrastViolations } = await capturePage(page, root, path);
    // Read after the capture, since deferred content can lengthen the page until then.
    hasNextPage = await root.evaluate(scrollToPage, pageIndex);
    violations.push(
      ...findControlViolations(await root.evaluate(measureControls)),
      ...findLayoutViolations(texts),
      ...contrastViolations,
      ...(hasNextPage ? [] : findTabBarViolations(texts)),
    );
  }
  await root.evaluate(scrollToPage, 0);
  violations.push(...findEmphasisViolations(await root.evaluate(listEmphasizedTexts)));
  return [...new Set(violations)];
}

/** Saves a screenshot to `path`. Returns the measured `texts` and their `contrastViolations`. */
async function capturePage(page, root, path) {
  const texts = await root.evaluate(measureTexts);
  const contrastViolations = await findContrastViolations(texts, await page.screenshot({ path }));
  // If a timer re-rendered the app before the screenshot, the wrong pixels were sampled.
  const isStale =
    contrastViolations.length > 0 && !isDeepStrictEqual(texts, await root.evaluate(measureTexts));
  return isStale ? capturePage(page, root, path) : { texts, contrastViolations };
}
