import { waitForStableDom } from "./page-functions.js";

const FONT_SCALE = 1.5;
// These set allowFontScaling={false}, which react-native-web does not expose in the DOM.
const FIXED_SIZE_TEXT = '[role="tablist"] *, [aria-label="Timeline"] *, [aria-label^="Photo, "] *';
const MAX_SIZE = 64;

const createScaleRules = (property) =>
  Array.from({ length: MAX_SIZE }, (_, size) => {
    const selector = `[style*="${property}: ${size}px"]:not(${FIXED_SIZE_TEXT})`;
    return `${selector} { ${property}: ${size * FONT_SCALE}px !important }`;
  });

// A browser has no system font scale, so each inline size is overridden. Inputs are all 16 px.
const STYLESHEET = [
  ...createScaleRules("font-size"),
  ...createScaleRules("line-height"),
  `input, textarea { font-size: ${16 * FONT_SCALE}px !important; line-height: normal !important }`,
].join("\n");

/** Runs `callback` while the text of `page` is at 150%. */
export async function runWithLargeText(page, callback) {
  const styleElement = await page.addStyleTag({ content: STYLESHEET });
  await page.evaluate(waitForStableDom);
  await callback();
  await styleElement.evaluate((element) => element.remove());
  await page.evaluate(waitForStableDom);
}
