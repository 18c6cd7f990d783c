import { waitForStableDom } from "./page-functions.js";

const FONT_SCALE = 1.5;
// These set allowFontScaling={false}, which react-native-web does not expose in the DOM.
const FIXED_SIZE_TEXT = '[role="tablist"] *, [aria-label="Timeline"] *, [aria-label^="Photo, "] *';

/** Runs in the page. A browser has no system font scale, so each rule's sizes are overridden. */
function createScaledStylesheet({ fontScale, fixedSizeText }) {
  const rules = [...document.styleSheets].flatMap((stylesheet) => [...stylesheet.cssRules]);
  const createOverrides = (property) =>
    rules
      .filter(({ style }) => style?.getPropertyValue(property).endsWith("px"))
      .map(({ selectorText, style }) => {
        const size = parseFloat(style.getPropertyValue(property)) * fontScale;
        return `${selectorText}:not(${fixedSizeText}) { ${property}: ${size}px !important }`;
      });
  return ["font-size", "line-height"].flatMap(createOverrides).join("\n");
}

/** Runs `callback` while the text of `page` is at 150%. */
export async function runWithLargeText(page, callback) {
  const options = { fontScale: FONT_SCALE, fixedSizeText: FIXED_SIZE_TEXT };
  const content = await page.evaluate(createScaledStylesheet, options);
  const styleElement = await page.addStyleTag({ content });
  await page.evaluate(waitForStableDom);
  await callback();
  await styleElement.evaluate((element) => element.remove());
  await page.evaluate(waitForStableDom);
}
