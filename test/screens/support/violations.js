// Each function returns one message for each violation that it finds.

import { AxeBuilder } from "@axe-core/playwright";
import Color from "color";
import sharp from "sharp";

export const MIN_CONTRAST = 4.5;
const MIN_TARGET_SIZE = 48;
// A longer word, such as an email address, may have to wrap.
const MAX_UNBROKEN_WORD_LENGTH = 16;

export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    // axe cannot resolve gradients or translucent backgrounds; findContrastViolations does.
    .disableRules("color-contrast")
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe rule ${id} fails on ${html}`));
}

/** `controls` is the result of measureControls. */
export function findControlViolations(controls) {
  const violations = [];
  for (const { label, content, width, height } of controls) {
    if (!label) violations.push(`control "${content}" has no label`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      violations.push(`control "${label}" is ${Math.round(width)}x${Math.round(height)}`);
    }
  }
  return violations;
}

/** Takes the result of listEmphasizedTexts. Identical buttons, as on quotes, count as one. */
export function findEmphasisViolations({ leadingCards, primaryButtons }) {
  const textsByKind = {
    "leading cards": leadingCards,
    "primary buttons": [...new Set(primaryButtons)],
  };
  return Object.entries(textsByKind)
    .filter(([, texts]) => texts.length > 1)
    .map(([kind, texts]) => `screen has ${texts.length} ${kind}: ${texts.join(", ")}`);
}

/** `texts` is the result of measureTexts. An ellipsis may shorten any text except an amount. */
export function findLayoutViolations(texts) {
  const violations = [];
  for (const { content, words, hasEllipsis } of texts) {
    const isAmount = /^-?\$[\d,.]+$/.test(content);
    if (words.some((word) => word.isOverflowing) && (!hasEllipsis || isAmount)) {
      violations.push(`text "${content}" overflows its container`);
    }
    for (const { word, lineCount } of words) {
      if (lineCount > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH) {
        violations.push(`word "${word}" is split across lines`);
      }
    }
  }
  return violations;
}

/** `texts` must be measured with the screen scrolled to its end. */
export const findTabBarViolations = (texts) =>
  texts
    .filter((text) => text.isBelowTabBarTop)
    .map(({ content }) => `text "${content}" stays behind the tab bar`);

/**
 * Compares each text's color with its rendered background in `screenshot`, sampled at the top
 * corners of each line, which no glyph reaches. WCAG exempts disabled controls.
 */
export async function findContrastViolations(texts, screenshot) {
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });
  function readPixel(x, y) {
    const offset = (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
    return Color.rgb(...data.subarray(offset, offset + 3));
  }

  const violations = [];
  for (const { content, color, visibleLines } of texts.filter((text) => !text.isDisabled)) {
    const ratios = visibleLines
      .flatMap(({ left, right, top }) => [
        readPixel(left + 1, top + 1),
        readPixel(right - 1, top + 1),
      ])
      .map((background) => Color(color).contrast(background));
    const ratio = Math.min(...ratios);
    if (ratio < MIN_CONTRAST) violations.push(`text "${content}" has contrast ${ratio.toFixed(2)}`);
  }
  return violations;
}
